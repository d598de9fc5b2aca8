// ─── callServers ─────────────────────────────────────────────────────────────
// Participants and measurements for the tests against Janus and coturn.

import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { getFeedId, type RoomJoin } from '@domain/calls/janus';
import { HOUR_MS } from '@domain/common/durations';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getJanusSettings } from '@dev/calls/callServerSettings';
import type { LocalBackend, SeededAccount } from '@dev/seed/localBackend';
import { getCallReference } from '@functions/calls/callAccess';
import { getHeartbeatReference } from '@functions/calls/callHeartbeats';
import { sendPluginRequest } from '@functions/calls/janusApi';
import { requireData } from '@functions/common/collections';
import { CALL_DEVICE_OPTIONS, installCallProbe, readCallKey, type OpenDevice } from './calls';

type ProtocolClient = Awaited<ReturnType<typeof admitProtocolClient>>;

/** Opens a page that has `janusProtocolClient` instead of the app. */
export async function openProtocolPage(backend: LocalBackend, openDevice: OpenDevice) {
  const page = await openDevice(null, '/metadata.json', CALL_DEVICE_OPTIONS);
  await installCallProbe(page);
  await page.exposeFunction('sendRoomJoin', ({ account, connectionKey }: ProtocolClient, join: RoomJoin) =>
    backend.callFunction(account, 'joinCallRoom', { ...connectionKey, join }),
  );
  const { outputFiles } = buildSync({
    entryPoints: ['tests/support/janusProtocolClient.ts'],
    bundle: true,
    write: false,
  });
  for (const { text } of outputFiles) await page.evaluate(text);
  return page;
}

/** Joins through the real callable. The heartbeat has a future timestamp, since no app sends any. */
export async function admitProtocolClient(backend: LocalBackend, account: SeededAccount, key: ConversationKey) {
  const connectionId = randomUUID();
  const { callId, call, admission } = await backend.callFunction(account, 'joinCall', {
    ...key,
    kind: 'voice',
    connectionId,
  });
  await getHeartbeatReference(backend.dependencies.firestore, callId, account.userId).update({
    receivedAt: new Date(Date.now() + HOUR_MS),
  });
  const feedId = getFeedId({ userId: account.userId, connectionId });
  return { account, admission, feedId, roomName: call.roomName, connectionKey: { ...key, callId, connectionId } };
}

export async function readOngoingCall(backend: LocalBackend, key: ConversationKey) {
  return requireData(await getCallReference(backend.dependencies.firestore, await readCallKey(backend, key)).get());
}

export function queryRoom(room: string, request: 'exists' | 'listparticipants') {
  return sendPluginRequest(getJanusSettings(), { request, room });
}

/** The number of inbound streams that decode video, carry sound, or get any packet during `durationMs`. */
export function countInboundStreams(page: Page, durationMs = 2500) {
  return page.evaluate(async (delayMs) => {
    const readReports = async () => {
      const reports = new Map<string, Record<string, number>>();
      for (const [index, connection] of callProbe.connections.entries()) {
        if (connection.connectionState === 'closed') continue;
        (await connection.getStats()).forEach((report) => {
          if (report.type === 'inbound-rtp') reports.set(`${index}:${report.id}`, report);
        });
      }
      return reports;
    };
    const before = await readReports();
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    const after = [...(await readReports())];
    const countIncreases = (field: string) =>
      after.filter(([id, report]) => (report[field] ?? 0) - (before.get(id)?.[field] ?? 0) > 1e-6).length;
    return {
      videoCount: countIncreases('framesDecoded'),
      audioCount: countIncreases('totalAudioEnergy'),
      activeCount: countIncreases('packetsReceived'),
    };
  }, durationMs);
}

export function expectStreams(page: Page, expectedCounts: Record<string, number>) {
  return expect.poll(() => countInboundStreams(page), { timeout: 60_000 }).toMatchObject(expectedCounts);
}
