// ─── peerLink ────────────────────────────────────────────────────────────────
// One RTCPeerConnection to one participant, on phones and in browsers alike.
// Only one side ever offers, and both tracks are negotiated at the start, so offers never collide
// and a camera or screen is switched with `replaceTrack` alone.

import { debounce, limitAsync, noop } from 'es-toolkit';
import * as z from '@domain/common/zod';
import type { IceServer } from '@domain/calls/callAdmission';
import { SECOND_MS } from '@domain/common/durations';
import type { LocalTracks, RemoteMedia } from '../callTransport';

/** Lets the candidates that are gathered at once share one write. */
const PUBLISH_DELAY_MS = 15;
const HEALTH_CHECK_INTERVAL_MS = 2 * SECOND_MS;
const ICE_RESTART_INTERVAL_MS = 10 * SECOND_MS;
const CONNECTION_TIMEOUT_MS = 30 * SECOND_MS;

export const linkStateSchema = z.object({
  /** Counts the offers. An answer has its offer's revision. */
  revision: z.number(),
  sdp: z.string(),
  candidates: z.array(
    z.object({ candidate: z.string(), sdpMid: z.string().nullable(), sdpMLineIndex: z.number().nullable() }),
  ),
  isVideoRequested: z.boolean(),
});

export type LinkState = z.output<typeof linkStateSchema>;

interface PeerLinkOptions {
  isOfferer: boolean;
  iceServers: IceServer[];
  getLocalTracks: () => LocalTracks;
  onLocalState: (state: LinkState) => void;
  onRemoteMedia: (changes: Partial<RemoteMedia>) => void;
}

export class PeerLink {
  private readonly connection: RTCPeerConnection;
  private readonly healthTimer = setInterval(() => this.checkHealth(), HEALTH_CHECK_INTERVAL_MS);
  private readonly publishState = debounce(() => this.options.onLocalState(this.localState), PUBLISH_DELAY_MS);
  private localState: LinkState = { revision: 0, sdp: '', candidates: [], isVideoRequested: true };
  private remoteState: LinkState = { ...this.localState, candidates: [] };
  private readonly runSerially = limitAsync(
    async (runOperation: () => Promise<void>) => (this.isClosed ? undefined : runOperation()),
    1,
  );
  private lastOfferTime = Date.now();
  private lastConnectedTime = Date.now();
  private isClosed = false;

  constructor(private readonly options: PeerLinkOptions) {
    const connection = new RTCPeerConnection({ iceServers: options.iceServers, bundlePolicy: 'max-bundle' });
    this.connection = connection;
    connection.onicecandidate = (event) => {
      if (!event.candidate) return;
      const { candidate, sdpMid = null, sdpMLineIndex = null } = event.candidate;
      this.localState.candidates.push({ candidate, sdpMid, sdpMLineIndex });
      this.publishState();
    };
    connection.ontrack = ({ track }) =>
      options.onRemoteMedia({ [track.kind === 'audio' ? 'audioStream' : 'videoStream']: new MediaStream([track]) });
    connection.onconnectionstatechange = () => this.checkHealth();
    if (!options.isOfferer) return;
    for (const kind of ['audio', 'video']) connection.addTransceiver(kind, { direction: 'sendrecv' });
    this.updateTracks();
    this.enqueueOperation(() => this.sendOffer());
  }

  updateTracks(): void {
    this.enqueueOperation(() => this.attachTracks());
  }

  setVideoRequested(isVideoRequested: boolean): void {
    if (isVideoRequested === this.localState.isVideoRequested) return;
    this.localState.isVideoRequested = isVideoRequested;
    if (this.localState.revision > 0) this.publishState();
  }

  /** Applies the part of `state` that is new. */
  receiveState(state: LinkState): void {
    this.enqueueOperation(async () => {
      const previousState = this.remoteState;
      if (state.revision < this.localState.revision) return;
      this.remoteState = state;
      const isNewDescription = state.revision > previousState.revision;
      if (isNewDescription) await this.applyDescription(state);
      await this.attachTracks();
      // One unusable candidate must not stop the others.
      for (const candidate of state.candidates.slice(isNewDescription ? 0 : previousState.candidates.length))
        await this.connection.addIceCandidate(candidate).catch(noop);
    });
  }

  async readAudioLevels(): Promise<{ local: number; remote: number }> {
    const levels = { local: 0, remote: 0 };
    (await this.connection.getStats()).forEach((report: { type: string; audioLevel?: number }) => {
      if (report.audioLevel === undefined) return;
      if (report.type === 'media-source') levels.local = report.audioLevel;
      if (report.type === 'inbound-rtp') levels.remote = report.audioLevel;
    });
    return levels;
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.healthTimer);
    this.publishState.cancel();
    this.connection.onconnectionstatechange = null;
    this.connection.close();
  }

  /** A failure affects this link only, and the next ICE restart retries. */
  private enqueueOperation(runOperation: () => Promise<void>): void {
    this.runSerially(runOperation).catch(() =>
      this.isClosed ? undefined : this.options.onRemoteMedia({ status: 'failed' }),
    );
  }

  private async attachTracks(): Promise<void> {
    const { audio, video } = this.options.getLocalTracks();
    const requestedVideo = this.remoteState.isVideoRequested ? video : null;
    for (const { sender, receiver } of this.connection.getTransceivers()) {
      const track = receiver.track.kind === 'audio' ? audio : requestedVideo;
      if (sender.track !== track) await sender.replaceTrack(track);
    }
  }

  private async sendDescription(description: RTCSessionDescriptionInit, revision: number): Promise<void> {
    this.localState = { ...this.localState, revision, sdp: description.sdp ?? '', candidates: [] };
    await this.connection.setLocalDescription(description);
    this.publishState();
  }

  private async sendOffer(): Promise<void> {
    const { revision } = this.localState;
    await this.sendDescription(await this.connection.createOffer({ iceRestart: revision > 0 }), revision + 1);
  }

  private async applyDescription({ sdp, revision }: LinkState): Promise<void> {
    const { isOfferer } = this.options;
    await this.connection.setRemoteDescription({ type: isOfferer ? 'answer' : 'offer', sdp });
    if (isOfferer) return;
    for (const transceiver of this.connection.getTransceivers()) transceiver.direction = 'sendrecv';
    await this.sendDescription(await this.connection.createAnswer(), revision);
  }

  private checkHealth(): void {
    const now = Date.now();
    if (this.connection.connectionState === 'connected') {
      this.lastConnectedTime = now;
      return this.options.onRemoteMedia({ status: 'connected' });
    }
    this.options.onRemoteMedia({
      status: now - this.lastConnectedTime > CONNECTION_TIMEOUT_MS ? 'failed' : 'connecting',
    });
    if (!this.options.isOfferer || now - this.lastOfferTime < ICE_RESTART_INTERVAL_MS) return;
    this.lastOfferTime = now;
    this.enqueueOperation(() => this.sendOffer());
  }
}
