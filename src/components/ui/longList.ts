/** What every long list has in common. */
export const LONG_LIST = {
  drawDistance: 200,
  // Left to itself it lays out two rows at a time until the screen is full.
  overrideProps: {initialDrawBatchSize: 4},
  maintainVisibleContentPosition: {disabled: true},
  keyboardShouldPersistTaps: 'handled',
  showsVerticalScrollIndicator: false,
} as const;
