import {range} from 'd3-array';
import {joinTable} from '../../domain/stats/seasonTable';
import {DAY, HOUR, MINUTE, SECOND} from '../../domain/time';
import {inventClubs} from '../../dev/feed/invented/clubs';
import {diceFrom} from '../../dev/feed/invented/dice';
import {inventSeason} from '../../dev/feed/invented/inventSeason';
import {PRO_TEAMS} from '../../dev/feed/invented/names';
import {inProcessFeed, offlineSeason} from '../../dev/feed/offlineSeason';
import {runBackfill} from '../../functions/src/jobs/backfill';
import {pollOnce, runTick} from '../../functions/src/jobs/tick';
import {readSeason} from '../../functions/src/seasons/cards';
import {line, report, TIPOFF} from '../support/builders';
import {describeRecorded, recordings} from '../support/recordings';
import {FINAL, freshWorld, LIVE} from './world';

const world = freshWorld();
const pointsOf = async playerId =>
  (
    await readSeason(world.server, {
      leagueId: 'test',
      season: '2030',
      phase: 'regular',
    })
  ).player(playerId)?.stints[0].pts;
const failing = cause => () => Promise.reject(new Error(cause));

describe('a backfill', () => {
  const dice = diceFrom(4);
  const clubs = inventClubs(dice, PRO_TEAMS, {isCollege: false, year: 2029});
  const leagues = [
    {
      slug: 'small',
      athletes: new Map(),
      seasons: [
        inventSeason(dice, clubs, {
          league: {name: 'Small', abbreviation: 'S'},
          year: 2029,
          opensOn: '2029-05-15',
          rounds: 8,
        }),
      ],
    },
  ];
  const table = async () => joinTable(await world.list('seasonTables'));
  let boxScore;
  beforeEach(() => {
    Object.assign(world.server, {
      feed: inProcessFeed(leagues),
      leagues: [{leagueId: 'small'}],
    });
    boxScore = jest.spyOn(world.server.feed, 'boxScore');
  });

  test('stores a season, and importing it again writes no sports data', async () => {
    const writeTimes = async () =>
      (await world.everything())
        .filter(({ref}) => !ref.path.includes('Imports'))
        .map(one => `${one.ref.path} ${one.updateTime.valueOf()}`);
    await runBackfill(world.server);
    expect(await table()).toEqual(
      (await offlineSeason(leagues, 'small', '2029')).table,
    );
    expect([
      (await world.list('teams')).length,
      (await world.list('players')).length,
      (await world.list('games')).length,
    ]).toEqual([12, 144, 48]);
    const before = await writeTimes();
    const set = jest.spyOn(
      Object.getPrototypeOf(world.server.db.batch()),
      'set',
    );

    world.now += 8 * DAY;
    await runBackfill(world.server);
    expect(boxScore).toHaveBeenCalledTimes(96);
    expect(
      set.mock.calls
        .map(([ref]) => ref.path)
        .filter(path => !/Imports|leases/.test(path)),
    ).toEqual([]);
    set.mockRestore();
    expect(await writeTimes()).toEqual(before);
    expect(world.warnings).toEqual([]);
  });

  test('out of time, it stops; the next run resumes there', async () => {
    const fetchBox = inProcessFeed(leagues).boxScore;
    boxScore.mockImplementationOnce(game => {
      world.now += 7 * MINUTE;
      return fetchBox(game);
    });
    await runBackfill(world.server);
    expect(await world.list('games')).toHaveLength(20);
    await runBackfill(world.server);
    expect(boxScore.mock.calls.length).toBeLessThan(51);
    expect(await table()).toEqual(
      (await offlineSeason(leagues, 'small', '2029')).table,
    );
  });

  test.each([6, 8])(
    'losing the database at transaction %d loses and doubles nothing',
    async cutAt => {
      const {db} = world.server;
      const run = db.runTransaction.bind(db);
      let count = 0;
      const cut = jest
        .spyOn(db, 'runTransaction')
        .mockImplementation(step =>
          ++count >= cutAt ? failing('cut')() : run(step),
        );
      await expect(runBackfill(world.server)).rejects.toThrow('cut');
      cut.mockRestore();

      world.now += 10 * MINUTE;
      await runBackfill(world.server);
      await pollOnce(world.server);
      expect(await table()).toEqual(
        (await offlineSeason(leagues, 'small', '2029')).table,
      );
    },
  );
});

