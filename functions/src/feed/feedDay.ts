import {TZDateMini} from '@date-fns/tz/date/mini';
import {localDay, type Day} from '../../../domain/sports/days';
import type {Millis} from '../../../domain/time';

const FEED_ZONE = 'America/New_York';

/** The feed files a game under its day in US Eastern time. */
export const feedDay = (at: Millis) => localDay(new TZDateMini(at, FEED_ZONE));

export function feedDayStart(day: Day): Millis {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new TZDateMini(year, month - 1, date, FEED_ZONE).getTime();
}
