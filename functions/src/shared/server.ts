import type {App} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {getFirestore, type Firestore} from 'firebase-admin/firestore';
import {warn} from 'firebase-functions/logger';
import type {Millis} from '../../../domain/time';

/** What every server function is handed. */
export interface Server {
  db: Firestore;
  auth: Auth;
  now(): Millis;
  warn(message: string): void;
  /** Empty when no media store is set up; then no image is accepted. */
  mediaPrefix: string;
}

export const serverOf = (app: App, mediaPrefix: string): Server => ({
  db: getFirestore(app),
  auth: getAuth(app),
  now: Date.now,
  warn,
  mediaPrefix,
});

const causeOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

/** Runs one step of a larger job, so that its failure is logged and the rest go on. */
export async function orWarn<T>(
  server: Pick<Server, 'warn'>,
  what: string,
  step: () => Promise<T>,
): Promise<T | undefined> {
  try {
    return await step();
  } catch (error) {
    server.warn(`${what}: ${causeOf(error)}`);
    return undefined;
  }
}
