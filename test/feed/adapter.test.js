import {range, sum} from 'd3-array';
import {cloneDeep, flattenObject, pick} from 'es-toolkit';
import {set} from 'es-toolkit/compat';
import fc from 'fast-check';
import {statusLabel} from '../../domain/sports/labels';
import {COUNT_KEYS} from '../../domain/stats/counts';
import {MINUTE} from '../../domain/time';
import {inventedLeagues} from '../../dev/feed/invented/leagues';
import {inProcessFeed} from '../../dev/feed/offlineSeason';
import {Replay} from '../../dev/feed/replay';
import {createHttpFeed} from '../../functions/src/feed/adapter/httpFeed';
import {
  parseMembers,
  parseRoster,
} from '../../functions/src/feed/adapter/membership';
import {parseNews} from '../../functions/src/feed/adapter/news';
import {
  parseLeague,
  parseScoreboard,
} from '../../functions/src/feed/adapter/scoreboard';
import {parseSummary} from '../../functions/src/feed/adapter/summary';
import {importerOf} from '../../functions/src/feed/settings';
import {
  describeRecorded,
  recordings,
  sample,
  sampleLines,
} from '../support/recordings';

const FINAL = {leagueId: 'x', status: 'final', homeScore: 80, awayScore: 70};
const strictly = {
  leagueId: 'x',
  warn(message) {
    throw new Error(message);
  },
};
const [league] = inventedLeagues(2030);
const [season] = league.seasons;
const [event, otherEvent] = season.events();

/** The document with one of its values, at any depth, replaced by junk. */
function damaged(json) {
  const paths = Object.keys(flattenObject(json)).map(path => path.split('.'));
  return fc
    .tuple(fc.constantFrom(...paths), fc.nat(5), fc.jsonValue({maxDepth: 1}))
    .map(([path, depth, junk]) =>
      set(
        cloneDeep(json),
        path.slice(0, path.length - (depth % path.length)),
        junk,
      ),
    );
}

// Firestore refuses undefined, and NaN would spread through every total.
const unstorable = parsed =>
  Object.entries(flattenObject({parsed})).filter(
    ([, value]) => value === undefined || Number.isNaN(value),
  );

describe('damaged responses', () => {
  test('one bad game is logged or mended, and never costs the others', () => {
    fc.assert(
      fc.property(damaged(event), bad => {
        const warn = jest.fn();
        const {games} = parseScoreboard(
          {events: [bad, otherEvent]},
          {leagueId: 'x', warn},
        );
        expect(games.at(-1).externalId).toBe(otherEvent.id);
        expect(games.length + warn.mock.calls.length).toBe(2);
        expect(unstorable(games)).toEqual([]);
      }),
      {numRuns: 400},
    );
  });

  test('a bad box score is refused with its cause, or gives lines that can be stored', () => {
    const summary = season.summary(event.id);
    fc.assert(
      fc.property(
        damaged({...summary, plays: summary.plays.slice(0, 8)}),
        bad => {
          let box;
          try {
            box = parseSummary(bad, FINAL);
          } catch (error) {
            expect(error.message).toMatch(/^malformed at \w+/);
          }
          expect(unstorable(box ?? null)).toEqual([]);
        },
      ),
      {numRuns: 300},
    );
  });

  test('the log names the game and the cause', () => {
    expect(() =>
      parseScoreboard({events: [{...event, date: 'soon'}]}, strictly),
    ).toThrow(`Skipped game x_${event.id}: malformed at date`);
  });
});

test('columns are read by key, in any order, and "--" is nothing', () => {
  const summary = season.summary(event.id);
  fc.assert(
    fc.property(fc.shuffledSubarray(range(13), {minLength: 13}), order => {
      const shuffled = cloneDeep(summary);
      for (const {
        statistics: [table],
      } of shuffled.boxscore.players) {
        table.keys = order.map(index => table.keys[index]);
        table.athletes.forEach(
          row =>
            (row.stats = row.stats.length
              ? order.map(index => row.stats[index].replace(/^0-0$/, '--'))
              : []),
        );
      }
      expect(parseSummary(shuffled, FINAL)).toEqual(
        parseSummary(summary, FINAL),
      );
    }),
    {numRuns: 15},
  );
});

