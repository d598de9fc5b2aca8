// ─── videoLocation ───────────────────────────────────────────────────────────
// Erases a video's location with patches of equal length, so that all its offsets stay valid. The content decides the
// format, not the name.

import type { BytePatch, LocalFile } from '@/types/localFile';
import { listAviPatches } from './aviLocation';
import { decodeBytes, readBytes } from './byteRanges';
import { hasGpsPosition, hasSignature } from './gpsDetection';
import { listMatroskaPatches } from './matroskaLocation';
import { listMp4Patches } from './mp4Location';

const MAGIC_RANGE = { offset: 0, sizeBytes: 400 };
const PATCHED_FORMATS: { magic: RegExp; listPatches: (file: LocalFile) => Promise<BytePatch[]> }[] = [
  // A QuickTime file need not start with `ftyp`. Canon's raw photos cannot be opened without their Exif box.
  { magic: /^[^]{4}(ftyp|moov|mdat|wide|free|skip|pnot)(?!crx )/, listPatches: listMp4Patches },
  { magic: /^[^]\x45\xdf\xa3/, listPatches: listMatroskaPatches },
  { magic: /^RIFF[^]{4}AVI /, listPatches: listAviPatches },
];

/** Flash Video, Ogg, Windows Media, and MPEG transport streams with packets of 188 or 192 bytes. */
const UNPATCHED_MAGIC = /^(FLV[^ -~]|OggS[^ -~]|0&\xb2u|G[^]{187}G[^]{187}G|[^]{4}G[^]{191}G[^]{191}G)/;
/** These formats have their tags at the start, and repeat a logged position every second. */
const UNPATCHED_SCAN_SIZE_BYTES = 16e6;
/** A tag's name, also in UTF-16, and the latitude's hemisphere in AVCHD's frame metadata. */
const UNPATCHED_SIGNATURES = [
  'location',
  'LOCATION',
  'l\0o\0c\0a\0t\0i\0o\0n',
  '\xb1N\0\0\x03\0\xb2',
  '\xb1S\0\0\x03\0\xb2',
];

/** A file of any other format is returned as it is. */
export async function removeVideoLocation(file: LocalFile): Promise<LocalFile> {
  const firstBytes = decodeBytes(await readBytes(file, MAGIC_RANGE));
  const format = PATCHED_FORMATS.find(({ magic }) => magic.test(firstBytes));
  return format ? { ...file, patches: await format.listPatches(file) } : file;
}

/** Whether `file` is a video with a position that `removeVideoLocation` would leave. */
export async function hasUnremovableLocation(file: LocalFile): Promise<boolean> {
  if (!UNPATCHED_MAGIC.test(decodeBytes(await readBytes(file, MAGIC_RANGE)))) return false;
  const range = { offset: 0, sizeBytes: Math.min(file.sizeBytes, UNPATCHED_SCAN_SIZE_BYTES) };
  return (await hasSignature(file, range, UNPATCHED_SIGNATURES)) || hasGpsPosition(file, range);
}
