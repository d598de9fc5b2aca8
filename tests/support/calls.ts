// ─── calls ───────────────────────────────────────────────────────────────────
// Drives the Call screen, and reads the statistics of a page's peer connections.

import type { BrowserContextOptions, Locator, Page } from '@playwright/test';
import type { CallKey } from '@domain/calls/call';
import type { ConversationKey } from '@domain/conversations/conversation';
import type { LocalBackend, SeededAccount } from '@dev/seed/localBackend';
import { getSummaryReference } from '@functions/conversations/conversationStore';
import { getButton, getConversationUrl } from './browser';

export type OpenDevice = (account: SeededAccount | null, url: string, options: object) => Promise<Page>;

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

/**
 * Gives the page an unprocessed microphone, and a camera of its own that is small and slow, so that six fit on two cores.
 * All contexts share Chromium's fake camera, which stops for all of them once their previews hold its few frame buffers.
 */
function installCaptureDevices(page: Page): Promise<void> {
  return page.evaluate(() => {
    const captureCanvas = (): MediaStream => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 160, height: 120 });
      const context = canvas.getContext('2d');
      if (!context) throw new Error('The canvas has no 2d context');
      setInterval(() => {
        context.fillStyle = `hsl(${(performance.now() / 20) % 360} 60% 50%)`;
        context.fillRect(0, 0, canvas.width, canvas.height);
      }, 200);
      return canvas.captureStream();
    };
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async ({ video } = {}) =>
      video
        ? captureCanvas()
        : getUserMedia({ audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false } });
  });
}

/** Opens a conversation on a device that has `callProbe` and its own camera. */
export async function openCallDevice(
  openDevice: OpenDevice,
  account: SeededAccount,
  key: ConversationKey,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const page = await openDevice(account, getConversationUrl(key), { ...CALL_DEVICE_OPTIONS, ...options });
  await installCaptureDevices(page);
  await installCallProbe(page);
  // The conversation's listeners have their first results before any device starts a call.
  await getButton(page, 'Start video call').waitFor();
  return page;
}

export function openCallDevices(
  openDevice: OpenDevice,
  accounts: SeededAccount[],
  key: ConversationKey,
): Promise<Page[]> {
  return Promise.all(accounts.map((account) => openCallDevice(openDevice, account, key)));
}

/** Joins the conversation's call in progress through its preview. */
export async function joinOngoingCall(page: Page, isCameraOn = false): Promise<void> {
  await getButton(page, 'Join call').last().click();
  if (isCameraOn) await page.getByRole('switch', { name: 'Camera' }).click();
  await getButton(page, 'Join now').click();
}

/** The first page starts a video call, and the others join it. */
export async function joinVideoCall(pages: Page[]): Promise<void> {
  for (const [index, page] of pages.entries())
    await (index === 0 ? getButton(page, 'Start video call').click() : joinOngoingCall(page, true));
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

/** A channel in a new workspace. Its guests have a long name, a long unbroken one and a right-to-left one. */
export async function createLongNameChannel(
  backend: LocalBackend,
  admin: SeededAccount,
  member: SeededAccount,
): Promise<{ key: ConversationKey; guests: SeededAccount[] }> {
  const names = [
    'Maria Alexandrina Featherstonehaugh-Cholmondeley de la Torre',
    'Wolfeschlegelsteinhausenbergerdorffwelchevoralternwarengewis',
    'نور الهدى عبد الرحمن',
  ];
  const guests = await Promise.all(names.map((name) => backend.createAccount(name)));
  const workspaceId = await backend.createWorkspace('Contoso', admin, [member, ...guests]);
  const channelName = 'quarterly-planning-for-the-international-product-launch-and-its-follow-up';
  return { guests, key: await backend.createChannel(workspaceId, channelName, admin, [member, ...guests]) };
}
