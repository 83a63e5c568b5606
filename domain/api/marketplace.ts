import {z} from 'zod';
import {
  clientIdField,
  idField,
  imageUrlField,
  lineField,
  linkField,
  paragraphField,
} from '../fields';
import {MAX_CHARACTERS} from '../limits';
import {CATEGORIES} from '../marketplace/models';
import type {Actions} from './action';

const category = z.enum(CATEGORIES, 'Pick a category.');

export const marketplaceApi = {
  apply: {
    access: 'fan',
    input: z.object({
      displayName: lineField(
        MAX_CHARACTERS.name,
        'Add the name fans will see.',
      ),
      bio: paragraphField(MAX_CHARACTERS.bio).min(1, 'Say what you make.'),
      category,
      link: linkField,
    }),
  },
  approve: {
    access: 'moderator',
    // The time names the version that the moderator read.
    input: z.object({creatorId: idField, appliedAt: z.number()}),
  },
  reject: {
    access: 'moderator',
    input: z.object({
      creatorId: idField,
      reason: lineField(
        MAX_CHARACTERS.reason,
        'Tell her why, so she can fix it.',
      ),
    }),
  },
  saveOffering: {
    access: 'fan',
    input: z.object({
      clientId: clientIdField,
      title: lineField(MAX_CHARACTERS.title, 'Give it a title.'),
      externalUrl: linkField,
      imageUrl: imageUrlField.nullable().default(null),
      category,
    }),
  },
  deleteOffering: {access: 'member', input: z.object({offeringId: idField})},
} as const satisfies Actions;
