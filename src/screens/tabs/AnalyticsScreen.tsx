import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {pickBy} from 'es-toolkit';
import {useLayoutEffect} from 'react';
import {findStat} from '../../../domain/stats/catalogue';
import {ExploreView} from '../../components/analytics/ExploreView';
import {LeadersView} from '../../components/analytics/LeadersView';
import {TableChips} from '../../components/analytics/TableChips';
import {TeamsView} from '../../components/analytics/TeamsView';
import {CompareView} from '../../components/compare/CompareView';
import {NoLeagues} from '../../components/games/NoLeagues';
import {TabScreen} from '../../components/page/Screen';
import {IconButton} from '../../components/ui/Button';
import {BookOpen, CalendarDays} from '../../components/ui/icons';
import {Stack} from '../../components/ui/Layout';
import {PillSwitch} from '../../components/ui/PillSwitch';
import {Empty, NotLoaded} from '../../components/ui/States';
import {
  choose,
  useChosenTable,
} from '../../hooks/analytics/useAnalyticsChoices';
import {useSeason} from '../../hooks/analytics/useSeason';
import {useView} from '../../hooks/app/useView';

const TITLES = {
  leaders: 'Leaders',
  compare: 'Compare',
  explore: 'Explore',
  teams: 'Teams',
};
const VIEWS = {
  leaders: LeadersView,
  compare: CompareView,
  explore: ExploreView,
  teams: TeamsView,
};

type Params =
  | {
      view?: keyof typeof TITLES;
      league?: string;
      season?: string;
      stat?: string;
    }
  | undefined;

export function AnalyticsScreen({route: {params}}: StaticScreenProps<Params>) {
  const navigation = useNavigation();
  const switcher = useView(TITLES);
  const {
    league: linkedLeague,
    season: linkedSeason,
    stat: linkedStat,
  } = params ?? {};
  useLayoutEffect(
    () =>
      choose(
        pickBy(
          {
            leagueId: linkedLeague,
            season: linkedSeason,
            stat: findStat(linkedStat),
          },
          Boolean,
        ),
      ),
    [linkedLeague, linkedSeason, linkedStat],
  );
  const {leagues, key} = useChosenTable();
  const table = useSeason(key);
  const View = VIEWS[switcher.value];

  function body() {
    if (!table.data) {
      return (
        <Stack inset>
          {leagues.data?.length === 0 ? (
            <NoLeagues />
          ) : (
            <NotLoaded of={table} />
          )}
        </Stack>
      );
    }
    return table.data.players.length > 0 ? (
      <View season={table.data} />
    ) : (
      <Empty
        icon={CalendarDays}
        title={
          key?.phase === 'playoff'
            ? 'No playoff games yet'
            : 'No games yet this season'
        }
        text="Stats appear once the first game is final."
        action={{
          label: 'Show the latest stats',
          onPress: () => choose({season: undefined, phase: 'regular'}),
        }}
      />
    );
  }

  return (
    <TabScreen
      action={
        <IconButton
          icon={BookOpen}
          label="Glossary"
          onPress={() => navigation.navigate('Glossary')}
        />
      }>
      <Stack inset gap="xs">
        <PillSwitch {...switcher} />
        <TableChips
          filtering={
            View === LeadersView || View === ExploreView
              ? table.data
              : undefined
          }
        />
      </Stack>
      {body()}
    </TabScreen>
  );
}
