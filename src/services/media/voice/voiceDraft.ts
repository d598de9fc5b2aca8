// ─── voiceDraft ──────────────────────────────────────────────────────────────
// The state machine of one timeline's voice message, from the first press until it is sent or discarded. The recording
// is stored as a draft in the outbox, so it is restored after a restart.

import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { MAX_VOICE_DURATION_MS } from '@domain/media/voice';
import { EMPTY_MESSAGE_CONTENT, type OutgoingMessage, type TimelineKey } from '@domain/messages/message';
import type { LocalFile } from '@/types/localFile';
import type { Outbox } from '../../outbox/outbox';
import { getFileKey, type MessageWithFiles } from '../../outbox/outboxEntry';
import { isDeviceInCall } from '../audioSession';
import { deleteLocalFile } from '../localFiles';
import { buildPreview } from '../previews/filePreview';
import { attachFile, type PreparedFile } from '../uploads/messageFiles';
import { startCapture } from './microphone';
import type { MicrophoneCapture } from './microphoneCapture';
import { measureRecording } from './voicePreview';

const TICK_INTERVAL_MS = 200;
/** A checkpoint rewrites the whole recording, so the interval grows from one second to this fraction of its length. */
const CHECKPOINT_INTERVAL_RATIO = 0.02;

interface Recording extends PreparedFile {
  /** Its `attachmentIds` has the id of `file`. */
  message: OutgoingMessage;
}

export interface VoiceDraftState {
  phase: 'idle' | 'starting' | 'recording' | 'stopping' | 'stopped';
  /** Whether the button is being held. Otherwise the recording is locked. */
  isHeld: boolean;
  durationMs: number;
  /** Null unless the recording stopped automatically. */
  stopReason: 'limit' | 'interruption' | null;
  recorded: Recording | null;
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

function attachRecording(recording: Recording, quotedId: string | null = null): MessageWithFiles {
  const { message } = recording;
  const [attachmentId = randomUUID()] = message.content.attachmentIds;
  return attachFile({ ...message, content: { ...message.content, quotedId } }, attachmentId, recording);
}

export class VoiceDraft {
  readonly store = createStore<VoiceDraftState>(() => IDLE_STATE);
  /** Null while idle. A pending step whose message is no longer this one is obsolete. */
  private message: OutgoingMessage | null = null;
  /** The outbox lists a discarded draft until it is removed from the device. */
  private discardedId: string | undefined;
  private capture: MicrophoneCapture | undefined;
  /** The stored draft's file. It stays until the next is stored, since a crash can interrupt the outbox's copy. */
  private checkpointFile: LocalFile | undefined;
  private tickTimer: ReturnType<typeof setInterval> | undefined;
  private stopCompletion = Promise.resolve();

  constructor(
    private readonly outbox: Outbox,
    private readonly timelineKey: TimelineKey,
    private readonly authorId: string,
  ) {
    outbox.store.subscribe(() => this.restoreRecording());
    this.restoreRecording();
  }

  /** `baseName` is the file's name without its extension. */
  async startRecording(baseName: string, isHeld: boolean): Promise<void> {
    if (this.message) return;
    const content = { ...EMPTY_MESSAGE_CONTENT, attachmentIds: [randomUUID()] };
    const message = { ...this.timelineKey, id: randomUUID(), authorId: this.authorId, content };
    this.message = message;
    this.store.setState({ ...IDLE_STATE, phase: 'starting', isHeld });
    try {
      if (isDeviceInCall()) throw new DomainError('recording-during-call');
      const capture = await startCapture(baseName, () => void this.stopRecording('interruption'));
      if (message !== this.message) return await capture.cancelCapture();
      this.capture = capture;
      this.startTimer(() => void this.saveCheckpoint(message, capture).catch(noop));
      this.store.setState({ phase: 'recording' });
    } catch (error) {
      if (message === this.message) this.resetState(error);
    }
  }

  lockRecording(): void {
    this.store.setState({ isHeld: false });
  }

  /** Stops and keeps the recording. */
  stopRecording(stopReason: VoiceDraftState['stopReason'] = null): Promise<void> {
    if (this.store.getState().phase === 'starting') this.discardRecording();
    const { message } = this;
    const capture = this.takeCapture();
    if (message && capture) {
      this.store.setState({ phase: 'stopping', isHeld: false, stopReason });
      this.stopCompletion = this.finishRecording(message, capture).catch((error: unknown) => {
        if (message === this.message) this.resetState(error);
      });
    }
    return this.stopCompletion;
  }

