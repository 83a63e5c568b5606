import {group} from 'd3-array';
import {z} from 'zod';
import {leagueScopedId} from '../../../../domain/ids';
import {flowOf} from '../../../../domain/sports/gameFlow';
import type {
  BoxLine,
  BoxReport,
  GameReport,
} from '../../../../domain/sports/models';
import {
  unpackCounts,
  type CountKey,
  type Counts,
} from '../../../../domain/stats/counts';
import {tallyShots} from '../../../../domain/stats/shots';
import {markOf, playShape, shotOf} from './plays';
import {athleteShape, feedId, identityOf, optional, parseWhole} from './shapes';

/** The feed has changed the order of its columns before, so they are read by key. */
const COLUMNS: Record<string, CountKey[]> = {
  minutes: ['minutes'],
  points: ['pts'],
  rebounds: ['reb'],
  offensiveRebounds: ['oreb'],
  defensiveRebounds: ['dreb'],
  assists: ['ast'],
  steals: ['stl'],
  blocks: ['blk'],
  turnovers: ['tov'],
  fouls: ['pf'],
  'fieldGoalsMade-fieldGoalsAttempted': ['fgm', 'fga'],
  'threePointFieldGoalsMade-threePointFieldGoalsAttempted': ['tpm', 'tpa'],
  'freeThrowsMade-freeThrowsAttempted': ['ftm', 'fta'],
};

const tableShape = z.object({
  keys: z
    .array(z.string())
    .refine(
      keys => Object.keys(COLUMNS).every(key => keys.includes(key)),
      'a column is missing',
    ),
  athletes: z.array(
    z.object({
      athlete: athleteShape.prefault({}),
      starter: optional(z.boolean()),
      // Older seasons have "--" for nothing.
      stats: z.array(z.string().regex(/^[\d+-]{0,8}$/)),
    }),
  ),
});

const summaryShape = z.object({
  header: optional(
    z.object({
      competitions: z.array(
        z.object({
          status: z.object({type: z.object({state: z.string()})}),
        }),
      ),
    }),
  ),
  boxscore: z.object({
    players: z
      .array(
        z.object({
          team: z.object({id: feedId}),
          statistics: z.array(tableShape),
        }),
      )
      .default([]),
  }),
  plays: optional(z.array(optional(playShape))),
});

function countsOf(keys: readonly string[], cells: readonly string[]): Counts {
  const counts = unpackCounts([]);
  for (const [column, countKeys] of Object.entries(COLUMNS)) {
    const numbers = cells[keys.indexOf(column)]?.split('-') ?? [];
    countKeys.forEach((key, index) => {
      counts[key] = Number(numbers[index]) || 0;
    });
  }
  return counts;
}

type GameFacts = Pick<
  GameReport,
  'leagueId' | 'status' | 'homeScore' | 'awayScore'
>;

export function parseSummary(json: unknown, game: GameFacts): BoxReport | null {
  const {header, boxscore, plays: listed = []} = parseWhole(summaryShape, json);
  const plays = listed.filter(play => play !== undefined);
  const shots = group(plays.flatMap(shotOf), shot => shot.shooter);
  const lines = boxscore.players.flatMap(({team, statistics: [table]}) =>
    (table?.athletes ?? [])
      // Neither `reason` nor `active` says who played; having numbers does.
      .filter(row => row.stats.some(cell => /\d/.test(cell)))
      .map(({athlete, starter, stats}): BoxLine => {
        const hers = shots.get(athlete.id ?? '');
        return {
          ...identityOf(athlete),
          ...countsOf(table?.keys ?? [], stats),
          playerId: athlete.id
            ? leagueScopedId(game.leagueId, athlete.id)
            : null,
          teamId: leagueScopedId(game.leagueId, team.id),
          starter: starter ?? false,
          shots: hers ? tallyShots(hers) : null,
          byModerator: false,
        };
      }),
  );
  const lagsTheResult =
    game.status === 'final' &&
    header?.competitions[0]?.status.type.state === 'in';
  const latest = {home: game.homeScore ?? 0, away: game.awayScore ?? 0};
  return lines.length === 0 || lagsTheResult
    ? null
    : {lines, flow: flowOf(plays.map(markOf), latest)};
}
