import {serverTimestamp, where} from 'firebase/firestore';
import type {FollowTarget} from '../../../domain/account/models';
import {writeOwn, type Owner} from '../data/ownDocuments';
import {docRead, queryRead} from '../data/read';

export const userRead = (uid: string) => docRead('users', uid);
export const profileRead = (uid: string) => docRead('profiles', uid);
export const followsRead = (uid: string) =>
  queryRead('follows', uid, where('userId', '==', uid));
export const blocksRead = (uid: string) =>
  queryRead('blocks', uid, where('userId', '==', uid));

export const setFollowing = (
  owner: Owner,
  {targetType, targetId}: FollowTarget,
  on: boolean,
) =>
  writeOwn(
    owner,
    'follows',
    [targetType, targetId],
    on ? {targetType, targetId, createdAt: serverTimestamp()} : null,
  );

export const setBlocked = (owner: Owner, blockedId: string, on: boolean) =>
  writeOwn(
    owner,
    'blocks',
    [blockedId],
    on ? {blockedId, createdAt: serverTimestamp()} : null,
  );
