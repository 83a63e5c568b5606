import {union} from 'es-toolkit';
import {useMemo} from 'react';
import type {Game} from '../../../domain/sports/models';
import type {GameScope} from '../../services/sports/games';
import {useFollows} from '../account/useFollows';
import {useEveryone} from './useLeagues';

export const EVERY_GAME: GameScope = {teamIds: [], leagueIds: []};

export const involvesTeam = (game: Game, scope: GameScope) =>
  game.teamIds.some(id => scope.teamIds.includes(id));

export const isInScope = (game: Game, scope: GameScope) =>
  scope === EVERY_GAME ||
  scope.leagueIds.includes(game.leagueId) ||
  involvesTeam(game, scope);

/** Her leagues and teams, her players' teams among them; every game if she follows nothing. Undefined until known. */
export function useFollowedScope(): GameScope | undefined {
  const follows = useFollows();
  const everyone = useEveryone(follows.playerIds.length > 0).data;
  return useMemo(() => {
    const {isKnown, targets, leagueIds, teamIds, playerIds} = follows;
    if (!isKnown || (playerIds.length > 0 && !everyone)) {
      return undefined;
    }
    const playersTeams = playerIds.flatMap(
      id => everyone?.players.get(id)?.teamId ?? [],
    );
    return targets.length
      ? {leagueIds, teamIds: union(teamIds, playersTeams)}
      : EVERY_GAME;
  }, [everyone, follows]);
}
