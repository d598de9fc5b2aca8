// ─── audioCodecs.web ─────────────────────────────────────────────────────────
// Audio work that a browser's own decoders cannot do. It is one module so that Mediabunny stays in one lazy chunk.

import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { mean, range } from 'es-toolkit';
import {
  ALL_FORMATS,
  AudioBufferSink,
  BlobSource,
  BufferTarget,
  canEncodeAudio,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import type { MediaMetadata } from '@domain/media/attachment';
import { VOICE_FORMAT } from '@domain/media/voice';
import { computeLevel, normalizeLevels, WAVEFORM_BAR_COUNT } from '@domain/media/waveform';

const MAX_WINDOW_DURATION_SEC = 2;

function openInput(blob: Blob): Input {
  return new Input({ source: new BlobSource(blob), formats: ALL_FORMATS });
}

/** Decodes one short window per bar, so that memory does not grow with the file. */
export async function sampleAudio(
  blob: Blob,
  signal: AbortSignal,
): Promise<Pick<MediaMetadata, 'durationSec' | 'waveform'>> {
  signal.throwIfAborted();
  const input = openInput(blob);
  signal.addEventListener('abort', () => input.dispose());
  const durationSec = (await input.getDurationFromMetadata()) ?? (await input.computeDuration());
  const track = await input.getPrimaryAudioTrack();
  if (!track || !(await track.canDecode())) return { durationSec, waveform: null };

  const sink = new AudioBufferSink(track);
  const barDurationSec = durationSec / WAVEFORM_BAR_COUNT;
  const barLevels: number[] = [];
  for (const barIndex of range(WAVEFORM_BAR_COUNT)) {
    const startSec = barIndex * barDurationSec;
    const endSec = startSec + Math.min(barDurationSec, MAX_WINDOW_DURATION_SEC);
    const levels: number[] = [];
    for await (const { buffer } of sink.buffers(startSec, endSec)) levels.push(computeLevel(buffer.getChannelData(0)));
    barLevels.push(levels.length > 0 ? mean(levels) : 0);
  }
  return { durationSec, waveform: normalizeLevels(barLevels) };
}

/** Converts a browser's recording to VOICE_FORMAT, with its index first so that it streams and seeks. */
export async function transcodeRecording(recording: Blob): Promise<Blob> {
  const { sampleRate, numberOfChannels, bitRate: bitrate, mime } = VOICE_FORMAT;
  const encoding = { sampleRate, numberOfChannels, bitrate };
  if (!(await canEncodeAudio('aac', encoding))) registerAacEncoder();
  const input = openInput(recording);
  try {
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
    // AAC is copied to the new container without decoding.
    const isAac = (await (await input.getPrimaryAudioTrack())?.getCodec()) === 'aac';
    const conversion = await Conversion.init({ input, output, audio: isAac ? {} : { codec: 'aac', ...encoding } });
    await conversion.execute();
    if (!output.target.buffer) throw new Error(`Conversion of ${recording.type} wrote no output`);
    return new Blob([output.target.buffer], { type: mime });
  } finally {
    input.dispose();
  }
}
