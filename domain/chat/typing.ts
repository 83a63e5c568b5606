import {countOf} from '../text';
import {SECOND, type Millis} from '../time';

export interface Typist {
  userId: string;
  handle: string;
  at: Millis;
}

export const TYPISTS_SHOWN = 3;
export const TYPING_SHOWN_FOR = 7 * SECOND;
const ROOM_QUIET_FOR = 5 * SECOND;
const SECONDS_TO_TYPE = 10;

/**
 * Every typing document costs a read for each listener, so a keystroke writes
 * one only when nobody's is fresh, and the busier the room the longer the odds:
 * otherwise every typist would write the moment the last one aged.
 */
export function shouldAnnounceTyping(room: {
  sinceLastAnnounced: Millis;
  messagesPerMinute: number;
  roll: number;
}): boolean {
  const likelyTypists = (room.messagesPerMinute / 60) * SECONDS_TO_TYPE;
  return (
    room.sinceLastAnnounced >= ROOM_QUIET_FOR && room.roll * likelyTypists < 1
  );
}

export function typingInWords([first, second, ...rest]: readonly string[]) {
  if (!second) {
    return first ? `${first} is typing…` : '';
  }
  return `${first} and ${rest.length ? countOf(rest.length + 1, 'other') : second} are typing…`;
}
