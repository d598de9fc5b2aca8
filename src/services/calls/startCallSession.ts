// ─── startCallSession ────────────────────────────────────────────────────────
// Starts a CallSession on this device's media and the real server. The app loads it lazily.

import { randomUUID } from 'expo-crypto';
import type { AppServices } from '../appServices';
import { pauseAudio } from '../media/audioPlayback';
import { createCallServer } from './callServer';
import { CallSession, type CallSessionOptions } from './callSession';
import { devicePlatform } from './devicePlatform';

export function startCallSession(
  { firebase, createCallTransport }: AppServices,
  options: Pick<CallSessionOptions, 'userId' | 'request' | 'onInterrupted'>,
): void {
  pauseAudio();
  void new CallSession({
    ...options,
    server: createCallServer(firebase),
    platform: devicePlatform,
    createTransport: createCallTransport,
    createConnectionId: randomUUID,
  }).startSession();
}
