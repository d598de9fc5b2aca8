// ─── ringtone.web ────────────────────────────────────────────────────────────
// A synthesized ringtone and ringback tone. A browser keeps them silent until the user has interacted with the page.

import { RING_TIMEOUT_MS } from '@domain/calls/callTiming';
import { SECOND_MS } from '@domain/common/durations';

const TONES = {
  incoming: { frequenciesHz: [660, 880], gain: 0.12, periodSec: 2 },
  outgoing: { frequenciesHz: [440, 480], gain: 0.04, periodSec: 4 },
};
const TONE_DURATION_SEC = 1;
const FADE_TIME_CONSTANT_SEC = 0.03;

/** Returns the function that stops the tone. */
export function playCallTone(direction: 'incoming' | 'outgoing'): () => void {
  const { frequenciesHz, gain, periodSec } = TONES[direction];
  const context = new AudioContext();
  const envelope = new GainNode(context, { gain: 0 });
  envelope.connect(context.destination);
  for (const frequency of frequenciesHz) {
    const oscillator = new OscillatorNode(context, { frequency });
    oscillator.connect(envelope);
    oscillator.start();
  }
  for (let startSec = 0; startSec < RING_TIMEOUT_MS / SECOND_MS; startSec += periodSec) {
    envelope.gain.setTargetAtTime(gain, startSec, FADE_TIME_CONSTANT_SEC);
    envelope.gain.setTargetAtTime(0, startSec + TONE_DURATION_SEC, FADE_TIME_CONSTANT_SEC);
  }
  return () => void context.close();
}
