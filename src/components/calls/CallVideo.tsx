// ─── CallVideo ───────────────────────────────────────────────────────────────
// Fills its parent with a call's video on phones.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream as NativeMediaStream, RTCView } from 'react-native-webrtc';
import type { CallVideoProps } from '@/types/callVideo';

export function CallVideo({ stream, objectFit, isMirrored }: CallVideoProps): ReactElement | null {
  if (!(stream instanceof NativeMediaStream)) return null;
  return (
    <RTCView streamURL={stream.toURL()} objectFit={objectFit} mirror={isMirrored} style={StyleSheet.absoluteFill} />
  );
}
