import {uniq} from 'es-toolkit';
import {isEvent} from '../../../domain/community/models';
import {waitInWords} from '../../../domain/rateLimit';
import type {Game} from '../../../domain/sports/models';
import {DAY, HOUR} from '../../../domain/time';
import type {Server} from '../shared/server';
import {
  collection,
  doc,
  expiresIn,
  read,
  readAll,
  type Notification,
} from '../shared/store';
import {notify} from './notify';

const REMINDER_LEAD = HOUR;

/** The mark saves reading the audience on every tick; it is set last, so a cut run finishes next time. */
async function announce(
  server: Server,
  key: string,
  audience: FirebaseFirestore.Query<{userId: string}>,
  notice: Omit<Notification, 'userId' | 'fromId'>,
) {
  const mark = doc(server, 'announcements', key);
  if (!(await read(mark))) {
    const userIds = uniq((await readAll(audience)).map(one => one.userId));
    await notify(server, key, userIds, {...notice, fromId: null});
    await mark.set({expireAt: expiresIn(server, 2 * DAY)});
  }
}

export async function announceTipoffs(server: Server, live: readonly Game[]) {
  for (const {id, home, away, teamIds} of live) {
    if (home && away) {
      const followers = collection(server, 'follows')
        .where('targetType', '==', 'team')
        .where('targetId', 'in', teamIds);
      await announce(server, `start_${id}`, followers, {
        topic: 'gameStart',
        title: `${away.shortName} at ${home.shortName} has tipped off`,
        body: 'Follow the score and join the chat.',
        path: `/games/${id}`,
      });
    }
  }
}

export async function remindOfEvents(server: Server) {
  const now = server.now();
  const soon = await readAll(
    collection(server, 'posts')
      .where('startAt', '>', now)
      .where('startAt', '<=', now + REMINDER_LEAD),
  );
  for (const event of soon.filter(isEvent).filter(one => !one.hidden)) {
    const guests = collection(server, 'rsvps').where('postId', '==', event.id);
    await announce(server, `event_${event.id}_${event.startAt}`, guests, {
      topic: 'events',
      title: event.title,
      body: `Starts in ${waitInWords(event.startAt - now)} at ${event.venue}.`,
      path: `/posts/${event.id}`,
    });
  }
}
