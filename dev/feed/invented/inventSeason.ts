import {groups, range, sort} from 'd3-array';
import {shiftDay, type Day} from '../../../domain/sports/days';
import {feedDayStart} from '../../../functions/src/feed/feedDay';
import type {Counts} from '../../../domain/stats/counts';
import {HOUR} from '../../../domain/time';
import {
  feedDate,
  feedStatus,
  MADE_AND_TRIED,
  type FeedEvent,
  type FeedSeason,
  type FeedSummary,
} from '../format';
import type {Club} from './clubs';
import type {Dice} from './dice';
import {playGame, type Side} from './playGame';

const CHANNELS = [
  ['Courtside TV'],
  ['Summit Sports', 'Hoops Pass'],
  ['Hoops Pass'],
  ['Channel 12', 'Hoops Pass'],
];
const TIPOFF_HOURS = [19, 20, 21.5];
const ROUNDS = ['Quarterfinals', 'Semifinals', 'Finals'];

const CELLS: Record<string, (c: Counts) => number | string> = {
  minutes: c => Math.round(c.minutes),
  points: c => c.pts,
  [MADE_AND_TRIED.fieldGoals]: c => `${c.fgm}-${c.fga}`,
  [MADE_AND_TRIED.threes]: c => `${c.tpm}-${c.tpa}`,
  [MADE_AND_TRIED.freeThrows]: c => `${c.ftm}-${c.fta}`,
  rebounds: c => c.reb,
  assists: c => c.ast,
  turnovers: c => c.tov,
  steals: c => c.stl,
  blocks: c => c.blk,
  offensiveRebounds: c => c.oreb,
  defensiveRebounds: c => c.dreb,
  fouls: c => c.pf,
};

const boxOf = ({
  club,
  lines,
}: Side): NonNullable<FeedSummary['boxscore']['players']>[number] => ({
  team: club.team,
  statistics: [
    {
      keys: Object.keys(CELLS),
      athletes: lines.map(({athlete, counts}, depth) => ({
        athlete,
        starter: depth < 5,
        stats: counts.minutes
          ? Object.values(CELLS).map(cell => String(cell(counts)))
          : [],
      })),
    },
  ],
});

/** One round of a round robin: all but the first club move one seat. */
function pairings(clubs: Club[], round: number): [Club, Club][] {
  const [fixed, ...rest] = clubs.length % 2 ? [undefined, ...clubs] : clubs;
  const turn = round % rest.length;
  const seats = [fixed, ...rest.slice(turn), ...rest.slice(0, turn)];
  return range(seats.length / 2).flatMap(seat => {
    const [a, b] = [seats[seat], seats.at(-1 - seat)];
    return a && b ? [round % 2 ? [a, b] : [b, a]] : [];
  });
}

interface SeasonPlan {
  league: {name: string; abbreviation: string};
  year: number;
  opensOn: Day;
  rounds: number;
  hasPlayoffs?: boolean;
}

export function inventSeason(
  dice: Dice,
  clubs: Club[],
  plan: SeasonPlan,
): FeedSeason {
  const events: FeedEvent[] = [];
  const summaries = new Map<string, FeedSummary>();

  /** Records a game and returns its winner. */
  function stage(
    [host, guest]: [Club, Club],
    day: number,
    slot: number,
    headline?: string,
  ): Club {
    const {home, away, plays} = playGame(dice, host, guest);
    const id = String(plan.year * 100000 + events.length + 1);
    const hour = TIPOFF_HOURS[slot % TIPOFF_HOURS.length]!;
    summaries.set(id, {boxscore: {players: [boxOf(away), boxOf(home)]}, plays});
    events.push({
      id,
      date: feedDate(feedDayStart(shiftDay(plan.opensOn, day)) + hour * HOUR),
      season: {year: plan.year, type: headline ? 3 : 2},
      status: feedStatus('FINAL', home.periods.length),
      competitions: [
        {
          type: {abbreviation: headline ? 'PLAYOFF' : 'STD'},
          timeValid: true,
          conferenceCompetition: host.conference === guest.conference,
          venue: {fullName: host.arena},
          notes: headline ? [{headline}] : [],
          broadcasts: [{names: dice.pick(CHANNELS)}],
          competitors: [home, away].map(side => ({
            homeAway: side === home ? 'home' : 'away',
            team: side.club.team,
            score: String(side.score),
            linescores: side.periods.map(value => ({value})),
          })),
        },
      ],
    });
    return home.score > away.score ? host : guest;
  }

  // Each round is spread over two days, so that every day has games.
  const winners = range(plan.rounds).flatMap(round =>
    pairings(clubs, round).map((pair, index) =>
      stage(pair, round * 2 + (index % 2), Math.floor(index / 2)),
    ),
  );
  const winsOf = (club: Club, among: Club[]) =>
    among.filter(winner => winner === club).length;

  let field = sort(clubs, club => -winsOf(club, winners)).slice(0, 8);
  for (const [stageNumber, name] of plan.hasPlayoffs ? ROUNDS.entries() : []) {
    const seeds = field;
    field = range(seeds.length / 2).map(seed => {
      const [higher, lower] = [seeds[seed]!, seeds.at(-1 - seed)!];
      const series: Club[] = [];
      while (Math.max(winsOf(higher, series), winsOf(lower, series)) < 3) {
        const day = plan.rounds * 2 + 2 + stageNumber * 11 + series.length * 2;
        const pair: [Club, Club] =
          series.length % 2 ? [lower, higher] : [higher, lower];
        series.push(
          stage(pair, day, seed, `${name} - Game ${series.length + 1}`),
        );
      }
      return series.at(-1)!;
    });
  }

  return {
    year: plan.year,
    standings: {
      ...plan.league,
      children: groups(clubs, club => club.conference).map(
        ([name, members]) => ({
          name,
          standings: {entries: members.map(({team}) => ({team}))},
        }),
      ),
    },
    events: () => events,
    summary: eventId => summaries.get(eventId),
  };
}
