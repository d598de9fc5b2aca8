// ─── ringtone ────────────────────────────────────────────────────────────────
// The system's ringtone and ringback tone on phones.

import { Platform } from 'react-native';
import inCallManager from 'react-native-incall-manager';
import { RING_TIMEOUT_MS } from '@domain/calls/callTiming';
import { SECOND_MS } from '@domain/common/durations';

const RING_TIMEOUT_SEC = RING_TIMEOUT_MS / SECOND_MS;
const VIBRATION_PATTERN_MS = Array.from({ length: RING_TIMEOUT_SEC }, () => SECOND_MS);

/** Returns the function that stops the tone. */
export function playCallTone(direction: 'incoming' | 'outgoing'): () => void {
  if (direction === 'outgoing') {
    // iOS has no tone generator, and plays a ringtone for `_DTMF_`. `_BUNDLE_` is assets/incallmanager_ringback.mp3.
    inCallManager.startRingback(Platform.OS === 'ios' ? '_BUNDLE_' : '_DTMF_');
    return () => inCallManager.stopRingback();
  }
  inCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_TIMEOUT_SEC);
  return () => inCallManager.stopRingtone();
}
