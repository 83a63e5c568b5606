import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {dayOfGame, dayStart} from '../../domain/sports/days';
import type {GameReport} from '../../domain/sports/models';
import {DAY, HOUR, MINUTE, type Millis} from '../../domain/time';

export const timeOfDay = (at: Millis) => format(at, 'h:mm a');

export const monthAndDay = (at: Millis) => format(at, 'MMM d');

export const shortDate = (at: Millis, now = Date.now()) =>
  isSameYear(at, now) || Math.abs(now - at) < 120 * DAY
    ? monthAndDay(at)
    : format(at, 'MMM d, yyyy');

export const nearDayName = (at: Millis, now: Millis): string | undefined =>
  ['Yesterday', 'Today', 'Tomorrow'][differenceInCalendarDays(at, now) + 1];

export const dayName = (at: Millis, now = Date.now()) =>
  nearDayName(at, now) ?? `${format(at, 'EEE')}, ${shortDate(at, now)}`;

type Tipoff = Pick<GameReport, 'tipoffAt' | 'timeTba'>;

export const tipoffDay = (game: Tipoff, now?: Millis) =>
  dayName(dayStart(dayOfGame(game)), now);

export const tipoffTime = (game: Tipoff) =>
  game.timeTba ? 'Time TBA' : timeOfDay(game.tipoffAt);

export function untilTipoff(game: Tipoff, now: Millis): string {
  const minutes = Math.ceil((game.tipoffAt - now) / MINUTE);
  if (game.timeTba || minutes >= 3 * 60) {
    return tipoffDay(game, now);
  }
  const hours = minutes >= 60 ? `${Math.floor(minutes / 60)}h ` : '';
  return minutes > 0 ? `in ${hours}${minutes % 60}m` : 'Starting soon';
}

export function timeAgo(at: Millis, now = Date.now()): string {
  const since = now - at;
  const units = [
    [DAY, 'd'],
    [HOUR, 'h'],
    [MINUTE, 'm'],
  ] as const;
  const [unit, letter] = units.find(([size]) => since >= size) ?? [];
  if (since >= 7 * DAY) {
    return shortDate(at, now);
  }
  return unit ? `${Math.floor(since / unit)}${letter} ago` : 'just now';
}

/** Such as EDT, or GMT+11 where the zone has no short name. */
export const zoneName = (at: Millis) =>
  new Date(at)
    .toLocaleTimeString('en-US', {timeZoneName: 'short'})
    .split(/\s/)
    .at(-1);
