import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import type {Millis} from '../time';
import type {GameReport} from './models';

/** A calendar day, as 2024-06-22. */
export type Day = string;

export const localDay = (at: Millis | Date): Day =>
  lightFormat(at, 'yyyy-MM-dd');

export const dayStart = (day: Day): Millis => parseISO(day).getTime();

export const utcDayStart = (day: Day): Millis => Date.parse(day);

export const shiftDay = (day: Day, days: number) =>
  localDay(addDays(dayStart(day), days));

export const isDay = (text: string) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(dayStart(text));

/**
 * A time to be announced is stored as midnight Eastern. That is the day before
 * in Los Angeles, but always the right date in UTC.
 */
export const dayOfGame = (game: Pick<GameReport, 'tipoffAt' | 'timeTba'>) =>
  game.timeTba
    ? new Date(game.tipoffAt).toISOString().slice(0, 10)
    : localDay(game.tipoffAt);
