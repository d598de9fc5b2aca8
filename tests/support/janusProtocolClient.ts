// ─── janusProtocolClient ────────────────────────────────────────────────────
// Bundled into a blank page, where it connects to Janus without the app.

import { noop } from 'es-toolkit';
import type { JanusAdmission } from '@domain/calls/callAdmission';
import type { JanusError, RoomJoin } from '@domain/calls/janus';
import { JanusLink } from '@/services/calls/janus/janusLink';
import { startPublishing } from '@/services/calls/janus/janusPublisher';
import { joinRoom } from '@/services/calls/janus/janusRoom';
import { JanusSession, type JanusHandle } from '@/services/calls/janus/janusSession';
import { JanusSubscriber } from '@/services/calls/janus/janusSubscriber';

declare global {
  var janusProtocolClient: typeof protocolClient;
  /** Exposed by `openProtocolPage`. */
  function sendRoomJoin(client: ProtocolClient, join: RoomJoin): Promise<void>;
}

/** The result of `admitProtocolClient`. */
interface ProtocolClient {
  admission: JanusAdmission;
}

const sessions = new Map<number, JanusSession>();

/** Opens the admission's session on first use, and keeps it open. */
async function getSession(client: ProtocolClient): Promise<JanusSession> {
  const existingSession = sessions.get(client.admission.sessionId);
  if (existingSession) return existingSession;
  const session = new JanusSession(client.admission, (join) => sendRoomJoin(client, join), noop);
  await session.open();
  sessions.set(client.admission.sessionId, session);
  return session;
}

/** Resolves once the link has connected, so that a page negotiates one link at a time. */
function connectLink(handle: JanusHandle, startNegotiation: (link: JanusLink) => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const link = new JanusLink(handle, { iceServers: [], onError: reject });
    link.connection.addEventListener('connectionstatechange', () => link.hasConnected && resolve());
    startNegotiation(link);
  });
}

let microphone: Promise<MediaStream> | undefined;

/** Publishes the microphone and receives nothing. */
async function publishAudio(client: ProtocolClient, isMuted: boolean): Promise<void> {
  // Audio processing would treat the fake microphone's tone as noise.
  microphone ??= navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  const audio = (await microphone).clone().getAudioTracks()[0] ?? null;
  if (audio) audio.enabled = !isMuted;
  const { handle } = await joinRoom(await getSession(client), noop);
  await connectLink(handle, (link) => startPublishing(link)({ audio, video: null }));
}

/** Subscribes to the audio of `feed`, and then leaves the room as a publisher. */
async function subscribeAndLeave(client: ProtocolClient, feed: string): Promise<void> {
  const session = await getSession(client);
  // Only the server can end this session.
  session.close = noop;
  const { handle, privateId } = await joinRoom(session, noop);
  await connectLink(await session.attachHandle(), (link) =>
    new JanusSubscriber(link, { privateId, onChange: noop }).setStreams([{ feed, mid: '0' }]),
  );
  await handle.sendMessage({ request: 'leave' });
}

/** Returns "ok", Janus's error code, or the message of any other error. */
function runOnNewHandle(client: ProtocolClient, runRequest: (handle: JanusHandle) => Promise<unknown>) {
  return getSession(client)
    .then((session) => session.attachHandle())
    .then(runRequest)
    .then(
      () => 'ok',
      (error: JanusError) => error.janusCode ?? error.message,
    );
}

const protocolClient = {
  publishAudio,
  subscribeAndLeave,
  sendRequest: (client: ProtocolClient, body: object) => runOnNewHandle(client, (handle) => handle.sendMessage(body)),
  requestJoin: (client: ProtocolClient, role: RoomJoin['role']) =>
    runOnNewHandle(client, (handle) => handle.requestJoin(role)),
};

globalThis.janusProtocolClient = protocolClient;
