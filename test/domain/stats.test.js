import {sum} from 'd3-array';
import {merge} from 'es-toolkit';
import {ALL_STATS, STATS} from '../../domain/stats/catalogue';
import {ALL_TEAM_STATS} from '../../domain/stats/catalogue/teamStats';
import {plotOf} from '../../domain/stats/explore';
import {meetingsOf, outingsOf, splitsOf} from '../../domain/stats/gameLog';
import {leadersOf, percentileOf} from '../../domain/stats/ranking';
import {Season} from '../../domain/stats/season';
import {joinTable, splitTable} from '../../domain/stats/seasonTable';
import {zoneOf} from '../../domain/stats/shots';
import {matchesOf, similarityOf} from '../../domain/stats/similarity';
import {showStat, valueOf} from '../../domain/stats/stat';
import {retally} from '../../domain/stats/tally';
import {logEntries} from '../../domain/stats/teamLog';
import {
  legendOf,
  stintTerms,
  teamTerms,
  workThrough,
} from '../../domain/stats/workings';
import {inventedLeagues} from '../../dev/feed/invented/leagues';
import {offlineSeason} from '../../dev/feed/offlineSeason';
import {line, report, team} from '../support/builders';
import {forAnySeason, KEY, NO_TABLE, seasonOf} from './seasons';
import {runInNewContext} from 'node:vm';

const calculate = working =>
  runInNewContext(
    working
      .replaceAll('×', '*')
      .replaceAll('÷', '/')
      .replaceAll('−', '-')
      .replaceAll(',', ''),
  );

let invented;
beforeAll(async () => {
  invented = await offlineSeason(inventedLeagues(2030, 99), 'meridian', '2029');
});

describe('the catalogue', () => {
  test('follows the spec’s formulas', () => {
    const season = seasonOf([
      {minutes: 120, pts: 60, fgm: 20, fga: 40, tpm: 10, ftm: 10, fta: 25},
    ]);
    const of = stat => valueOf(stat, season, season.players[0].stints);
    expect([of(STATS.tsPct), of(STATS.efgPct), of(STATS.ptsPer36)]).toEqual([
      60 / 102,
      0.625,
      18,
    ]);
  });

  test.each(ALL_STATS)(
    '$name: the formula shown to fans gives the number shown',
    stat => {
      const {season} = invented;
      const [stint] = leadersOf(season, STATS.ptsTotal, {})[0].player.stints;
      const value = valueOf(stat, season, [stint]);
      expect(
        Math.abs(
          calculate(workThrough(stat.formula, stintTerms(season, stint))) -
            value,
        ),
      ).toBeLessThanOrEqual(value * 0.002);
      expect(legendOf(stat.formula).filter(term => !term.meaning)).toEqual([]);
    },
  );

  test.each(ALL_TEAM_STATS)('$name: the same holds for teams', stat => {
    const [side] = invented.season.teams;
    expect(
      calculate(workThrough(stat.formula, teamTerms(side))) / stat.value(side),
    ).toBeCloseTo(1, 2);
  });

  test('never shows NaN or Infinity, and a zero denominator is a dash', () => {
    forAnySeason(season =>
      season.players.forEach(player =>
        expect(
          ALL_STATS.map(stat => showStat(stat, season, player.stints)).join(),
        ).not.toMatch(/NaN|Infinity|undefined/),
      ),
    );
    const season = seasonOf([{minutes: 200}]);
    expect(showStat(STATS.tsPct, season, season.players[0].stints)).toBe('–');
  });

  test('PER averages 15 by minutes', () => {
    const {season} = invented;
    expect(
      valueOf(
        STATS.per,
        season,
        season.players.flatMap(player => player.stints),
      ),
    ).toBeCloseTo(15, 6);
  });
});

describe('leaders', () => {
  test('need 100 minutes and, for a percentage, attempts; equals share a place', () => {
    const shooter = {fga: 50, fgm: 25, pts: 50};
    const season = seasonOf([
      {...shooter, minutes: 99},
      {...shooter, minutes: 100},
      {...shooter, minutes: 300},
      {minutes: 300, fga: 2, fgm: 2, pts: 4},
    ]);
    const places = filter =>
      leadersOf(season, STATS.fgPct, filter).map(row => [
        row.player.id,
        row.place,
      ]);
    expect(places({})).toEqual([
      ['test_1', 1],
      ['test_2', 1],
    ]);
    expect(places({minutes: 250})).toEqual([['test_2', 1]]);
    expect(places({within: 'test_B'})).toEqual([['test_1', 1]]);
    expect(places({position: 'C'})).toEqual([]);
  });

  test('a higher place never has a lower percentile, whichever way is better', () =>
    forAnySeason(season =>
      [STATS.ptsPer36, STATS.tovPct].forEach(stat => {
        const percentiles = leadersOf(season, stat, {}).map(row =>
          percentileOf(season, stat, row.player),
        );
        expect(percentiles).toEqual([...percentiles].sort((a, b) => b - a));
      }),
    ));

  test('a plot’s standouts are better than average on both axes', () => {
    const {standouts, centre} = plotOf(
      invented.season,
      STATS.astPer36,
      STATS.tovPer36,
      {},
    );
    expect(standouts.length).toBeGreaterThan(0);
    expect(standouts.every(dot => dot.x > centre.x && dot.y < centre.y)).toBe(
      true,
    );
  });
});

