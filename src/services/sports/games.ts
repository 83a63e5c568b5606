import {sort} from 'd3-array';
import {limit, orderBy, where, type QueryConstraint} from 'firebase/firestore';
import {
  dayOfGame,
  dayStart,
  utcDayStart,
  shiftDay,
  type Day,
} from '../../../domain/sports/days';
import type {Game} from '../../../domain/sports/models';
import type {Millis} from '../../../domain/time';
import {docRead, inChunks, queryRead, unionRead} from '../data/read';

export const gameRead = (gameId: string) => docRead('games', gameId);
export const boxScoreRead = (gameId: string) => docRead('boxScores', gameId);

const byTipoff = (games: Game[]) => sort(games, game => game.tipoffAt);

const between = (start: Millis, end: Millis) => [
  where('tipoffAt', '>=', start),
  where('tipoffAt', '<', end),
];

/** The fan's own day. Games whose time is not announced go by the feed's day instead. */
export function gamesOnRead(day: Day) {
  const next = shiftDay(day, 1);
  const on = (timeTba: boolean, start: (of: Day) => Millis) =>
    queryRead(
      'games',
      `day ${start(day)} ${timeTba}`,
      where('timeTba', '==', timeTba),
      ...between(start(day), start(next)),
    );
  return unionRead([on(false, dayStart), on(true, utcDayStart)], games =>
    sort(
      games.filter(game => dayOfGame(game) === day),
      game => game.timeTba,
      game => game.tipoffAt,
    ),
  );
}

export const teamGamesRead = (teamId: string, season: string) =>
  unionRead(
    [
      queryRead(
        'games',
        `team ${teamId} ${season}`,
        where('teamIds', 'array-contains', teamId),
        where('season', '==', season),
      ),
    ],
    byTipoff,
  );

/** Whose games: with neither teams nor leagues, everyone's. */
export interface GameScope {
  teamIds: readonly string[];
  leagueIds: readonly string[];
}

function scopedRead(
  {teamIds, leagueIds}: GameScope,
  key: string,
  ...constraints: QueryConstraint[]
) {
  const reads = [
    ...inChunks(teamIds).map(ids =>
      queryRead(
        'games',
        `${key} ${ids}`,
        where('teamIds', 'array-contains-any', ids),
        ...constraints,
      ),
    ),
    ...leagueIds.map(id =>
      queryRead(
        'games',
        `${key} ${id}`,
        where('leagueId', '==', id),
        ...constraints,
      ),
    ),
  ];
  return unionRead(
    reads.length ? reads : [queryRead('games', key, ...constraints)],
    byTipoff,
  );
}

export const liveGamesRead = (scope: GameScope) =>
  scopedRead(scope, 'live', where('status', '==', 'live'), limit(6));

export const upcomingGamesRead = (
  scope: GameScope,
  today: Day,
  count: number,
) =>
  scopedRead(
    scope,
    `next ${count}`,
    where('status', '==', 'scheduled'),
    where('tipoffAt', '>=', Math.min(dayStart(today), utcDayStart(today))),
    orderBy('tipoffAt'),
    limit(count),
  );

export const latestResultsRead = (scope: GameScope) =>
  scopedRead(
    scope,
    'results',
    where('status', '==', 'final'),
    orderBy('tipoffAt', 'desc'),
    limit(3),
  );

/** The last game before a day and the first after it. */
export const nearestGamesRead = (scope: GameScope, day: Day) =>
  unionRead(
    [
      scopedRead(
        scope,
        `before ${day}`,
        where('tipoffAt', '<', dayStart(day)),
        orderBy('tipoffAt', 'desc'),
        limit(1),
      ),
      scopedRead(
        scope,
        `after ${day}`,
        where('tipoffAt', '>=', dayStart(day)),
        orderBy('tipoffAt'),
        limit(1),
      ),
    ],
    byTipoff,
  );
