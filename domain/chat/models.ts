import type {Profile} from '../account/models';
import type {Scoreline, TeamBadge} from '../sports/models';
import type {StatCard} from '../stats/cards';
import type {Millis} from '../time';

export interface ScoreFrame extends Scoreline {
  at: Millis;
}

export type RoomState = 'waiting' | 'open' | 'archived';

/** Shares its id with its game. */
export interface ChatRoom {
  id: string;
  season: string;
  state: RoomState;
  tipoffAt: Millis;
  home: TeamBadge | null;
  away: TeamBadge | null;
  /** Oldest first, reaching back past the longest stream delay. */
  frames: ScoreFrame[];
  postedMoments: string[];
  moderatorWaitSeconds: number;
  crowdWaitSeconds: number;
}

export interface Quote {
  id: string;
  authorId: string | null;
  handle: string | null;
  /** Empty once the quoted message is removed. */
  text: string;
}

export interface Message {
  id: string;
  kind: 'fan' | 'moment';
  /** Null on a moment, and once the fan has deleted her account. */
  author: Profile | null;
  text: string;
  card: StatCard | null;
  quote: Quote | null;
  gameClock: string;
  /** A removed message keeps its place, without its text or card. */
  removed: boolean;
  createdAt: Millis;
}

/** Tells open rooms that a message, however old, was removed or restored. */
export interface Revision {
  id: string;
  removed: boolean;
  at: Millis;
}

export const CHAT_NOT_OPEN = 'Chat opens at tip-off.';
export const CHAT_CLOSED = 'This chat is closed to new messages.';
