import {limit, orderBy, where} from 'firebase/firestore';
import {pagesOf} from '../data/pages';
import {queryRead} from '../data/read';

export const reportsRead = (status: 'open' | 'actioned') =>
  queryRead(
    'reports',
    status,
    where('status', '==', status),
    orderBy('createdAt', 'desc'),
    limit(200),
  );

export const logPages = pagesOf('moderationLog', {
  key: 'latest',
  orderedBy: ['at', 'desc'],
});
