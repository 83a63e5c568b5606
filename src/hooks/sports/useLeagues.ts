import {sort} from 'd3-array';
import {
  everyoneIn,
  type Directory,
  type Everyone,
} from '../../../domain/sports/directory';
import type {League} from '../../../domain/sports/models';
import {directoriesRead, leaguesRead} from '../../services/sports/leagues';
import {oncePer} from '../../utils/oncePer';
import {useCached, useDerived} from '../app/useRead';

const prosFirst = oncePer((leagues: League[]) =>
  sort(
    leagues,
    league => league.level !== 'pro',
    league => league.name,
  ),
);

export const useLeagues = () => useDerived(useCached(leaguesRead), prosFirst);

export const useLeague = (leagueId: string | undefined) =>
  useLeagues().data?.find(league => league.id === leagueId);

const everyone = oncePer<Directory[], Everyone>(everyoneIn);

/** Every team and player by name, for search and pickers. */
export const useEveryone = (isWanted = true) =>
  useDerived(useCached(isWanted && directoriesRead, {fetches: true}), everyone);
