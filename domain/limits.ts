import {MINUTE} from './time';

export const HANDLE_LENGTH = {min: 3, max: 20};

export const MAX_CHARACTERS = {
  message: 500,
  post: 1000,
  comment: 500,
  title: 80,
  venue: 80,
  name: 40,
  bio: 300,
  headline: 160,
  reason: 200,
  link: 2000,
};

export const IMAGE_LIMITS = {perPost: 4, pixels: 1600, megabytes: 5};
export const MAX_POST_TAGS = 6;
export const MAX_OFFERINGS = 24;
export const MAX_MESSAGE_LINES = 8;
export const REPORTS_TO_HIDE = 3;
export const QUALIFYING_MINUTES = 100;
export const SIMILAR_PLAYERS = 5;
/** Percentiles and top fives mean little among fewer qualified players. */
export const SMALLEST_POOL = SIMILAR_PLAYERS + 1;
export const CHAT_PAGE = 100;
export const MAX_STREAM_DELAY_SECONDS = 120;

export const RATE_WINDOW = 10 * MINUTE;
export const RATE_LIMITS = {posts: 10, messages: 60, comments: 30, reports: 20};
export type RateKind = keyof typeof RATE_LIMITS;
