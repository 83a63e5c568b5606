import {z} from 'zod';

/** A failure that the app itself has already put in a fan's words. */
export class Refusal extends Error {
  readonly details: {refused: true; field: string | null};

  constructor(message: string, field: string | null = null) {
    super(message);
    this.details = {refused: true, field};
  }
}

const refusalShape = z.object({
  message: z.string(),
  details: z.object({refused: z.literal(true), field: z.string().nullable()}),
});

export const isRefusal = (error: unknown) =>
  refusalShape.safeParse(error).success;

const EXPIRED_LINK =
  'That link has expired or was already used. Ask for a new one.';

const REASONS: Record<string, string> = {
  'permission-denied':
    'That isn’t allowed: it may have been removed, or your account restricted.',
  'auth/expired-action-code': EXPIRED_LINK,
  'auth/invalid-action-code': EXPIRED_LINK,
  'auth/argument-error': 'That link is incomplete. Ask for a new one.',
  'auth/invalid-email': 'That isn’t the address this link was sent to.',
  'auth/invalid-credential': 'Apple couldn’t confirm it’s you. Try again.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes.',
  'auth/quota-exceeded': 'We can’t send more links today. Try again tomorrow.',
  'auth/user-disabled': 'This account is disabled. See Contact in Profile.',
};

/** Any failed or refused write, in a fan's words. */
export function failureOf(error: unknown): {
  reason: string;
  field: string | null;
} {
  const refusal = refusalShape.safeParse(error).data;
  // Auth throws a bare URIError at a link that was cut off mid-escape.
  const code =
    error instanceof URIError
      ? 'auth/argument-error'
      : (z.object({code: z.string()}).safeParse(error).data?.code ?? '');
  return {
    reason:
      refusal?.message ??
      REASONS[code] ??
      'Highpost couldn’t be reached. Nothing was lost.',
    field:
      code === 'auth/invalid-email'
        ? 'email'
        : (refusal?.details.field ?? null),
  };
}
