import {
  ALL_TEAM_STATS,
  TEAM_STAT_GROUPS,
  type TeamStat,
} from '../../../domain/stats/catalogue/teamStats';
import type {Season} from '../../../domain/stats/season';
import {formatValue, NO_VALUE} from '../../../domain/stats/stat';
import {placeOf, teamSummary} from '../../../domain/stats/words/teamSummary';
import {ordinal} from '../../../domain/text';
import {Card} from '../ui/Card';
import {Figures} from '../ui/Figures';
import {ChartNoAxesColumn} from '../ui/icons';
import {Rule, Stack} from '../ui/Layout';
import {Empty} from '../ui/States';
import {Text} from '../ui/Text';
import {RankBar} from './RankBar';
import {explainTeamStat} from './StatExplainer';
import {StatsThrough} from './StatsThrough';

const statsOf = (group: TeamStat['group']) =>
  ALL_TEAM_STATS.filter(stat => stat.group === group);

export function TeamRatings({
  season,
  teamId,
}: {
  season: Season;
  teamId: string;
}) {
  const side = season.teams.find(one => one.team.id === teamId);
  if (!side) {
    return (
      <Empty
        icon={ChartNoAxesColumn}
        title="No ratings yet"
        text="They appear after the team’s first game with a box score."
      />
    );
  }
  const count = season.teams.length;
  const read = (stat: TeamStat) => {
    const place = placeOf(season, stat, side);
    return {
      value: formatValue(stat.format, stat.value(side)),
      rank: place ? ordinal(place) : NO_VALUE,
      share: place ? (count + 1 - place) / count : 0,
      onPress: () => explainTeamStat(stat, season, side),
    };
  };
  return (
    <>
      <Card>
        <Figures
          figures={statsOf('rating').map(stat => ({
            ...read(stat),
            label: `${stat.short}\n${read(stat).rank}`,
          }))}
        />
        <Rule />
        <Text tone="body">{teamSummary(season, side)}</Text>
      </Card>
      {(['offense', 'defense'] as const).map(group => (
        <Card
          key={group}
          title={TEAM_STAT_GROUPS[group]}
          note={`of ${count} teams`}>
          <Stack>
            {statsOf(group).map(stat => (
              <RankBar key={stat.id} label={stat.short} {...read(stat)} />
            ))}
          </Stack>
        </Card>
      ))}
      <StatsThrough season={season} />
    </>
  );
}
