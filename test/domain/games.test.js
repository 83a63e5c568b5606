import {range, sum} from 'd3-array';
import fc from 'fast-check';
import {flowOf} from '../../domain/sports/gameFlow';
import {advanceGame, applyClock} from '../../domain/sports/gameStatus';
import {statusLabel} from '../../domain/sports/labels';
import {newestFullSeason} from '../../domain/sports/leagues';
import {
  computeStandings,
  conferenceTables,
  formatWinShare,
  overallTable,
} from '../../domain/sports/standings';
import {DAY, HOUR, MINUTE} from '../../domain/time';
import {game, liveGame, report, team, TIPOFF} from '../support/builders';

describe('game status', () => {
  test('the room is made 30 minutes before tip-off', () => {
    expect(game({}, TIPOFF - 31 * MINUTE).chatRoomId).toBeNull();
    expect(game({}, TIPOFF - 30 * MINUTE)).toMatchObject({
      status: 'scheduled',
      chatRoomId: 'test_1',
    });
  });

  test('a silent game goes live after 15 minutes, if its time and teams are announced', () => {
    const after = (minutes, change) =>
      game(change, TIPOFF + minutes * MINUTE).status;
    expect([
      after(14),
      after(15),
      after(15, {timeTba: true}),
      after(15, {home: null}),
    ]).toEqual(['scheduled', 'live', 'scheduled', 'scheduled']);
  });

  test('"scheduled" does not take that back; "postponed", "final" and a new date do', () => {
    const now = TIPOFF + 20 * MINUTE;
    const next = change => advanceGame(liveGame(), report(change), now).status;
    expect([
      next({}),
      next({status: 'postponed'}),
      next({status: 'final'}),
      next({tipoffAt: TIPOFF + DAY}),
    ]).toEqual(['live', 'postponed', 'final', 'scheduled']);
  });

  test('a game that never finishes shows "Result pending" after six hours, until it does', () => {
    const pending = applyClock(liveGame(), TIPOFF + 6 * HOUR);
    expect(statusLabel(pending)).toBe('Result pending');
    expect(
      statusLabel(
        advanceGame(pending, report({status: 'live'}), TIPOFF + 7 * HOUR),
      ),
    ).toBe('Result pending');
    expect(
      statusLabel(
        advanceGame(
          pending,
          report({status: 'final', period: 6}),
          TIPOFF + DAY,
        ),
      ),
    ).toBe('Final · 2OT');
  });

  test('whatever order reports come in, a final stays final and a repeat changes nothing', () => {
    const step = fc.tuple(
      fc.constantFrom('scheduled', 'live', 'final', 'postponed'),
      fc.integer({min: -2 * HOUR, max: 9 * HOUR}),
    );
    fc.assert(
      fc.property(fc.array(step), steps => {
        steps.reduce((stored, [status, offset]) => {
          const next = advanceGame(stored, report({status}), TIPOFF + offset);
          expect(advanceGame(next, report({status}), TIPOFF + offset)).toEqual(
            next,
          );
          expect(stored?.status === 'final' && next.status !== 'final').toBe(
            false,
          );
          return next;
        }, undefined);
      }),
    );
  });
});

