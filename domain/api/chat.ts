import {z} from 'zod';
import {SLOW_MODE_CHOICES} from '../chat/pace';
import {clientIdField, idField, paragraphField} from '../fields';
import {MAX_CHARACTERS, MAX_MESSAGE_LINES} from '../limits';
import {cardRequest} from '../stats/cards';
import type {Actions} from './action';

const outgoingMessage = z
  .object({
    gameId: idField,
    clientId: clientIdField,
    text: paragraphField(MAX_CHARACTERS.message).refine(
      text => text.split('\n').length <= MAX_MESSAGE_LINES,
      `Keep it to ${MAX_MESSAGE_LINES} lines.`,
    ),
    quoteId: idField.nullable().default(null),
    card: cardRequest.nullable().default(null),
  })
  .refine(({text, card}) => text || card, 'Type a message first.');

export const chatApi = {
  serverTime: {access: 'anyone', input: z.object({}), output: z.number()},
  send: {access: 'speaker', input: outgoingMessage},
  deleteMessage: {
    access: 'member',
    input: z.object({gameId: idField, messageId: idField}),
  },
  setSlowMode: {
    access: 'moderator',
    input: z.object({gameId: idField, seconds: z.literal(SLOW_MODE_CHOICES)}),
  },
} as const satisfies Actions;