  /** Resolves to whether the message was queued. Otherwise the recording is kept. */
  async sendRecording(quotedId: string | null, isBroadcast = false): Promise<boolean> {
    await this.stopRecording();
    const { recorded } = this.store.getState();
    if (!recorded) return false;
    this.store.setState({ phase: 'stopping', recorded: null });
    try {
      await this.outbox.enqueueMessage({ ...attachRecording(recorded, quotedId), ...(isBroadcast && { isBroadcast }) });
      this.resetState();
      return true;
    } catch (error) {
      this.store.setState({ phase: 'stopped', recorded, error });
      return false;
    }
  }

  discardRecording(): void {
    const { recorded } = this.store.getState();
    this.takeCapture()?.cancelCapture().catch(noop);
    this.discardedId = this.message?.id;
    if (this.message)
      this.outbox
        .updateDraft(this.message.id, () => undefined)
        .then(() => recorded && deleteLocalFile(recorded.file))
        .catch(noop);
    this.resetState();
  }

  dismissNotice(): void {
    this.store.setState({ error: null, stopReason: null });
  }

  private resetState(error: unknown = null): void {
    this.message = null;
    this.replaceCheckpointFile();
    this.store.setState({ ...IDLE_STATE, error });
    this.restoreRecording();
  }

  private restoreRecording(): void {
    const entry = this.message ? undefined : this.outbox.findVoiceDraft(this.timelineKey);
    const attachment = entry?.content.attachments[0];
    if (!attachment || entry.id === this.discardedId) return;
    this.message = entry;
    const file = this.outbox.store.getState().localFiles[getFileKey('original', attachment.id)];
    if (!file) return this.discardRecording();
    const preview = { ...buildPreview(attachment), isIncomplete: entry.incompleteIds.length > 0 };
    this.store.setState({ phase: 'stopping', durationMs: (attachment.durationSec ?? 0) * SECOND_MS });
    this.stopCompletion = this.keepRecording({ message: entry, file, preview });
  }

  private startTimer(onCheckpoint: () => void): void {
    const startTime = Date.now();
    let nextCheckpointMs = SECOND_MS;
    this.tickTimer = setInterval(() => {
      const durationMs = Math.min(Date.now() - startTime, MAX_VOICE_DURATION_MS);
      this.store.setState({ durationMs });
      if (durationMs === MAX_VOICE_DURATION_MS) {
        void this.stopRecording('limit');
      } else if (durationMs >= nextCheckpointMs) {
        nextCheckpointMs = durationMs + Math.max(SECOND_MS, durationMs * CHECKPOINT_INTERVAL_RATIO);
        onCheckpoint();
      }
    }, TICK_INTERVAL_MS);
  }

  private takeCapture(): MicrophoneCapture | undefined {
    const { capture } = this;
    this.capture = undefined;
    clearInterval(this.tickTimer);
    return capture;
  }

  /** A draft is incomplete until its upload, which converts it. */
  private buildDraft(message: OutgoingMessage, file: LocalFile): Recording {
    const durationSec = this.store.getState().durationMs / SECOND_MS;
    return { message, file, preview: { ...buildPreview({ kind: 'voice', durationSec }), isIncomplete: true } };
  }

  private async saveCheckpoint(message: OutgoingMessage, capture: MicrophoneCapture): Promise<void> {
    const file = await capture.createCheckpoint();
    const draft = attachRecording(this.buildDraft(message, file));
    try {
      if (capture !== this.capture || file.sizeBytes === 0) return;
      await this.outbox.updateDraft(message.id, () => draft);
      if (capture === this.capture) this.replaceCheckpointFile(file);
    } finally {
      if (file !== this.checkpointFile) deleteLocalFile(file);
    }
  }

  private replaceCheckpointFile(file?: LocalFile): void {
    if (this.checkpointFile) deleteLocalFile(this.checkpointFile);
    this.checkpointFile = file;
  }

  private async finishRecording(message: OutgoingMessage, capture: MicrophoneCapture): Promise<void> {
    const file = await capture.finishCapture();
    if (file.sizeBytes === 0) throw new DomainError('recording-empty');
    const draft = this.buildDraft(message, file);
    // Before it is decoded, since the system soon suspends a phone app in the background.
    await this.saveRecording(draft);
    await this.keepRecording(draft);
  }

  /** Adds the waveform, and offers the recording for review. */
  private async keepRecording(draft: Recording): Promise<void> {
    const { metadata } = await measureRecording(draft.file, draft.preview.metadata);
    const recordedDraft = { ...draft, preview: { ...draft.preview, metadata } };
    await this.saveRecording(recordedDraft);
    if (draft.message === this.message) this.store.setState({ phase: 'stopped', recorded: recordedDraft });
  }

  /** A recording that cannot be stored is reported, and can still be sent. */
  private async saveRecording(draft: Recording): Promise<void> {
    if (draft.message === this.message)
      await this.outbox
        .updateDraft(draft.message.id, () => attachRecording(draft))
        .catch((error: unknown) => this.store.setState({ error }));
  }
}
