import {z} from 'zod';
import {idField, lineField} from '../fields';
import {MAX_CHARACTERS} from '../limits';
import {MUTE_MINUTES, targetField} from '../moderation/models';
import type {Actions} from './action';

const aboutTarget = {access: 'moderator', input: targetField} as const;
const aboutFan = {
  access: 'moderator',
  input: z.object({userId: idField}),
} as const;

export const moderationApi = {
  report: {
    access: 'fan',
    input: z.object({
      target: targetField,
      reason: lineField(MAX_CHARACTERS.reason, 'Pick a reason.'),
    }),
  },
  hide: aboutTarget,
  /** Also restores the target, if it was hidden. */
  dismiss: aboutTarget,
  mute: {
    access: 'moderator',
    input: z.object({
      userId: idField,
      minutes: z.literal(Object.values(MUTE_MINUTES)),
    }),
  },
  ban: aboutFan,
  reinstate: aboutFan,
} as const satisfies Actions;
