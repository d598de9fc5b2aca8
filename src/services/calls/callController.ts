// ─── callController ──────────────────────────────────────────────────────────
// The signed-in user's call on this device: at most one CallSession, and the only writer of the state that screens read.

import { noop } from 'es-toolkit';
import * as z from '@domain/common/zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DomainError } from '@domain/common/errors';
import type { UserStorage } from '../common/userStorage';
import { audioSessionStore } from '../media/audioSession';
import type { SessionPart } from '../session/sessionPart';
import type { DeviceChoices } from './callPlatform';
import type { CallServer } from './callServer';
import type { CallSession, CallSessionOptions } from './callSession';
import { IDLE_CALL_STATE, isCallInConversation, type CallRequest, type CurrentCallState } from './callState';

const DEVICE_CHOICES_KEY = 'callDevices';

const deviceChoicesSchema = z.partialRecord(z.enum(['audioinput', 'audiooutput', 'videoinput']), z.string());

export type CallSessionFactory = (
  options: Pick<CallSessionOptions, 'request' | 'server' | 'deviceChoices' | 'onState' | 'onInterrupted'>,
) => CallSession;

export class CallController implements SessionPart {
  private readonly writableStore = createStore(() => IDLE_CALL_STATE);
  readonly store: Omit<StoreApi<CurrentCallState>, 'setState'> = this.writableStore;
  private deviceChoices: DeviceChoices = {};
  private isDisposed = false;

  constructor(
    private readonly storage: UserStorage,
    private readonly server: CallServer,
    private readonly loadSessionFactory: () => Promise<CallSessionFactory>,
  ) {}

  async restoreState(): Promise<void> {
    this.deviceChoices = (await this.storage.readDurable(DEVICE_CHOICES_KEY, deviceChoicesSchema)) ?? {};
  }

  /** Hangs up a call in another conversation, and does nothing during one in that of `request`. */
  async openCall(request: CallRequest, onInterrupted: (error: DomainError) => void): Promise<void> {
    const createSession = await this.loadSessionFactory();
    if (this.isDisposed || isCallInConversation(this.store.getState(), request)) return;
    this.hangUp();
    const { server, deviceChoices } = this;
    const onState = (state: CurrentCallState): void => this.applyState(state);
    createSession({ request, server, deviceChoices, onState, onInterrupted }).startSession();
  }

  resumeRequests(): Promise<void> {
    return this.server.resendLeaves();
  }

  clearWorkspace(workspaceId: string): void {
    if (this.store.getState().request?.workspaceId === workspaceId) this.hangUp();
  }

  dispose(): void {
    this.isDisposed = true;
    this.hangUp();
  }

  private hangUp(): void {
    this.store.getState().controls?.hangUp();
  }

  private applyState(state: CurrentCallState): void {
    const isHeldByCall = state.status !== 'idle';
    this.writableStore.setState(state, true);
    audioSessionStore.setState({ isHeldByCall });
    if (!isHeldByCall || state.deviceChoices === this.deviceChoices) return;
    this.deviceChoices = state.deviceChoices;
    // If storage is full, the choice lasts until the app restarts.
    this.storage.writeDurable(DEVICE_CHOICES_KEY, state.deviceChoices).catch(noop);
  }
}
