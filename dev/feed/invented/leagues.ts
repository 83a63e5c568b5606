import type {FeedLeague} from '../format';
import {inventClubs, type Club} from './clubs';
import {diceFrom} from './dice';
import {inventSeason} from './inventSeason';
import {COLLEGE_TEAMS, PRO_TEAMS} from './names';

const athletesOf = (clubs: Club[]) =>
  new Map(
    clubs
      .flatMap(club => club.roster)
      .map(({athlete}) => [athlete.id, athlete]),
  );

/** A pro league with two seasons and a college league with one, the newest of each named for `year`. */
export function inventedLeagues(year: number, seed = 23): FeedLeague[] {
  const dice = diceFrom(seed);
  const pros = inventClubs(dice, PRO_TEAMS, {isCollege: false, year});
  const colleges = inventClubs(dice, COLLEGE_TEAMS, {isCollege: true, year});
  const meridian = {
    name: 'Meridian Basketball League (invented)',
    abbreviation: 'MBL',
  };
  const heartland = {
    name: 'Heartland College Basketball (invented)',
    abbreviation: 'HCB',
  };
  return [
    {
      slug: 'meridian',
      athletes: athletesOf(pros),
      seasons: [
        inventSeason(dice, pros, {
          league: meridian,
          year,
          opensOn: `${year}-05-15`,
          rounds: 33,
        }),
        inventSeason(dice, pros, {
          league: meridian,
          year: year - 1,
          opensOn: `${year - 1}-05-15`,
          rounds: 22,
          hasPlayoffs: true,
        }),
      ],
    },
    {
      slug: 'heartland-college',
      athletes: athletesOf(colleges),
      seasons: [
        inventSeason(dice, colleges, {
          league: heartland,
          year,
          opensOn: `${year - 1}-12-01`,
          rounds: 22,
        }),
      ],
    },
  ];
}
