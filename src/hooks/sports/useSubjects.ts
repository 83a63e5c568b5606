import {sort} from 'd3-array';
import {useCallback} from 'react';
import type {FollowTarget} from '../../../domain/account/models';
import {leagueOf} from '../../../domain/ids';
import type {Everyone} from '../../../domain/sports/directory';
import type {League, TeamBadge} from '../../../domain/sports/models';
import {dotted} from '../../../domain/text';
import {useDerived} from '../app/useRead';
import {useEveryone, useLeagues} from './useLeagues';

/** A league, team or player: anything that can be found, followed or tagged. */
export interface Subject extends FollowTarget {
  name: string;
  detail: string;
  /** The team itself, or the player's. */
  team?: TeamBadge;
}

function subjectsOf(leagues: League[], {teams, players}: Everyone): Subject[] {
  const placeOf = (id: string) =>
    leagues.findIndex(league => league.id === leagueOf(id));
  const inOrder = <T extends {id: string; name: string}>(all: Map<string, T>) =>
    sort(
      all.values(),
      one => placeOf(one.id),
      one => one.name,
    );
  return [
    ...leagues.map((league): Subject => ({
      targetType: 'league',
      targetId: league.id,
      name: league.shortName,
      detail: league.name,
    })),
    ...inOrder(teams).map((team): Subject => ({
      targetType: 'team',
      targetId: team.id,
      name: team.name,
      detail: dotted(leagues[placeOf(team.id)]?.shortName, team.abbreviation),
      team,
    })),
    ...inOrder(players).map((player): Subject => {
      const team = teams.get(player.teamId);
      const detail = dotted(team?.name, player.position);
      return {
        targetType: 'player',
        targetId: player.id,
        name: player.name,
        detail,
        team,
      };
    }),
  ];
}

export const searchTextOf = (subject: Subject) =>
  `${subject.name} ${subject.detail}`;

export function useSubjects() {
  const {data: leagues} = useLeagues();
  return useDerived(
    useEveryone(),
    useCallback(
      (everyone: Everyone) => subjectsOf(leagues ?? [], everyone),
      [leagues],
    ),
  );
}
