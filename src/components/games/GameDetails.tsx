import {useNavigation} from '@react-navigation/native';
import {range} from 'd3-array';
import {StyleSheet} from 'react-native';
import {topPerformer} from '../../../domain/sports/boxScore';
import {periodName, REGULATION_PERIODS} from '../../../domain/sports/gameClock';
import type {BoxLine, Game, TeamBadge} from '../../../domain/sports/models';
import {NO_VALUE} from '../../../domain/stats/stat';
import {teamSummary} from '../../../domain/stats/words/teamSummary';
import {initialAndSurname} from '../../../domain/text';
import {useSeason} from '../../hooks/analytics/useSeason';
import {useRead} from '../../hooks/app/useRead';
import {boxScoreRead} from '../../services/sports/games';
import {space} from '../../styles/tokens';
import {GameFlowChart} from '../charts/GameFlowChart';
import {AfterFirstPaint} from '../page/AfterFirstPaint';
import {Crest} from '../ui/Avatar';
import {Card, Section} from '../ui/Card';
import {ClipboardList} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {ListRow} from '../ui/ListRow';
import {Empty, NotLoaded} from '../ui/States';
import {Table} from '../ui/Table';
import {BoxScoreView} from './BoxScoreView';
import {LineTile} from './LineTile';

interface Matchup {
  game: Game;
  home: TeamBadge;
  away: TeamBadge;
}

const useGameSeason = ({leagueId, season}: Game) =>
  useSeason({leagueId, season, phase: 'regular'}).data;

function QuarterScores({game, home, away}: Matchup) {
  const sides = [
    {team: away, periods: game.awayPeriods, score: game.awayScore},
    {team: home, periods: game.homePeriods, score: game.homeScore},
  ];
  return (
    <Card style={styles.quarters}>
      <Table
        dense
        title="By quarter"
        items={sides}
        headOf={side => ({label: side.team.shortName})}
        columns={[
          ...range(Math.max(REGULATION_PERIODS, game.homePeriods.length)).map(
            index => ({
              title: periodName(index + 1),
              cell: (side: (typeof sides)[number]) =>
                side.periods[index] ?? NO_VALUE,
            }),
          ),
          {title: 'Total', strong: true, cell: side => side.score ?? NO_VALUE},
        ]}
      />
    </Card>
  );
}

function TopPerformers({
  game,
  home,
  away,
  lines,
}: Matchup & {lines: BoxLine[]}) {
  const navigation = useNavigation();
  return (
    <Section title="Top performers">
      <Row top wrap style={styles.tiles}>
        {[away, home].map(team => {
          const line = topPerformer(lines, team.id);
          const playerId = line?.playerId;
          return (
            playerId && (
              <LineTile
                key={team.id}
                line={{...line, name: initialAndSurname(line.name)}}
                color={team.color}
                style={styles.tile}
                onPress={() =>
                  navigation.navigate('Player', {playerId, season: game.season})
                }
              />
            )
          );
        })}
      </Row>
    </Section>
  );
}

/** Before tip-off: how each team has been playing. */
export function GamePreview({game, home, away}: Matchup) {
  const navigation = useNavigation();
  const season = useGameSeason(game);
  const sides = [away, home].flatMap(
    team => season?.teams.find(side => side.team.id === team.id) ?? [],
  );
  return season && sides.length > 0 ? (
    <Section title="What to watch for">
      <Stack>
        {sides.map(side => (
          <ListRow
            key={side.team.id}
            title={side.team.name}
            detail={teamSummary(season, side)}
            leading={<Crest team={side.team} size={36} />}
            onPress={() =>
              navigation.navigate('Team', {
                teamId: side.team.id,
                view: 'ratings',
              })
            }
          />
        ))}
      </Stack>
    </Section>
  ) : null;
}

/** During and after the game. */
export function GameAccount(matchup: Matchup) {
  const {game, home, away} = matchup;
  const box = useRead(boxScoreRead(game.id), {live: true});
  const season = useGameSeason(game);
  const pending =
    game.status === 'live'
      ? 'It appears with the first plays.'
      : 'We’ll show it here if one is published.';
  return (
    <>
      {game.homePeriods.length > 0 && <QuarterScores {...matchup} />}
      {box.data === undefined && <NotLoaded of={box} />}
      {box.data === null && (
        <Empty
          icon={ClipboardList}
          title="No box score"
          text={
            game.detail === 'forfeit'
              ? 'This game was forfeited, so nobody played.'
              : pending
          }
        />
      )}
      {box.data && (
        <>
          {box.data.flow.length > 0 && (
            <GameFlowChart {...matchup} flow={box.data.flow} />
          )}
          <TopPerformers {...matchup} lines={box.data.lines} />
          <AfterFirstPaint>
            <BoxScoreView
              home={home}
              away={away}
              lines={box.data.lines}
              season={season}
            />
          </AfterFirstPaint>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  quarters: {paddingVertical: space.xs},
  tiles: {rowGap: space.sm},
  tile: {flexGrow: 1, flexBasis: 170},
});
