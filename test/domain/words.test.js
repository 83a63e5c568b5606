import {STATS} from '../../domain/stats/catalogue';
import {TEAM_STATS} from '../../domain/stats/catalogue/teamStats';
import {percentileOf} from '../../domain/stats/ranking';
import {matchesOf, zScore} from '../../domain/stats/similarity';
import {valueOf} from '../../domain/stats/stat';
import {
  likenessOf,
  scoreInWords,
  TRAITS,
} from '../../domain/stats/words/likeness';
import {
  GRADES,
  ROLES,
  scoutingSummary,
} from '../../domain/stats/words/scouting';
import {teamsRankedBy, teamSummary} from '../../domain/stats/words/teamSummary';
import {
  ABOUT_EVEN,
  COMPARISONS,
  EDGES,
  verdictOf,
} from '../../domain/stats/words/verdict';
import {inventedLeagues} from '../../dev/feed/invented/leagues';
import {offlineSeason} from '../../dev/feed/offlineSeason';
import {forAnySeason, seasonOf} from './seasons';

describe('no sentence contradicts its numbers', () => {
  test('scouting summaries', () =>
    forAnySeason(season =>
      season.players.forEach(player => {
        const summary = scoutingSummary(season, player).toLowerCase();
        const percentile = id => percentileOf(season, STATS[id], player);
        expect(summary).not.toMatch(/undefined|nan|null/);
        for (const [, grade, roles] of summary.matchAll(
          /(an elite|a strong|a solid)(.*?)(?=an elite|a strong|a solid|\.)/g,
        )) {
          const [floor] = GRADES.find(([, words]) => words === grade);
          ROLES.filter(([, role]) => roles.includes(role)).forEach(([id]) =>
            expect(percentile(id)).toBeGreaterThanOrEqual(floor),
          );
        }
        const claims = {
          'scores efficiently': percentile('tsPct') > 50,
          'less efficiently': percentile('tsPct') < 50,
          'rarely turns it over':
            percentile('tovPct') > 50 && percentile('tovPer36') > 50,
          'turns it over often':
            percentile('tovPct') < 50 && percentile('tovPer36') < 50,
          'most of her shots from three':
            valueOf(STATS.threeRate, season, player.stints) > 0.5,
          'short of the 100': player.minutes < 100,
        };
        expect(
          Object.keys(claims).filter(
            claim => summary.includes(claim) && !claims[claim],
          ),
        ).toEqual([]);
      }),
    ));

  test('verdicts, which speak only of the bars that are shown', () =>
    forAnySeason(season =>
      season.qualified.slice(1).forEach((second, index) =>
        Object.keys(COMPARISONS).forEach(basis => {
          const pair = [season.qualified[index], second];
          const phrases = verdictOf(season, pair, basis);
          for (const {stats, clear, wide, topic} of EDGES.filter(
            edge => edge.stats[basis],
          )) {
            const id = stats[basis];
            const lead =
              (zScore(season, id, pair[0]) - zScore(season, id, pair[1])) *
              (STATS[id].better === 'lower' ? -1 : 1);
            expect(COMPARISONS[basis]).toContain(id);
            phrases.forEach(({text}, place) => {
              const isClaimed = text.includes(clear) || text.includes(wide);
              const isCalledEven =
                text.includes('about even in') && text.includes(topic);
              expect(
                isClaimed && phrases[place - 1].side !== (lead > 0 ? 0 : 1),
              ).toBe(false);
              expect(isCalledEven && Math.abs(lead) >= ABOUT_EVEN).toBe(false);
              expect(
                (isClaimed || isCalledEven) &&
                  pair.some(
                    player =>
                      valueOf(STATS[id], season, player.stints) === null,
                  ),
              ).toBe(false);
            });
          }
        }),
      ),
    ));

  test('why two players are alike', () =>
    forAnySeason(season =>
      season.qualified.forEach(player =>
        matchesOf(season, player).forEach(({player: match}) => {
          const {alike, different} = likenessOf(season, player, match);
          for (const [id, words] of Object.entries(TRAITS)) {
            const [hers, theirs] = [player, match].map(one =>
              zScore(season, id, one),
            );
            expect(
              alike === `Both ${words.bothHigh}` && Math.min(hers, theirs) <= 0,
            ).toBe(false);
            expect(
              alike === `Both ${words.bothLow}` && Math.max(hers, theirs) >= 0,
            ).toBe(false);
            expect(different).not.toBe(theirs > hers ? words.less : words.more);
          }
        }),
      ),
    ));

  test('team summaries', async () => {
    const {season} = await offlineSeason(
      inventedLeagues(2030, 7),
      'meridian',
      '2030',
    );
    const summaryOf = (stat, place) =>
      teamSummary(season, teamsRankedBy(season, stat).at(place).side);
    expect(summaryOf(TEAM_STATS.offensiveRating, 0)).toMatch(/^1st in offense/);
    expect(summaryOf(TEAM_STATS.defensiveRating, -1)).toContain(
      '12th in defense',
    );
    expect(summaryOf(TEAM_STATS.pace, 0)).toContain('a fast pace');
    const defenses = teamsRankedBy(season, TEAM_STATS.defensiveRating);
    expect(defenses[0].value).toBeLessThan(defenses[1].value);
  });
});

test('equals are about even, and a newcomer gets no verdict', () => {
  const season = seasonOf([
    {minutes: 300, pts: 90, fga: 80},
    {minutes: 300, pts: 90, fga: 80},
    {minutes: 58},
  ]);
  const [a, b, rookie] = season.players;
  const said = pair =>
    verdictOf(season, pair, 'per36')
      .map(phrase => phrase.text)
      .join('');
  expect(said([a, b])).toBe('They are about even across the board.');
  expect(said([a, rookie])).toBe(
    '2 has played 58 minutes. A fair verdict needs 100 from each.',
  );
  expect(scoutingSummary(season, rookie)).toMatch(/^She is 42 minutes short/);
});

test('a score is worded by the spread of real top fives', () => {
  expect([97, 90, 80, 50, 5].map(scoreInWords)).toEqual([
    'Near twins',
    'Very alike',
    'Alike',
    'Unrelated',
    'Opposites',
  ]);
});
