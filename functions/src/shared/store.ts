import {isEqual} from 'es-toolkit';
import {
  Timestamp,
  type Firestore,
  type CollectionReference,
  type DocumentReference,
  type GrpcStatus,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type {NotifyKind} from '../../../domain/account/models';
import type {Message} from '../../../domain/chat/models';
import type {Sent} from '../../../domain/chat/pace';
import type {Collections, RoomCollections} from '../../../domain/collections';
import type {SeasonKey} from '../../../domain/ids';
import type {Millis} from '../../../domain/time';
import type {Server} from './server';

export interface Notification {
  userId: string;
  topic: NotifyKind;
  title: string;
  body: string;
  path: string;
  /** The fan whose handle it carries, if any. */
  fromId: string | null;
}

export type OutboxItem = {delivered: boolean; expireAt: Timestamp} & (
  ({kind: 'notification'} & Notification) | {kind: 'removeImage'; url: string}
);

export interface SeasonImport {
  checkedAt: Millis;
  /** When every box score was last fetched again, and how far the next such pass has come. */
  auditedAt: Millis;
  auditedThrough: Millis;
  /** How many fetches in a row have left each unplayed game out. */
  omissions: Record<string, number>;
}

/** Collections that only the server reads. */
interface ServerCollections {
  handles: {userId: string};
  allowances: {
    userId: string;
    times: Millis[];
    lastSent: Record<string, Sent>;
    expireAt: Timestamp;
  };
  hiddenMessages: Pick<Message, 'text' | 'card'> & {authorId: string | null};
  outbox: OutboxItem;
  announcements: {expireAt: Timestamp};
  leases: {holder: string; until: Millis};
  seasonImports: SeasonImport;
  leagueImports: {failingSince?: Millis | null; rostersAt?: Millis};
  /** Teams whose results or logs have changed since the season was last published. */
  unpublished: SeasonKey & {teamIds: string[]};
}

type Stored = Collections & ServerCollections;

export const collection = <Name extends keyof Stored>(
  {db}: Pick<Server, 'db'>,
  name: Name,
) => db.collection(name) as CollectionReference<Stored[Name]>;

export const doc = <Name extends keyof Stored>(
  server: Pick<Server, 'db'>,
  name: Name,
  id: string,
) => collection(server, name).doc(id);

export const inRoom = <Name extends keyof RoomCollections>(
  server: Server,
  gameId: string,
  name: Name,
) =>
  doc(server, 'games', gameId).collection(name) as CollectionReference<
    RoomCollections[Name]
  >;

export const inAllRooms = <Name extends keyof RoomCollections>(
  {db}: Server,
  name: Name,
) => db.collectionGroup(name) as Query as Query<RoomCollections[Name]>;

export const read = async <T>(
  ref: DocumentReference<T>,
  within?: Transaction,
) => (await (within ? within.get(ref) : ref.get())).data();

export const readAll = async <T>(query: Query<T>, within?: Transaction) =>
  (await (within ? within.get(query) : query.get())).docs.map(one =>
    one.data(),
  );

/** Reads many documents in one request; those that exist, by id. */
export async function readByIds<T>(
  reader: Pick<Firestore, 'getAll'>,
  from: CollectionReference<T>,
  ids: readonly string[],
): Promise<Map<string, T>> {
  const found = ids.length
    ? await reader.getAll(...ids.map(id => from.doc(id) as DocumentReference))
    : [];
  return new Map(
    found.filter(one => one.exists).map(one => [one.id, one.data() as T]),
  );
}

export const countMatching = async (query: Query) =>
  (await query.count().get()).data().count;

export const expiresIn = (server: Server, lifetime: Millis) =>
  Timestamp.fromMillis(server.now() + lifetime);

const SWEEP_PAGE = 400;

/**
 * Changes every match, a page at a time. `change` must take the document out
 * of the query, which is what makes a sweep safe to run again if cut short.
 */
export async function sweep<T>(
  query: Query<T>,
  change: (batch: WriteBatch, match: QueryDocumentSnapshot<T>) => void,
): Promise<void> {
  for (let more = true; more;) {
    const page = await query.limit(SWEEP_PAGE).get();
    if (!page.empty) {
      const batch = query.firestore.batch();
      page.forEach(match => change(batch, match));
      await batch.commit();
    }
    more = page.size === SWEEP_PAGE;
  }
}

export const deleteMatching = (query: Query) =>
  sweep(query, (batch, match) => batch.delete(match.ref));

/** A batch or a transaction. */
export interface Writer {
  set<T>(
    ref: DocumentReference<T>,
    data: FirebaseFirestore.WithFieldValue<T>,
  ): unknown;
}

/** Makes a collection mirror `after`, writing only what differs from `before`. */
export function mirror(
  transaction: Transaction,
  target: CollectionReference,
  before: Map<string, object>,
  after: Map<string, object>,
) {
  for (const [id, data] of after) {
    if (!isEqual(before.get(id), data)) {
      transaction.set(target.doc(id), data);
    }
  }
  for (const id of before.keys()) {
    if (!after.has(id)) {
      transaction.delete(target.doc(id));
    }
  }
}

/** For `catch`: lets one expected failure pass. */
export const unless =
  (expected: GrpcStatus) => (error: {code?: GrpcStatus}) => {
    if (error.code !== expected) {
      throw error;
    }
  };
