import {useMemo} from 'react';
import {z} from 'zod';
import type {Target} from '../../../domain/moderation/models';
import {blocksRead, setBlocked} from '../../services/account/fans';
import {deviceStore} from '../../services/data/deviceStore';
import {tryWrite} from '../app/toast';
import {useCached} from '../app/useRead';
import {useCallServer, useServices} from '../app/useServices';
import {useUid} from './useViewer';

const REPORTS_REMEMBERED = 500;
const useReported = deviceStore(
  'reported',
  z.object({ids: z.array(z.string()).catch([])}),
);

export function useBlocks() {
  const uid = useUid();
  return useCached(uid && blocksRead(uid));
}

/** The ids of fans she has blocked and of things she has reported. */
export function useUnwanted(): ReadonlySet<string> {
  const {data: blocks} = useBlocks();
  const reported = useReported(state => state.ids);
  return useMemo(
    () =>
      new Set([...(blocks ?? []).map(block => block.blockedId), ...reported]),
    [blocks, reported],
  );
}

export function useSafety() {
  const {db} = useServices();
  const call = useCallServer();
  return {
    block: (uid: string, blockedId: string, on: boolean) =>
      tryWrite(
        () => setBlocked({db, uid}, blockedId, on),
        on ? 'Blocked. You can undo this in Profile.' : 'Unblocked.',
      ),
    report: (target: Target, reason: string) =>
      tryWrite(async () => {
        useReported.setState(({ids}) => ({
          ids: [...ids, target.targetId].slice(-REPORTS_REMEMBERED),
        }));
        await call('moderation', 'report', {target, reason}).catch(error => {
          useReported.setState(({ids}) => ({
            ids: ids.filter(id => id !== target.targetId),
          }));
          throw error;
        });
      }, 'Reported. A moderator will take a look.'),
  };
}
