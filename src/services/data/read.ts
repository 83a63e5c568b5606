import {chunk, mapValues, uniqBy} from 'es-toolkit';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  query,
  Timestamp,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type QueryConstraint,
} from 'firebase/firestore';
import type {Collections} from '../../../domain/collections';
import {idField} from '../../../domain/fields';

export interface Observer<T> {
  next(data: T): void;
  /** The listener has lost the server, so what it last sent is no longer kept current. */
  lost(): void;
  error(error: Error): void;
}

/** Something that a screen shows: fetched once or listened to, and cached under `key`. */
export interface Read<T> {
  key: string;
  fetch(db: Firestore): Promise<T>;
  listen(db: Firestore, observer: Observer<T>): () => void;
}

/** A document as plain JSON, with times in milliseconds. */
export const plain = <T>(snapshot: DocumentSnapshot) =>
  mapValues(snapshot.data({serverTimestamps: 'estimate'}) ?? {}, value =>
    value instanceof Timestamp ? value.toMillis() : value,
  ) as T;

// Offline, Firestore answers from an empty cache. Only what the server has confirmed counts.
export const WITH_METADATA = {includeMetadataChanges: true};

/** Null when the document is missing or not hers to see, and for an id that a mangled link made up. */
export function docRead<Name extends keyof Collections>(
  name: Name,
  id: string,
): Read<Collections[Name] | null> {
  const ref = (db: Firestore) =>
    doc(db, name, idField.safeParse(id).data ?? '-');
  const dataOf = (snapshot: DocumentSnapshot) =>
    snapshot.exists() ? plain<Collections[Name]>(snapshot) : null;
  const isRefusal = (error: FirestoreError) =>
    error.code === 'permission-denied';
  return {
    key: `${name}/${id}`,
    fetch: db =>
      getDocFromServer(ref(db)).then(dataOf, error =>
        isRefusal(error) ? null : Promise.reject(error),
      ),
    listen: (db, observer) =>
      onSnapshot(
        ref(db),
        WITH_METADATA,
        snapshot =>
          snapshot.metadata.fromCache
            ? observer.lost()
            : observer.next(dataOf(snapshot)),
        error =>
          isRefusal(error) ? observer.next(null) : observer.error(error),
      ),
  };
}

export function queryRead<Name extends keyof Collections>(
  name: Name,
  key: string,
  ...constraints: QueryConstraint[]
): Read<Collections[Name][]> {
  const built = (db: Firestore) => query(collection(db, name), ...constraints);
  return {
    key: `${name}?${key}`,
    fetch: async db =>
      (await getDocsFromServer(built(db))).docs.map(plain<Collections[Name]>),
    listen: (db, observer) =>
      onSnapshot(
        built(db),
        WITH_METADATA,
        ({metadata, docs}) =>
          metadata.fromCache
            ? observer.lost()
            : observer.next(docs.map(plain<Collections[Name]>)),
        observer.error,
      ),
  };
}

/** Several queries as one list without repeats, which `arrange` then orders or trims. */
export function unionRead<T extends {id: string}>(
  reads: Read<T[]>[],
  arrange: (all: T[]) => T[] = all => all,
): Read<T[]> {
  const join = (lists: T[][]) => arrange(uniqBy(lists.flat(), one => one.id));
  return {
    key: `${reads.map(read => read.key).join('+')}+`,
    fetch: async db =>
      join(await Promise.all(reads.map(read => read.fetch(db)))),
    listen(db, observer) {
      const latest = new Map<Read<T[]>, T[]>();
      const emitIfComplete = () =>
        latest.size === reads.length &&
        observer.next(join([...latest.values()]));
      const stops = reads.map(read =>
        read.listen(db, {
          ...observer,
          next(list) {
            latest.set(read, list);
            emitIfComplete();
          },
        }),
      );
      emitIfComplete();
      return () => stops.forEach(stop => stop());
    },
  };
}

/** Firestore's `in` and `array-contains-any` take 30 values at most. */
export const inChunks = (values: readonly string[]) =>
  chunk([...values].sort(), 30);
