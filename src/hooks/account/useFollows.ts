import {useEffect, useMemo} from 'react';
import {z} from 'zod';
import type {FollowTarget} from '../../../domain/account/models';
import {leagueOf} from '../../../domain/ids';
import {followsRead, setFollowing} from '../../services/account/fans';
import {deviceStore} from '../../services/data/deviceStore';
import {tryWrite} from '../app/toast';
import {useIsOffline} from '../app/useOffline';
import {useCached} from '../app/useRead';
import {useServices} from '../app/useServices';
import {useSignInGate} from './useSignInGate';
import {useViewer} from './useViewer';

const targetShape = z.object({
  targetType: z.enum(['league', 'team', 'player']),
  targetId: z.string(),
});
const useGuestPicks = deviceStore(
  'guestPicks',
  z.object({picks: z.array(targetShape).catch([])}),
);

/** What she follows: her account's follows, or a guest's onboarding picks. */
export function useFollows() {
  const {user} = useViewer();
  const picks = useGuestPicks(guest => guest.picks);
  const {data: stored} = useCached(user && followsRead(user.id));
  const isKnown = user === null || stored !== undefined;
  return useMemo(() => {
    const targets: FollowTarget[] = stored ?? picks;
    const idsOf = (type: FollowTarget['targetType']) =>
      targets
        .filter(target => target.targetType === type)
        .map(target => target.targetId);
    const ids = new Set(targets.map(target => target.targetId));
    return {
      isKnown,
      targets,
      ids,
      leagueIds: idsOf('league'),
      teamIds: idsOf('team'),
      playerIds: idsOf('player'),
      /** Whatever is tagged with a team or player is tagged with its league too, so a league stands in for them. */
      tags: [...ids].filter(
        id => id === leagueOf(id) || !ids.has(leagueOf(id)),
      ),
    };
  }, [isKnown, picks, stored]);
}

/** For a Follow button: a guest signs in first, and then it completes. */
export function useFollowToggle(target: FollowTarget) {
  const {db} = useServices();
  const isFollowing = useFollows().ids.has(target.targetId);
  const set = useSignInGate(
    `follow ${target.targetId}`,
    `follow this ${target.targetType}`,
    (on: boolean, uid) => tryWrite(() => setFollowing({db, uid}, target, on)),
  );
  return {isFollowing, toggle: () => set(!isFollowing)};
}

/** For onboarding: a guest's picks stay on the device. */
export function usePick() {
  const {db} = useServices();
  const {user} = useViewer();
  return (target: FollowTarget, on: boolean) => {
    if (user) {
      return tryWrite(() => setFollowing({db, uid: user.id}, target, on));
    }
    useGuestPicks.setState(({picks}) => ({
      picks: [
        ...picks.filter(pick => pick.targetId !== target.targetId),
        ...(on ? [target] : []),
      ],
    }));
  };
}

/** Moves a guest's picks into her account once she has one. */
export function useAdoptGuestPicks(): void {
  const {db} = useServices();
  const uid = useViewer().user?.id;
  const isOffline = useIsOffline();
  useEffect(() => {
    const {picks} = useGuestPicks.getState();
    if (uid && !isOffline && picks.length > 0) {
      tryWrite(async () => {
        await Promise.all(
          picks.map(pick => setFollowing({db, uid}, pick, true)),
        );
        useGuestPicks.setState({picks: []});
      });
    }
  }, [db, isOffline, uid]);
}
