import {useMemo} from 'react';
import {
  isSmallSample,
  leadersOf,
  leagueAverage,
} from '../../../domain/stats/ranking';
import type {Season} from '../../../domain/stats/season';
import {formatValue} from '../../../domain/stats/stat';
import {dotted} from '../../../domain/text';
import {useFollows} from '../../hooks/account/useFollows';
import {
  choose,
  useAnalyticsChoices,
} from '../../hooks/analytics/useAnalyticsChoices';
import {useOpenAnalytics} from '../../hooks/analytics/useOpenAnalytics';
import {loaded} from '../../hooks/app/useRead';
import {SpreadChart} from '../charts/SpreadChart';
import {ListPage} from '../page/Page';
import {NobodyQualifies} from './NobodyQualifies';
import {pickStat} from './pickers';
import {playerDetail, PlayerRow, RankedValue} from './PlayerRow';
import {explainStat} from './StatExplainer';
import {StatHeading} from './StatHeading';

export function LeadersView({season}: {season: Season}) {
  const {stat, filter} = useAnalyticsChoices();
  const {ids: followed} = useFollows();
  const {openPlayer} = useOpenAnalytics(season.key);
  const rows = useMemo(
    () => leadersOf(season, stat, filter),
    [filter, season, stat],
  );

  const header = (
    <StatHeading
      stat={stat}
      season={season}
      onChange={() =>
        pickStat('Rank by', stat, picked => choose({stat: picked}))
      }
      onExplain={() => explainStat(stat, season)}>
      {rows.length > 0 && (
        <SpreadChart
          stat={stat}
          rows={rows}
          average={leagueAverage(season, stat) ?? 0}
        />
      )}
    </StatHeading>
  );
  return (
    <ListPage
      of={loaded(rows)}
      header={header}
      startsOverOn={JSON.stringify([season.key, filter])}
      empty={<NobodyQualifies />}
      renderRow={({player, place, value}) => (
        <PlayerRow
          player={player}
          place={place}
          detail={dotted(
            playerDetail(player),
            isSmallSample(player, stat) && 'Small sample',
          )}
          followed={followed.has(player.id)}
          trailing={
            <RankedValue
              place={place}
              value={formatValue(stat.format, value)}
            />
          }
          onPress={() => openPlayer(player.id)}
        />
      )}
    />
  );
}
