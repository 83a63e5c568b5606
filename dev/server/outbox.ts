import {Hono} from 'hono';
import {orWarn, type Server} from '../../functions/src/shared/server';
import {
  collection,
  doc,
  read,
  type Notification,
  type OutboxItem,
} from '../../functions/src/shared/store';

type Notice = Pick<Notification, 'title' | 'body' | 'path'>;

/** Does a push and media vendor's part: empties the outbox, and holds notifications until a device collects them. */
export function deliverOutbox(
  server: Server,
  removeImage: (url: string) => Promise<void>,
) {
  const waiting = new Map<string, Notice[]>();

  async function push(userId: string, {title, body, path}: Notice) {
    const token = (await read(doc(server, 'users', userId)))?.pushToken;
    if (token) {
      waiting.set(token, [...(waiting.get(token) ?? []), {title, body, path}]);
    }
    return Boolean(token);
  }
  const deliver = (item: OutboxItem) =>
    item.kind === 'removeImage'
      ? removeImage(item.url)
      : push(item.userId, item);

  collection(server, 'outbox')
    .where('delivered', '==', false)
    .onSnapshot(snapshot => {
      for (const {doc: item} of snapshot
        .docChanges()
        .filter(({type}) => type === 'added')) {
        orWarn(server, `Could not deliver ${item.id}`, () =>
          deliver(item.data()).then(() => item.ref.update({delivered: true})),
        );
      }
    });

  return new Hono()
    .post('/push/collect/:token', c => {
      const notices = waiting.get(c.req.param('token')) ?? [];
      waiting.delete(c.req.param('token'));
      return c.json(notices);
    })
    .post('/push/test/:uid', async c =>
      c.json({
        sent: await push(c.req.param('uid'), {
          title: 'A test notification',
          body: 'It opens the standings.',
          path: '/standings',
        }),
      }),
    );
}
