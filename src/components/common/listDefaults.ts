import type { FlashListProps } from '@shopify/flash-list';

/** The settings that every virtualised list shares. */
export const LIST_DEFAULTS = {
  // The phones' default. The browser's is twice this, which delays a list's first frame.
  drawDistance: 250,
  // Each batch of the first rows costs a layout pass, and the default batch is two rows.
  overrideProps: { initialDrawBatchSize: 12 },
  // By default, every row that a fast scroll has mounted stays mounted for reuse.
  maxItemsInRecyclePool: 20,
  onEndReachedThreshold: 2,
  // The default anchors the first visible row, which hides a row added above it.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
} satisfies Partial<FlashListProps<unknown>>;
