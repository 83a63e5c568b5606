import {REMOVED} from '../../../domain/chat/timeline';
import {noteRevision} from '../chat/removal';
import {removeComment} from '../community/comments';
import {removePost} from '../community/posts';
import {offeringsOf} from '../marketplace/offerings';
import {queueImageRemoval} from '../shared/images';
import type {Server} from '../shared/server';
import {
  collection,
  deleteMatching,
  doc,
  inAllRooms,
  read,
  readAll,
  sweep,
} from '../shared/store';

/** Goes first, so that nothing more can be written in her name while the rest is cleared. */
async function removeIdentity(server: Server, uid: string) {
  const user = await read(doc(server, 'users', uid));
  const batch = server.db.batch();
  (['users', 'profiles', 'creators'] as const).forEach(name =>
    batch.delete(doc(server, name, uid)),
  );
  queueImageRemoval(server, batch, [user?.avatarUrl]);
  await batch.commit();
}

function removeBelongings(server: Server, uid: string) {
  const owned = [
    'handles',
    'follows',
    'blocks',
    'reactions',
    'rsvps',
    'allowances',
    'outbox',
  ] as const;
  return Promise.all([
    ...owned.map(name =>
      deleteMatching(collection(server, name).where('userId', '==', uid)),
    ),
    deleteMatching(inAllRooms(server, 'typing').where('userId', '==', uid)),
    deleteMatching(collection(server, 'blocks').where('blockedId', '==', uid)),
    deleteMatching(collection(server, 'outbox').where('fromId', '==', uid)),
    sweep(offeringsOf(server, uid), (batch, offering) => {
      batch.delete(offering.ref);
      queueImageRemoval(server, batch, [offering.data().imageUrl]);
    }),
  ]);
}

async function leaveCommunity(server: Server, uid: string, erase: boolean) {
  const posts = collection(server, 'posts').where('authorId', '==', uid);
  const comments = collection(server, 'comments').where('authorId', '==', uid);
  if (erase) {
    for (const post of await readAll(posts)) {
      await removePost(server, post);
    }
    for (const comment of await readAll(comments)) {
      await removeComment(server, uid, comment.id);
    }
  }
  await sweep(posts, (batch, {ref}) => batch.update(ref, {authorId: null}));
  await sweep(comments, (batch, {ref}) => batch.update(ref, {authorId: null}));
}

async function leaveChat(server: Server, uid: string, erase: boolean) {
  const messages = inAllRooms(server, 'messages');
  await sweep(messages.where('author.id', '==', uid), (batch, {ref}) => {
    batch.update(ref, {author: null, ...(erase && REMOVED)});
    if (erase) {
      noteRevision(server, batch, ref, true);
    }
  });
  await sweep(messages.where('quote.authorId', '==', uid), (batch, {ref}) =>
    batch.update(ref, {
      'quote.authorId': null,
      'quote.handle': null,
      ...(erase && {'quote.text': ''}),
    }),
  );
  await deleteMatching(
    collection(server, 'hiddenMessages').where('authorId', '==', uid),
  );
}

async function leaveReports(server: Server, uid: string, erase: boolean) {
  const reports = collection(server, 'reports');
  await sweep(reports.where('reporterId', '==', uid), (batch, {ref}) =>
    batch.update(ref, {reporterId: null}),
  );
  await sweep(reports.where('copy.authorId', '==', uid), (batch, {ref}) =>
    batch.update(ref, {
      'copy.authorId': null,
      ...(erase && {'copy.text': '', 'copy.imageUrls': []}),
    }),
  );
}

/** Every step finds its own remaining work, and the sign-in goes last, so a cut run can be repeated. */
export async function deleteAccount(
  server: Server,
  uid: string,
  erase: boolean,
): Promise<void> {
  await removeIdentity(server, uid);
  await removeBelongings(server, uid);
  await leaveCommunity(server, uid, erase);
  await leaveChat(server, uid, erase);
  await leaveReports(server, uid, erase);
  const {errors} = await server.auth.deleteUsers([uid]);
  if (errors[0]) {
    throw errors[0].error;
  }
}
