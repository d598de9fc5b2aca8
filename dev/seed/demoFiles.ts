// ─── demoFiles ───────────────────────────────────────────────────────────────
// Generates a real file of each kind, with its preview.

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { AudioSample, AudioSampleSource, BufferTarget, Output, WavOutputFormat } from 'mediabunny';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import type { MediaMetadata } from '@domain/media/attachment';
import { computeWaveform } from '@domain/media/waveform';
import { drawOnboardingFrame, type Artwork } from './demoArtwork';
import type { FileSeed } from './seedAttachments';

const VIDEO_DURATION_SEC = 6;
const SAMPLE_RATE = 16_000;
const NOTE_DURATION_SEC = 0.8;
const NOTE_FREQUENCIES = [392, 494, 587, 494, 659, 587, 440];

async function encodeJpeg({ svg }: Artwork): Promise<Uint8Array> {
  return new Uint8Array(await sharp(svg).jpeg({ quality: 90 }).toBuffer());
}

async function buildArtworkPreview(artwork: Artwork, metadata: Partial<MediaMetadata>): Promise<Partial<FileSeed>> {
  return {
    thumbnail: await encodeJpeg(artwork),
    metadata: { ...metadata, width: artwork.width, height: artwork.height },
  };
}

export async function createPhoto(name: string, artwork: Artwork): Promise<FileSeed> {
  return {
    name,
    mime: 'image/jpeg',
    content: await encodeJpeg(artwork),
    ...(await buildArtworkPreview(artwork, { kind: 'image' })),
  };
}

export async function createVideo(name: string): Promise<FileSeed> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/seed/encodeDemoVideo.ts', String(VIDEO_DURATION_SEC)],
    { encoding: 'buffer' },
  );
  const preview = await buildArtworkPreview(drawOnboardingFrame(0.5), {
    kind: 'video',
    durationSec: VIDEO_DURATION_SEC,
  });
  return { name, mime: 'video/mp4', content: stdout, ...preview };
}

export async function createPdf(name: string, pages: [Artwork, ...Artwork[]]): Promise<FileSeed> {
  const pdf = await PDFDocument.create();
  for (const page of pages)
    pdf.addPage([page.width, page.height]).drawImage(await pdf.embedJpg(await encodeJpeg(page)));
  const preview = await buildArtworkPreview(pages[0], { kind: 'pdf', pageCount: pages.length });
  return { name, mime: 'application/pdf', content: await pdf.save(), ...preview };
}

/** A chime melody, at 32 KB a second. */
export async function createAudio(name: string, kind: 'audio' | 'voice', durationSec: number): Promise<FileSeed> {
  const samples = Float32Array.from({ length: durationSec * SAMPLE_RATE }, (_value, index) => {
    const timeSec = index / SAMPLE_RATE;
    const frequency = NOTE_FREQUENCIES[Math.floor(timeSec / NOTE_DURATION_SEC) % NOTE_FREQUENCIES.length] ?? 0;
    return (
      (frequency / 2000) * Math.exp(-3 * (timeSec % NOTE_DURATION_SEC)) * Math.sin(2 * Math.PI * frequency * timeSec)
    );
  });
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const source = new AudioSampleSource({ codec: 'pcm-s16' });
  output.addAudioTrack(source);
  await output.start();
  const sample = new AudioSample({
    data: samples,
    format: 'f32',
    numberOfChannels: 1,
    sampleRate: SAMPLE_RATE,
    timestamp: 0,
  });
  await source.add(sample);
  sample.close();
  await output.finalize();
  const content = new Uint8Array(output.target.buffer ?? new ArrayBuffer(0));
  return { name, mime: 'audio/wav', content, metadata: { kind, durationSec, waveform: computeWaveform(samples) } };
}
