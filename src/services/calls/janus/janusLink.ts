// ─── janusLink ───────────────────────────────────────────────────────────────
// One RTCPeerConnection to Janus, with its plugin handle. It runs operations in order, and reports when media stops.

import { noop } from 'es-toolkit';
import type { IceServer } from '@domain/calls/callAdmission';
import { JanusError } from '@domain/calls/janus';
import { SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { JanusHandle } from './janusSession';

/** Shorter than the ring timeout, so that a caller who cannot reach Janus is told so. */
const CONNECTION_TIMEOUT_MS = 25 * SECOND_MS;
const DISCONNECTION_TIMEOUT_MS = 3 * SECOND_MS;

export interface JanusLinkOptions {
  iceServers: IceServer[];
  /** A link that had connected has stopped working, as after a network change, or `joinCallRoom` has failed. */
  onLost: () => void;
  /** The link never connected, so another attempt would fail as well. */
  onFailure: (error: JanusError) => void;
}

interface AudioReport {
  type: string;
  mid?: string;
  audioLevel?: number;
}

function isCallableError(error: unknown): boolean {
  return error instanceof DomainError && !(error instanceof JanusError);
}

export class JanusLink {
  readonly connection: RTCPeerConnection;
  private operationQueue = Promise.resolve();
  private timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  private hasConnected = false;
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
    this.operationQueue = this.operationQueue
      .then(() => (this.isClosed ? undefined : runOperation()))
      .catch((error: unknown) => this.reportError(String(error), isCallableError(error)));
  }

  async setLocalDescription(description: RTCSessionDescriptionInit): Promise<void> {
    if (!this.hasConnected) this.startTimeout(CONNECTION_TIMEOUT_MS);
    await this.connection.setLocalDescription(description);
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
    if (connectionState === 'failed') this.reportError('connectionState is "failed"');
    if (connectionState === 'disconnected') this.startTimeout(DISCONNECTION_TIMEOUT_MS);
    if (connectionState !== 'connected') return;
    this.hasConnected = true;
    clearTimeout(this.timeoutTimer);
    this.timeoutTimer = undefined;
  }

  private startTimeout(timeoutMs: number): void {
    this.timeoutTimer ??= setTimeout(() => this.reportError(`not connected after ${timeoutMs} ms`), timeoutMs);
  }

  private reportError(reason: string, isRecoverable = false): void {
    if (this.isClosed) return;
    if (this.hasConnected || isRecoverable) this.options.onLost();
    else this.options.onFailure(new JanusError(`The media connection to Janus failed: ${reason}`));
  }
}
