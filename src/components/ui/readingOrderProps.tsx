// ─── readingOrderProps ───────────────────────────────────────────────────────
// A phone moves the focus through a list's rows by their positions on screen.

import type { FlashListProps } from '@shopify/flash-list';

export type ReadingOrderProps = Pick<FlashListProps<unknown>, 'CellRendererComponent'>;

export const readingOrderProps: ReadingOrderProps = {};
