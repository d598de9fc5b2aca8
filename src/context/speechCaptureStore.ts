// ─── speechCaptureStore ──────────────────────────────────────────────────────
// The error that currently prevents transcription of the user's speech.

import { createStore } from 'zustand/vanilla';
import type { DomainError } from '@domain/common/errors';
import { showErrorToast } from './overlayStore';

export const speechCaptureStore = createStore<{ error: DomainError | null }>(() => ({ error: null }));

/** Consecutive failures with the same code show one toast. */
export function setSpeechCaptureError(error: DomainError | null): void {
  if (error && error.code !== speechCaptureStore.getState().error?.code) showErrorToast(error);
  speechCaptureStore.setState({ error });
}
