// ─── callParticipation ───────────────────────────────────────────────────────
// This device's participation state in one call: admission, heartbeats and recovery.

import { clamp, isEqual, keyBy, noop } from 'es-toolkit';
import { getCallKey, isUserInCall, type Call, type CallConnection, type CallKey } from '@domain/calls/call';
import type { CallMediaState } from '@domain/calls/callSignals';
import { CALL_HEARTBEAT_INTERVAL_MS, getRingDeadline } from '@domain/calls/callTiming';
import { SECOND_MS } from '@domain/common/durations';
import { DomainError, type ErrorCode } from '@domain/common/errors';
import type { Unsubscribe } from '../common/collections';
import { isTransientError, normalizeError } from '../common/normalizeError';
import type { CallServer } from './callServer';
import { INITIAL_PARTICIPATION, type CallRequest, type ParticipationState } from './callState';
import type { CallTransport, CallTransportFactory, CallTransportOptions } from './callTransport';

const RETRY_DELAY_MS = SECOND_MS;
const RECOVERY_TIMEOUT_MS = 60 * SECOND_MS;
/** The failures of a rejoin that a later one may not have, as while the media server restarts. */
const TRANSIENT_REJOIN_CODES: ErrorCode[] = ['call-server-unreachable', 'call-connection-lost'];
/** Longer than RETRY_DELAY_MS, since each rejoin writes the call, which every participant then reads. */
const REJOIN_RETRY_DELAY_MS = 4 * SECOND_MS;

export interface ParticipationOptions {
  userId: string;
  request: CallRequest;
  server: CallServer;
  createTransport: CallTransportFactory;
  createConnectionId: () => string;
}

interface ParticipationObserver extends Pick<CallTransportOptions, 'onRemoteMedia'> {
  onChange: () => void;
  /** Null while the device has no admission. */
  onTransport: (transport: CallTransport | null) => void;
  /** The call cannot continue. The observer must call `leaveCall`. */
  onFailure: (error: DomainError) => void;
}

function getEndCode(call: Call | null): ErrorCode {
  if (call?.status === 'missed') return 'call-unanswered';
  return call && call.endedAt === call.expiresAt ? 'call-time-limit' : 'call-ended';
}

export class CallParticipation {
  private state = INITIAL_PARTICIPATION;
  private mediaState: CallMediaState | null = null;
  private readonly subscriptions: Unsubscribe[] = [];
  /** The latest connection that the server has accepted. */
  private connection: CallConnection | null = null;
  /** `confirmed` once the call's listener has delivered `connection`. Earlier snapshots predate the join. */
  private admissionStatus: 'none' | 'granted' | 'confirmed' = 'none';
  private requestTimer: ReturnType<typeof setTimeout> | undefined;
  private isRequestPending = false;
  private lastRequestTime = Date.now();
  private lastHeartbeatTime = Date.now();
  private isEnded = false;

  constructor(
    private readonly options: ParticipationOptions,
    private readonly observer: ParticipationObserver,
  ) {}

  getState(): ParticipationState {
    return this.state;
  }

  startJoining(): void {
    this.lastHeartbeatTime = Date.now();
    this.updateState({ status: 'joining' });
    void this.runNextRequest();
  }

  setMediaState(mediaState: CallMediaState): void {
    if (isEqual(mediaState, this.mediaState)) return;
    this.mediaState = mediaState;
    this.publishMediaState();
  }

  /** A join that is still pending leaves once the server has responded to it. */
  leaveCall(isPageClosing = false): void {
    this.isEnded = true;
    clearTimeout(this.requestTimer);
    this.stopListeners();
    const { callKey } = this.state;
    if (callKey && this.connection)
      this.options.server.leaveCall({ ...callKey, connectionId: this.connection.connectionId }, isPageClosing);
  }

  private updateState(changes: Partial<ParticipationState>): void {
    this.state = { ...this.state, ...changes };
    this.observer.onChange();
  }