test('a game’s life: room, tip-off, final, then standings and stats', async () => {
  const stageAt = async (minutes, change) => {
    world.now = TIPOFF + minutes * MINUTE;
    await world.feedSays(change);
    return `${(await world.read('games/test_1')).status} ${(await world.read('chatRooms/test_1'))?.state}`;
  };
  expect(await stageAt(-31, {})).toBe('scheduled undefined');
  expect(await stageAt(-29, {})).toBe('scheduled waiting');
  expect(await stageAt(15, {})).toBe('live open');
  expect(await stageAt(20, LIVE)).toBe('live open');
  expect(await world.list('statLines')).toEqual([]);
  expect(await stageAt(120, FINAL)).toBe('final archived');

  expect(
    (await world.read('standings/test_2030')).rows.map(row => row.streak),
  ).toEqual(['W1', 'L1']);
  expect(await world.read('statLines/test_1_x')).toMatchObject({
    gameId: 'test_1',
    pts: 20,
  });
  expect(await world.read('players/test_x')).toMatchObject({
    teamId: 'test_A',
    seasons: ['2030'],
    latestGame: {won: true, opponent: 'B', counts: {pts: 20}},
  });
  expect(await pointsOf('test_x')).toBe(20);
});

test.each([
  ['a postponement', 1, {status: 'postponed'}],
  ['six hours without a result', 6, LIVE],
])('%s closes the room', async (_, hours, change) => {
  await world.feedSays(LIVE);
  world.now += hours * HOUR;
  await world.feedSays(change);
  expect((await world.read('chatRooms/test_1')).state).toBe('archived');
});

test('a corrected box score replaces the old one, even weeks later', async () => {
  await world.feedSays(FINAL);
  for (const [later, pts] of [
    [2 * HOUR, 22],
    [30 * DAY, 24],
  ]) {
    world.now += later;
    world.server.feed.lines = [line('x', 'A', {pts})];
    await runBackfill(world.server);
    expect([await pointsOf('test_x'), await pointsOf('test_y')]).toEqual([
      pts,
      undefined,
    ]);
    expect((await world.list('statLines')).map(one => one.pts)).toEqual([pts]);
  }
});

test('a failing box score is logged with its game and cause, and fetched again later', async () => {
  const {boxScore} = world.server.feed;
  world.server.feed.boxScore = failing('HTTP 500');
  await world.feedSays(FINAL);
  expect(world.warnings[0]).toBe('No box score for game test_1: HTTP 500');
  expect((await world.read('standings/test_2030')).rows[0].wins).toBe(1);
  world.server.feed.boxScore = boxScore;
  await pollOnce(world.server);
  expect(await pointsOf('test_x')).toBe(20);
});

test.each([
  ['refusing', failing('HTTP 403')],
  ['empty', async () => []],
])(
  'a feed that is %s keeps the data, marks it stale after ten minutes, and recovers',
  async (_, broken) => {
    await world.feedSays(LIVE);
    const working = {...world.server.feed};
    const staleAfter = async minutes => {
      world.now += minutes * MINUTE;
      await runBackfill(world.server);
      await pollOnce(world.server);
      return (await world.read('leagues/test')).staleSince;
    };
    Object.assign(world.server.feed, {gamesOn: broken, gamesIn: broken});
    expect([
      await staleAfter(60),
      await staleAfter(9),
      await staleAfter(1),
    ]).toEqual([null, null, TIPOFF + HOUR]);
    expect(await world.read('games/test_1')).toMatchObject(LIVE);
    Object.assign(world.server.feed, working);
    expect(await staleAfter(1)).toBeNull();
  },
);

test('an unplayed game leaves the schedule once three fetches in a row omit it', async () => {
  const [kept, ifNecessary] = ['1', '2'].map(externalId =>
    report({externalId, tipoffAt: TIPOFF + 9 * DAY}),
  );
  const counts = [];
  for (const isListed of [true, false, false, true, false, false, false]) {
    world.server.feed.games = isListed ? [kept, ifNecessary] : [kept];
    world.now += HOUR;
    await runBackfill(world.server);
    counts.push((await world.list('games')).length);
  }
  expect(counts).toEqual([2, 2, 2, 2, 2, 2, 1]);
});

