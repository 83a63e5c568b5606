import {sort} from 'd3-array';
import {memo, useMemo, useState} from 'react';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {
  dayStart,
  localDay,
  shiftDay,
  type Day,
} from '../../../domain/sports/days';
import type {Game, League} from '../../../domain/sports/models';
import {useRead} from '../../hooks/app/useRead';
import {
  EVERY_GAME,
  isInScope,
  useFollowedScope,
} from '../../hooks/sports/useFollowedScope';
import {useLeagues} from '../../hooks/sports/useLeagues';
import {gamesOnRead} from '../../services/sports/games';
import {zoneName} from '../../utils/dates';
import {StaleNotice} from '../page/Banners';
import {ListPage} from '../page/Page';
import {CardSlice} from '../ui/CardSlice';
import {Chip, ChipChoices, ChipRow} from '../ui/Chip';
import {Undo2} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Caption, Heading} from '../ui/Text';
import {DateStrip} from './DateStrip';
import {GameRow} from './GameRow';
import {NoGamesThatDay} from './NoGamesThatDay';

const SWIPE = 60;

type Slice = {league: League} | {game: Game; last: boolean};

const slicesOf = (games: Game[], leagues: League[]) =>
  leagues.flatMap((league): Slice[] => {
    const own = sort(
      games.filter(game => game.leagueId === league.id),
      game => game.status !== 'live',
    );
    return own.length
      ? [{league}, ...own.map(game => ({game, last: game === own.at(-1)}))]
      : [];
  });

export const DayOfGames = memo(function GamesOfADay({
  day,
  onDayChange,
}: {
  day: Day;
  onDayChange(day: Day): void;
}) {
  const [filter, setFilter] = useState('all');
  const leagues = useLeagues().data;
  const followed = useFollowedScope() ?? EVERY_GAME;
  const games = useRead(gamesOnRead(day), {live: true});
  const scope = useMemo(
    () =>
      ({all: EVERY_GAME, following: followed})[filter] ?? {
        teamIds: [],
        leagueIds: [filter],
      },
    [filter, followed],
  );
  const slices = useMemo(
    () =>
      games.data &&
      leagues &&
      slicesOf(
        games.data.filter(game => isInScope(game, scope)),
        leagues,
      ),
    [games.data, leagues, scope],
  );
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-24, 24],
    failOffsetY: [-16, 16],
    onDeactivate: ({translationX}) => {
      if (Math.abs(translationX) > SWIPE) {
        onDayChange(shiftDay(day, -Math.sign(translationX)));
      }
    },
  });
  const today = localDay(Date.now());
  const filters = [
    {value: 'all', label: 'All'},
    ...(followed === EVERY_GAME
      ? []
      : [{value: 'following', label: 'Following'}]),
    ...(leagues ?? []).map(league => ({
      value: league.id,
      label: league.shortName,
    })),
  ];

  return (
    <>
      <DateStrip day={day} onChange={onDayChange} />
      <Stack inset>
        <ChipRow>
          <ChipChoices choices={filters} value={filter} onChange={setFilter} />
          {day !== today && (
            <Chip
              icon={Undo2}
              text="Today"
              label="Back to today"
              onPress={() => onDayChange(today)}
            />
          )}
        </ChipRow>
        <StaleNotice />
      </Stack>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Stack fill>
          <ListPage
            of={{...games, data: slices}}
            startsOverOn={day + filter}
            getItemType={slice => ('game' in slice ? 'game' : 'league')}
            empty={
              <NoGamesThatDay day={day} scope={scope} onJump={onDayChange} />
            }
            renderRow={slice =>
              'game' in slice ? (
                <CardSlice last={slice.last}>
                  <GameRow game={slice.game} />
                </CardSlice>
              ) : (
                <CardSlice first>
                  <Row>
                    <Heading fill>{slice.league.shortName}</Heading>
                    <Caption>{`Times in ${zoneName(dayStart(shiftDay(day, 1)) - 1)}`}</Caption>
                  </Row>
                </CardSlice>
              )
            }
          />
        </Stack>
      </GestureDetector>
    </>
  );
});
