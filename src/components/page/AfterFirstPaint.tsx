import {useDeferredValue, type ReactNode} from 'react';

/** For what starts below the fold, so that the top of a screen need not wait for it. */
export const AfterFirstPaint = ({children}: {children: ReactNode}) =>
  useDeferredValue(true, false) ? children : null;
