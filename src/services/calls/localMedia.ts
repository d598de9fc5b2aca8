// ─── localMedia ──────────────────────────────────────────────────────────────
// This device's microphone, camera and screen during a call. A device that cannot be opened is left off.

import type { CallMediaState } from '@domain/calls/callSignals';
import type { CallPlatform } from './callPlatform';
import { callStore } from './callStore';

const MICROPHONE_CONSTRAINTS = { echoCancellation: true, noiseSuppression: true, autoGainControl: true };
const CAMERA_CONSTRAINTS = { width: 640, height: 480, frameRate: 24 };

const { getState, setState } = callStore;

export class LocalMedia {
  private isReleased = false;
  private isOpeningMicrophone = false;
  /** Advances with each request for video, which makes a pending capture obsolete. */
  private videoRequestCount = 0;

  constructor(private readonly platform: CallPlatform) {}

  /** Unmuting opens the microphone if it is not open yet. */
  async setMuted(isMuted: boolean): Promise<void> {
    this.enableAudio(getState().localAudioStream, !isMuted);
    setState({ isMuted });
    if (isMuted || getState().localAudioStream || this.isOpeningMicrophone) return;
    this.isOpeningMicrophone = true;
    const stream = await this.captureStream(() => this.platform.captureDevice({ audio: MICROPHONE_CONSTRAINTS }));
    this.isOpeningMicrophone = false;
    if (this.isReleased) return this.releaseStream(stream);
    this.enableAudio(stream, !getState().isMuted);
    setState({ localAudioStream: stream, isMicrophoneUnavailable: !stream, isMuted: getState().isMuted || !stream });
  }

  async setVideoSource(source: CallMediaState['videoSource']): Promise<void> {
    const requestNumber = ++this.videoRequestCount;
    if (this.isReleased) return;
    if (source === 'none') return this.replaceVideo('none', null);
    const { videoSource: previousSource, isFrontCamera } = getState();
    const video = { ...CAMERA_CONSTRAINTS, facingMode: isFrontCamera ? 'user' : 'environment' };
    const stream = await this.captureStream(() =>
      source === 'screen' ? this.platform.captureScreen() : this.platform.captureDevice({ video }),
    );
    if (requestNumber !== this.videoRequestCount) return this.releaseStream(stream);
    if (source === 'camera') setState({ isCameraUnavailable: !stream });
    // `flipCamera` has already released the previous camera.
    if (!stream && !getState().localVideoStream) this.replaceVideo('none', null);
    if (!stream) return;
    this.replaceVideo(source, stream);
    // The browser's own "Stop sharing" button, or an unplugged camera.
    stream.getVideoTracks()[0]?.addEventListener('ended', () => {
      if (getState().localVideoStream === stream)
        void this.setVideoSource(source === 'screen' ? previousSource : 'none');
    });
  }

  flipCamera(): Promise<void> {
    // Many phones cannot open both cameras at once.
    this.replaceVideo('camera', null);
    setState({ isFrontCamera: !getState().isFrontCamera });
    return this.setVideoSource('camera');
  }

  releaseDevices(): void {
    this.isReleased = true;
    this.videoRequestCount += 1;
    this.releaseStream(getState().localAudioStream);
    this.releaseStream(getState().localVideoStream);
  }

  /** Null when access is denied, the device is missing or busy, or the user cancels the screen picker. */
  private async captureStream(startCapture: () => Promise<MediaStream>): Promise<MediaStream | null> {
    try {
      return await startCapture();
    } catch {
      return null;
    }
  }

  private enableAudio(stream: MediaStream | null, isEnabled: boolean): void {
    for (const track of stream?.getAudioTracks() ?? []) track.enabled = isEnabled;
  }

  private replaceVideo(videoSource: CallMediaState['videoSource'], localVideoStream: MediaStream | null): void {
    const previousStream = getState().localVideoStream;
    setState({ videoSource, localVideoStream });
    this.releaseStream(previousStream);
  }

  private releaseStream(stream: MediaStream | null): void {
    if (stream) this.platform.releaseStream(stream);
  }
}
