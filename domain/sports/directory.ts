import {externalIdOf, leagueScopedId, type SeasonKey} from '../ids';
import type {Player, SeasonTeam} from './models';

/** A season's members, and the players first seen in it, packed so that search costs a read a season. */
export interface Directory extends SeasonKey {
  teams: SeasonTeam[];
  players?: Record<string, string>;
}

export type ListedPlayer = Pick<Player, 'id' | 'name' | 'position' | 'teamId'>;

export const packListing = (player: ListedPlayer) =>
  [externalIdOf(player.teamId), player.position, player.name].join('|');

export interface Everyone {
  teams: Map<string, SeasonTeam>;
  players: Map<string, ListedPlayer>;
}

export function everyoneIn(directories: readonly Directory[]): Everyone {
  const everyone: Everyone = {teams: new Map(), players: new Map()};
  const oldestFirst = [...directories].sort((a, b) => +a.season - +b.season);
  for (const {leagueId, teams, players = {}} of oldestFirst) {
    teams.forEach(team => everyone.teams.set(team.id, team));
    for (const [externalId, listing] of Object.entries(players)) {
      const [team = '', position = '', ...name] = listing.split('|');
      const id = leagueScopedId(leagueId, externalId);
      const teamId = leagueScopedId(leagueId, team);
      everyone.players.set(id, {id, teamId, position, name: name.join('|')});
    }
  }
  return everyone;
}
