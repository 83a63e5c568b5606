import {profileOf, type User} from '../../../domain/account/models';
import {handleField} from '../../../domain/account/signIn';
import {queueImageRemoval} from '../shared/images';
import {mustExist, refuse} from '../shared/refusal';
import type {Server} from '../shared/server';
import {doc, read, type Writer} from '../shared/store';
import {mustBeCivil} from '../shared/wordFilter';

/** Keeps her public profile in step with her private document. */
export function writeUser(server: Server, writer: Writer, user: User): void {
  writer.set(doc(server, 'users', user.id), user);
  writer.set(doc(server, 'profiles', user.id), profileOf(user));
}

export function changeUser(
  server: Server,
  uid: string,
  change: Partial<User>,
): Promise<void> {
  return server.db.runTransaction(async transaction => {
    const stored = mustExist(
      await read(doc(server, 'users', uid), transaction),
      'account',
    );
    const user = {...stored, ...change};
    writeUser(server, transaction, user);
    if (user.avatarUrl !== stored.avatarUrl) {
      queueImageRemoval(server, transaction, [stored.avatarUrl]);
    }
  });
}

const handleDoc = (server: Server, handle: string) =>
  doc(server, 'handles', handle.toLowerCase());

export async function makeModerator(
  server: Server,
  typed: string,
): Promise<void> {
  const handle = handleField.safeParse(typed).data;
  const holder = handle && (await read(handleDoc(server, handle)));
  if (!holder) {
    throw new Error(
      `Nobody has the handle ${typed}. She needs to sign in and pick it first.`,
    );
  }
  await changeUser(server, holder.userId, {role: 'moderator'});
}

export async function claimHandle(
  server: Server,
  uid: string,
  handle: string,
): Promise<void> {
  mustBeCivil({handle});
  // A deleted account's token stays valid for up to an hour.
  if ((await server.auth.getUsers([{uid}])).users.length === 0) {
    refuse(
      'unauthenticated',
      'That account was deleted. Sign in again to start a new one.',
    );
  }
  await server.db.runTransaction(async transaction => {
    const [user, taken] = await Promise.all([
      read(doc(server, 'users', uid), transaction),
      read(handleDoc(server, handle), transaction),
    ]);
    if (user) {
      return;
    }
    if (taken && taken.userId !== uid) {
      refuse('already-exists', 'That handle is taken. Try another.', 'handle');
    }
    transaction.set(handleDoc(server, handle), {userId: uid});
    writeUser(server, transaction, {
      id: uid,
      handle,
      avatarUrl: null,
      team: null,
      role: 'fan',
      createdAt: server.now(),
      pushToken: null,
      notifyPrefs: {gameStart: true, replies: true, events: true},
      mutedUntil: null,
      banned: false,
    });
  });
}
