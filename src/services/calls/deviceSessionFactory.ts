// ─── deviceSessionFactory ────────────────────────────────────────────────────
// Creates CallSessions on this device's media. The app loads it lazily.

import { randomUUID } from 'expo-crypto';
import { unloadAudio } from '../media/audioPlayback';
import type { CallSessionFactory } from './callController';
import { CallSession } from './callSession';
import type { CallTransportFactory } from './callTransport';
import { devicePlatform } from './devicePlatform';

export function createDeviceSessionFactory(userId: string, createTransport: CallTransportFactory): CallSessionFactory {
  return (options) => {
    unloadAudio();
    return new CallSession({
      ...options,
      userId,
      createTransport,
      platform: devicePlatform,
      createConnectionId: randomUUID,
    });
  };
}
