import type {Millis} from '../time';

export const CATEGORIES = ['merch', 'art', 'podcast', 'content'] as const;
export type Category = (typeof CATEGORIES)[number];

/** Shares its id with its fan. */
export interface Creator {
  id: string;
  userId: string;
  displayName: string;
  bio: string;
  category: Category;
  link: string;
  status: 'pending' | 'approved' | 'rejected';
  refusalReason: string | null;
  offeringCount: number;
  coverUrl: string | null;
  appliedAt: Millis;
}

export interface Offering {
  id: string;
  creatorId: string;
  title: string;
  imageUrl: string | null;
  externalUrl: string;
  category: Category;
  createdAt: Millis;
}
