import {z} from 'zod';
import {handleField} from '../account/signIn';
import {idField, imageUrlField} from '../fields';
import type {Actions} from './action';

export const accountApi = {
  claimHandle: {
    access: 'account',
    input: z.object({
      handle: handleField,
      acceptsRules: z
        .boolean()
        .refine(Boolean, 'Accept the community rules to join.'),
    }),
  },
  setAvatar: {
    access: 'fan',
    input: z.object({avatarUrl: imageUrlField.nullable()}),
  },
  setTeam: {access: 'member', input: z.object({teamId: idField.nullable()})},
  deleteAccount: {
    access: 'account',
    input: z.object({eraseContent: z.boolean()}),
  },
} as const satisfies Actions;
