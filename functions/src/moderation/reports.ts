import {isEqual} from 'es-toolkit';
import type {User} from '../../../domain/account/models';
import {ownedId} from '../../../domain/ids';
import {REPORTS_TO_HIDE} from '../../../domain/limits';
import type {
  Report,
  ReportedCopy,
  Target,
} from '../../../domain/moderation/models';
import {readAllowance} from '../shared/allowance';
import {mustExist, refuse} from '../shared/refusal';
import type {Server} from '../shared/server';
import {collection, doc, readAll} from '../shared/store';
import {logAction} from './log';
import {readTarget} from './targets';

const reportsOn = (server: Server, {targetType, targetId}: Target) =>
  collection(server, 'reports')
    .where('targetType', '==', targetType)
    .where('targetId', '==', targetId);

/** One id for each fan and target, so three reports are three people. */
const newReport = (
  server: Server,
  user: User,
  target: Target,
  reason: string,
  copy: ReportedCopy,
): Report => ({
  ...target,
  id: ownedId(user.id, target.targetType, target.targetId),
  reporterId: user.id,
  reason,
  copy,
  status: 'open',
  createdAt: server.now(),
});

export function report(
  server: Server,
  user: User,
  {target, reason}: {target: Target; reason: string},
) {
  return server.db.runTransaction(async transaction => {
    const [found, earlier, allowance] = await Promise.all([
      readTarget(server, transaction, target),
      readAll(reportsOn(server, target), transaction),
      readAllowance(server, transaction, user.id, 'reports'),
    ]);
    const {copy, hiddenBy, setHiddenBy} = mustExist(found, target.targetType);
    if (copy.authorId === user.id) {
      refuse(
        'failed-precondition',
        'That one is yours. You can delete it instead.',
      );
    }
    const filed = newReport(server, user, target, reason, copy);
    const hers = earlier.find(one => one.id === filed.id);
    // A settled report counts again only if the author has changed what it says.
    if (hers && (hers.status === 'open' || isEqual(hers.copy, copy))) {
      return;
    }
    allowance.spend();
    transaction.set(doc(server, 'reports', filed.id), filed);
    const open = earlier.filter(one => one.status === 'open').length + 1;
    if (target.targetType === 'post' && open >= REPORTS_TO_HIDE && !hiddenBy) {
      setHiddenBy('reports');
    }
  });
}

/** A moderator's decision on a target and every report of it. */
export const settle =
  (status: 'actioned' | 'dismissed') =>
  (server: Server, moderator: User, target: Target) =>
    server.db.runTransaction(async transaction => {
      const [found, all] = await Promise.all([
        readTarget(server, transaction, target),
        readAll(reportsOn(server, target), transaction),
      ]);
      const copy = mustExist(found?.copy ?? all[0]?.copy, target.targetType);
      const reports = all.filter(one => one.status !== 'dismissed');
      if (status === 'actioned' && reports.length === 0) {
        // Whatever is hidden has a report, which is how the console offers to restore it.
        reports.push(
          newReport(server, moderator, target, 'Hidden by a moderator', copy),
        );
      }
      reports.forEach(one =>
        transaction.set(doc(server, 'reports', one.id), {...one, status}),
      );
      found?.setHiddenBy(status === 'actioned' ? 'moderator' : null);
      const letStand = found?.hiddenBy ? 'Restored' : 'Dismissed reports on';
      const verb = status === 'actioned' ? 'Hid' : letStand;
      logAction(
        server,
        transaction,
        moderator,
        `${verb} a ${target.targetType}`,
        copy.authorId,
      );
    });
