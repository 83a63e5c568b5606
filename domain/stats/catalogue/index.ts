import type {Stat, StatGroup} from '../stat';
import {ADVANCED_STATS} from './advancedStats';
import {BOX_SCORE_STATS, type BoxScoreStatId} from './boxScoreStats';
import {SHOOTING_STATS, type Entry} from './shootingStats';

export type StatId =
  BoxScoreStatId | keyof typeof SHOOTING_STATS | keyof typeof ADVANCED_STATS;

const inGroup = (group: StatGroup, entries: Record<string, Entry>): Stat[] =>
  Object.entries(entries).map(([id, entry]) => ({
    ...entry,
    id,
    group,
    label: entry.name,
  }));

export const ALL_STATS: readonly Stat[] = [
  ...inGroup('advanced', ADVANCED_STATS),
  ...inGroup('shooting', SHOOTING_STATS),
  ...BOX_SCORE_STATS,
];

export const STATS = Object.fromEntries(
  ALL_STATS.map(stat => [stat.id, stat]),
) as Record<StatId, Stat>;

export const findStat = (id: string | undefined) =>
  ALL_STATS.find(stat => stat.id === id);

export const statsIn = (group: StatGroup) =>
  ALL_STATS.filter(stat => stat.group === group);
