// ─── callViews ───────────────────────────────────────────────────────────────
// The Call screen and the overlays in one lazy chunk. Metro would move code that two chunks share into the initial script.

import { CallOverlays } from '@/components/calls/CallOverlays';
import { CallScreen } from './CallScreen';

export const callViews = { CallOverlays, CallScreen };
