import {initializeApp} from 'firebase-admin/app';
import {serverOf, type Server} from '../../functions/src/shared/server';
import {DEMO_FIREBASE, type Addresses} from '../addresses';

/** Keeps Google's libraries from looking for a cloud metadata server. */
export const offlineEnvironment = ({ports}: Addresses) => ({
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `127.0.0.1:${ports.devServer}`,
});

/** The server's own view of the emulators, in this process. */
export function emulatorServer(
  addresses: Addresses,
  projectId = DEMO_FIREBASE.projectId,
): Server {
  const {host, ports, mediaPrefix} = addresses;
  Object.assign(process.env, offlineEnvironment(addresses), {
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  });
  return {
    ...serverOf(
      initializeApp({projectId}, `${projectId} ${ports.firestore}`),
      mediaPrefix,
    ),
    warn: console.warn,
  };
}
