import {httpsCallable, type Functions} from 'firebase/functions';
import type {z} from 'zod';
import type {Api} from '../../../domain/api';
import type {Action, ResultOf} from '../../../domain/api/action';
import {SECOND, type Millis} from '../../../domain/time';

// The SDK would wait 70 seconds.
export const WRITE_TIMEOUT = 15 * SECOND;

type ActionOf<Area extends keyof Api, Name extends keyof Api[Area]> = Extract<
  Api[Area][Name],
  Action
>;

export type InputOf<
  Area extends keyof Api,
  Name extends keyof Api[Area],
> = z.input<ActionOf<Area, Name>['input']>;

export const callerOf =
  (functions: Functions) =>
  async <Area extends keyof Api, Name extends keyof Api[Area]>(
    area: Area,
    action: Name,
    input: InputOf<Area, Name>,
    timeout: Millis = WRITE_TIMEOUT,
  ) => {
    const {data} = await httpsCallable(functions, area, {timeout})({
      action,
      input,
    });
    return data as ResultOf<ActionOf<Area, Name>>;
  };
