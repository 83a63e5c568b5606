import type {z} from 'zod';

/**
 * Who may call, each level asking more than the last: a signed-in account, a
 * member with a handle, a fan who is not banned, a speaker who is not muted.
 */
export type Access =
  'anyone' | 'account' | 'member' | 'fan' | 'speaker' | 'moderator';

/** One thing that the app can ask of the server. Forms validate with the same `input`. */
export interface Action {
  access: Access;
  input: z.ZodType;
  output?: z.ZodType;
}

export type Actions = Record<string, Action>;

export type ResultOf<A extends Action> = A['output'] extends z.ZodType
  ? z.infer<A['output']>
  : void;

/** Sent with a refusal whose message is written for fans. */
export interface RefusalDetails {
  refused: true;
  field: string | null;
}
