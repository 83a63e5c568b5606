import fc from 'fast-check';
import {Season} from '../../domain/stats/season';
import {retally} from '../../domain/stats/tally';
import {logEntries} from '../../domain/stats/teamLog';
import {line, report, team} from '../support/builders';

export const KEY = {leagueId: 'test', season: '2030', phase: 'regular'};
export const NO_TABLE = {teams: [], players: []};

/** A season in which each player's totals are one long game. */
export function seasonOf(totals) {
  const lines = totals.map((counts, index) =>
    line(String(index), index % 2 ? 'B' : 'A', counts),
  );
  const logs = logEntries(
    report({status: 'final', homeScore: 2, awayScore: 1}),
    lines,
  );
  return new Season(KEY, retally(KEY, NO_TABLE, [team('A'), team('B')], logs));
}

const some = most =>
  fc.oneof(
    {weight: 1, arbitrary: fc.constant(0)},
    {weight: 6, arbitrary: fc.nat(most)},
  );

const totals = fc
  .record({
    minutes: fc.nat(1300),
    twos: some(250),
    tpm: some(100),
    ftm: some(200),
    missedTwos: some(250),
    missedThrees: some(200),
    missedFrees: some(60),
    oreb: some(120),
    dreb: some(300),
    ast: some(300),
    stl: some(70),
    blk: some(90),
    tov: some(200),
    pf: some(120),
  })
  .map(c => ({
    ...c,
    pts: 2 * c.twos + 3 * c.tpm + c.ftm,
    reb: c.oreb + c.dreb,
    fgm: c.twos + c.tpm,
    tpa: c.tpm + c.missedThrees,
    fga: c.twos + c.tpm + c.missedTwos + c.missedThrees,
    fta: c.ftm + c.missedFrees,
  }));

const anySeason = fc.array(totals, {maxLength: 24, size: 'max'}).map(seasonOf);

export const forAnySeason = check =>
  fc.assert(
    fc.property(anySeason, season => {
      check(season);
    }),
  );
