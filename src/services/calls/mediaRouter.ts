// ─── mediaRouter ─────────────────────────────────────────────────────────────
// Connects the call state to the current transport: local tracks out, remote media and the active speaker in.

import { compact, maxBy, pick, union } from 'es-toolkit';
import { shallow } from 'zustand/vanilla/shallow';
import type { CallAudio } from './callPlatform';
import { callStore, type CurrentCallState } from './callStore';
import type { CallTransport, RemoteMedia } from './callTransport';

const LEVEL_POLL_INTERVAL_MS = 400;
const MIN_SPEECH_LEVEL = 0.02;
/** How long a speaker stays active after their last speech, so that a pause between words changes nothing. */
const SPEAKER_HOLD_MS = 1200;
const INITIAL_REMOTE_MEDIA: RemoteMedia = { status: 'connecting', audioStream: null, videoStream: null };

const { getState, setState } = callStore;

export class MediaRouter {
  private transport: CallTransport | null = null;
  /** The transport whose `readAudioLevels` has not settled. */
  private polledTransport: CallTransport | null = null;
  private visibleUserIds: string[] = [];
  private lastSpeechTime = 0;
  private readonly levelTimer = setInterval(() => void this.detectSpeaker(), LEVEL_POLL_INTERVAL_MS);
  private readonly unsubscribe = callStore.subscribe((state, previous) => this.handleChange(state, previous));

  constructor(
    private readonly userId: string,
    private readonly audio: CallAudio,
  ) {}

  /** Closes the previous transport. */
  setTransport(transport: CallTransport | null): void {
    this.transport?.close();
    this.transport = transport;
    if (!transport) return setState({ remoteMedia: {} });
    this.sendLocalTracks();
    transport.setVisibleUserIds(this.visibleUserIds);
    this.sendRemoteConnections();
  }

  setVisibleUserIds(userIds: string[]): void {
    this.visibleUserIds = userIds.filter((userId) => userId !== this.userId);
    this.transport?.setVisibleUserIds(this.visibleUserIds);
  }

  updateRemoteMedia(userId: string, changes: Partial<RemoteMedia>): void {
    const { remoteMedia } = getState();
    const next = { ...INITIAL_REMOTE_MEDIA, ...remoteMedia[userId], ...changes };
    if (!shallow(next, remoteMedia[userId])) setState({ remoteMedia: { ...remoteMedia, [userId]: next } });
  }

  dispose(): void {
    clearInterval(this.levelTimer);
    this.setTransport(null);
    this.unsubscribe();
    this.audio.stopAudio();
  }

  private handleChange(state: CurrentCallState, previous: CurrentCallState): void {
    const hasChanged = (key: keyof CurrentCallState): boolean => state[key] !== previous[key];
    if (hasChanged('localAudioStream') || hasChanged('localVideoStream')) this.sendLocalTracks();
    if (hasChanged('localAudioStream') && state.localAudioStream) this.audio.enableBackgroundMode();
    if (hasChanged('isSpeakerOn')) this.audio.setSpeakerOn(state.isSpeakerOn);
    if (hasChanged('remoteMedia'))
      this.audio.setRemoteStreams(compact(Object.values(state.remoteMedia).map(({ audioStream }) => audioStream)));
    if (hasChanged('call')) this.sendRemoteConnections();
  }

  private sendLocalTracks(): void {
    const { localAudioStream, localVideoStream } = getState();
    this.transport?.setLocalTracks({
      audio: localAudioStream?.getAudioTracks()[0] ?? null,
      video: localVideoStream?.getVideoTracks()[0] ?? null,
    });
  }

  private sendRemoteConnections(): void {
    const connections = getState().call?.connections.filter(({ userId }) => userId !== this.userId) ?? [];
    this.transport?.setRemoteConnections(connections);
    const userIds = connections.map(({ userId }) => userId);
    setState({ remoteMedia: pick(getState().remoteMedia, userIds) });
  }

  private async detectSpeaker(): Promise<void> {
    const { transport } = this;
    // On a slow device a poll can outlast the interval. Overlapping ones would queue up ahead of each negotiation.
    if (!transport || transport === this.polledTransport) return;
    this.polledTransport = transport;
    const levels = Object.entries<number>(await transport.readAudioLevels().catch(() => ({})));
    if (transport !== this.transport) return;
    this.polledTransport = null;
    const { activeSpeakerId, recentSpeakerIds } = getState();
    const speakerLevels = levels.filter(([, level]) => level >= MIN_SPEECH_LEVEL);
    const loudestId = maxBy(speakerLevels, ([, level]) => level)?.[0] ?? null;
    const isHeld = activeSpeakerId !== null && Date.now() - this.lastSpeechTime < SPEAKER_HOLD_MS;
    if (loudestId !== activeSpeakerId && isHeld) return;
    this.lastSpeechTime = Date.now();
    if (loudestId === activeSpeakerId) return;
    const isRemote = loudestId !== null && loudestId !== this.userId;
    setState({
      activeSpeakerId: loudestId,
      recentSpeakerIds: isRemote ? union([loudestId], recentSpeakerIds) : recentSpeakerIds,
    });
  }
}
