import {waitInWords} from '../rateLimit';
import {SECOND, type Millis} from '../time';
import type {ChatRoom} from './models';

export const SLOW_MODE_CHOICES = [0, 5, 15, 30, 60] as const;

const CROWD_STEPS = [
  {perMinute: 600, waitSeconds: 30},
  {perMinute: 300, waitSeconds: 15},
  {perMinute: 120, waitSeconds: 5},
];

// Slow mode itself slows a room, so it lifts well under the pace that set it off.
const EASES_AT = 0.6;
const REPEAT_WINDOW = 30 * SECOND;

export function crowdWaitSeconds(messagesPerMinute: number, current: number) {
  const step = CROWD_STEPS.find(
    ({perMinute, waitSeconds}) =>
      messagesPerMinute >= perMinute * (current >= waitSeconds ? EASES_AT : 1),
  );
  return step?.waitSeconds ?? 0;
}

export const slowModeSeconds = (room: ChatRoom) =>
  Math.max(room.moderatorWaitSeconds, room.crowdWaitSeconds);

export interface Sent {
  at: Millis;
  fingerprint: string;
}

/** Why this fan's next message comes too soon after her last in the room, or null. */
export function tooSoonReason(
  last: Sent | undefined,
  next: Sent,
  waitSeconds: number,
) {
  const since = next.at - (last?.at ?? -Infinity);
  if (last?.fingerprint === next.fingerprint && since < REPEAT_WINDOW) {
    return 'You just said that.';
  }
  const wait = waitSeconds * SECOND - since;
  return waitSeconds > 0 && wait > 0
    ? `Slow mode is on. Try again in ${waitInWords(wait)}.`
    : null;
}
