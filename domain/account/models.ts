import {waitInWords} from '../rateLimit';
import type {TeamBadge} from '../sports/models';
import type {Millis} from '../time';

export type Role = 'fan' | 'creator' | 'moderator';
export type NotifyKind = 'gameStart' | 'replies' | 'events';
export type Flair = Pick<TeamBadge, 'id' | 'abbreviation' | 'color'>;

export const DELETED_USER = 'deleted user';

/** What anyone may read about a fan. */
export interface Profile {
  id: string;
  handle: string;
  avatarUrl: string | null;
  team: Flair | null;
  role: Role;
}

/** Read by its owner alone. */
export interface User extends Profile {
  createdAt: Millis;
  pushToken: string | null;
  notifyPrefs: Record<NotifyKind, boolean>;
  mutedUntil: Millis | null;
  banned: boolean;
}

export const profileOf = ({
  id,
  handle,
  avatarUrl,
  team,
  role,
}: User): Profile => ({
  id,
  handle,
  avatarUrl,
  team,
  role,
});

export interface FollowTarget {
  targetType: 'league' | 'team' | 'player';
  targetId: string;
}

export interface Follow extends FollowTarget {
  userId: string;
  createdAt: Millis;
}

export interface Block {
  userId: string;
  blockedId: string;
  createdAt: Millis;
}

export const BANNED_NOTICE =
  'Your account is banned from taking part. See Contact in Profile to appeal.';

/** Why she may not post or chat now, or null when she may. */
export function silenceReason(user: User, now: Millis): string | null {
  if (user.banned) {
    return BANNED_NOTICE;
  }
  return user.mutedUntil && user.mutedUntil > now
    ? `A moderator muted you. Try again in ${waitInWords(user.mutedUntil - now)}.`
    : null;
}
