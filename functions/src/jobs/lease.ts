import {randomUUID} from 'node:crypto';
import type {Millis} from '../../../domain/time';
import type {Server} from '../shared/server';
import {doc, read} from '../shared/store';

/** Runs the job unless another run holds its lease. A run that dies frees it after `lifetime`. */
export async function withLease(
  server: Server,
  name: string,
  lifetime: Millis,
  job: () => Promise<void>,
): Promise<void> {
  const ref = doc(server, 'leases', name);
  const holder = randomUUID();
  const acquired = await server.db.runTransaction(async transaction => {
    const isFree = ((await read(ref, transaction))?.until ?? 0) <= server.now();
    if (isFree) {
      transaction.set(ref, {holder, until: server.now() + lifetime});
    }
    return isFree;
  });
  if (!acquired) {
    return;
  }
  try {
    await job();
  } finally {
    await server.db.runTransaction(async transaction => {
      if ((await read(ref, transaction))?.holder === holder) {
        transaction.delete(ref);
      }
    });
  }
}
