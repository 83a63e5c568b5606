import {TZDateMini} from '@date-fns/tz/date/mini';
import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import type {Millis} from '../time';
import type {GameReport} from './models';

/** A calendar day, as 2024-06-22. */
export type Day = string;

const FEED_ZONE = 'America/New_York';

export const localDay = (at: Millis | Date): Day =>
  lightFormat(at, 'yyyy-MM-dd');

/** The feed files a game under its day in US Eastern time. */
export const feedDay = (at: Millis) => localDay(new TZDateMini(at, FEED_ZONE));

export const dayStart = (day: Day): Millis => parseISO(day).getTime();

export const shiftDay = (day: Day, days: number) =>
  localDay(addDays(dayStart(day), days));

export function feedDayStart(day: Day): Millis {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new TZDateMini(year, month - 1, date, FEED_ZONE).getTime();
}

export const isDay = (text: string) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(dayStart(text));

/** A time to be announced is stored as midnight Eastern, which is the day before in Los Angeles. */
export const dayOfGame = (game: Pick<GameReport, 'tipoffAt' | 'timeTba'>) =>
  game.timeTba ? feedDay(game.tipoffAt) : localDay(game.tipoffAt);
