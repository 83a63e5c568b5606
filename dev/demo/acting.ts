import {randomUUID} from 'node:crypto';
import {HOUR} from '../../domain/time';
import type {Dispatch} from '../../functions/src/shared/actions';
import type {Server} from '../../functions/src/shared/server';
import {artName, type Motif} from '../server/art';
import {uidOf} from './logins';

/** An invented fan, doing things some hours ago. */
export function actingAs(server: Server, handle: string, hoursAgo: number) {
  const uid = uidOf(handle);
  const at = Math.round(server.now() - hoursAgo * HOUR);
  return {
    uid,
    at,
    does: (dispatch: Dispatch, action: string, input: object) =>
      dispatch({...server, now: () => at}, uid, {
        action,
        input: {clientId: randomUUID(), ...input},
      }),
    picture: (motif: Motif, color: string, seed = 1) =>
      `${server.mediaPrefix}${uid}/${artName(motif, color, seed)}`,
  };
}