describe('over HTTP', () => {
  const feedThat = answer => {
    const fetch = jest.fn(answer);
    return {
      fetch,
      games: createHttpFeed({
        url: 'http://localhost',
        warn() {},
        fetch,
        timeout: 50,
      }).gamesOn('womens-college-basketball', '2030-01-02'),
    };
  };

  test('asks for one day of Division I, and retries a server error', async () => {
    const answers = [
      new Response('', {status: 503}),
      Response.json({events: []}),
    ];
    const {fetch, games} = feedThat(async () => answers.shift());
    expect(await games).toEqual([]);
    expect(new URL(fetch.mock.calls[1][0].url).search).toBe(
      '?dates=20300102&limit=500&groups=50',
    );
  });

  test.each([
    ['a refusal', async () => new Response('', {status: 403}), /403/],
    ['an empty body', async () => new Response(''), /malformed|JSON/],
    ['a web page', async () => new Response('<html>'), /JSON/],
    ['silence', () => new Promise(() => {}), /timed out/],
  ])('%s is a failure, not an empty day', async (_, answer, cause) => {
    await expect(feedThat(answer).games).rejects.toMatchObject({
      message: expect.stringMatching(cause),
    });
  });

  test('a month past the feed’s limit is fetched day by day', async () => {
    const events = range(700).map(index => ({
      ...event,
      id: String(index + 1),
      date: `2030-06-${10 + (index % 9)}T23:00Z`,
    }));
    const feed = inProcessFeed([
      {...league, seasons: [{...season, events: () => events}]},
    ]);
    expect(
      await feed.gamesIn(await feed.league('meridian'), '2030'),
    ).toHaveLength(700);
  });
});

test('missing feed settings are named', () => {
  expect(() => importerOf({}, {FEED_URL: '', FEED_LEAGUES: ''})).toThrow(
    /FEED_URL.*FEED_LEAGUES/,
  );
  expect(
    importerOf(
      {},
      {
        FEED_URL: ' https://feed.example ',
        FEED_LEAGUES: ' WNBA:2024, b-league, ',
      },
    ).leagues,
  ).toEqual([{leagueId: 'wnba', firstSeason: 2024}, {leagueId: 'b-league'}]);
});

async function expectALivelyReplay(source) {
  let now = Date.UTC(2031, 0, 15, 12);
  const replay = new Replay(source.seasons[0], () => now);
  const feed = inProcessFeed([{...source, seasons: [replay]}]);
  const schedule = async () =>
    feed.gamesIn(await feed.league(source.slug), String(replay.year));
  replay.keepOneLive();
  const games = await schedule();
  expect(new Set(games.map(game => game.status))).toEqual(
    new Set(['final', 'live', 'scheduled']),
  );

  const before = games.find(game => game.status === 'live');
  now += 5 * MINUTE;
  const after = (await schedule()).find(game => game.id === before.id);
  expect(after.clock).not.toBe(before.clock);
  expect(after.homeScore + after.awayScore).toBeGreaterThan(
    before.homeScore + before.awayScore,
  );
  expect(sum((await feed.boxScore(after)).lines, line => line.pts)).toBe(
    after.homeScore + after.awayScore,
  );
  expect(sum(after.homePeriods)).toBe(after.homeScore);
}

test('a replay has results, fixtures and a live game that moves', () =>
  expectALivelyReplay(league));

