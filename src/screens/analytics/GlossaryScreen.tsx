import {ALL_STATS} from '../../../domain/stats/catalogue';
import {ALL_TEAM_STATS} from '../../../domain/stats/catalogue/teamStats';
import type {Explained} from '../../../domain/stats/stat';
import {
  explainStat,
  explainTeamStat,
} from '../../components/analytics/StatExplainer';
import {Screen} from '../../components/page/Screen';
import {Stack} from '../../components/ui/Layout';
import {ListRow} from '../../components/ui/ListRow';
import {SearchList} from '../../components/ui/SearchList';
import {Loaded} from '../../components/ui/States';
import {Caption} from '../../components/ui/Text';
import {useChosenTable} from '../../hooks/analytics/useAnalyticsChoices';
import {useSeason} from '../../hooks/analytics/useSeason';

const ENTRIES = [...ALL_STATS, ...ALL_TEAM_STATS];
const textOf = ({name, short, meaning}: Explained) =>
  `${short} ${name} ${meaning}`;

export function GlossaryScreen() {
  const table = useSeason(useChosenTable().key);
  return (
    <Screen title="Glossary">
      <Stack fill inset>
        <Loaded of={table}>
          {season => (
            <SearchList
              label="Search stats"
              items={ENTRIES}
              textOf={textOf}
              renderRow={stat => (
                <ListRow
                  title={stat.name}
                  detail={stat.meaning}
                  trailing={
                    <Caption>{'top' in stat ? stat.short : 'Team'}</Caption>
                  }
                  onPress={() =>
                    'top' in stat
                      ? explainStat(stat, season)
                      : explainTeamStat(stat, season)
                  }
                />
              )}
            />
          )}
        </Loaded>
      </Stack>
    </Screen>
  );
}
