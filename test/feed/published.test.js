import {execFileSync} from 'node:child_process';
import {memoize} from 'es-toolkit';
import {overallTable} from '../../domain/sports/standings';
import {STATS} from '../../domain/stats/catalogue';
import {unpackCounts} from '../../domain/stats/counts';
import {matchesOf, similarityOf} from '../../domain/stats/similarity';
import {valueOf} from '../../domain/stats/stat';
import {gamesIn} from '../../domain/stats/teamLog';
import {scoutingSummary} from '../../domain/stats/words/scouting';
import {surname} from '../../domain/text';
import {offlineSeason} from '../../dev/feed/offlineSeason';
import {describeRecorded, published, recordings} from '../support/recordings';

const wnba = memoize(year => offlineSeason(recordings(), 'wnba', year));
const named = (season, name) =>
  season.players.find(player => player.name === name);

describeRecorded('against the published tables', () => {
  test.each(['2024', '2025'])(
    'WNBA %s: order, records, games behind, streaks and conference places',
    async year => {
      const {standings} = await wnba(year);
      const [{lines}] = overallTable(standings);
      expect(
        lines.map((row, index) => [
          row.team.id,
          row.wins,
          row.losses,
          row.gamesBehind,
          row.streak,
          standings[index].conferenceRank,
        ]),
      ).toEqual(
        published(`wnba-standings-${year}`).map(row => [
          `wnba_${row.espn_team_id}`,
          row.W,
          row.L,
          row.GB,
          row.streak,
          row.conference_rank,
        ]),
      );
    },
  );

  test('all 81 college records, overall and in conference', async () => {
    const {standings} = await offlineSeason(
      recordings(),
      'womens-college-basketball',
      '2024',
    );
    const ours = standings.map(row =>
      [
        row.team.name,
        row.wins,
        row.losses,
        ...(row.team.conference
          ? [row.conferenceWins, row.conferenceLosses]
          : []),
      ].join(),
    );
    const theirs = published('ncaaw-standings-2024').map(row =>
      [
        row.team,
        row.W,
        row.L,
        ...(/Independent/.test(row.conference)
          ? []
          : [row.conference_W, row.conference_L]),
      ].join(),
    );
    expect(ours).toHaveLength(81);
    expect(ours.sort()).toEqual(theirs.sort());
  });

  test.each([
    ['official', 'ptsTotal', row => row.pts, 0],
    ['official', 'tsPct', row => row.ts_pct, 0.001],
    ['official', 'efgPct', row => row.efg_pct, 0.001],
    ['bref', 'usgPct', row => row['USG%'] / 100, 0.008],
    ['bref', 'per', row => row.PER, 0.6],
    ['bref', 'rebPct', row => row['TRB%'] / 100, 0.008],
    ['bref', 'astPct', row => row['AST%'] / 100, 0.012],
    ['bref', 'stlPct', row => row['STL%'] / 100, 0.003],
    ['bref', 'blkPct', row => row['BLK%'] / 100, 0.003],
    ['bref', 'tovPct', row => row['TOV%'] / 100, 0.003],
  ])(
    'the 136 qualified players of 2024 match the %s table on %s',
    async (table, id, figureOf, tolerance) => {
      const {season} = await wnba('2024');
      const rows = published(`wnba-players-2024-${table}`);
      const errors = season.qualified.map(player => {
        const hers = rows.filter(
          row => `wnba_${row.espn_athlete_id}` === player.id,
        );
        return Math.abs(
          valueOf(STATS[id], season, player.stints) -
            figureOf(hers.find(row => row.Team === 'TOT') ?? hers[0]),
        );
      });
      expect(errors).toHaveLength(136);
      expect(Math.max(...errors)).toBeLessThanOrEqual(tolerance);
    },
  );

  test('A’ja Wilson’s 2024, and Clark with Ionescu', async () => {
    const {season} = await wnba('2024');
    const wilson = named(season, "A'ja Wilson");
    const of = stat => valueOf(stat, season, wilson.stints);
    expect([
      wilson.games,
      of(STATS.ptsTotal),
      of(STATS.tsPct).toFixed(3),
    ]).toEqual([38, 1021, '0.591']);
    expect(
      matchesOf(season, wilson).map(
        ({player, score}) => `${surname(player.name)} ${score}`,
      ),
    ).toEqual([
      'Collier 97',
      'Stewart 97',
      'Engstler 91',
      'Griner 89',
      'Magbegor 89',
    ]);
    expect(
      similarityOf(
        season,
        named(season, 'Caitlin Clark'),
        named(season, 'Sabrina Ionescu'),
      ),
    ).toBe(90);
    expect(named(season, 'Celeste Taylor').stints).toHaveLength(3);
  });

  test('scouting calls no point guard a shot blocker, and no reserve elite', async () => {
    const {season} = await wnba('2024');
    const about = name => scoutingSummary(season, named(season, name));
    expect(about('Caitlin Clark')).toMatch(
      /^An elite scorer and playmaker.*but turns it over often\.$/,
    );
    expect(
      ['Caitlin Clark', 'Courtney Vandersloot', 'Chelsea Gray']
        .map(about)
        .join(),
    ).not.toContain('blocker');
    expect(about('Emily Engstler') + about('Sydney Colson')).not.toContain(
      'elite',
    );
  });

  test('2025’s shots agree with its box scores', async () => {
    const lines = (await wnba('2025')).logs
      .flatMap(gamesIn)
      .flatMap(game => game.lines);
    const agreeing = (key, fromZone) =>
      lines.filter(
        ([, , counts, shots]) =>
          unpackCounts(counts)[key] ===
          (shots ?? []).reduce(
            (total, count, place) =>
              total + (place % 2 && place > 2 * fromZone ? count : 0),
            0,
          ),
      ).length / lines.length;
    expect(agreeing('fga', 0)).toBeGreaterThan(0.995);
    expect(agreeing('tpa', 3)).toBeGreaterThan(0.99);
  });

  test('the report command prints only JSON', () => {
    const {standings, players} = JSON.parse(
      execFileSync('npm', ['run', '--silent', 'report', '--', ' WNBA', '2024']),
    );
    expect(standings[0]).toEqual({externalId: '9', wins: 32, losses: 8});
    expect(players).toHaveLength(136);
    expect(Object.keys(players[0])).toEqual([
      'externalId',
      'name',
      'minutes',
      'pts',
      'tsPct',
      'efgPct',
      'usgPct',
      'per',
      'similar',
    ]);
  });
});
