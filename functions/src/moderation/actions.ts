import type {User} from '../../../domain/account/models';
import {moderationApi} from '../../../domain/api/moderation';
import {waitInWords} from '../../../domain/rateLimit';
import {MINUTE} from '../../../domain/time';
import {serveActions} from '../shared/actions';
import {mustExist, refuse} from '../shared/refusal';
import type {Server} from '../shared/server';
import {doc, read} from '../shared/store';
import {logAction} from './log';
import {report, settle} from './reports';

type Standing = Partial<Pick<User, 'banned' | 'mutedUntil'>>;

function setStanding(
  server: Server,
  moderator: User,
  userId: string,
  standing: Standing,
  action: string,
) {
  return server.db.runTransaction(async transaction => {
    const ref = doc(server, 'users', userId);
    if (mustExist(await read(ref, transaction), 'fan').role === 'moderator') {
      refuse('failed-precondition', 'Moderators can’t be muted or banned.');
    }
    transaction.update(ref, standing);
    logAction(server, transaction, moderator, action, userId);
  });
}

export const dispatch = serveActions(moderationApi, {
  report,
  hide: settle('actioned'),
  dismiss: settle('dismissed'),
  mute: (server, moderator, {userId, minutes}) =>
    setStanding(
      server,
      moderator,
      userId,
      {mutedUntil: server.now() + minutes * MINUTE},
      `Muted a fan for ${waitInWords(minutes * MINUTE)}`,
    ),
  ban: (server, moderator, {userId}) =>
    setStanding(server, moderator, userId, {banned: true}, 'Banned a fan'),
  reinstate: (server, moderator, {userId}) =>
    setStanding(
      server,
      moderator,
      userId,
      {banned: false, mutedUntil: null},
      'Lifted a mute or ban',
    ),
});
