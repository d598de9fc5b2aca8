// ─── janusLink ───────────────────────────────────────────────────────────────
// One RTCPeerConnection to Janus, with its plugin handle. It runs operations in order, and reports when media stops.

import { limitAsync, noop } from 'es-toolkit';
import type { IceServer } from '@domain/calls/callAdmission';
import { JanusError } from '@domain/calls/janus';
import { SECOND_MS } from '@domain/common/durations';
import type { JanusHandle } from './janusSession';

/** Shorter than the ring timeout, so that a caller who cannot reach Janus gets that error. */
const CONNECTION_TIMEOUT_MS = 25 * SECOND_MS;
/**
 * Under CPU or network load the state is "disconnected" for several seconds, and a rejoin makes every participant
 * renegotiate.
 */
const DISCONNECTION_TIMEOUT_MS = 8 * SECOND_MS;

interface JanusLinkOptions {
  iceServers: IceServer[];
  /** An operation has failed, or the link does not carry media. */
  onError: (error: unknown) => void;
}

interface AudioReport {
  type: string;
  mid?: string;
  audioLevel?: number;
}

export class JanusLink {
  readonly connection: RTCPeerConnection;
  /** Whether `connectionState` has ever been "connected". */
  hasConnected = false;
  private readonly runSerially = limitAsync(
    async (runOperation: () => Promise<void>) => (this.isClosed ? undefined : runOperation()),
    1,
  );
  private timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    readonly handle: JanusHandle,
    private readonly options: JanusLinkOptions,
  ) {
    this.connection = new RTCPeerConnection({ iceServers: options.iceServers, bundlePolicy: 'max-bundle' });
    this.connection.onicecandidate = ({ candidate }) => void handle.sendCandidate(candidate).catch(noop);
    this.connection.onconnectionstatechange = () => this.handleStateChange();
  }

  enqueueOperation(runOperation: () => Promise<void>): void {
    this.runSerially(runOperation).catch((error: unknown) => this.reportError(error));
  }

  async setLocalDescription(description: RTCSessionDescriptionInit): Promise<void> {
    await this.connection.setLocalDescription(description);
    if (!this.hasConnected && !this.isClosed) this.startTimeout(CONNECTION_TIMEOUT_MS);
  }

  /** The statistics of `type` that have an audio level. */
  async readAudioReports(type: 'media-source' | 'inbound-rtp'): Promise<AudioReport[]> {
    const reports: AudioReport[] = [];
    (await this.connection.getStats()).forEach((report: AudioReport) => {
      if (report.type === type && report.audioLevel !== undefined) reports.push(report);
    });
    return reports;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.timeoutTimer);
    this.connection.onconnectionstatechange = null;
    this.connection.close();
  }

  private handleStateChange(): void {
    const { connectionState } = this.connection;
    if (connectionState === 'failed') this.reportError(new JanusError('connectionState is "failed"'));
    if (connectionState === 'disconnected') this.startTimeout(DISCONNECTION_TIMEOUT_MS);
    if (connectionState !== 'connected') return;
    this.hasConnected = true;
    clearTimeout(this.timeoutTimer);
    this.timeoutTimer = undefined;
  }

  private startTimeout(timeoutMs: number): void {
    const error = new JanusError(`connectionState is not "connected" after ${timeoutMs} ms`);
    this.timeoutTimer ??= setTimeout(() => this.reportError(error), timeoutMs);
  }

  private reportError(error: unknown): void {
    if (!this.isClosed) this.options.onError(error);
  }
}
