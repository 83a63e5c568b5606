import {groups, sum} from 'd3-array';

export interface Result {
  opponentId: string;
  margin: number;
}

export interface WinLoss {
  wins: number;
  losses: number;
}

export function recordOf(results: readonly Result[]): WinLoss {
  const wins = results.filter(result => result.margin > 0).length;
  return {wins, losses: results.length - wins};
}

export const winShare = ({wins, losses}: WinLoss) =>
  wins + losses === 0 ? 0 : wins / (wins + losses);

type Measure = (teamId: string, tied: readonly string[]) => number;

/**
 * Orders teams by record, then by the WNBA's tie-breaks. Teams that nothing
 * separates stay in the order given.
 */
export function rankTeams(
  teamIds: readonly string[],
  resultsOf: (teamId: string) => readonly Result[],
): string[] {
  const against = (teamId: string, opponents: readonly string[]) =>
    resultsOf(teamId).filter(result => opponents.includes(result.opponentId));
  const share = (results: readonly Result[]) =>
    results.length ? winShare(recordOf(results)) : 0.5;
  const pointDifference = (results: readonly Result[]) =>
    sum(results, result => result.margin);
  const winningTeams = teamIds.filter(id => share(resultsOf(id)) >= 0.5);

  const measures: Measure[] = [
    id => winShare(recordOf(resultsOf(id))),
    // 2–0 is ahead of 1–0, and 0–0 of 0–1.
    id => sum(resultsOf(id), result => Math.sign(result.margin)),
    (id, tied) => share(against(id, tied)),
    id => share(against(id, winningTeams)),
    (id, tied) => pointDifference(against(id, tied)),
    id => pointDifference(resultsOf(id)),
  ];

  function order(tied: readonly string[]): readonly string[] {
    for (const measure of tied.length > 1 ? measures : []) {
      const levels = groups(tied, id => measure(id, tied));
      if (levels.length > 1) {
        // Whoever is still level starts again from the first tie-break.
        return levels
          .sort(([a], [b]) => b - a)
          .flatMap(([, level]) => order(level));
      }
    }
    return tied;
  }
  return [...order(teamIds)];
}
