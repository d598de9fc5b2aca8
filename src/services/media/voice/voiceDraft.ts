// ─── voiceDraft ──────────────────────────────────────────────────────────────
// The state machine of one timeline's voice message, from the first press until it is sent or discarded.

import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { MAX_VOICE_DURATION_MS } from '@domain/media/voice';
import type { LocalFile } from '@/types/localFile';
import { isDeviceInCall } from '../../calls/callStore';
import { buildPreview, type FilePreview } from '../previews/filePreview';
import { generatePreview } from '../previews/generatePreview';
import { startCapture } from './microphone';
import type { MicrophoneCapture } from './microphoneCapture';

const TICK_INTERVAL_MS = 200;

export interface RecordedVoice {
  file: LocalFile;
  preview: FilePreview;
}

export interface VoiceDraftState {
  phase: 'idle' | 'starting' | 'recording' | 'stopping' | 'stopped';
  /** Whether a finger holds the button. Otherwise the recording is locked. */
  isHeld: boolean;
  durationMs: number;
  /** Null unless the recording stopped by itself. */
  stopReason: 'limit' | 'interruption' | null;
  recorded: RecordedVoice | null;
  error: unknown;
}

const IDLE_STATE: VoiceDraftState = {
  phase: 'idle',
  isHeld: false,
  durationMs: 0,
  stopReason: null,
  recorded: null,
  error: null,
};

export class VoiceDraft {
  readonly store = createStore<VoiceDraftState>(() => IDLE_STATE);
  private capture: MicrophoneCapture | undefined;
  private tickTimer: ReturnType<typeof setInterval> | undefined;
  /** Advances on each discard, which makes the pending start or stop obsolete. */
  private generation = 0;

  /** `baseName` is the file's name without its extension. */
  async startRecording(baseName: string, isHeld: boolean): Promise<void> {
    if (this.store.getState().phase !== 'idle') return;
    const { generation } = this;
    this.store.setState({ ...IDLE_STATE, phase: 'starting', isHeld });
    try {
      if (isDeviceInCall()) throw new DomainError('recording-during-call');
      const capture = await startCapture(baseName, () => void this.stopRecording('interruption'));
      if (generation !== this.generation) return await capture.cancelCapture();
      this.capture = capture;
      const startTime = Date.now();
      this.tickTimer = setInterval(() => {
        const durationMs = Math.min(Date.now() - startTime, MAX_VOICE_DURATION_MS);
        this.store.setState({ durationMs });
        if (durationMs === MAX_VOICE_DURATION_MS) void this.stopRecording('limit');
      }, TICK_INTERVAL_MS);
      this.store.setState({ phase: 'recording' });
    } catch (error) {
      if (generation === this.generation) this.store.setState({ ...IDLE_STATE, error });
    }
  }

  lockRecording(): void {
    this.store.setState({ isHeld: false });
  }

  /** Stops and keeps the recording. */
  async stopRecording(stopReason: VoiceDraftState['stopReason'] = null): Promise<void> {
    if (this.store.getState().phase === 'starting') return this.discardRecording();
    const capture = this.takeCapture();
    if (!capture) return;
    const { generation } = this;
    this.store.setState({ phase: 'stopping', isHeld: false, stopReason });
    const result = await this.finishRecording(capture).then(
      (recorded): Partial<VoiceDraftState> => ({ phase: 'stopped', recorded }),
      (error: unknown) => ({ ...IDLE_STATE, error }),
    );
    if (generation === this.generation) this.store.setState(result);
  }

  /** The recording is kept if `enqueueVoice` rejects. */
  async sendRecording(enqueueVoice: (recorded: RecordedVoice) => Promise<void>): Promise<void> {
    await this.stopRecording();
    const { recorded } = this.store.getState();
    if (!recorded) return;
    this.store.setState({ phase: 'stopping', recorded: null });
    try {
      await enqueueVoice(recorded);
      this.store.setState(IDLE_STATE);
    } catch (error) {
      this.store.setState({ phase: 'stopped', recorded, error });
    }
  }

  discardRecording(): void {
    this.generation += 1;
    this.takeCapture()?.cancelCapture().catch(noop);
    this.store.setState(IDLE_STATE);
  }

  dismissNotice(): void {
    this.store.setState({ error: null, stopReason: null });
  }

  private takeCapture(): MicrophoneCapture | undefined {
    const { capture } = this;
    this.capture = undefined;
    clearInterval(this.tickTimer);
    return capture;
  }

  private async finishRecording(capture: MicrophoneCapture): Promise<RecordedVoice> {
    const file = await capture.finishCapture();
    if (file.sizeBytes === 0) throw new DomainError('recording-empty');
    const { metadata } = await generatePreview(file);
    const measuredSec = metadata.durationSec ?? this.store.getState().durationMs / SECOND_MS;
    const durationSec = Math.min(measuredSec, MAX_VOICE_DURATION_MS / SECOND_MS);
    return { file, preview: buildPreview({ ...metadata, kind: 'voice', durationSec }) };
  }
}
