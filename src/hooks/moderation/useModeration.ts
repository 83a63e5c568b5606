import {useMemo} from 'react';
import type {Target} from '../../../domain/moderation/models';
import {refresh} from '../../services/data/cache';
import {tryWrite} from '../app/toast';
import {useCallServer} from '../app/useServices';

export function useModeration() {
  const call = useCallServer();
  return useMemo(() => {
    const act = (action: () => Promise<unknown>, done: string) =>
      tryWrite(
        () =>
          action().then(() =>
            ['posts', 'creators', 'moderationLog'].forEach(refresh),
          ),
        done,
      );
    return {
      hide: (target: Target) =>
        act(() => call('moderation', 'hide', target), 'Hidden.'),
      dismiss: (target: Target) =>
        act(
          () => call('moderation', 'dismiss', target),
          'It’s visible, and its reports are closed.',
        ),
      mute: (userId: string, minutes: number) =>
        act(() => call('moderation', 'mute', {userId, minutes}), 'Muted.'),
      ban: (userId: string) =>
        act(() => call('moderation', 'ban', {userId}), 'Banned.'),
      reinstate: (userId: string) =>
        act(
          () => call('moderation', 'reinstate', {userId}),
          'She can take part again.',
        ),
      approve: (creatorId: string, appliedAt: number) =>
        act(
          () => call('marketplace', 'approve', {creatorId, appliedAt}),
          'Approved.',
        ),
    };
  }, [call]);
}
