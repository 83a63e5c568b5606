import {limit, orderBy, where} from 'firebase/firestore';
import type {Category} from '../../../domain/marketplace/models';
import {pagesOf} from '../data/pages';
import {docRead, queryRead} from '../data/read';

export const creatorRead = (creatorId: string) =>
  docRead('creators', creatorId);
export const offeringRead = (offeringId: string) =>
  docRead('offerings', offeringId);

export const creatorPages = (category?: Category) =>
  pagesOf('creators', {
    key: `approved ${category}`,
    orderedBy: ['appliedAt', 'desc'],
    filters: [
      where('status', '==', 'approved'),
      ...(category ? [where('category', '==', category)] : []),
    ],
  });

export const applicationsRead = queryRead(
  'creators',
  'pending',
  where('status', '==', 'pending'),
  orderBy('appliedAt'),
  limit(50),
);

export const offeringsRead = (creatorId: string) =>
  queryRead(
    'offerings',
    creatorId,
    where('creatorId', '==', creatorId),
    orderBy('createdAt'),
  );
