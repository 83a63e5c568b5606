import {sum} from 'd3-array';
import {seasonLabel} from '../../../domain/sports/labels';
import {statsIn} from '../../../domain/stats/catalogue';
import type {Stint} from '../../../domain/stats/season';
import {
  isShownFor,
  NO_VALUE,
  showStat,
  STAT_GROUPS,
} from '../../../domain/stats/stat';
import {countOf} from '../../../domain/text';
import {useCareer} from '../../hooks/analytics/useSeason';
import {useLeague} from '../../hooks/sports/useLeagues';
import {explainStat} from '../analytics/StatExplainer';
import {Card} from '../ui/Card';
import {Table, type Column} from '../ui/Table';
import {Caption} from '../ui/Text';
import type {PlayerViewProps} from './Overview';

interface Line extends PlayerViewProps {
  stints: Stint[];
}

const GAMES: Column<Line> = {
  title: 'GP',
  name: 'Games',
  cell: ({stints}) => sum(stints, stint => stint.games),
};

export function CareerTables({season: shown, player: her}: PlayerViewProps) {
  const level = useLeague(shown.key.leagueId)?.level ?? 'pro';
  const lines = useCareer(shown, her.id).flatMap((season): Line[] => {
    const player = season.player(her.id);
    if (!player) {
      return [];
    }
    const byTeam =
      player.stints.length > 1 ? player.stints.map(stint => [stint]) : [];
    return [player.stints, ...byTeam].map(stints => ({season, player, stints}));
  });

  function headOf({season, player, stints}: Line) {
    const team =
      stints.length > 1
        ? countOf(stints.length, 'team')
        : stints[0]?.side.team.abbreviation;
    return stints === player.stints
      ? {label: seasonLabel(level, season.key.season), detail: team}
      : {label: `↳ ${team}`};
  }

  return (
    <>
      {(['perGame', 'shooting', 'advanced', 'per36', 'total'] as const).map(
        group => (
          <Card key={group} title={STAT_GROUPS[group]} note="Slide for more">
            <Table
              title="Season"
              items={lines}
              headOf={headOf}
              columns={[
                ...(group === 'perGame' || group === 'total' ? [GAMES] : []),
                ...statsIn(group).map((stat): Column<Line> => ({
                  title: stat.short,
                  name: stat.name,
                  onPress: () => explainStat(stat, shown, her),
                  cell: ({season, player, stints}) =>
                    isShownFor(stat, player)
                      ? showStat(stat, season, stints)
                      : NO_VALUE,
                })),
              ]}
            />
          </Card>
        ),
      )}
      <Caption align="center">Tap a column’s name to learn it.</Caption>
    </>
  );
}
