import {useNavigation} from '@react-navigation/native';
import {
  ALL_TEAM_STATS,
  TEAM_STAT_GROUPS,
} from '../../../domain/stats/catalogue/teamStats';
import type {Season} from '../../../domain/stats/season';
import {formatValue} from '../../../domain/stats/stat';
import {
  teamsRankedBy,
  teamSummary,
} from '../../../domain/stats/words/teamSummary';
import {useFollows} from '../../hooks/account/useFollows';
import {
  choose,
  useAnalyticsChoices,
} from '../../hooks/analytics/useAnalyticsChoices';
import {phaseParam} from '../../hooks/analytics/useOpenAnalytics';
import {loaded} from '../../hooks/app/useRead';
import {ListPage} from '../page/Page';
import {showPicker} from '../sheets/Picker';
import {Crest} from '../ui/Avatar';
import {ListRow} from '../ui/ListRow';
import {NobodyQualifies} from './NobodyQualifies';
import {Place, RankedValue} from './PlayerRow';
import {explainTeamStat} from './StatExplainer';
import {StatHeading} from './StatHeading';

const CHOICES = ALL_TEAM_STATS.map(value => ({
  value,
  label: value.name,
  detail: TEAM_STAT_GROUPS[value.group],
}));

export function TeamsView({season}: {season: Season}) {
  const navigation = useNavigation();
  const stat = useAnalyticsChoices(choices => choices.teamStat);
  const {ids: followed} = useFollows();
  const header = (
    <StatHeading
      stat={stat}
      season={season}
      onChange={() =>
        showPicker({
          title: 'Rank by',
          choices: CHOICES,
          value: stat,
          onPick: teamStat => choose({teamStat}),
        })
      }
      onExplain={() => explainTeamStat(stat, season)}
    />
  );
  return (
    <ListPage
      of={loaded(teamsRankedBy(season, stat))}
      header={header}
      empty={<NobodyQualifies />}
      renderRow={({side, place, value}) => (
        <ListRow
          title={side.team.name}
          detail={teamSummary(season, side)}
          followed={followed.has(side.team.id)}
          leading={
            <>
              <Place place={place} />
              <Crest team={side.team} size={36} />
            </>
          }
          trailing={
            <RankedValue
              place={place}
              value={formatValue(stat.format, value)}
            />
          }
          onPress={() =>
            navigation.navigate('Team', {
              teamId: side.team.id,
              season: season.key.season,
              phase: phaseParam(season.key.phase),
              view: 'ratings',
            })
          }
        />
      )}
    />
  );
}
