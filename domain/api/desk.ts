import {z} from 'zod';
import {
  clientIdField,
  idField,
  lineField,
  linkField,
  optionalLinkField,
  pickedId,
} from '../fields';
import {MAX_CHARACTERS, MAX_POST_TAGS} from '../limits';
import {BROADCAST_KINDS} from '../sports/models';
import {enteredCounts} from '../stats/enteredCounts';
import type {Actions} from './action';

const gameId = pickedId('Pick a game.');

/** What moderators add to the feed's data. */
export const deskApi = {
  saveBroadcast: {
    access: 'moderator',
    input: z.object({
      gameId,
      name: lineField(MAX_CHARACTERS.name, 'Name the broadcaster.'),
      kind: z.enum(BROADCAST_KINDS),
      url: optionalLinkField,
    }),
  },
  saveNews: {
    access: 'moderator',
    input: z.object({
      clientId: clientIdField,
      headline: lineField(MAX_CHARACTERS.headline, 'Add a headline.'),
      source: lineField(MAX_CHARACTERS.name, 'Name the source.'),
      url: linkField,
      imageUrl: optionalLinkField,
      tags: z
        .array(idField)
        .max(MAX_POST_TAGS, `Add up to ${MAX_POST_TAGS} tags.`),
    }),
  },
  saveStatLine: {
    access: 'moderator',
    input: z.object({
      gameId,
      playerId: pickedId('Pick a player.'),
      starter: z.boolean(),
      counts: enteredCounts,
    }),
  },
} as const satisfies Actions;
