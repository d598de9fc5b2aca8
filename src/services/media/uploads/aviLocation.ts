// ─── aviLocation ─────────────────────────────────────────────────────────────
// Lists the patches that erase the positions of an AVI file: in subtitles, tags and cameras' own chunks.

import type { BytePatch, LocalFile } from '@/types/localFile';
import { decodeBytes, eraseRange, readBytes } from './byteRanges';
import { hasGpsPosition, hasWrittenPosition } from './gpsDetection';

const HEADER_SIZE_BYTES = 8;
const LIST_IDS = ['RIFF', 'LIST'];
const VALID_ID_PATTERN = /^[ -~]{4}$/;
/** Frames, sound, palettes, DV, headers and indexes. */
const PLAYBACK_ID_PATTERN = /^(\w\w(dc|db|wb|pc|__|ix)|ix\w\w|avih|str[hf]|vprp|dmlh|indx|idx1)$/;
/** Subtitles, tags, a stream's name, and its codec data, in which cameras store Exif. */
const OPTIONAL_ID_PATTERN = /^(\w\w(tx|sb)|I\w{3}|str[nd])$/;

export async function listAviPatches(file: LocalFile): Promise<BytePatch[]> {
  const patches: BytePatch[] = [];
  for (let offset = 0; offset + HEADER_SIZE_BYTES <= file.sizeBytes;) {
    const header = await readBytes(file, { offset, sizeBytes: HEADER_SIZE_BYTES });
    const id = decodeBytes(header.subarray(0, 4));
    if (!VALID_ID_PATTERN.test(id)) break;
    offset += HEADER_SIZE_BYTES;
    if (LIST_IDS.includes(id)) {
      // Its chunks follow the list's type.
      offset += 4;
      continue;
    }
    const sizeBytes = header.subarray(4).reduceRight((total, byte) => total * 256 + byte, 0);
    const payload = { offset, sizeBytes: Math.min(sizeBytes, file.sizeBytes - offset) };
    const isErased = OPTIONAL_ID_PATTERN.test(id)
      ? hasWrittenPosition(await readBytes(file, payload)) || (id === 'strd' && (await hasGpsPosition(file, payload)))
      : !PLAYBACK_ID_PATTERN.test(id);
    if (isErased) patches.push(eraseRange(payload));
    offset += sizeBytes + (sizeBytes % 2);
  }
  return patches;
}