test('a tick polls four times while a game is live, and one that overlaps it does nothing', async () => {
  await world.feedSays(LIVE);
  const polls = jest.spyOn(world.server.feed, 'gamesOn');
  await runTick(world.server, async delay => {
    expect(delay).toBe(15 * SECOND);
    world.now += delay;
    await runTick(world.server);
  });
  expect(polls).toHaveBeenCalledTimes(4);
});

test('two polls at once post each moment and count each game once', async () => {
  await world.feedSays({...LIVE, period: 1});
  world.server.feed.games = [report(FINAL)];
  await Promise.all([pollOnce(world.server), pollOnce(world.server)]);
  expect(
    (await world.list('games/test_1/messages')).map(message => message.text),
  ).toEqual(['Tip-off · Enjoy the game', 'Final · Team A win 80–70']);
  expect([
    (await world.read('standings/test_2030')).rows[0].wins,
    await pointsOf('test_x'),
  ]).toEqual([1, 20]);
});

test('a moderator’s broadcaster and stat line reach the game and analytics, and survive imports', async () => {
  const broadcasts = [{name: 'ION', kind: 'tv', url: null, byModerator: false}];
  await world.feedSays({...FINAL, broadcasts});
  const moderator = await world.fan('chief', {role: 'moderator'});
  const counts = {...line('x', 'A'), minutes: '32:30', pts: 4, fgm: 2, fga: 3};
  const enter = change =>
    world.call(moderator, 'desk.saveStatLine', {
      gameId: 'test_1',
      playerId: 'test_x',
      starter: true,
      counts: {...counts, ...change},
    });
  await expect(enter({pts: 90, fgm: 45, fga: 50})).rejects.toThrow(
    'more than her team scored',
  );
  await enter();
  await world.call(moderator, 'desk.saveBroadcast', {
    gameId: 'test_1',
    name: ' ion ',
    kind: 'stream',
    url: 'Watch.Example.com',
  });

  for (const later of range(2)) {
    world.now += later * 8 * DAY;
    await runBackfill(world.server);
    expect(await pointsOf('test_x')).toBe(4);
    expect(
      (await world.read('boxScores/test_1')).lines.map(one => one.minutes),
    ).toEqual([32.5, 120]);
    expect(await world.list('broadcasts')).toEqual([
      expect.objectContaining({
        gameId: 'test_1',
        url: 'https://watch.example.com/',
      }),
    ]);
  }
});

describeRecorded('both recorded leagues in one database', () => {
  test('keep their ids, tables and stats apart', async () => {
    const leagues = recordings().map(league => ({
      ...league,
      seasons: league.seasons.filter(({year}) => year === 2024),
    }));
    Object.assign(world.server, {
      feed: inProcessFeed(leagues),
      leagues: leagues.map(({slug}) => ({leagueId: slug})),
    });
    await runBackfill(world.server);

    expect(world.warnings).toEqual([]);
    expect([
      (await world.read('teams/wnba_9')).shortName,
      (await world.read('teams/womens-college-basketball_9')).name,
    ]).toEqual(['Liberty', 'Arizona State Sun Devils']);
    expect([
      (await world.read('players/wnba_4433403')).teamId,
      (await world.read('players/womens-college-basketball_4433403')).teamId,
    ]).toEqual(['wnba_5', 'womens-college-basketball_2294']);
    expect(await world.list('teams')).toHaveLength(93);
    for (const {slug} of leagues) {
      const expected = await offlineSeason(leagues, slug, '2024');
      const records = rows =>
        rows.map(row => [row.team.id, row.wins, row.losses]);
      const similar = season =>
        season.players.map(player => [
          player.id,
          player.minutes,
          player.similar,
        ]);
      expect(
        records((await world.read(`standings/${slug}_2024`)).rows),
      ).toEqual(records(expected.standings));
      expect(
        similar(await readSeason(world.server, expected.season.key)),
      ).toEqual(similar(expected.season));
    }
  }, 900_000);
});
