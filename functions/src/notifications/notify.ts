import {chunk} from 'es-toolkit';
import {GrpcStatus} from 'firebase-admin/firestore';
import type {User} from '../../../domain/account/models';
import {ownedId} from '../../../domain/ids';
import {DAY} from '../../../domain/time';
import type {Server} from '../shared/server';
import {
  collection,
  doc,
  expiresIn,
  read,
  readByIds,
  unless,
  type Notification,
} from '../shared/store';

const FANS_PER_READ = 500;

/** Queues a notification for each fan who has its topic on. `key` names the occasion, so nobody gets it twice. */
export async function notify(
  server: Server,
  key: string,
  userIds: readonly string[],
  notice: Omit<Notification, 'userId'>,
): Promise<void> {
  for (const ids of chunk(userIds, FANS_PER_READ)) {
    const users = await readByIds(server.db, collection(server, 'users'), ids);
    const writer = server.db.bulkWriter();
    const queued = [...users.values()]
      .filter(user => user.pushToken && user.notifyPrefs[notice.topic])
      .map(({id: userId}) =>
        writer
          .create(doc(server, 'outbox', ownedId(userId, key)), {
            ...notice,
            kind: 'notification',
            userId,
            delivered: false,
            expireAt: expiresIn(server, 2 * DAY),
          })
          .catch(unless(GrpcStatus.ALREADY_EXISTS)),
      );
    await Promise.all([writer.close(), ...queued]);
  }
}

/** Says who replied and where, but not what: the reply may be hidden before this is read. */
export async function notifyOfReply(
  server: Server,
  reply: {
    id: string;
    from: User;
    to: string | null | undefined;
    where: string;
    path: string;
  },
): Promise<void> {
  const {id, from, to, where, path} = reply;
  if (
    to &&
    to !== from.id &&
    !(await read(doc(server, 'blocks', ownedId(to, from.id))))
  ) {
    await notify(server, `reply_${id}`, [to], {
      topic: 'replies',
      title: `${from.handle} replied to you`,
      body: where,
      path,
      fromId: from.id,
    });
  }
}
