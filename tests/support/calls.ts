// ─── calls ───────────────────────────────────────────────────────────────────
// Drives the Call screen, and reads the statistics of a page's peer connections.

import type { BrowserContextOptions, Locator, Page } from '@playwright/test';
import type { CallKey } from '@domain/calls/call';
import type { ConversationKey } from '@domain/conversations/conversation';
import type { LocalBackend } from '@dev/seed/localBackend';
import { getSummaryReference } from '@functions/conversations/conversationStore';

export const CALL_DEVICE_OPTIONS: BrowserContextOptions = { permissions: ['camera', 'microphone'] };

declare global {
  var callProbe: {
    connections: RTCPeerConnection[];
    constraints: MediaStreamConstraints[];
    tracks: MediaStreamTrack[];
  };
}

export async function readCallKey({ dependencies }: LocalBackend, key: ConversationKey): Promise<CallKey> {
  const callId = (await getSummaryReference(dependencies.firestore, key).get()).data()?.ongoingCall?.callId;
  if (callId === undefined) throw new Error(`conversationId ${key.conversationId} has no ongoingCall`);
  return { ...key, callId };
}

export function getRemoteTile(page: Page, name: string): Locator {
  return page.getByTestId('remote-tile').filter({ hasText: name });
}

export function installCallProbe(page: Page): Promise<void> {
  return page.evaluate(() => {
    globalThis.callProbe = { connections: [], constraints: [], tracks: [] };
    globalThis.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        callProbe.connections.push(this);
      }
    };
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints = {}) => {
      callProbe.constraints.push(constraints);
      const stream = await getUserMedia(constraints);
      callProbe.tracks.push(...stream.getTracks());
      return stream;
    };
  });
}

/** Whether each open link decodes video and carries sound during `durationMs`, in the order that the links were opened. */
export function measureLinks(page: Page, durationMs = 1500): Promise<{ hasVideo: boolean; hasAudio: boolean }[]> {
  return page.evaluate((delayMs) => {
    const readTotals = async (connection: RTCPeerConnection): Promise<{ frameCount: number; energy: number }> => {
      const totals = { frameCount: 0, energy: 0 };
      (await connection.getStats()).forEach(({ type, framesDecoded = 0, totalAudioEnergy = 0 }) => {
        if (type !== 'inbound-rtp') return;
        totals.frameCount += framesDecoded;
        totals.energy += totalAudioEnergy;
      });
      return totals;
    };
    const openConnections = callProbe.connections.filter(({ connectionState }) => connectionState !== 'closed');
    return Promise.all(
      openConnections.map(async (connection) => {
        const before = await readTotals(connection);
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        const after = await readTotals(connection);
        return { hasVideo: after.frameCount > before.frameCount, hasAudio: after.energy - before.energy > 1e-6 };
      }),
    );
  }, durationMs);
}
