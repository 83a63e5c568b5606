import {z} from 'zod';
import {
  clientIdField,
  idField,
  imageUrlField,
  lineField,
  paragraphField,
} from '../fields';
import {IMAGE_LIMITS, MAX_CHARACTERS, MAX_POST_TAGS} from '../limits';
import {TOO_MANY_IMAGES} from '../community/images';
import {comparisonRequest} from '../stats/cards';
import type {Millis} from '../time';
import type {Actions} from './action';

const PICK_A_PLACE = 'Tap the map or use your position to set the place.';

const postFields = {
  clientId: clientIdField,
  body: paragraphField(MAX_CHARACTERS.post),
  imageUrls: z
    .array(imageUrlField)
    .max(IMAGE_LIMITS.perPost, TOO_MANY_IMAGES)
    .default([]),
  tags: z
    .array(idField)
    .max(MAX_POST_TAGS, `Add up to ${MAX_POST_TAGS} tags.`)
    .default([]),
  card: comparisonRequest.nullable().default(null),
};

const postInput = z.discriminatedUnion('type', [
  z
    .object({type: z.literal('general'), ...postFields})
    .refine(post => post.body || post.card || post.imageUrls.length, {
      path: ['body'],
      error: 'Write something first.',
    }),
  z.object({
    type: z.enum(['watch_party', 'open_gym']),
    ...postFields,
    title: lineField(MAX_CHARACTERS.title, 'Give the event a title.'),
    venue: lineField(MAX_CHARACTERS.venue, 'Name the venue.'),
    startAt: z
      .int('Pick a start time.')
      .max(Date.UTC(2100, 0), 'Pick an earlier start time.'),
    place: z.object(
      {lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180)},
      PICK_A_PLACE,
    ),
    gameId: idField.nullable().default(null),
  }),
]);

export type PostInput = z.infer<typeof postInput>;

/** An event that has begun can still be edited, as long as its start stays put. */
export const startTimeProblem = (
  startAt: Millis,
  now: Millis,
  stored?: Millis,
) =>
  startAt <= now && startAt !== stored
    ? 'Start time must be in the future'
    : undefined;

const commentBody = paragraphField(MAX_CHARACTERS.comment).min(
  1,
  'Write a comment first.',
);

export const communityApi = {
  /** Creates the post, or edits it when its client id has been used before. */
  savePost: {access: 'speaker', input: postInput, output: z.string()},
  deletePost: {access: 'member', input: z.object({postId: idField})},
  saveComment: {
    access: 'speaker',
    input: z.object({
      postId: idField,
      clientId: clientIdField,
      body: commentBody,
    }),
  },
  deleteComment: {access: 'member', input: z.object({commentId: idField})},
} as const satisfies Actions;
