import {group, groups, sort} from 'd3-array';
import {takeRightWhile} from 'es-toolkit';
import {homeLeadOf} from './gameStatus';
import type {GameReport, Level, SeasonTeam, Standing} from './models';
import {
  rankTeams,
  recordOf,
  winShare,
  type Result,
  type WinLoss,
} from './tieBreaks';

export const INDEPENDENT = 'Independent';
export const PLAYOFF_SPOTS: Record<Level, number | null> = {
  pro: 8,
  college: null,
};

type GameFilter = (game: GameReport) => boolean;
const isRegular: GameFilter = game => game.kind === 'regular';

const COUNTED: Record<Level, {overall: GameFilter; conference: GameFilter}> = {
  pro: {overall: isRegular, conference: isRegular},
  college: {
    // A forfeit counts in the conference record only.
    overall: game =>
      (isRegular(game) || game.kind === 'playoff') && game.detail !== 'forfeit',
    conference: game => isRegular(game) && game.inConference,
  },
};

function resultsByTeam(games: readonly GameReport[]) {
  const sides = games.flatMap(({home, away, ...scores}) =>
    home && away
      ? [
          {teamId: home.id, opponentId: away.id, margin: homeLeadOf(scores)},
          {teamId: away.id, opponentId: home.id, margin: -homeLeadOf(scores)},
        ]
      : [],
  );
  const byTeam = group(sides, side => side.teamId);
  return (teamId: string): Result[] => byTeam.get(teamId) ?? [];
}

function streakOf(results: readonly Result[]): string {
  const last = results.at(-1);
  if (!last) {
    return '';
  }
  const won = last.margin > 0;
  const run = takeRightWhile(results, result => result.margin > 0 === won);
  return `${won ? 'W' : 'L'}${run.length}`;
}

export function computeStandings(
  level: Level,
  members: readonly SeasonTeam[],
  games: readonly GameReport[],
): Standing[] {
  const decided = sort(
    games.filter(game => game.status === 'final' && homeLeadOf(game) !== 0),
    game => game.tipoffAt,
  );
  const overall = resultsByTeam(decided.filter(COUNTED[level].overall));
  const inConference = resultsByTeam(decided.filter(COUNTED[level].conference));
  const byName = sort(members, team => team.name);
  const idsOf = (teams: SeasonTeam[]) => teams.map(team => team.id);
  const tableOrder = rankTeams(idsOf(byName), overall);
  const inOrder = sort(members, team => tableOrder.indexOf(team.id));
  const conferenceRanks = new Map(
    groups(inOrder, team => team.conference).flatMap(([, teams]) =>
      (level === 'pro'
        ? idsOf(teams)
        : rankTeams(idsOf(teams), inConference)
      ).map((id, place) => [id, place + 1] as const),
    ),
  );

  return inOrder.map(team => {
    // An independent has no conference games, so her overall record stands in.
    const conference = recordOf(
      (team.conference ? inConference : overall)(team.id),
    );
    return {
      team,
      ...recordOf(overall(team.id)),
      streak: streakOf(overall(team.id)),
      conferenceWins: conference.wins,
      conferenceLosses: conference.losses,
      conferenceRank: conferenceRanks.get(team.id) ?? 0,
    };
  });
}

export const formatWinShare = (record: WinLoss) =>
  winShare(record).toFixed(3).replace(/^0/, '');

const gamesBehind = (leader: WinLoss, record: WinLoss) =>
  (leader.wins - record.wins + (record.losses - leader.losses)) / 2;

export interface TableLine extends WinLoss {
  team: SeasonTeam;
  place: number;
  gamesBehind: number;
  streak: string;
}

export interface TableGroup {
  title: string | null;
  lines: TableLine[];
}

function linesOf(rows: readonly Standing[]): TableLine[] {
  return rows.map(({team, wins, losses, streak}, index) => ({
    team,
    wins,
    losses,
    streak,
    place: index + 1,
    gamesBehind: gamesBehind(rows[0] ?? {wins, losses}, {wins, losses}),
  }));
}

export const overallTable = (rows: readonly Standing[]): TableGroup[] => [
  {title: null, lines: linesOf(rows)},
];

export function conferenceTables(rows: readonly Standing[]): TableGroup[] {
  const conferences = sort(
    groups(rows, row => row.team.conference),
    ([name]) => name === null,
    ([name]) => name,
  );
  return conferences.map(([name, members]) => ({
    title: name ?? INDEPENDENT,
    lines: linesOf(
      sort(members, row => row.conferenceRank).map(row => ({
        ...row,
        wins: row.conferenceWins,
        losses: row.conferenceLosses,
      })),
    ),
  }));
}
