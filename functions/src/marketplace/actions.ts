import type {User} from '../../../domain/account/models';
import {marketplaceApi} from '../../../domain/api/marketplace';
import {writeUser} from '../account/users';
import {logAction} from '../moderation/log';
import {serveActions} from '../shared/actions';
import {mustExist, refuse} from '../shared/refusal';
import type {Server} from '../shared/server';
import {doc, read} from '../shared/store';
import {mustBeCivil} from '../shared/wordFilter';
import {deleteOffering, saveOffering} from './offerings';

type Decision = {creatorId: string} & ({appliedAt: number} | {reason: string});

const decide = (server: Server, moderator: User, decision: Decision) =>
  server.db.runTransaction(async transaction => {
    const {creatorId} = decision;
    if (creatorId === moderator.id) {
      refuse(
        'permission-denied',
        'Another moderator has to review your application.',
      );
    }
    const ref = doc(server, 'creators', creatorId);
    const creator = mustExist(await read(ref, transaction), 'application');
    const user = mustExist(
      await read(doc(server, 'users', creatorId), transaction),
      'fan',
    );
    const approves = 'appliedAt' in decision;
    if (approves && decision.appliedAt !== creator.appliedAt) {
      refuse(
        'failed-precondition',
        'She has just changed her application. Read it again first.',
      );
    }
    transaction.update(ref, {
      status: approves ? 'approved' : 'rejected',
      refusalReason: approves ? null : decision.reason,
    });
    if (user.role !== 'moderator') {
      writeUser(server, transaction, {
        ...user,
        role: approves ? 'creator' : 'fan',
      });
    }
    logAction(
      server,
      transaction,
      moderator,
      `${approves ? 'Approved' : 'Declined'} a creator`,
      creatorId,
    );
  });

export const dispatch = serveActions(marketplaceApi, {
  apply: (server, user, application) =>
    server.db.runTransaction(async transaction => {
      mustBeCivil({displayName: application.displayName, bio: application.bio});
      const ref = doc(server, 'creators', user.id);
      const stored = await read(ref, transaction);
      // Any change goes back to review: the link is what a moderator vouches for.
      transaction.set(ref, {
        ...application,
        id: user.id,
        userId: user.id,
        status: 'pending',
        refusalReason: null,
        offeringCount: stored?.offeringCount ?? 0,
        coverUrl: stored?.coverUrl ?? null,
        appliedAt: server.now(),
      });
    }),
  approve: decide,
  reject: decide,
  saveOffering,
  deleteOffering,
});
