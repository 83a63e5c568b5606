import {STATS} from '../../../domain/stats/catalogue';
import type {CountKey, Counts} from '../../../domain/stats/counts';
import type {PlayerSeason, Season} from '../../../domain/stats/season';
import type {Stat} from '../../../domain/stats/stat';
import {explainStat} from '../analytics/StatExplainer';
import type {Column} from '../ui/Table';

/** With a season to draw on, a column's name opens its explanation. */
export const columnAbout = (
  stat: Stat,
  season?: Season,
  ...players: PlayerSeason[]
) => ({
  title: stat.short,
  name: stat.label,
  onPress: season && (() => explainStat(stat, season, ...players)),
});

export function lineColumns(
  season?: Season,
  ...players: PlayerSeason[]
): Column<Counts>[] {
  const about = (stat: Stat) => columnAbout(stat, season, ...players);
  const count = (key: CountKey): Column<Counts> => {
    const stat = STATS[`${key}PerGame`];
    return {
      ...about(stat),
      strong: key === 'pts',
      cell: line => Math.round(line[key]),
    };
  };
  const shooting = (
    title: string,
    stat: Stat,
    made: CountKey,
    tried: CountKey,
  ): Column<Counts> => ({
    ...about(stat),
    title,
    cell: line => `${line[made]}-${line[tried]}`,
  });
  return [
    ...(['minutes', 'pts', 'reb', 'ast'] as const).map(count),
    shooting('FG', STATS.fgPct, 'fgm', 'fga'),
    shooting('3P', STATS.threePct, 'tpm', 'tpa'),
    shooting('FT', STATS.ftPct, 'ftm', 'fta'),
    ...(['stl', 'blk', 'tov', 'oreb', 'pf'] as const).map(count),
  ];
}