describe('standings', () => {
  const beat = (winner, loser, margin = 1, change = {}) =>
    report({
      status: 'final',
      home: team(winner),
      away: team(loser),
      homeScore: 70 + margin,
      awayScore: 70,
      ...change,
    });
  const order = (names, games) =>
    computeStandings(
      'pro',
      [...names].map(name => team(name)),
      games,
    )
      .map(row => row.team.abbreviation)
      .join('');
  const times = (count, result) => range(count).map(() => result);

  test('10–2 and 8–4 give .667 and 2.0 behind; no games give .000', () => {
    const games = [
      ...times(10, beat('A', 'X')),
      ...times(2, beat('X', 'A')),
      ...times(8, beat('B', 'X')),
      ...times(4, beat('X', 'B')),
    ];
    const [{lines}] = overallTable(
      computeStandings('pro', [team('C'), team('B'), team('A')], games),
    );
    expect(
      lines.map(row => [formatWinShare(row), row.gamesBehind, row.streak]),
    ).toEqual([
      ['.833', 0, 'L2'],
      ['.667', 2, 'L4'],
      ['.000', 4, ''],
    ]);
  });

  test('ties go to head-to-head, then winning opponents, then point difference', () => {
    expect(
      order('AB', [beat('B', 'A'), beat('A', 'X', 50), beat('X', 'B')]),
    ).toBe('BA');
    expect(
      order('ABCD', [
        beat('A', 'D', 30),
        beat('C', 'A'),
        beat('B', 'C'),
        beat('D', 'B'),
        ...times(3, beat('C', 'D')),
      ]),
    ).toBe('CBAD');
    expect(
      order('AB', [
        beat('B', 'A', 9),
        beat('A', 'B', 2),
        beat('A', 'X', 50),
        beat('B', 'X'),
      ]),
    ).toBe('BA');
    expect(order('AB', [beat('A', 'X', 2), beat('B', 'X', 9)])).toBe('BA');
  });

  test('college counts playoffs overall and forfeits in conference; a team without one is Independent', () => {
    const games = [
      beat('A', 'B', 2, {inConference: true, detail: 'forfeit'}),
      beat('B', 'C', 1, {kind: 'playoff'}),
      beat('C', 'A', 1, {kind: 'exhibition'}),
    ];
    const rows = computeStandings(
      'college',
      [team('A', 'West'), team('B', 'West'), team('C')],
      games,
    );
    const records = lines =>
      lines.map(row => `${row.team.abbreviation} ${row.wins}-${row.losses}`);
    expect(records(rows)).toEqual(['B 1-0', 'A 0-0', 'C 0-1']);
    expect(
      conferenceTables(rows).map(({title, lines}) => [title, records(lines)]),
    ).toEqual([
      ['West', ['A 1-0', 'B 0-1']],
      ['Independent', ['C 0-1']],
    ]);
  });

  test('wins equal losses, and the order of the input does not matter', () => {
    const anyGame = fc
      .tuple(
        fc.shuffledSubarray([...'ABCDE'], {minLength: 2, maxLength: 2}),
        fc.integer({min: 1, max: 9}),
      )
      .map(([pair, margin]) => beat(...pair, margin));
    fc.assert(
      fc.property(fc.array(anyGame, {maxLength: 30}), games => {
        const rows = computeStandings(
          'pro',
          [...'ABCDE'].map(name => team(name)),
          games,
        );
        expect([
          sum(rows, row => row.wins),
          sum(rows, row => row.losses),
        ]).toEqual([games.length, games.length]);
        expect(order('EDCBA', [...games].reverse())).toBe(
          order('ABCDE', games),
        );
      }),
    );
  });
});

test('the game flow runs forward and ends on the real score, whatever the plays say', () => {
  const score = fc.nat(120);
  fc.assert(
    fc.property(
      fc.array(fc.record({second: fc.nat(2400), home: score, away: score}), {
        minLength: 1,
      }),
      score,
      score,
      (marks, home, away) => {
        const flow = flowOf(marks, {home, away});
        expect(flow.at(-1)?.homeLead ?? 0).toBe(home - away);
        expect(
          flow.every(
            (point, index) => point.second >= (flow[index - 1]?.second ?? 0),
          ),
        ).toBe(true);
      },
    ),
  );
});

test('Analytics opens on the newest season in which six players qualify', () => {
  const league = {season: '2026', seasons: ['2026', '2025']};
  expect(newestFullSeason({...league, qualified: {2026: 5, 2025: 130}})).toBe(
    '2025',
  );
  expect(newestFullSeason({...league, qualified: {2026: 6, 2025: 130}})).toBe(
    '2026',
  );
});
