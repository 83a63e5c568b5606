import {DELETED_USER} from '../../../domain/account/models';
import {profileRead, userRead} from '../../services/account/fans';
import {useSession} from '../../services/account/session';
import {useCached} from '../app/useRead';

export const useUid = () => useSession(session => session.uid);

/** `user` is null for a guest or an account with no handle yet, and undefined while that is unknown. */
export function useViewer() {
  const uid = useUid();
  const account = useCached(uid && userRead(uid));
  const user = uid ? account.data : null;
  return {uid, user, account, isModerator: user?.role === 'moderator'};
}

/** A fan as others see her. Her handle is empty while it loads. */
export function useProfile(uid: string | null) {
  const {user} = useViewer();
  const isOwn = user?.id === uid;
  const stored = useCached(uid && !isOwn && profileRead(uid), {fetches: true});
  const data = isOwn ? user : stored.data;
  const isDeleted = !uid || data === null;
  return (
    data ?? {
      handle: isDeleted ? DELETED_USER : '',
      avatarUrl: null,
      team: null,
      role: 'fan' as const,
    }
  );
}
