const afterPaint = (work: () => void) =>
  requestAnimationFrame(() => setTimeout(work));

/** Starts, and later stops, a listener just after the next frame, so that a change of screen never waits for either. */
export function betweenPaints(start: () => () => void): () => void {
  let stop: (() => void) | undefined;
  let isWanted = true;
  afterPaint(() => {
    stop = isWanted ? start() : undefined;
  });
  return () => {
    isWanted = false;
    afterPaint(() => stop?.());
  };
}
