import {noop, withTimeout} from 'es-toolkit';
import {
  onAuthStateChanged,
  signOut as endSession,
  type Auth,
} from 'firebase/auth';
import {doc, updateDoc} from 'firebase/firestore';
import {z} from 'zod';
import {MINUTE, SECOND} from '../../../domain/time';
import {callerOf, WRITE_TIMEOUT} from '../data/callServer';
import {isOffline} from '../data/connection';
import {deviceStore, resetDeviceStores} from '../data/deviceStore';
import type {AppServices, Backend} from '../platform/appServices';
import {usesApple} from './apple';

/** Kept on the device, because Auth asks the network before it says who is signed in. */
export const useSession = deviceStore(
  'session',
  z.object({
    uid: z.string().nullable().catch(null),
    /** Set while a deletion is under way, so that one cut short can be finished. */
    deletion: z.object({eraseContent: z.boolean()}).nullable().catch(null),
  }),
);

export function watchSession(auth: Auth): () => void {
  return onAuthStateChanged(auth, account => {
    const before = useSession.getState().uid;
    if (before && before !== account?.uid) {
      resetDeviceStores();
    }
    useSession.setState({uid: account?.uid ?? null});
  });
}

export async function signOut({auth, db}: Backend): Promise<void> {
  const uid = auth.currentUser?.uid;
  if (uid && !isOffline()) {
    // Her notifications must not reach whoever uses this phone next, but nothing may stop her leaving.
    await withTimeout(
      () => updateDoc(doc(db, 'users', uid), {pushToken: null}),
      3 * SECOND,
    ).catch(noop);
  }
  await endSession(auth);
}

async function revokeApple({device, revokeAppleCode}: AppServices) {
  const authorization = await device.apple?.authorize();
  if (authorization) {
    await withTimeout(
      () => revokeAppleCode(authorization.authorizationCode),
      WRITE_TIMEOUT,
    );
  }
}

export async function deleteAccount(
  services: AppServices,
  deletion: {eraseContent: boolean},
) {
  if (usesApple(services.auth)) {
    // Her account goes even if Apple can't be told.
    await revokeApple(services).catch(noop);
  }
  useSession.setState({deletion});
  await callerOf(services.functions)(
    'account',
    'deleteAccount',
    deletion,
    3 * MINUTE,
  );
  await endSession(services.auth);
}
