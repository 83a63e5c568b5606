import type {StaticScreenProps} from '@react-navigation/native';
import {PhaseChip, SeasonChip} from '../../components/analytics/TableChips';
import {FollowButton} from '../../components/follows/FollowButton';
import {Page} from '../../components/page/Page';
import {Screen} from '../../components/page/Screen';
import {ShareButton} from '../../components/page/ShareButton';
import {
  Ratings,
  Roster,
  TeamRecord,
  TeamSchedule,
} from '../../components/team/TeamViews';
import {Crest} from '../../components/ui/Avatar';
import {Row, Stack} from '../../components/ui/Layout';
import {PillSwitch} from '../../components/ui/PillSwitch';
import {Loaded} from '../../components/ui/States';
import {Title} from '../../components/ui/Text';
import {phaseFrom, phaseParam} from '../../hooks/analytics/useOpenAnalytics';
import {useRead} from '../../hooks/app/useRead';
import {useSetParams, useView} from '../../hooks/app/useView';
import {useLeague} from '../../hooks/sports/useLeagues';
import {teamRead} from '../../services/sports/leagues';

const TITLES = {roster: 'Roster', schedule: 'Schedule', ratings: 'Ratings'};
const VIEWS = {roster: Roster, schedule: TeamSchedule, ratings: Ratings};

type Params = {
  teamId: string;
  season?: string;
  phase?: 'playoff';
  view?: keyof typeof TITLES;
};

export function TeamScreen({route: {params}}: StaticScreenProps<Params>) {
  const setParams = useSetParams<Params>();
  const switcher = useView(TITLES);
  const stored = useRead(teamRead(params.teamId));
  const league = useLeague(stored.data?.leagueId);
  const table = {
    leagueId: stored.data?.leagueId ?? '',
    season:
      league?.seasons.find(one => one === params.season) ??
      stored.data?.season ??
      '',
    phase: phaseFrom(params.phase),
  };
  const View = VIEWS[switcher.value];

  const seasonChips = league && View !== Roster && (
    <>
      <SeasonChip
        league={league}
        value={table.season}
        onChange={season => setParams({season})}
      />
      {View === Ratings && (
        <PhaseChip
          value={table.phase}
          onChange={phase => setParams({phase: phaseParam(phase)})}
        />
      )}
    </>
  );
  return (
    <Screen
      title={seasonChips}
      tint={stored.data?.color ?? null}
      action={stored.data && <ShareButton title={stored.data.name} />}>
      <Page>
        <Loaded
          of={stored}
          what="team"
          why="Only teams in the leagues we cover have a page.">
          {team => (
            <>
              <Row gap="md">
                <Crest team={team} size={64} />
                <Stack fill>
                  <Title lines={3}>{team.name}</Title>
                  <TeamRecord
                    team={team}
                    table={
                      View === Roster ? {...table, season: team.season} : table
                    }
                  />
                </Stack>
              </Row>
              <Row>
                <FollowButton targetType="team" targetId={team.id} />
              </Row>
              <PillSwitch {...switcher} />
              <View team={team} table={table} />
            </>
          )}
        </Loaded>
      </Page>
    </Screen>
  );
}
