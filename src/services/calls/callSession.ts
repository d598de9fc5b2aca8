// ─── callSession ─────────────────────────────────────────────────────────────
// One call on this device, from the preview to the end. It merges the states of its parts into the one that screens
// read.

import { ALONE_TIMEOUT_MS } from '@domain/calls/callTiming';
import { DomainError } from '@domain/common/errors';
import type { Unsubscribe } from '../common/collections';
import { CallParticipation, type ParticipationOptions } from './callParticipation';
import type { CallPlatform, DeviceChoices } from './callPlatform';
import {
  IDLE_CALL_STATE,
  INITIAL_LOCAL_MEDIA,
  INITIAL_REMOTE_MEDIA,
  isAloneInCall,
  type CallControls,
  type CurrentCallState,
} from './callState';
import { LocalMedia } from './localMedia';
import { MediaRouter } from './mediaRouter';

export interface CallSessionOptions extends ParticipationOptions {
  platform: CallPlatform;
  deviceChoices: DeviceChoices;
  /** The last state is IDLE_CALL_STATE. */
  onState: (state: CurrentCallState) => void;
  /** Reports an end other than hanging up, a refused join included. */
  onInterrupted: (error: DomainError) => void;
}

export class CallSession {
  private readonly participation: CallParticipation;
  private readonly localMedia: LocalMedia;
  /** Null during the preview. */
  private router: MediaRouter | null = null;
  private readonly unsubscribeFromExit: Unsubscribe;
  private handRaisedAt: number | null = null;
  private wasAlone = false;
  private aloneTimeout: { deadline: number; timer: ReturnType<typeof setTimeout> } | null = null;
  private isEnded = false;

  private readonly controls: CallControls = {
    confirmJoin: () => this.joinCall(),
    setMuted: (isMuted) => this.localMedia.setMuted(isMuted),
    setVideoSource: (source) => void this.localMedia.setVideoSource(source),
    stopSharing: () => this.localMedia.stopSharing(),
    flipCamera: () => this.localMedia.flipCamera(),
    setSpeakerOn: (isSpeakerOn) => this.localMedia.setSpeakerOn(isSpeakerOn),
    selectDevice: (device) => this.localMedia.selectDevice(device),
    setHandRaised: (isRaised) => {
      this.handRaisedAt = isRaised ? Date.now() + this.participation.getState().clockOffsetMs : null;
      this.publishState();
    },
    setVisibleUserIds: (userIds) => this.router?.setVisibleUserIds(userIds),
    stayInCall: () => {
      this.cancelAloneTimeout();
      this.publishState();
    },
    hangUp: () => this.endSession(),
  };

  constructor(private readonly options: CallSessionOptions) {
    const { platform, request, deviceChoices } = options;
    const onChange = (): void => this.publishState();
    const isSpeakerOn = platform.isSpeakerOnInitially(request.kind);
    this.localMedia = new LocalMedia(platform, { ...INITIAL_LOCAL_MEDIA, isSpeakerOn, deviceChoices }, onChange);
    this.participation = new CallParticipation(options, {
      onChange,
      onTransport: (transport) => this.router?.setTransport(transport),
      onRemoteMedia: (userId, changes) => this.router?.updateRemoteMedia(userId, changes),
      onFailure: (error) => this.interruptSession(error),
    });
    this.unsubscribeFromExit = platform.subscribeToExit(() => this.endSession(true));
  }

  /** Without a preview it joins while the devices open, so that a pending permission prompt delays nothing. */
  startSession(): void {
    const { kind, hasPreview } = this.options.request;
    if (!hasPreview) this.joinCall();
    this.localMedia.setMuted(false);
    if (!hasPreview && kind === 'video') void this.localMedia.setVideoSource('camera');
  }

  private joinCall(): void {
    if (this.router || this.isEnded) return;
    const { userId, platform, request } = this.options;
    const isSpeakerOn = platform.isSpeakerOnInitially(request.kind);
    this.router = new MediaRouter(userId, platform.startAudio(request.kind), isSpeakerOn, () => this.publishState());
    this.participation.startJoining();
  }

  private publishState(): void {
    if (this.isEnded) return;
    this.updateAloneTimeout();
    const { userId, request, onState } = this.options;
    const state: CurrentCallState = {
      ...this.participation.getState(),
      ...this.localMedia.getState(),
      ...(this.router?.getState() ?? INITIAL_REMOTE_MEDIA),
      request,
      controls: this.controls,
      handRaisedAt: this.handRaisedAt,
      aloneDeadline: this.aloneTimeout?.deadline ?? null,
    };
    onState(state);
    const { isMuted, videoSource, handRaisedAt } = state;
    this.participation.setMediaState({ id: userId, isMuted, videoSource, handRaisedAt });
    // Last, since the router can publish a newer state.
    this.router?.applyCallState(state);
  }

  private updateAloneTimeout(): void {
    const isAlone = isAloneInCall(this.participation.getState());
    if (isAlone === this.wasAlone) return;
    this.wasAlone = isAlone;
    if (!isAlone) return this.cancelAloneTimeout();
    const timer = setTimeout(() => this.interruptSession(new DomainError('call-alone')), ALONE_TIMEOUT_MS);
    this.aloneTimeout = { deadline: Date.now() + ALONE_TIMEOUT_MS, timer };
  }

  private cancelAloneTimeout(): void {
    clearTimeout(this.aloneTimeout?.timer);
    this.aloneTimeout = null;
  }

  private interruptSession(error: DomainError): void {
    this.endSession();
    this.options.onInterrupted(error);
  }

  private endSession(isPageClosing = false): void {
    if (this.isEnded) return;
    this.isEnded = true;
    this.participation.leaveCall(isPageClosing);
    this.unsubscribeFromExit();
    this.cancelAloneTimeout();
    this.router?.dispose();
    this.localMedia.releaseDevices();
    this.options.onState(IDLE_CALL_STATE);
  }
}
