import {z} from 'zod';
import {
  BANNED_NOTICE,
  silenceReason,
  type User,
} from '../../../domain/account/models';
import type {Access, Actions, ResultOf} from '../../../domain/api/action';
import {refuse} from './refusal';
import type {Server} from './server';
import {doc, read} from './store';

type Caller<Level extends Access> = Level extends 'anyone'
  ? unknown
  : Level extends 'account'
    ? {id: string}
    : User;

export type Handlers<Api extends Actions> = {
  [Name in keyof Api]: (
    server: Server,
    caller: Caller<Api[Name]['access']>,
    input: z.output<Api[Name]['input']>,
  ) => Promise<ResultOf<Api[Name]>>;
};

export type Dispatch = (
  server: Server,
  uid: string | undefined,
  request: unknown,
) => Promise<unknown>;

async function admit(server: Server, access: Access, uid: string | undefined) {
  if (access === 'anyone') {
    return undefined;
  }
  if (!uid) {
    refuse('unauthenticated', 'Sign in to do that.');
  }
  if (access === 'account') {
    return {id: uid};
  }
  // Read on every call, since a token outlives a ban or a deletion by up to an hour.
  const user =
    (await read(doc(server, 'users', uid))) ??
    refuse('permission-denied', 'Pick a handle to do that.');
  if (access !== 'member' && user.banned) {
    refuse('permission-denied', BANNED_NOTICE);
  }
  const silence = access === 'speaker' && silenceReason(user, server.now());
  if (silence) {
    refuse('permission-denied', silence);
  }
  if (access === 'moderator' && user.role !== 'moderator') {
    refuse('permission-denied', 'Only moderators can do that.');
  }
  return user;
}

/** Checks who is calling and what they sent, then runs the action's handler. */
export function serveActions<Api extends Actions>(
  api: Api,
  handlers: Handlers<Api>,
): Dispatch {
  const envelope = z.object({
    action: z.enum(Object.keys(api)),
    input: z.unknown(),
  });
  return async (server, uid, request) => {
    const {action, input} =
      envelope.safeParse(request).data ??
      refuse('invalid-argument', 'Update Highpost to do that.');
    const {access, input: schema} = api[action]!;
    const caller = await admit(server, access, uid);
    const parsed = schema.safeParse(input);
    if (parsed.error) {
      const {message, path} = parsed.error.issues[0]!;
      refuse('invalid-argument', message, path.join('.'));
    }
    return handlers[action]!(server, caller as never, parsed.data as never);
  };
}
