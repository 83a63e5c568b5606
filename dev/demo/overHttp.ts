import type {Api} from '../../domain/api';
import {DEMO_FIREBASE, type Addresses} from '../addresses';

/** The Functions emulator accepts an unsigned token. */
const tokenFor = (uid: string) =>
  `${[{alg: 'none'}, {sub: uid}].map(part => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.')}.`;

/** Calls the real callable as a fan, the way the app does. */
export async function callOverHttp(
  {host, ports}: Addresses,
  uid: string | null,
  area: keyof Api,
  action: string,
  input: object,
) {
  const response = await fetch(
    `http://${host}:${ports.functions}/${DEMO_FIREBASE.projectId}/us-central1/${area}`,
    {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(uid && {Authorization: `Bearer ${tokenFor(uid)}`}),
      },
      body: JSON.stringify({data: {action, input}}),
    },
  );
  return (await response.json()) as {
    result?: unknown;
    error?: {message: string; status: string};
  };
}

/** A function's first call takes seconds in the emulator; this spares the first fan the wait. */
export async function wakeFunctions(addresses: Addresses): Promise<void> {
  for (const area of [
    'chat',
    'account',
    'community',
    'moderation',
    'marketplace',
  ] as const) {
    await callOverHttp(addresses, null, area, 'serverTime', {});
  }
}
