import {sort} from 'd3-array';
import {externalIdOf} from '../ids';
import {SIMILAR_PLAYERS} from '../limits';
import type {SeasonTeam} from '../sports/models';
import {addInto, sumPacked} from './counts';
import {nearestByCosine} from './nearest';
import {Season} from './season';
import type {
  PlayerTotals,
  SeasonTable,
  StintTotals,
  TableKey,
  TeamTotals,
} from './seasonTable';
import {scoreOfCosine, styleOf} from './similarity';
import {gamesIn, type LoggedGame, type TeamLog} from './teamLog';

function tallyTeam(team: SeasonTeam, games: readonly LoggedGame[]) {
  const own: number[] = [];
  const stints = new Map<string, StintTotals>();
  for (const game of games) {
    for (const [playerId, starts, counts, shots] of game.lines) {
      addInto(own, counts);
      if (playerId === null) {
        continue;
      }
      const stint = stints.get(playerId) ?? {
        team: externalIdOf(team.id),
        games: 0,
        starts: 0,
        lastGameAt: 0,
        counts: [],
        shots: [],
      };
      stint.games += 1;
      stint.starts += starts;
      stint.lastGameAt = game.tipoffAt;
      addInto(stint.counts, counts);
      addInto(stint.shots, shots ?? []);
      stints.set(playerId, stint);
    }
  }
  const totals: TeamTotals = {
    team,
    games: games.length,
    lastGameAt: games.at(-1)?.tipoffAt ?? 0,
    own,
    against: sumPacked(games.map(game => game.against)),
  };
  return {totals, stints};
}

function withSimilarPlayers(key: TableKey, table: SeasonTable): SeasonTable {
  const season = new Season(key, table);
  const ids = season.qualified.map(player => externalIdOf(player.id));
  const nearest = nearestByCosine(
    season.qualified.map(player => styleOf(season, player)),
    SIMILAR_PLAYERS,
  );
  const matches = new Map(ids.map((id, index) => [id, nearest[index]]));
  return {
    teams: table.teams,
    players: table.players.map(player => ({
      ...player,
      similar: (matches.get(player.id) ?? []).map(({index, cosine}) => [
        ids[index] ?? '',
        scoreOfCosine(cosine),
      ]),
    })),
  };
}

/** Replaces the share of the table that belongs to the teams whose logs changed. */
export function retally(
  key: TableKey,
  stored: SeasonTable,
  members: readonly SeasonTeam[],
  changedLogs: readonly TeamLog[],
): SeasonTable {
  const logs = new Map(changedLogs.map(log => [log.teamId, log]));
  const storedTeams = new Map(stored.teams.map(one => [one.team.id, one]));
  const unchanged = new Set(
    members.filter(({id}) => !logs.has(id)).map(({id}) => externalIdOf(id)),
  );
  const players = new Map<string, PlayerTotals>(
    stored.players.map(player => [
      player.id,
      {...player, stints: player.stints.filter(one => unchanged.has(one.team))},
    ]),
  );

  const teams = sort(members, team => team.name).flatMap(team => {
    const log = logs.get(team.id);
    if (!log) {
      const totals = storedTeams.get(team.id);
      return totals ? {...totals, team} : [];
    }
    const games = gamesIn(log).filter(game => game.phase === key.phase);
    const {totals, stints} = tallyTeam(team, games);
    for (const [id, stint] of stints) {
      const {
        name = '',
        position = '',
        photoUrl = null,
      } = log.players?.[id] ?? {};
      const hers = [...(players.get(id)?.stints ?? []), stint];
      const inOrder = sort(hers, one => one.lastGameAt);
      players.set(id, {
        id,
        name,
        position,
        photoUrl,
        stints: inOrder,
        similar: [],
      });
    }
    return games.length ? totals : [];
  });

  return withSimilarPlayers(key, {
    teams,
    players: sort(
      [...players.values()].filter(player => player.stints.length > 0),
      player => player.id,
    ),
  });
}
