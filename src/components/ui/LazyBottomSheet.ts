// ─── LazyBottomSheet ────────────────────────────────────────────────────────
// The only importer of BottomSheet. Metro moves a module that two lazy chunks import into the initial script,
// which would put the sheet's animation and gesture libraries there.

import { createLazyComponent } from '@/utils/lazyComponents';

export const LazyBottomSheet = createLazyComponent(async () => (await import('./BottomSheet')).BottomSheet);
