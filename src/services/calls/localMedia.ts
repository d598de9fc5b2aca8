// ─── localMedia ──────────────────────────────────────────────────────────────
// This device's microphone, camera, screen and speaker during a call. A device that cannot be opened is left off.

import { noop } from 'es-toolkit';
import type { CallMediaState } from '@domain/calls/callSignals';
import type { Unsubscribe } from '../common/collections';
import type { CallDevice, CallPlatform } from './callPlatform';
import type { LocalMediaState } from './callState';

type VideoSource = CallMediaState['videoSource'];

const MICROPHONE_CONSTRAINTS = { echoCancellation: true, noiseSuppression: true, autoGainControl: true };
const CAMERA_CONSTRAINTS = { width: 640, height: 480, frameRate: 24 };

export class LocalMedia {
  private isReleased = false;
  /** Each advances with a request for a capture, which makes a pending one obsolete. */
  private readonly requestCounts = { audio: 0, video: 0 };
  private isOpeningMicrophone = false;
  private sourceBeforeSharing: VideoSource = 'none';
  private readonly unsubscribe: Unsubscribe;
  private readonly unsubscribeFromCamera: Unsubscribe | undefined;

  constructor(
    private readonly platform: CallPlatform,
    private state: LocalMediaState,
    private readonly onChange: () => void,
  ) {
    this.unsubscribe = platform.subscribeToDeviceChanges(() => this.refreshDevices());
    this.unsubscribeFromCamera = platform.subscribeToCameraAvailability?.(() => {
      if (this.state.videoSource === 'camera' && this.state.localVideoStream) this.reopenCamera();
    });
  }

  getState(): LocalMediaState {
    return this.state;
  }

  /** Unmuting opens the microphone if it is not open yet. */
  setMuted(isMuted: boolean): void {
    this.enableAudio(this.state.localAudioStream, !isMuted);
    this.updateState({ isMuted });
    if (!isMuted && !this.state.localAudioStream && !this.isOpeningMicrophone) void this.openMicrophone();
  }

  async setVideoSource(source: VideoSource): Promise<void> {
    const requestNumber = ++this.requestCounts.video;
    if (this.isReleased) return;
    if (source === 'none') return this.replaceVideo('none', null);
    const facingMode = this.state.isFrontCamera ? 'user' : 'environment';
    const stream = await (source === 'screen'
      ? this.platform.captureScreen().catch(() => null)
      : this.captureDevice('video', { ...CAMERA_CONSTRAINTS, facingMode }));
    if (requestNumber !== this.requestCounts.video) return this.releaseStream(stream);
    if (source === 'camera') this.updateState({ isCameraUnavailable: !stream });
    // `reopenCamera` has already released the previous camera.
    if (!stream && !this.state.localVideoStream) this.replaceVideo('none', null);
    if (!stream) return;
    if (this.state.videoSource !== 'screen') this.sourceBeforeSharing = this.state.videoSource;
    this.replaceVideo(source, stream);
    // The browser's own "Stop sharing" button, or an unplugged camera.
    stream.getVideoTracks()[0]?.addEventListener('ended', () => {
      if (this.state.localVideoStream !== stream) return;
      if (source === 'screen') this.stopSharing();
      else this.replaceVideo('none', null);
    });
  }

  stopSharing(): void {
    if (this.state.videoSource !== 'screen') return;
    // The screen is released first, since the camera can be slow to open, or fail to.
    this.replaceVideo('none', null);
    void this.setVideoSource(this.sourceBeforeSharing);
  }

  flipCamera(): void {
    const { isFrontCamera, deviceChoices } = this.state;
    this.updateState({ isFrontCamera: !isFrontCamera, deviceChoices: { ...deviceChoices, videoinput: undefined } });
    this.reopenCamera();
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.updateState({ isSpeakerOn });
  }

  /** Choosing a device does not turn it on. */
  selectDevice({ kind, deviceId, route }: CallDevice): void {
    if (route) {
      this.setSpeakerOn(route.isLoudspeaker);
      return this.platform.selectAudioRoute(deviceId);
    }
    this.updateState({ deviceChoices: { ...this.state.deviceChoices, [kind]: deviceId } });
    if (kind === 'audioinput') void this.openMicrophone();
    if (kind === 'videoinput' && this.state.videoSource === 'camera') this.reopenCamera();
  }

  releaseDevices(): void {
    this.isReleased = true;
    this.unsubscribe();
    this.unsubscribeFromCamera?.();
    this.requestCounts.audio += 1;
    this.requestCounts.video += 1;
    this.releaseStream(this.state.localAudioStream);
    this.releaseStream(this.state.localVideoStream);
  }

  private updateState(changes: Partial<LocalMediaState>): void {
    this.state = { ...this.state, ...changes };
    this.onChange();
  }

  private refreshDevices(): void {
    this.platform.listDevices().then((devices) => this.updateState({ devices }), noop);
  }

  private async openMicrophone(): Promise<void> {
    const requestNumber = ++this.requestCounts.audio;
    if (this.isReleased) return;
    this.isOpeningMicrophone = true;
    const stream = await this.captureDevice('audio', MICROPHONE_CONSTRAINTS);
    if (requestNumber !== this.requestCounts.audio) return this.releaseStream(stream);
    this.isOpeningMicrophone = false;
    const { isMuted, localAudioStream: previousStream } = this.state;
    this.enableAudio(stream, !isMuted);
    this.updateState({ localAudioStream: stream, isMicrophoneUnavailable: !stream, isMuted: isMuted || !stream });
    this.releaseStream(previousStream);
    // An unplugged headset is replaced by the default microphone.
    stream?.getAudioTracks()[0]?.addEventListener('ended', () => {
      if (this.state.localAudioStream === stream) void this.openMicrophone();
    });
  }

  private reopenCamera(): void {
    // Many phones cannot open two cameras at once.
    this.replaceVideo('camera', null);
    void this.setVideoSource('camera');
  }

  /**
   * Null when access is denied, or the device is missing or busy. The default replaces a chosen device that is
   * disconnected.
   */
  private async captureDevice(
    type: 'audio' | 'video',
    constraints: MediaTrackConstraints,
  ): Promise<MediaStream | null> {
    const deviceId = this.state.deviceChoices[`${type}input`];
    const stream = await this.platform
      .captureDevice({ [type]: { ...constraints, ...(deviceId !== undefined && { deviceId: { exact: deviceId } }) } })
      .catch(({ name }: Error) =>
        name === 'OverconstrainedError' ? this.platform.captureDevice({ [type]: constraints }) : null,
      )
      .catch(() => null);
    this.refreshDevices();
    return stream;
  }

  private enableAudio(stream: MediaStream | null, isEnabled: boolean): void {
    for (const track of stream?.getAudioTracks() ?? []) track.enabled = isEnabled;
  }

  private replaceVideo(videoSource: VideoSource, localVideoStream: MediaStream | null): void {
    const previousStream = this.state.localVideoStream;
    this.updateState({ videoSource, localVideoStream });
    this.releaseStream(previousStream);
  }

  private releaseStream(stream: MediaStream | null): void {
    if (stream) this.platform.releaseStream(stream);
  }
}
