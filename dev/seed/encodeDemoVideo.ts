// ─── encodeDemoVideo ─────────────────────────────────────────────────────────
// `encodeDemoVideo DURATION_SEC` writes an MP4 to stdout. It runs in its own process,
// because the encoder replaces the handlers for uncaught errors.

import { range } from 'es-toolkit';
import { createH264MP4Encoder } from 'h264-mp4-encoder';
import sharp from 'sharp';
import { drawOnboardingFrame } from './demoArtwork';

const FRAME_RATE = 8;

async function encodeVideo(durationSec: number): Promise<Uint8Array> {
  const { width, height } = drawOnboardingFrame(0);
  const encoder = Object.assign(await createH264MP4Encoder(), {
    width,
    height,
    frameRate: FRAME_RATE,
    quantizationParameter: 20,
    speed: 10,
  });
  encoder.initialize();
  const frameCount = durationSec * FRAME_RATE;
  for (const index of range(frameCount))
    encoder.addFrameRgba(
      await sharp(drawOnboardingFrame(index / frameCount).svg)
        .ensureAlpha()
        .raw()
        .toBuffer(),
    );
  encoder.finalize();
  return encoder.FS.readFile(encoder.outputFilename);
}

void encodeVideo(Number(process.argv[2])).then((video) => process.stdout.write(video));
