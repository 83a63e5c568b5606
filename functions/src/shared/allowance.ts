import {pickBy} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import type {Sent} from '../../../domain/chat/pace';
import {ownedId} from '../../../domain/ids';
import {RATE_WINDOW, type RateKind} from '../../../domain/limits';
import {rateRefusal, stillCounting} from '../../../domain/rateLimit';
import {refuse} from './refusal';
import type {Server} from './server';
import {doc, expiresIn, read} from './store';

/** A fan's sliding window. Reading it in the transaction puts her parallel calls in single file. */
export async function readAllowance(
  server: Server,
  transaction: Transaction,
  userId: string,
  kind: RateKind,
) {
  const ref = doc(server, 'allowances', ownedId(userId, kind));
  const {times = [], lastSent = {}} = (await read(ref, transaction)) ?? {};
  return {
    /** Her latest message in each room. */
    lastSent,
    spend(sent: Record<string, Sent> = {}) {
      const now = server.now();
      const refusal = rateRefusal(kind, times, now);
      if (refusal) {
        refuse('resource-exhausted', refusal);
      }
      const recent = pickBy(lastSent, ({at}) => at > now - RATE_WINDOW);
      transaction.set(ref, {
        userId,
        times: [...stillCounting(times, now), now],
        lastSent: {...(recent as typeof lastSent), ...sent},
        expireAt: expiresIn(server, RATE_WINDOW),
      });
    },
  };
}
