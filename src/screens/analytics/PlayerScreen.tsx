import type {StaticScreenProps} from '@react-navigation/native';
import {leagueOf} from '../../../domain/ids';
import {StatsThrough} from '../../components/analytics/StatsThrough';
import {PhaseChip, SeasonChip} from '../../components/analytics/TableChips';
import {Page} from '../../components/page/Page';
import {Screen} from '../../components/page/Screen';
import {ShareButton} from '../../components/page/ShareButton';
import {CareerTables} from '../../components/player/CareerTables';
import {GameLog} from '../../components/player/GameLog';
import {Overview} from '../../components/player/Overview';
import {PlayerHeader} from '../../components/player/PlayerHeader';
import {Shots} from '../../components/player/Shots';
import {ChartNoAxesColumn} from '../../components/ui/icons';
import {PillSwitch} from '../../components/ui/PillSwitch';
import {Empty, Loaded} from '../../components/ui/States';
import {
  phaseFrom,
  phaseParam,
  useOpenAnalytics,
} from '../../hooks/analytics/useOpenAnalytics';
import {useSeason} from '../../hooks/analytics/useSeason';
import {useRead} from '../../hooks/app/useRead';
import {useSetParams, useView} from '../../hooks/app/useView';
import {useLeague} from '../../hooks/sports/useLeagues';
import {playerRead, teamRead} from '../../services/sports/leagues';

const TITLES = {
  overview: 'Overview',
  stats: 'Stats',
  games: 'Games',
  shots: 'Shots',
};
const VIEWS = {
  overview: Overview,
  stats: CareerTables,
  games: GameLog,
  shots: Shots,
};

type Params = {
  playerId: string;
  season?: string;
  phase?: 'playoff';
  view?: keyof typeof TITLES;
};

export function PlayerScreen({route: {params}}: StaticScreenProps<Params>) {
  const setParams = useSetParams<Params>();
  const switcher = useView(TITLES);
  const profile = useRead(playerRead(params.playerId));
  const team = useRead(profile.data && teamRead(profile.data.teamId)).data;
  const leagueId = leagueOf(params.playerId);
  const league = useLeague(leagueId);
  const seasons = profile.data?.seasons.length
    ? profile.data.seasons
    : [league?.season ?? ''];
  const key = {
    leagueId,
    season: seasons.find(one => one === params.season) ?? seasons[0]!,
    phase: phaseFrom(params.phase),
  };
  const table = useSeason(profile.data ? key : undefined);
  const player = table.data?.player(params.playerId);
  const {openComparison} = useOpenAnalytics(key);
  const View = VIEWS[switcher.value];

  const seasonChips = league && profile.data && (
    <>
      <SeasonChip
        league={league}
        seasons={seasons}
        value={key.season}
        onChange={season => setParams({season})}
      />
      <PhaseChip
        value={key.phase}
        onChange={phase => setParams({phase: phaseParam(phase)})}
      />
    </>
  );
  return (
    <Screen
      title={seasonChips}
      tint={team?.color ?? null}
      action={profile.data && <ShareButton title={profile.data.name} />}>
      <Page>
        <Loaded
          of={profile}
          what="player"
          why="Only players in the leagues we cover have a page.">
          {bio => (
            <>
              <PlayerHeader
                player={bio}
                team={team}
                onCompare={player && (() => openComparison(player.id))}
              />
              <PillSwitch {...switcher} />
              <Loaded of={table}>
                {season =>
                  player ? (
                    <>
                      <View season={season} player={player} />
                      <StatsThrough season={season} />
                    </>
                  ) : (
                    <Empty
                      icon={ChartNoAxesColumn}
                      title={`No ${key.phase === 'playoff' ? 'playoff ' : ''}games this season`}
                      text="Her stats appear once she has played."
                    />
                  )
                }
              </Loaded>
            </>
          )}
        </Loaded>
      </Page>
    </Screen>
  );
}
