import {greatest, least} from 'd3-array';
import {ordinal} from '../../text';
import {
  ALL_TEAM_STATS,
  TEAM_STATS,
  type TeamStat,
} from '../catalogue/teamStats';
import {bestFirst, withPlaces} from '../ranking';
import type {Season, TeamSeason} from '../season';

export function teamsRankedBy(season: Season, stat: TeamStat) {
  return season.remember(`teams ${stat.id}`, () =>
    withPlaces(
      season.teams
        .flatMap(side => {
          const value = stat.value(side);
          return value === null ? [] : {side, value};
        })
        .sort(bestFirst(stat)),
    ),
  );
}

export const placeOf = (season: Season, stat: TeamStat, side: TeamSeason) =>
  teamsRankedBy(season, stat).find(row => row.side === side)?.place ?? null;

export function teamSummary(season: Season, side: TeamSeason): string {
  const count = season.teams.length;
  const [offense, defense, pace] = [
    TEAM_STATS.offensiveRating,
    TEAM_STATS.defensiveRating,
    TEAM_STATS.pace,
  ].map(stat => placeOf(season, stat, side));
  if (!offense || !defense || !pace || count < 3) {
    return 'Too few games have been played to rank them yet.';
  }
  const isTop = (place: number) => place <= count / 3;
  const isBottom = (place: number) => place > (2 * count) / 3;
  const slower = isBottom(pace) ? 'a slow' : 'a middling';
  const factors = ALL_TEAM_STATS.flatMap(stat => {
    const place = placeOf(season, stat, side);
    return stat.habits && place ? {habits: stat.habits, place} : [];
  });
  const best = least(
    factors.filter(one => isTop(one.place)),
    one => one.place,
  );
  const worst = greatest(
    factors.filter(one => isBottom(one.place)),
    one => one.place,
  );
  const habits = [best?.habits[0], worst?.habits[1]]
    .filter(Boolean)
    .join(' but ');
  return `${ordinal(offense)} in offense and ${ordinal(defense)} in defense, at ${isTop(pace) ? 'a fast' : slower} pace.${habits && ` They ${habits}.`}`;
}
