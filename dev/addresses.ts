import {mapValues} from 'es-toolkit';
import settings from './settings.json';

/** A `demo-` project exists only in the emulators. */
export const DEMO_FIREBASE = {
  projectId: 'demo-highpost',
  apiKey: 'demo',
  appId: 'demo',
};
export const DEMO_CONTACT = 'hello@highpost.example';

const PORTS = {
  app: 5173,
  devServer: 5174,
  functions: 5001,
  firestore: 8080,
  auth: 9099,
  firestoreSocket: 9150,
  eventarc: 9298,
  tasks: 9497,
  hub: 4400,
  logging: 4502,
};

/** So that tests can run beside `npm run dev`. */
export const TEST_PORT_OFFSET = 100;

export function addressesAt(portOffset = 0) {
  const host = settings.emulatorHost
    .trim()
    .replace(/^localhost$/i, '127.0.0.1');
  const ports = mapValues(PORTS, port => port + portOffset);
  const devServer = `http://${host}:${ports.devServer}`;
  return {
    portOffset,
    host,
    ports,
    devServer,
    mediaPrefix: `${devServer}/media/`,
    app: `http://localhost:${ports.app}`,
  };
}

export type Addresses = ReturnType<typeof addressesAt>;
