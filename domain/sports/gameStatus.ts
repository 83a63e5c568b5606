import {pick, uniqBy} from 'es-toolkit';
import {HOUR, MINUTE, type Millis} from '../time';
import type {Broadcast, Game, GameReport, Scoreline} from './models';

export const ROOM_LEAD = 30 * MINUTE;
export const GIVE_UP_AFTER = 6 * HOUR;
export const STALE_AFTER = 10 * MINUTE;
const ASSUME_LIVE_AFTER = 15 * MINUTE;

export const scorelineOf = (game: Scoreline): Scoreline =>
  pick(game, ['status', 'detail', 'period', 'clock', 'homeScore', 'awayScore']);

/** Of two entries with one name, the first stays. */
export const withoutRepeats = (broadcasts: Broadcast[]) =>
  uniqBy(broadcasts, ({name}) => name.toLowerCase());

/** A slow copy of the feed must not undo what a quicker one has reported. */
function isStepBack(stored: Game, report: GameReport): boolean {
  return stored.status === 'final'
    ? report.status !== 'final'
    : stored.status === 'live' &&
        report.status === 'scheduled' &&
        report.tipoffAt - stored.tipoffAt < GIVE_UP_AFTER;
}

function applyReport(stored: Game | undefined, report: GameReport): Game {
  const kept = stored && isStepBack(stored, report) ? stored : report;
  const entered = stored?.broadcasts.filter(one => one.byModerator) ?? [];
  return {
    ...report,
    ...scorelineOf(kept),
    homePeriods: kept.homePeriods,
    awayPeriods: kept.awayPeriods,
    homeTeamId: report.home?.id ?? null,
    awayTeamId: report.away?.id ?? null,
    teamIds: [report.away, report.home].flatMap(team => team?.id ?? []),
    broadcasts: withoutRepeats([...entered, ...report.broadcasts]),
    chatRoomId: stored?.chatRoomId ?? null,
    hasFinalBoxScore: stored?.hasFinalBoxScore ?? false,
  };
}

/** The changes that time makes, whether or not the feed answers. */
export function applyClock(game: Game, now: Millis): Game {
  const sinceTipoff = now - game.tipoffAt;
  const isAnnounced = !game.timeTba && game.teamIds.length === 2;
  const isExpected = game.status === 'scheduled' && isAnnounced;
  if (game.status !== 'live' && !isExpected) {
    return game;
  }
  // An unannounced time is stored as midnight, so such a game gets its whole day.
  if (sinceTipoff >= GIVE_UP_AFTER + (game.timeTba ? 24 * HOUR : 0)) {
    return {...game, status: 'scheduled', detail: 'resultPending'};
  }
  if (game.status === 'live' || sinceTipoff >= ASSUME_LIVE_AFTER) {
    return {...game, status: 'live', chatRoomId: game.id};
  }
  return sinceTipoff >= -ROOM_LEAD ? {...game, chatRoomId: game.id} : game;
}

/** A stored game, after the feed and then the clock have had their say. */
export const advanceGame = (
  stored: Game | undefined,
  report: GameReport,
  now: Millis,
) => applyClock(applyReport(stored, report), now);

export const isUpcoming = (game: Scoreline) =>
  game.status === 'scheduled' && game.detail !== 'resultPending';

export const homeLeadOf = (game: Pick<Scoreline, 'homeScore' | 'awayScore'>) =>
  (game.homeScore ?? 0) - (game.awayScore ?? 0);
