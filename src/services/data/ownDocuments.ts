import {withTimeout} from 'es-toolkit';
import {deleteDoc, doc, setDoc, type Firestore} from 'firebase/firestore';
import {ownedId} from '../../../domain/ids';
import {WRITE_TIMEOUT} from './callServer';

export interface Owner {
  db: Firestore;
  uid: string;
}

/** Writes, or with null deletes, one of the few documents that a fan writes herself. */
export function writeOwn(
  {db, uid}: Owner,
  name: 'follows' | 'blocks' | 'reactions' | 'rsvps',
  idParts: string[],
  data: object | null,
): Promise<void> {
  const ref = doc(db, name, ownedId(uid, ...idParts));
  return withTimeout(
    () => (data ? setDoc(ref, {...data, userId: uid}) : deleteDoc(ref)),
    WRITE_TIMEOUT,
  );
}
