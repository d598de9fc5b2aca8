// ─── mediaRouter ─────────────────────────────────────────────────────────────
// Connects the call state to the current transport: local tracks out, remote media and the active speaker in.

import { compact, maxBy, pick, union } from 'es-toolkit';
import { shallow } from 'zustand/vanilla/shallow';
import type { CallAudio } from './callPlatform';
import { IDLE_CALL_STATE, INITIAL_REMOTE_MEDIA, type CurrentCallState, type RemoteMediaState } from './callState';
import type { CallTransport, RemoteMedia } from './callTransport';

const LEVEL_POLL_INTERVAL_MS = 400;
const MIN_SPEECH_LEVEL = 0.02;
/** The time that a speaker remains active after their last speech, so that a pause between words changes nothing. */
const SPEAKER_HOLD_MS = 1200;
const PENDING_MEDIA: RemoteMedia = { status: 'connecting', audioStream: null, videoStream: null };

export class MediaRouter {
  private state = INITIAL_REMOTE_MEDIA;
  private transport: CallTransport | null = null;
  /** The transport whose `readAudioLevels` has not settled. */
  private polledTransport: CallTransport | null = null;
  private visibleUserIds: string[] = [];
  private lastSpeechTime = 0;
  private readonly levelTimer = setInterval(() => void this.detectSpeaker(), LEVEL_POLL_INTERVAL_MS);
  private callState: CurrentCallState;

  constructor(
    private readonly userId: string,
    private readonly audio: CallAudio,
    isSpeakerOn: boolean,
    private readonly onChange: () => void,
  ) {
    this.callState = { ...IDLE_CALL_STATE, isSpeakerOn };
  }

  getState(): RemoteMediaState {
    return this.state;
  }

  /** Closes the previous transport. */
  setTransport(transport: CallTransport | null): void {
    this.transport?.close();
    this.transport = transport;
    if (!transport) return this.updateState({ remoteMedia: {} });
    this.sendLocalTracks();
    transport.setVisibleUserIds(this.visibleUserIds);
    this.sendRemoteConnections();
  }

  setVisibleUserIds(userIds: string[]): void {
    this.visibleUserIds = userIds.filter((userId) => userId !== this.userId);
    this.transport?.setVisibleUserIds(this.visibleUserIds);
  }

  updateRemoteMedia(userId: string, changes: Partial<RemoteMedia>): void {
    const { remoteMedia } = this.state;
    const hasConnected = remoteMedia[userId]?.hasConnected === true || changes.status === 'connected';
    const nextMedia = { ...PENDING_MEDIA, ...remoteMedia[userId], ...changes, hasConnected };
    if (!shallow(nextMedia, remoteMedia[userId]))
      this.updateState({ remoteMedia: { ...remoteMedia, [userId]: nextMedia } });
  }

  dispose(): void {
    clearInterval(this.levelTimer);
    this.setTransport(null);
    this.audio.stopAudio();
  }

  applyCallState(state: CurrentCallState): void {
    const previousState = this.callState;
    this.callState = state;
    const hasChanged = (key: keyof CurrentCallState): boolean => state[key] !== previousState[key];
    if (hasChanged('localAudioStream') || hasChanged('localVideoStream')) this.sendLocalTracks();
    if (hasChanged('localAudioStream') && state.localAudioStream) this.audio.enableBackgroundMode();
    if (hasChanged('isSpeakerOn')) this.audio.setSpeakerOn(state.isSpeakerOn);
    const outputId = state.deviceChoices.audiooutput;
    // An empty id selects the default output, as when the chosen one has been unplugged.
    if (outputId !== undefined && (hasChanged('deviceChoices') || hasChanged('devices')))
      this.audio.setOutputDevice(state.devices.some(({ deviceId }) => deviceId === outputId) ? outputId : '');
    if (hasChanged('remoteMedia'))
      this.audio.setRemoteStreams(compact(Object.values(state.remoteMedia).map(({ audioStream }) => audioStream)));
    if (hasChanged('call')) this.sendRemoteConnections();
  }

  private updateState(changes: Partial<RemoteMediaState>): void {
    this.state = { ...this.state, ...changes };
    this.onChange();
  }

  private sendLocalTracks(): void {
    const { localAudioStream, localVideoStream } = this.callState;
    this.transport?.setLocalTracks({
      audio: localAudioStream?.getAudioTracks()[0] ?? null,
      video: localVideoStream?.getVideoTracks()[0] ?? null,
    });
  }

  private sendRemoteConnections(): void {
    const connections = this.callState.call?.connections.filter(({ userId }) => userId !== this.userId) ?? [];
    this.transport?.setRemoteConnections(connections);
    const userIds = connections.map(({ userId }) => userId);
    this.updateState({ remoteMedia: pick(this.state.remoteMedia, userIds) });
  }

  private async detectSpeaker(): Promise<void> {
    const { transport } = this;
    // On a slow device a poll can exceed the interval. Overlapping ones would queue up ahead of each negotiation.
    if (!transport || transport === this.polledTransport) return;
    this.polledTransport = transport;
    const levels = Object.entries<number>(await transport.readAudioLevels().catch(() => ({})));
    if (transport !== this.transport) return;
    this.polledTransport = null;
    const { activeSpeakerId, recentSpeakerIds } = this.state;
    const speakerLevels = levels.filter(([, level]) => level >= MIN_SPEECH_LEVEL);
    const loudestId = maxBy(speakerLevels, ([, level]) => level)?.[0] ?? null;
    const isHeld = activeSpeakerId !== null && Date.now() - this.lastSpeechTime < SPEAKER_HOLD_MS;
    if (loudestId !== activeSpeakerId && isHeld) return;
    this.lastSpeechTime = Date.now();
    if (loudestId === activeSpeakerId) return;
    const isRemote = loudestId !== null && loudestId !== this.userId;
    this.updateState({
      activeSpeakerId: loudestId,
      recentSpeakerIds: isRemote ? union([loudestId], recentSpeakerIds) : recentSpeakerIds,
    });
  }
}
