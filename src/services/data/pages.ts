import {
  documentId,
  limit,
  orderBy,
  startAfter,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import type {Collections} from '../../../domain/collections';
import {inChunks, queryRead, unionRead, type Read} from './read';

export const PAGE_SIZE = 15;

/** The page that follows an item, or without one, the first. */
export type Pages<T> = (after?: T) => Read<T[]>;

interface Listing {
  key: string;
  orderedBy: [field: string, direction: 'asc' | 'desc'];
  filters?: QueryConstraint[];
  /** Only items with one of these tags; any number costs a page for each thirty. */
  tags?: readonly string[];
  size?: number;
}

export function pagesOf<
  Name extends 'posts' | 'news' | 'creators' | 'moderationLog',
>(
  name: Name,
  {
    key,
    orderedBy: [field, direction],
    filters = [],
    tags,
    size = PAGE_SIZE,
  }: Listing,
): Pages<Collections[Name]> {
  type Item = Collections[Name];
  const placeOf = (item: Item) => Number(item[field as keyof Item]);
  const sign = direction === 'asc' ? 1 : -1;
  const inOrder = (a: Item, b: Item) =>
    sign * (placeOf(a) - placeOf(b) || (a.id < b.id ? -1 : 1));
  return after => {
    const page = (tagged?: string[]) =>
      queryRead(
        name,
        [key, size, tagged, after?.id].join(' '),
        ...filters,
        ...(tagged ? [where('tags', 'array-contains-any', tagged)] : []),
        orderBy(field, direction),
        orderBy(documentId(), direction),
        ...(after ? [startAfter(placeOf(after), after.id)] : []),
        limit(size),
      );
    return unionRead(tags ? inChunks(tags).map(page) : [page()], all =>
      all.sort(inOrder).slice(0, size),
    );
  };
}