  /** Joins if there is no admission, sends a heartbeat otherwise, and schedules itself again. */
  private async runNextRequest(): Promise<void> {
    const { callKey } = this.state;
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
      else this.reportFailure(error);
    } finally {
      this.isRequestPending = false;
    }
  }

  /** The interval counts from the start of the previous request, so that a slow join does not cause a removal. */
  private scheduleHeartbeat(): void {
    const { call, clockOffsetMs } = this.state;
    if (!call) return;
    // A heartbeat makes the server apply a deadline, so one is sent as soon as a deadline passes.
    const deadline = Math.min(getRingDeadline(call), call.expiresAt ?? Infinity) - clockOffsetMs;
    const dueTime = Math.min(deadline, this.lastRequestTime + CALL_HEARTBEAT_INTERVAL_MS);
    this.scheduleRequest(clamp(dueTime - Date.now(), RETRY_DELAY_MS, CALL_HEARTBEAT_INTERVAL_MS), 'connected');
  }

  private scheduleRecovery(delayMs: number): void {
    if (Date.now() - this.lastHeartbeatTime <= RECOVERY_TIMEOUT_MS) this.scheduleRequest(delayMs, 'reconnecting');
    else this.reportFailure(new DomainError('call-connection-lost'));
  }

  private scheduleRequest(delayMs: number, status: 'connected' | 'reconnecting'): void {
    if (this.isEnded) return;
    this.updateState({ status });
    clearTimeout(this.requestTimer);
    this.requestTimer = setTimeout(() => void this.runNextRequest(), delayMs);
  }

  private async sendHeartbeat(callKey: CallKey, { connectionId }: CallConnection): Promise<void> {
    const { isConnected, serverTime } = await this.options.server.sendHeartbeat({ ...callKey, connectionId });
    if (this.isEnded) return;
    this.updateState({ clockOffsetMs: serverTime - Date.now() });
    this.lastHeartbeatTime = Date.now();
    if (!isConnected) this.dropAdmission();
  }

  private async joinCall(): Promise<void> {
    const { userId, request, server, createTransport, createConnectionId } = this.options;
    const previousKey = this.state.callKey;
    const connection = { userId, connectionId: createConnectionId() };
    const { call, admission, iceServers, serverTime } = await server.joinCall({
      ...request,
      ...previousKey,
      connectionId: connection.connectionId,
      isRejoin: previousKey !== null,
    });
    const callKey = previousKey ?? getCallKey(call);
    this.connection = connection;
    this.updateState({ callKey, call, clockOffsetMs: serverTime - Date.now() });
    if (this.isEnded) return this.leaveCall();

    const isCurrent = (): boolean => !this.isEnded && this.connection === connection;
    const transport = await createTransport({
      callKey,
      localConnection: connection,
      admission,
      iceServers,
      onRemoteMedia: (remoteUserId, changes) => isCurrent() && this.observer.onRemoteMedia(remoteUserId, changes),
      onAdmissionLost: () => isCurrent() && this.dropAdmission(),
      onFailure: (error) => isCurrent() && this.reportFailure(normalizeError(error)),
    });
    if (!isCurrent()) return transport.close();
    this.admissionStatus = 'granted';
    this.observer.onTransport(transport);
    this.restartListeners(callKey);
    this.publishMediaState();
  }

  /** New listeners deliver the current documents, which may have changed during the join. */
  private restartListeners(callKey: CallKey): void {
    const { server } = this.options;
    const onError = (error: unknown): void => this.reportFailure(normalizeError(error));
    this.stopListeners();
    this.subscriptions.push(
      server.subscribeToCall(callKey, { onData: (call) => this.applyCall(call), onError }),
      server.subscribeToMediaStates(callKey, {
        onData: (states) => this.updateState({ mediaStates: keyBy(states, ({ id }) => id) }),
        onError,
      }),
    );
  }

  private stopListeners(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
  }

  private applyCall(call: Call | null): void {
    if (call?.endedAt !== null) return this.reportFailure(new DomainError(getEndCode(call)));
    if (this.admissionStatus === 'none') return;
    if (call.connections.some((connection) => isEqual(connection, this.connection))) {
      this.admissionStatus = 'confirmed';
      if (!isEqual(call, this.state.call)) this.updateState({ call });
    } else if (this.admissionStatus === 'confirmed') {
      if (isUserInCall(call, this.options.userId)) this.reportFailure(new DomainError('call-moved'));
      else this.dropAdmission();
    }
  }

  private dropAdmission(): void {
    this.admissionStatus = 'none';
    this.observer.onTransport(null);
    if (!this.isRequestPending) this.scheduleRecovery(RETRY_DELAY_MS);
  }

  /** The rules refuse the write after a removal, and the next admission repeats it. */
  private publishMediaState(): void {
    const { callKey } = this.state;
    if (callKey && this.mediaState) this.options.server.writeMediaState(callKey, this.mediaState).catch(noop);
  }

  private reportFailure(error: DomainError): void {
    if (this.isEnded) return;
    const isAccessLost = this.state.callKey !== null && (error.code === 'access-denied' || error.code === 'not-found');
    this.observer.onFailure(isAccessLost ? new DomainError('call-access-lost', error.message) : error);
  }
}
