import {RATE_LIMITS, RATE_WINDOW, type RateKind} from './limits';
import {countOf} from './text';
import {HOUR, MINUTE, SECOND, type Millis} from './time';

export const stillCounting = (times: readonly Millis[], now: Millis) =>
  times.filter(time => time > now - RATE_WINDOW);

export function waitInWords(wait: Millis): string {
  if (wait >= 2 * HOUR) {
    return countOf(Math.ceil(wait / HOUR), 'hour');
  }
  return wait > MINUTE
    ? countOf(Math.ceil(wait / MINUTE), 'minute')
    : countOf(Math.max(1, Math.ceil(wait / SECOND)), 'second');
}

/** Why one more is refused under the sliding window, or null when there is room. */
export function rateRefusal(
  kind: RateKind,
  times: readonly Millis[],
  now: Millis,
): string | null {
  const recent = stillCounting(times, now);
  if (recent.length < RATE_LIMITS[kind]) {
    return null;
  }
  const wait = Math.min(...recent) + RATE_WINDOW - now;
  return `That’s ${RATE_LIMITS[kind]} ${kind} in ${RATE_WINDOW / MINUTE} minutes. Try again in ${waitInWords(wait)}.`;
}
