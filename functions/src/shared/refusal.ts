import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';
import type {RefusalDetails} from '../../../domain/api/action';

/** Stops the call with a message that the app shows as it is, beside `field` if a form has one. */
export function refuse(
  code: FunctionsErrorCode,
  message: string,
  field?: string,
): never {
  const details: RefusalDetails = {refused: true, field: field || null};
  throw new HttpsError(code, message, details);
}

export const mustExist = <T>(found: T | undefined, what: string): T =>
  found ?? refuse('not-found', `That ${what} is no longer here.`);

export function mustOwn(
  ownerId: string | null | undefined,
  uid: string,
  what: string,
) {
  if (ownerId !== uid) {
    refuse('permission-denied', `You can only change your own ${what}.`);
  }
}
