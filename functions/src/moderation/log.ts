import type {Server} from '../shared/server';
import {collection, type Writer} from '../shared/store';

export function logAction(
  server: Server,
  writer: Writer,
  moderator: {id: string},
  action: string,
  subjectId: string | null = null,
): void {
  const ref = collection(server, 'moderationLog').doc();
  writer.set(ref, {
    id: ref.id,
    moderatorId: moderator.id,
    action,
    subjectId,
    at: server.now(),
  });
}
