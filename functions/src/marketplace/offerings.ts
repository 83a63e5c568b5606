import {sort} from 'd3-array';
import type {Transaction} from 'firebase-admin/firestore';
import type {marketplaceApi} from '../../../domain/api/marketplace';
import {ownedId} from '../../../domain/ids';
import {MAX_OFFERINGS} from '../../../domain/limits';
import type {Offering} from '../../../domain/marketplace/models';
import type {Handlers} from '../shared/actions';
import {mustBeOwnImages, queueImageRemoval} from '../shared/images';
import {mustOwn, refuse} from '../shared/refusal';
import type {Server} from '../shared/server';
import {collection, doc, read, readAll} from '../shared/store';
import {mustBeCivil} from '../shared/wordFilter';

type Marketplace = Handlers<typeof marketplaceApi>;

export const offeringsOf = (server: Server, creatorId: string) =>
  collection(server, 'offerings').where('creatorId', '==', creatorId);

/** Her card in the marketplace shows these without reading her offerings. */
function updateCard(
  server: Server,
  transaction: Transaction,
  creatorId: string,
  offerings: Offering[],
) {
  transaction.update(doc(server, 'creators', creatorId), {
    offeringCount: offerings.length,
    coverUrl:
      sort(offerings, one => one.createdAt).find(one => one.imageUrl)
        ?.imageUrl ?? null,
  });
}

export const saveOffering: Marketplace['saveOffering'] = (
  server,
  user,
  {clientId, ...content},
) =>
  server.db.runTransaction(async transaction => {
    mustBeCivil({title: content.title});
    mustBeOwnImages(server, user.id, [content.imageUrl]);
    const [creator, all] = await Promise.all([
      read(doc(server, 'creators', user.id), transaction),
      readAll(offeringsOf(server, user.id), transaction),
    ]);
    if (creator?.status !== 'approved') {
      refuse('permission-denied', 'Only approved creators can list offerings.');
    }
    const id = ownedId(user.id, clientId);
    const stored = all.find(one => one.id === id);
    const others = all.filter(one => one !== stored);
    if (others.length >= MAX_OFFERINGS) {
      refuse(
        'resource-exhausted',
        `You can list up to ${MAX_OFFERINGS} offerings. Remove one first.`,
      );
    }
    const offering = {
      ...content,
      id,
      creatorId: user.id,
      createdAt: stored?.createdAt ?? server.now(),
    };
    transaction.set(doc(server, 'offerings', id), offering);
    updateCard(server, transaction, user.id, [...others, offering]);
    if (stored?.imageUrl !== offering.imageUrl) {
      queueImageRemoval(server, transaction, [stored?.imageUrl]);
    }
  });

export const deleteOffering: Marketplace['deleteOffering'] = (
  server,
  user,
  {offeringId},
) =>
  server.db.runTransaction(async transaction => {
    const ref = doc(server, 'offerings', offeringId);
    const [stored, all] = await Promise.all([
      read(ref, transaction),
      readAll(offeringsOf(server, user.id), transaction),
    ]);
    if (stored) {
      mustOwn(stored.creatorId, user.id, 'offerings');
      transaction.delete(ref);
      updateCard(
        server,
        transaction,
        user.id,
        all.filter(one => one.id !== offeringId),
      );
      queueImageRemoval(server, transaction, [stored.imageUrl]);
    }
  });
