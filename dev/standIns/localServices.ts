import {noop} from 'es-toolkit';
import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator, doc, updateDoc} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {imageProblem} from '../../domain/community/images';
import {SECOND} from '../../domain/time';
import {newClientId} from '../../src/hooks/app/drafts';
import {Refusal} from '../../src/services/data/failure';
import type {Backend} from '../../src/services/platform/appServices';
import type {MediaStore} from '../../src/services/platform/media';
import type {PushMessage, PushService} from '../../src/services/platform/push';
import type {Addresses} from '../addresses';

function localPush({auth, db}: Backend, {devServer}: Addresses): PushService {
  let token: string | undefined;
  const saveOnUser = (fields: object) =>
    updateDoc(doc(db, 'users', auth.currentUser?.uid ?? ''), {...fields});
  return {
    async register() {
      await auth.authStateReady();
      token = `local-${newClientId()}`;
      await saveOnUser({pushToken: token});
    },
    setEnabled: (kind, on) => saveOnUser({[`notifyPrefs.${kind}`]: on}),
    onMessage(handler) {
      const collect = async () => {
        const response = await fetch(`${devServer}/push/collect/${token}`, {
          method: 'POST',
        });
        ((await response.json()) as PushMessage[]).forEach(message =>
          handler({...message, tapped: false}),
        );
      };
      const timer = setInterval(
        () => token && collect().catch(noop),
        2 * SECOND,
      );
      return () => clearInterval(timer);
    },
  };
}

export async function storeFile(
  {mediaPrefix}: Addresses,
  folder: string,
  body: Blob,
) {
  const response = await fetch(mediaPrefix + folder, {method: 'POST', body});
  return response.ok
    ? response.text()
    : Promise.reject(new Error(response.statusText));
}

function localMediaStore({auth}: Backend, addresses: Addresses): MediaStore {
  return {
    async upload(file) {
      const problem = imageProblem(file);
      if (problem) {
        throw new Refusal(problem, 'images');
      }
      return storeFile(
        addresses,
        auth.currentUser?.uid ?? '',
        await (await fetch(file.uri)).blob(),
      );
    },
    remove: url => fetch(url, {method: 'DELETE'}).then(noop),
  };
}

/** Points the backend at the emulators, and returns what both dev entries hand in beside it. */
export function connectToLocalServices(backend: Backend, addresses: Addresses) {
  const {host, ports} = addresses;
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(backend.db, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return {
    push: localPush(backend, addresses),
    media: localMediaStore(backend, addresses),
    // The emulator's accounts were never known to Apple.
    revokeAppleCode: async () => {},
  };
}