describeRecorded('the real feed’s traps', () => {
  const gamesIn = name =>
    parseScoreboard(sample(`${name}.json`), strictly).games;
  const wnba = () => recordings().find(({slug}) => slug === 'wnba');

  test('a recorded season replays, with plays or without', async () => {
    await expectALivelyReplay(wnba());
    await expectALivelyReplay({...wnba(), seasons: wnba().seasons.slice(1)});
  });

  test('every odd status has its own label', () => {
    expect(
      gamesIn('ncaaw-scoreboard-odd-statuses.rebuilt').map(
        game => `${game.status} ${statusLabel(game)}`,
      ),
    ).toEqual([
      'live Halftime',
      'live Q2 0:41',
      'live Delayed',
      'postponed Postponed',
      'scheduled Scheduled',
      'postponed Suspended',
      'final Forfeit',
      'postponed Canceled',
    ]);
  });

  test('undecided teams are null, unplayed games have no score, and national teams one name', () => {
    const playoffs = gamesIn('wnba-scoreboard-tbd-playoffs.trimmed');
    expect(playoffs.at(-1)).toMatchObject({
      home: null,
      away: null,
      homeScore: null,
      kind: 'playoff',
    });
    expect(playoffs.some(game => game.timeTba)).toBe(true);
    expect(
      gamesIn('wnba-scoreboard-preseason.trimmed').find(
        game => game.externalId === '401761346',
      ),
    ).toMatchObject({
      kind: 'preseason',
      away: {name: expect.stringMatching(/^brazil$/i)},
    });
  });

  test('All-Star games and Cup finals are exhibitions; League Pass is kept; days are Eastern', async () => {
    const feed = inProcessFeed(recordings());
    const games = await feed.gamesIn(await feed.league('wnba'), '2024');
    const byId = id => games.find(game => game.externalId === id);
    expect(
      ['401620458', '401677672', '401620261'].map(id => byId(id).kind),
    ).toEqual(['exhibition', 'exhibition', 'regular']);
    expect(
      gamesIn('wnba-scoreboard-20240622').find(
        game => game.externalId === '401620308',
      ).broadcasts,
    ).toContainEqual(
      expect.objectContaining({name: 'WNBA League Pass', kind: 'stream'}),
    );
    expect(
      (await feed.gamesOn('wnba', '2024-06-22')).map(game => game.externalId),
    ).toContain('401620310');
  });

  test('a month of real polls parses without a warning', () => {
    const ids = sampleLines('wnba-scoreboard-polls-2026-07.jsonl.gz').flatMap(
      ({response}) =>
        parseScoreboard(response, strictly).games.map(game => game.id),
    );
    expect(new Set(ids).size).toBe(72);
  });

  test('both box score layouts give the same lines', () => {
    const linesOf = summary =>
      Object.fromEntries(
        parseSummary(summary, FINAL).lines.map(line => [
          line.playerId,
          pick(line, COUNT_KEYS),
        ]),
      );
    const pairs = sampleLines('wnba-summaries-new-layout.jsonl.gz')
      .map(summary => [summary, wnba().seasons[0].summary(summary.header.id)])
      .filter(([, old]) => old);
    expect(pairs).toHaveLength(3);
    pairs.forEach(([current, old]) =>
      expect(linesOf(current)).toEqual(linesOf(old)),
    );
  });

  test('summaries before and during a game, and athletes without ids', () => {
    const live = {...FINAL, status: 'live'};
    const midGame = sample('wnba-summary-in-progress-401918295.trimmed.json');
    expect(
      parseSummary(sample('NBA-summary-pregame-401909093.json'), live),
    ).toBeNull();
    expect(
      parseSummary(
        sample('ncaaw-summary-in-progress-401912976.trimmed.json.gz'),
        live,
      ).lines[0],
    ).toMatchObject({minutes: 25, pts: 7});
    expect(parseSummary(midGame, live).lines.length).toBeLessThan(22);
    expect(parseSummary(midGame, FINAL)).toBeNull();
    expect(
      unstorable(
        sampleLines('ncaaw-summaries-2026-11.jsonl.gz').map(summary =>
          parseSummary(summary, FINAL),
        ),
      ),
    ).toEqual([]);
  });

  test('leagues, members, rosters and news', () => {
    expect(
      parseLeague(
        sample('ncaaw-scoreboard-20241201.json'),
        'womens-college-basketball',
      ),
    ).toMatchObject({shortName: 'NCAA', level: 'college', season: '2025'});
    expect(
      parseMembers(sample('ncaaw-standings-2024.json.gz'), 'x').filter(
        team => !team.conference,
      ),
    ).toHaveLength(1);
    expect(
      parseMembers(sample('wnba-standings-2026-midseason.json'), 'x'),
    ).toHaveLength(15);
    expect(
      parseRoster(sample('wnba-roster-atlanta.json'), strictly)[0],
    ).toMatchObject({
      name: 'Isobel Borlase',
      heightCm: 180,
      college: null,
      birthDate: '2004-09-12',
    });
    expect(
      unstorable(parseRoster(sample('ncaaw-roster-uconn.json'), strictly)),
    ).toEqual([]);
    expect(parseNews(sample('wnba-news.json'), strictly)[0]).toMatchObject({
      source: 'espn.com',
      tags: ['x', 'x_9', 'x_3', 'x_4281929', 'x_4066533'],
    });
  });
});
