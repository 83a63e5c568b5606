import {useQuery} from '@tanstack/react-query';
import {z} from 'zod';
import {MAX_STREAM_DELAY_SECONDS} from '../../../domain/limits';
import {HOUR, SECOND, type Millis} from '../../../domain/time';
import {deviceStore} from '../../services/data/deviceStore';
import {useNow} from '../app/useNow';
import {useCallServer} from '../app/useServices';

export const useStreamDelay = deviceStore(
  'streamDelay',
  z.object({seconds: z.number().min(0).max(MAX_STREAM_DELAY_SECONDS).catch(0)}),
);

/** How far the server's clock is ahead of the phone's. Asking also wakes the chat function before her first message. */
export function useClockOffset(): Millis {
  const call = useCallServer();
  const {data} = useQuery({
    queryKey: ['clockOffset'],
    queryFn: async () => (await call('chat', 'serverTime', {})) - Date.now(),
  });
  return data ?? 0;
}

/** The moment that her stream has reached, by the server's clock. */
export function useSeenUpTo(): Millis {
  const delay = useStreamDelay(stream => stream.seconds) * SECOND;
  const now = useNow(delay ? SECOND / 2 : HOUR);
  const offset = useClockOffset();
  return delay ? now + offset - delay : Infinity;
}
