import {useLinkTo} from '@react-navigation/native';
import {noop} from 'es-toolkit';
import {useEffect} from 'react';
import {showToast} from '../app/toast';
import {useIsOffline} from '../app/useOffline';
import {useServices} from '../app/useServices';
import {usePermission} from './usePermission';
import {useViewer} from './useViewer';

/** Registers this device once she allows notifications, and opens the screens that they point to. */
export function usePushDelivery(): void {
  const {push} = useServices();
  const linkTo = useLinkTo();
  const uid = useViewer().user?.id;
  const isAllowed = usePermission('notifications').permission === 'granted';
  const isOffline = useIsOffline();

  useEffect(() => {
    if (uid && isAllowed && !isOffline) {
      // Tried again at the next launch or reconnection.
      push?.register().catch(noop);
    }
  }, [isAllowed, isOffline, push, uid]);

  useEffect(
    () =>
      push?.onMessage(({title, path, tapped}) =>
        tapped
          ? linkTo(path)
          : showToast(title, {label: 'Open', run: () => linkTo(path)}),
      ),
    [linkTo, push],
  );
}
