import type {ComparisonCard} from '../stats/cards';
import type {Millis} from '../time';
import type {Place} from './places';

export const POST_TYPES = {
  general: 'Post',
  watch_party: 'Watch party',
  open_gym: 'Open gym',
};
export type PostType = keyof typeof POST_TYPES;
export type EventType = Exclude<PostType, 'general'>;

export const REACTION_KINDS = ['like', 'fire', 'clap'] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];

export const RSVP_STATUSES = ['going', 'interested'] as const;
export type RsvpStatus = (typeof RSVP_STATUSES)[number];

export type PostCounts = Record<ReactionKind | RsvpStatus | 'comments', number>;

interface PostBase {
  id: string;
  /** Null once she has deleted her account. */
  authorId: string | null;
  body: string;
  imageUrls: string[];
  /** The tags that she chose. */
  pickedTags: string[];
  /** Those, the ones that her game or card implies, and their leagues. */
  tags: string[];
  card: ComparisonCard | null;
  counts: PostCounts;
  hidden: boolean;
  hiddenBy: 'reports' | 'moderator' | null;
  createdAt: Millis;
  editedAt: Millis | null;
}

export interface EventPost extends PostBase, Place {
  type: EventType;
  title: string;
  startAt: Millis;
  venue: string;
  cells: string[];
  gameId: string | null;
}

export type Post = (PostBase & {type: 'general'}) | EventPost;

export const isEvent = (post: Post): post is EventPost =>
  post.type !== 'general';

export interface Comment {
  id: string;
  postId: string;
  authorId: string | null;
  body: string;
  hidden: boolean;
  createdAt: Millis;
  editedAt: Millis | null;
}

export interface Reaction {
  postId: string;
  userId: string;
  kind: ReactionKind;
}

export interface Rsvp {
  postId: string;
  userId: string;
  status: RsvpStatus;
}
