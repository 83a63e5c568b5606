import {greatest} from 'd3-array';
import {omit} from 'es-toolkit';
import {gameScore} from '../stats/counts';
import {homeLeadOf} from './gameStatus';
import type {BoxLine, Game, StatLine} from './models';

/** Where both lists have a line for one player, the preferred one stays. */
export function mergeLines(
  lines: readonly BoxLine[],
  preferred: readonly BoxLine[],
): BoxLine[] {
  const replacementOf = (line: BoxLine) =>
    preferred.find(other => other.playerId === line.playerId);
  const merged = lines.map(line => replacementOf(line) ?? line);
  return [...merged, ...preferred.filter(line => !merged.includes(line))];
}

export function statLinesOf(game: Game, lines: readonly BoxLine[]): StatLine[] {
  return lines.flatMap(line => {
    const atHome = line.teamId === game.homeTeamId;
    const [team, opponent] = atHome
      ? [game.home, game.away]
      : [game.away, game.home];
    return line.playerId === null
      ? []
      : {
          ...omit(line, ['shots']),
          playerId: line.playerId,
          gameId: game.id,
          leagueId: game.leagueId,
          season: game.season,
          kind: game.kind,
          tipoffAt: game.tipoffAt,
          teamColor: team?.color ?? null,
          opponent: opponent?.abbreviation ?? '',
          atHome,
          won: homeLeadOf(game) > 0 === atHome,
        };
  });
}

export const topPerformer = (lines: readonly BoxLine[], teamId: string) =>
  greatest(
    lines.filter(line => line.teamId === teamId),
    gameScore,
  );
