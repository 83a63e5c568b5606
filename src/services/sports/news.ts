import {pagesOf} from '../data/pages';

export const newsPages = (tags?: readonly string[], size?: number) =>
  pagesOf('news', {
    key: 'latest',
    orderedBy: ['publishedAt', 'desc'],
    tags,
    size,
  });
