// ─── fakeCallTransport ───────────────────────────────────────────────────────
// A transport without media. Its participants connect at once and become the active speaker in rotation.

import { noop, partition } from 'es-toolkit';
import type { CallTransport, CallTransportFactory, CallTransportOptions } from '@/services/calls/callTransport';
import { SIMULATED_CONNECTION_ID } from './simulatedConnections';

export const SPEAKER_ROTATION_INTERVAL_MS = 4000;
const SPEECH_LEVEL = 0.1;

export function createFakeTransport({ onRemoteMedia }: CallTransportOptions): CallTransport {
  let userIds: string[] = [];
  return {
    setRemoteConnections: (connections) => {
      userIds = connections.map(({ userId }) => userId);
      for (const userId of userIds)
        onRemoteMedia(userId, { status: 'connected', audioStream: null, videoStream: null });
    },
    setLocalTracks: noop,
    setVisibleUserIds: noop,
    readAudioLevels: () => {
      const speakerId = userIds[Math.floor(Date.now() / SPEAKER_ROTATION_INTERVAL_MS) % userIds.length];
      return Promise.resolve(speakerId === undefined ? {} : { [speakerId]: SPEECH_LEVEL });
    },
    close: noop,
  };
}

/** Routes simulated participants to the fake transport, and all others to the real one. */
export function addSimulatedTransport(createTransport: CallTransportFactory): CallTransportFactory {
  return async (options) => {
    const realTransport = await createTransport(options);
    const fake = createFakeTransport(options);
    return {
      setRemoteConnections: (connections) => {
        const [simulatedConnections, realConnections] = partition(
          connections,
          ({ connectionId }) => connectionId === SIMULATED_CONNECTION_ID,
        );
        realTransport.setRemoteConnections(realConnections);
        fake.setRemoteConnections(simulatedConnections);
      },
      setLocalTracks: (tracks) => realTransport.setLocalTracks(tracks),
      setVisibleUserIds: (userIds) => realTransport.setVisibleUserIds(userIds),
      readAudioLevels: async () => ({ ...(await realTransport.readAudioLevels()), ...(await fake.readAudioLevels()) }),
      close: () => realTransport.close(),
    };
  };
}
