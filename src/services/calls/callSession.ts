// ─── callSession ─────────────────────────────────────────────────────────────
// This device's part in one call, from the join request to the end: admission, heartbeats and recovery.

import { clamp, isEqual, keyBy, noop } from 'es-toolkit';
import { getCallKey, isUserInCall, type Call, type CallConnection, type CallKey } from '@domain/calls/call';
import { CALL_HEARTBEAT_INTERVAL_MS, getRingDeadline } from '@domain/calls/callTiming';
import { SECOND_MS } from '@domain/common/durations';
import { DomainError, type ErrorCode } from '@domain/common/errors';
import type { Unsubscribe } from '../common/collections';
import { isTransientError, normalizeError } from '../common/normalizeError';
import type { CallPlatform } from './callPlatform';
import type { CallServer } from './callServer';
import { callStore, type CallControls, type CallRequest } from './callStore';
import type { CallTransportFactory } from './callTransport';
import { LocalMedia } from './localMedia';
import { MediaRouter } from './mediaRouter';

const RETRY_DELAY_MS = SECOND_MS;
const RECOVERY_TIMEOUT_MS = 60 * SECOND_MS;
/** The failures of a rejoin that a later one may not have, as while the media server restarts. */
const TRANSIENT_REJOIN_CODES: ErrorCode[] = ['call-server-unreachable', 'call-connection-lost'];
/** Longer than RETRY_DELAY_MS, since each rejoin writes the call, which every participant then reads. */
const REJOIN_RETRY_DELAY_MS = 4 * SECOND_MS;

export interface CallSessionOptions {
  userId: string;
  request: CallRequest;
  server: CallServer;
  platform: CallPlatform;
  createTransport: CallTransportFactory;
  createConnectionId: () => string;
  /** Reports an end other than hanging up, a refused join included. */
  onInterrupted: (error: DomainError) => void;
}

const { getState, setState } = callStore;

function getEndCode(call: Call | null): ErrorCode {
  if (call?.status === 'missed') return 'call-unanswered';
  return call && call.endedAt === call.expiresAt ? 'call-time-limit' : 'call-ended';
}

export class CallSession {
  private readonly localMedia: LocalMedia;
  private readonly router: MediaRouter;
  private readonly subscriptions: Unsubscribe[] = [];
  /** The latest connection that the server has accepted. */
  private connection: CallConnection | null = null;
  /** `confirmed` once the call's listener has shown `connection`. Earlier snapshots predate the join. */
  private admissionStatus: 'none' | 'granted' | 'confirmed' = 'none';
  private requestTimer: ReturnType<typeof setTimeout> | undefined;
  private isRequestPending = false;
  private lastRequestTime = Date.now();
  private lastHeartbeatTime = Date.now();
  private isEnded = false;

  constructor(private readonly options: CallSessionOptions) {
    const { userId, request, platform } = options;
    getState().controls?.hangUp();
    const audio = platform.startAudio(request.kind);
    setState({ request, controls: this.createControls(), isSpeakerOn: audio.isSpeakerOnInitially });
    this.localMedia = new LocalMedia(platform);
    this.router = new MediaRouter(userId, audio);
  }

  /** Joins while the devices open, so that a pending permission prompt delays nothing. */
  async startSession(): Promise<void> {
    await Promise.all([
      this.runNextRequest(),
      this.localMedia.setMuted(false),
      this.localMedia.setVideoSource(this.options.request.kind === 'video' ? 'camera' : 'none'),
    ]);
  }

  private createControls(): CallControls {
    return {
      setMuted: (isMuted) => void this.localMedia.setMuted(isMuted),
      setVideoSource: (source) => void this.localMedia.setVideoSource(source),
      flipCamera: () => void this.localMedia.flipCamera(),
      setSpeakerOn: (isSpeakerOn) => setState({ isSpeakerOn }),
      setVisibleUserIds: (userIds) => this.router.setVisibleUserIds(userIds),
      hangUp: () => this.endSession(null),
    };
  }

  /** Joins if there is no admission, sends a heartbeat otherwise, and schedules itself again. */
  private async runNextRequest(): Promise<void> {
    const { callKey } = getState();
    this.isRequestPending = true;
    this.lastRequestTime = Date.now();
    try {
      if (callKey && this.connection && this.admissionStatus !== 'none')
        await this.sendHeartbeat(callKey, this.connection);
      else await this.joinCall();
      if (this.admissionStatus === 'none') this.scheduleRecovery(RETRY_DELAY_MS);
      else this.scheduleHeartbeat();
    } catch (cause) {
      const error = normalizeError(cause);
      if (callKey && isTransientError(error)) this.scheduleRecovery(RETRY_DELAY_MS);
      else if (callKey && TRANSIENT_REJOIN_CODES.includes(error.code)) this.scheduleRecovery(REJOIN_RETRY_DELAY_MS);
      else this.endSession(error);
    } finally {
      this.isRequestPending = false;
    }
  }

  /** The interval counts from the start of the previous request, so that a slow join does not cause a removal. */
  private scheduleHeartbeat(): void {
    const { call, clockOffsetMs } = getState();
    if (!call) return;
    // A heartbeat makes the server apply a deadline, so one is sent as soon as a deadline passes.
    const deadline = Math.min(getRingDeadline(call), call.expiresAt ?? Infinity) - clockOffsetMs;
    const dueTime = Math.min(deadline, this.lastRequestTime + CALL_HEARTBEAT_INTERVAL_MS);
    this.scheduleRequest(clamp(dueTime - Date.now(), RETRY_DELAY_MS, CALL_HEARTBEAT_INTERVAL_MS), false);
  }

