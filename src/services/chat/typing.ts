import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  type Firestore,
} from 'firebase/firestore';
import type {Profile} from '../../../domain/account/models';
import {TYPISTS_SHOWN, type Typist} from '../../../domain/chat/typing';
import {HOUR} from '../../../domain/time';
import {plain} from '../data/read';

const typingIn = (db: Firestore, gameId: string) =>
  collection(db, 'games', gameId, 'typing');

export const watchTypists = (
  db: Firestore,
  gameId: string,
  onChange: (latest: Typist[]) => void,
) =>
  onSnapshot(
    query(typingIn(db, gameId), orderBy('at', 'desc'), limit(TYPISTS_SHOWN)),
    ({docs}) => onChange(docs.map(plain<Typist>)),
  );

export const announceTyping = (
  db: Firestore,
  gameId: string,
  {id, handle}: Profile,
) =>
  setDoc(doc(typingIn(db, gameId), id), {
    userId: id,
    handle,
    at: serverTimestamp(),
    expireAt: Timestamp.fromMillis(Date.now() + HOUR),
  });
