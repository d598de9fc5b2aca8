// ─── fakeCamera ──────────────────────────────────────────────────────────────
// Shows a still image to Chromium's fake camera, which reads its file each time a page opens the camera.

import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { getStackPath } from '@dev/stack/stackEnvironment';
import { getLaunchOptions } from './browser';

const WIDTH = 640;
const HEIGHT = 480;
const VIDEO_PATH = getStackPath(`camera-${process.pid}.y4m`);

export function getCameraLaunchOptions() {
  const { args = [], ...options } = getLaunchOptions();
  return { ...options, args: [...args, `--use-file-for-fake-video-capture=${VIDEO_PATH}`] };
}

export async function setCameraImage(image: Buffer) {
  const luma = await sharp(image)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await writeFile(VIDEO_PATH, Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]));
}
