// ─── gestureViews ────────────────────────────────────────────────────────────
// The views that need the gesture and animation libraries. The web export moves a module that two lazy chunks share
// into the start bundle, so these load as one chunk.

import { PdfReader } from '../media/viewer/PdfReader';
import { BottomSheet } from './BottomSheet';

export const gestureViews = { BottomSheet, PdfReader };
