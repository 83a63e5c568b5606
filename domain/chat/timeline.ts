import {bisector} from 'd3-array';
import {cardInWords} from '../stats/cards';
import {excerpt} from '../text';
import {MINUTE, type Millis} from '../time';
import type {Message, Quote, ScoreFrame} from './models';

const QUOTE_LENGTH = 120;

export const quoteOf = (message: Message): Quote => ({
  id: message.id,
  authorId: message.author?.id ?? null,
  handle: message.author?.handle ?? null,
  text: excerpt(
    message.text || (message.card ? cardInWords(message.card) : ''),
    QUOTE_LENGTH,
  ),
});

export const REMOVED = {removed: true, text: '', card: null} as const;

/** The database's order: by its clock, then by id. */
export const inServerOrder = (a: Message, b: Message) =>
  a.createdAt - b.createdAt || Number(a.id > b.id) - Number(a.id < b.id);

const placeInOrder = bisector(inServerOrder).left;
const countUpTo = bisector((message: Message) => message.createdAt).right;

/** Adds or replaces messages, keeping server order. */
export function mergeMessages(
  known: readonly Message[],
  arrived: readonly Message[],
): Message[] {
  const merged = [...known];
  for (const message of arrived) {
    const place = placeInOrder(merged, message);
    merged.splice(place, merged[place]?.id === message.id ? 1 : 0, message);
  }
  return merged;
}

/** Brings a message, and every quote of it, in line with a removal or a restoration. */
export function reviseMessages(
  known: readonly Message[],
  id: string,
  restored: Message | null,
): Message[] {
  const text = restored ? quoteOf(restored).text : '';
  return known.map(message => {
    if (message.id === id) {
      return restored ?? {...message, ...REMOVED};
    }
    return message.quote?.id === id
      ? {...message, quote: {...message.quote, text}}
      : message;
  });
}

export const messagesPerMinute = (messages: readonly Message[], now: Millis) =>
  messages.length - countUpTo(messages, now - MINUTE);

export interface Viewpoint {
  uid: string | undefined;
  /** The moment that her stream has reached. */
  seenUpTo: Millis;
  /** Fans she has blocked and messages she has reported. */
  unwanted: ReadonlySet<string>;
}

export function isShown(message: Message, view: Viewpoint): boolean {
  const authorId = message.author?.id ?? '';
  return (
    !message.removed &&
    !view.unwanted.has(message.id) &&
    !view.unwanted.has(authorId) &&
    (message.createdAt <= view.seenUpTo || authorId === view.uid)
  );
}

/** The score as it stood then; undefined if the room did not exist yet. */
export const frameAt = (frames: readonly ScoreFrame[], moment: Millis) =>
  frames.filter(frame => frame.at <= moment).at(-1);
