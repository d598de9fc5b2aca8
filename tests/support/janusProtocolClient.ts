// ─── janusProtocolClient ─────────────────────────────────────────────────────
// Bundled into a blank page, where it talks to Janus without the app.

import { noop } from 'es-toolkit';
import type { JanusAdmission } from '@domain/calls/callAdmission';
import type { JanusError } from '@domain/calls/janus';
import { JanusLink } from '@/services/calls/janus/janusLink';
import { startPublishing } from '@/services/calls/janus/janusPublisher';
import { joinRoom } from '@/services/calls/janus/janusRoom';
import { JanusSession } from '@/services/calls/janus/janusSession';

declare global {
  var janusProtocolClient: { publishAudio: typeof publishAudio; sendRequest: typeof sendRequest };
}

async function openSession(admission: JanusAdmission): Promise<JanusSession> {
  const session = new JanusSession(admission, noop);
  await session.open();
  return session;
}

let microphone: Promise<MediaStream> | undefined;

/** Publishes the microphone and receives nothing. */
async function publishAudio(admission: JanusAdmission, feedId: string, isMuted: boolean): Promise<void> {
  microphone ??= navigator.mediaDevices.getUserMedia({ audio: true });
  const audio = (await microphone).clone().getAudioTracks()[0] ?? null;
  if (audio) audio.enabled = !isMuted;
  const { handle } = await joinRoom(await openSession(admission), admission, feedId, noop);
  startPublishing(new JanusLink(handle, { iceServers: [], onLost: noop, onFailure: reportError }))({
    audio,
    video: null,
  });
}

/** Sends one VideoRoom request on a new session, which stays open. Returns "ok" or Janus's error code. */
async function sendRequest(admission: JanusAdmission, body: object): Promise<'ok' | number | null> {
  try {
    await (await (await openSession(admission)).attachHandle(noop)).sendMessage(body);
    return 'ok';
  } catch (error) {
    return (error as JanusError).janusCode;
  }
}

globalThis.janusProtocolClient = { publishAudio, sendRequest };