describe('similarity', () => {
  test('is symmetric, within 0 to 100, and the top five are the best five others', () =>
    forAnySeason(season =>
      season.qualified.forEach(player => {
        const others = season.qualified.filter(other => other !== player);
        const scores = others.map(other => similarityOf(season, player, other));
        expect(scores).toEqual(
          others.map(other => similarityOf(season, other, player)),
        );
        expect(
          scores.every(
            score => Number.isInteger(score) && score >= 0 && score <= 100,
          ),
        ).toBe(true);
        const matches = matchesOf(season, player);
        expect(matches.map(match => match.score)).toEqual(
          scores.sort((a, b) => b - a).slice(0, 5),
        );
        expect(matches.every(match => others.includes(match.player))).toBe(
          true,
        );
      }),
    ));

  test('no spread scores 50, and a pool of one has no matches', () => {
    const same = {minutes: 300, pts: 100, fga: 70, tpa: 10, reb: 11};
    expect(
      seasonOf([same, same, same]).players[0].similar.map(([, score]) => score),
    ).toEqual([50, 50]);
    expect(
      seasonOf([same, {minutes: 5}]).players.map(player => player.similar),
    ).toEqual([[], []]);
  });
});

describe('the season table', () => {
  test('updating two teams gives the same table as computing them all', () => {
    const {logs, members, table, season} = invented;
    const earlier = logs.map((log, index) =>
      index < 2
        ? {
            ...log,
            games: Object.fromEntries(Object.entries(log.games).slice(1)),
          }
        : log,
    );
    const before = retally(season.key, NO_TABLE, members, earlier);
    expect(before).not.toEqual(table);
    expect(retally(season.key, before, members, logs.slice(0, 2))).toEqual(
      table,
    );
  });

  test('comes back whole from its documents, in any order', () => {
    const big = {
      ...invented.table,
      players: Array(12).fill(invented.table.players).flat(),
    };
    const parts = splitTable(KEY, big);
    expect(parts.length).toBeGreaterThan(1);
    expect(joinTable(parts.reverse())).toEqual(big);
  });

  test('a traded player has a total and stints; playoffs, exhibitions and outsiders stand apart', () => {
    const played = (externalId, kind, lines) =>
      logEntries(
        report({
          externalId,
          kind,
          tipoffAt: Number(externalId),
          status: 'final',
          homeScore: 9,
          awayScore: 1,
        }),
        lines,
      );
    const entries = [
      played('1', 'regular', [line('x', 'B', {pts: 10}), line('y', 'A')]),
      played('2', 'regular', [line('x', 'A', {pts: 20}), line('y', 'A')]),
      played('3', 'playoff', [line('x', 'A', {pts: 40})]),
      played('4', 'exhibition', [line('x', 'A', {pts: 80})]),
    ];
    const logs = [0, 1].map(side =>
      entries.reduce((log, entry) => merge(log, entry[side]), {}),
    );
    const pointsIn = (phase, members) =>
      new Season(KEY, retally({...KEY, phase}, NO_TABLE, members, logs))
        .player('test_x')
        .stints.map(stint => stint.pts);
    expect(pointsIn('regular', [team('A'), team('B')])).toEqual([10, 20]);
    expect(pointsIn('playoff', [team('A'), team('B')])).toEqual([40]);
    expect(pointsIn('regular', [team('A')])).toEqual([20]);

    const [hers, theirs] = ['test_x', 'test_y'].map(id =>
      outingsOf(logs, id, 'regular'),
    );
    expect(meetingsOf(hers, theirs).map(([outing]) => outing.gameId)).toEqual([
      'test_1',
    ]);
    expect(splitsOf(hers).map(split => [split.name, split.counts.pts])).toEqual(
      [
        ['Home', 20],
        ['Away', 10],
        ['Wins', 20],
        ['Losses', 10],
      ],
    );
  });

  test('shots by zone add up to the box score’s', () => {
    for (const {shots, stints} of invented.season.players) {
      expect(sum(shots.filter((_, index) => index % 2))).toBe(
        sum(stints, stint => stint.fga),
      );
    }
  });
});

test.each([
  [0, 2, false, 'rim'],
  [6, 12, false, 'paint'],
  [12, 3, false, 'midRange'],
  [-23, 1, true, 'leftCorner'],
  [17, 18, true, 'rightWing'],
  [1, 26, true, 'top'],
])('a shot from (%d, %d) is in its zone', (x, y, isThree, zone) => {
  expect(zoneOf({x, y, isThree})).toBe(zone);
});
