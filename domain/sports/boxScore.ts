import {greatest} from 'd3-array';
import {pick} from 'es-toolkit';
import {COUNT_KEYS, gameScore} from '../stats/counts';
import type {BoxLine, StatLine} from './models';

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

export const statLinesOf = (gameId: string, lines: readonly BoxLine[]) =>
  lines.flatMap(({playerId, ...line}): StatLine[] =>
    playerId
      ? [
          {
            ...pick(line, [...COUNT_KEYS, 'teamId', 'starter']),
            playerId,
            gameId,
          },
        ]
      : [],
  );

export const topPerformer = (lines: readonly BoxLine[], teamId: string) =>
  greatest(
    lines.filter(line => line.teamId === teamId),
    gameScore,
  );
