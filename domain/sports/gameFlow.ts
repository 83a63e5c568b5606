import {max, sort} from 'd3-array';
import {countOf} from '../text';
import type {FlowPoint} from './models';

export interface ScoreMark {
  second: number;
  home: number;
  away: number;
}

/**
 * The lead over time. Plays arrive out of order and with scores that run
 * backwards, so each score is held between the one before it and `latest`.
 */
export function flowOf(
  marks: readonly ScoreMark[],
  latest: Omit<ScoreMark, 'second'>,
): FlowPoint[] {
  const inOrder = sort(marks, mark => mark.second);
  const last = inOrder.at(-1);
  const flow: FlowPoint[] = [];
  let home = 0;
  let away = 0;
  for (const mark of last ? [...inOrder, {...last, ...latest}] : []) {
    home = Math.min(Math.max(home, mark.home), latest.home);
    away = Math.min(Math.max(away, mark.away), latest.away);
    if (home - away !== (flow.at(-1)?.homeLead ?? 0)) {
      flow.push({second: Math.round(mark.second), homeLead: home - away});
    }
  }
  return flow;
}

export function flowStory(
  flow: readonly FlowPoint[],
  names: {home: string; away: string},
) {
  const homeBest = max(flow, point => point.homeLead) ?? 0;
  const awayBest = max(flow, point => -point.homeLead) ?? 0;
  const leaders = flow.map(point => Math.sign(point.homeLead)).filter(Boolean);
  const changes = leaders.filter(
    (leader, index) => index > 0 && leader !== leaders[index - 1],
  ).length;
  return {
    biggestLead: `${homeBest >= awayBest ? names.home : names.away} led by ${Math.max(homeBest, awayBest)}`,
    leadChanges: countOf(changes, 'lead change'),
  };
}