  private scheduleRecovery(delayMs: number): void {
    if (Date.now() - this.lastHeartbeatTime <= RECOVERY_TIMEOUT_MS) this.scheduleRequest(delayMs, true);
    else this.endSession(new DomainError('call-connection-lost'));
  }

  private scheduleRequest(delayMs: number, isReconnecting: boolean): void {
    if (this.isEnded) return;
    setState({ isReconnecting });
    clearTimeout(this.requestTimer);
    this.requestTimer = setTimeout(() => void this.runNextRequest(), delayMs);
  }

  private async sendHeartbeat(callKey: CallKey, { connectionId }: CallConnection): Promise<void> {
    const { isConnected, serverTime } = await this.options.server.sendHeartbeat({ ...callKey, connectionId });
    if (this.isEnded) return;
    setState({ clockOffsetMs: serverTime - Date.now() });
    this.lastHeartbeatTime = Date.now();
    if (!isConnected) this.dropAdmission();
  }

  private async joinCall(): Promise<void> {
    const { userId, request, server, createTransport, createConnectionId } = this.options;
    const previousKey = getState().callKey;
    const connection = { userId, connectionId: createConnectionId() };
    const { call, admission, iceServers, serverTime } = await server.joinCall({
      ...request,
      ...previousKey,
      connectionId: connection.connectionId,
      isRejoin: previousKey !== null,
    });
    const callKey = previousKey ?? getCallKey(call);
    this.connection = connection;
    if (this.isEnded) return this.leaveCall(callKey);
    setState({ callKey, call, clockOffsetMs: serverTime - Date.now() });

    const isCurrent = (): boolean => !this.isEnded && this.connection === connection;
    const transport = await createTransport({
      callKey,
      localConnection: connection,
      admission,
      iceServers,
      onRemoteMedia: (remoteUserId, changes) => isCurrent() && this.router.updateRemoteMedia(remoteUserId, changes),
      onAdmissionLost: () => isCurrent() && this.dropAdmission(),
      onFailure: (error) => isCurrent() && this.endSession(normalizeError(error)),
    });
    if (!isCurrent()) return transport.close();
    this.admissionStatus = 'granted';
    this.router.setTransport(transport);
    this.restartListeners(callKey);
    this.publishMediaState();
  }

  /** New listeners deliver the current documents, which may have changed during the join. */
  private restartListeners(callKey: CallKey): void {
    const { server } = this.options;
    const onError = (error: unknown): void => this.endSession(normalizeError(error));
    this.stopListeners();
    this.subscriptions.push(
      server.subscribeToCall(callKey, { onData: (call) => this.applyCall(call), onError }),
      server.subscribeToMediaStates(callKey, {
        onData: (states) => setState({ mediaStates: keyBy(states, ({ id }) => id) }),
        onError,
      }),
      callStore.subscribe(({ isMuted, videoSource }, previous) => {
        if (isMuted !== previous.isMuted || videoSource !== previous.videoSource) this.publishMediaState();
      }),
    );
  }

  private stopListeners(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
  }

  private applyCall(call: Call | null): void {
    if (call?.endedAt !== null) return this.endSession(new DomainError(getEndCode(call)));
    if (this.admissionStatus === 'none') return;
    if (call.connections.some((connection) => isEqual(connection, this.connection))) {
      this.admissionStatus = 'confirmed';
      if (!isEqual(call, getState().call)) setState({ call });
    } else if (this.admissionStatus === 'confirmed') {
      if (isUserInCall(call, this.options.userId)) this.endSession(new DomainError('call-moved'));
      else this.dropAdmission();
    }
  }

  private dropAdmission(): void {
    this.admissionStatus = 'none';
    this.router.setTransport(null);
    if (!this.isRequestPending) this.scheduleRecovery(RETRY_DELAY_MS);
  }

  /** The rules refuse the write after a removal, and the next admission repeats it. */
  private publishMediaState(): void {
    const { callKey, isMuted, videoSource } = getState();
    const { userId, server } = this.options;
    if (callKey) server.writeMediaState(callKey, { id: userId, isMuted, videoSource }).catch(noop);
  }

  /** If the request fails, the heartbeat timeout removes the connection. */
  private leaveCall(callKey: CallKey | null): void {
    if (callKey && this.connection)
      this.options.server.leaveCall({ ...callKey, connectionId: this.connection.connectionId }).catch(noop);
  }

  private endSession(error: DomainError | null): void {
    if (this.isEnded) return;
    this.isEnded = true;
    const { callKey } = getState();
    clearTimeout(this.requestTimer);
    this.stopListeners();
    this.leaveCall(callKey);
    this.router.dispose();
    this.localMedia.releaseDevices();
    setState(callStore.getInitialState());
    if (!error) return;
    const isAccessLost = callKey !== null && (error.code === 'access-denied' || error.code === 'not-found');
    this.options.onInterrupted(isAccessLost ? new DomainError('call-access-lost', error.message) : error);
  }
}
