import {sort} from 'd3-array';
import {pick} from 'es-toolkit';
import {externalIdOf, type SeasonKey} from '../ids';
import type {BoxLine, GameReport, PlayerIdentity} from '../sports/models';
import type {Millis} from '../time';
import {packCounts, sumPacked, type PackedCounts} from './counts';
import type {ShotTally} from './shots';

export const PHASES = ['regular', 'playoff'] as const;
export type Phase = (typeof PHASES)[number];

export const PHASE_NAMES: Record<Phase, string> = {
  regular: 'Regular season',
  playoff: 'Playoffs',
};

type LoggedLine = [
  playerExternalId: string | null,
  starts: 0 | 1,
  counts: PackedCounts,
  shots: ShotTally | null,
];

export interface LoggedGame {
  gameId: string;
  phase: Phase;
  tipoffAt: Millis;
  atHome: boolean;
  opponent: string;
  pointsFor: number;
  pointsAgainst: number;
  lines: LoggedLine[];
  against: PackedCounts;
}

/**
 * A team's whole season in one document. A final game changes two of these,
 * and a player's game log costs a read for each team that she played for.
 */
export interface TeamLog extends SeasonKey {
  teamId: string;
  /** Each LoggedGame as JSON, by the feed's game id; empty once a game stops counting. */
  games: Record<string, string>;
  players?: Record<string, PlayerIdentity>;
}

export const teamLogId = (teamId: string, season: string) =>
  `${teamId}_${season}`;

/** What one finished game adds to each side's log. */
export function logEntries(
  game: GameReport,
  lines: readonly BoxLine[],
): TeamLog[] {
  const {home, away, kind, leagueId, season} = game;
  if (!home || !away) {
    return [];
  }
  const phase = PHASES.find(one => one === kind);
  return [home, away].map(team => {
    const atHome = team === home;
    const own = lines.filter(line => line.teamId === team.id);
    const others = lines.filter(line => line.teamId !== team.id);
    const logged: LoggedGame | undefined = phase && {
      gameId: game.id,
      phase,
      tipoffAt: game.tipoffAt,
      atHome,
      opponent: (atHome ? away : home).abbreviation,
      pointsFor: (atHome ? game.homeScore : game.awayScore) ?? 0,
      pointsAgainst: (atHome ? game.awayScore : game.homeScore) ?? 0,
      lines: own.map(line => [
        line.playerId && externalIdOf(line.playerId),
        line.starter ? 1 : 0,
        packCounts(line),
        line.shots,
      ]),
      against: sumPacked(others.map(packCounts)),
    };
    const players = own.flatMap(line =>
      line.playerId
        ? [
            [
              externalIdOf(line.playerId),
              pick(line, ['name', 'position', 'jersey', 'photoUrl']),
            ] as const,
          ]
        : [],
    );
    return {
      leagueId,
      season,
      teamId: team.id,
      games: {
        [game.externalId]: logged && own.length ? JSON.stringify(logged) : '',
      },
      // Merging an empty map would wipe the players already logged.
      ...(players.length > 0 && {players: Object.fromEntries(players)}),
    };
  });
}

export function gamesIn(log: TeamLog): LoggedGame[] {
  return sort(
    Object.values(log.games)
      .filter(Boolean)
      .map(json => JSON.parse(json) as LoggedGame),
    game => game.tipoffAt,
  );
}
