import {z} from 'zod';
import {HANDLE_LENGTH} from '../limits';

export const emailForm = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email('Enter an e-mail address, such as you@example.com.')),
});

const LENGTH_RULE = `Use ${HANDLE_LENGTH.min} to ${HANDLE_LENGTH.max} characters.`;
const RESERVED = /^(highpost.*|deleted_?user|moderators?|admin|support)$/i;

export const handleField = z
  .string()
  .trim()
  .overwrite(typed => typed.replace(/^@/, ''))
  .min(HANDLE_LENGTH.min, LENGTH_RULE)
  .max(HANDLE_LENGTH.max, LENGTH_RULE)
  .regex(
    /^\w*$/,
    'Use only letters A to Z, digits and _, with no spaces or accents.',
  )
  // Firestore reserves document ids of this shape.
  .refine(
    handle => !/^__.*__$/.test(handle),
    'A handle can’t both start and end with two underscores.',
  )
  .refine(handle => !RESERVED.test(handle), 'That handle is reserved.');
