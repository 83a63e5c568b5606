import {StackActions, useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import type {TableKey} from '../../../domain/stats/seasonTable';
import type {Phase} from '../../../domain/stats/teamLog';

/** Links leave the regular season unsaid. */
export const phaseParam = (phase: Phase) =>
  phase === 'playoff' ? phase : undefined;
export const phaseFrom = (param: string | undefined): Phase =>
  param === 'playoff' ? param : 'regular';

interface Openers {
  openPlayer(playerId: string): void;
  openComparison(firstId: string, secondId?: string): void;
}

/** Opens a player or a comparison in the same season and phase. */
export function useOpenAnalytics({
  season,
  phase,
}: Pick<TableKey, 'season' | 'phase'>): Openers {
  const navigation = useNavigation();
  return useMemo(() => {
    const within = {season, phase: phaseParam(phase)};
    return {
      openPlayer: playerId =>
        navigation.dispatch(StackActions.push('Player', {playerId, ...within})),
      openComparison: (firstId, secondId) =>
        navigation.navigate('Compare', {firstId, secondId, ...within}),
    };
  }, [navigation, phase, season]);
}
