import type {ReactElement, ReactNode} from 'react';
import {SheetHost} from '../components/sheets/SheetHost';
import {useAdoptGuestPicks} from '../hooks/account/useFollows';
import {usePushDelivery} from '../hooks/account/usePush';

/** What runs, and what is drawn, whichever screen is in front. */
export function AppShell({children}: {children: ReactNode}): ReactElement {
  useAdoptGuestPicks();
  usePushDelivery();
  return (
    <>
      {children}
      <SheetHost />
    </>
  );
}
