import {useCallback, useLayoutEffect, useRef} from 'react';

/** The latest version of a handler behind one unchanging function, so that memoized rows need not draw again. */
export function useSteady<Arguments extends unknown[], Result>(
  handler: (...values: Arguments) => Result,
) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...values: Arguments) => latest.current(...values), []);
}
