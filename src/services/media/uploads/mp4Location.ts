// ─── videoLocation ───────────────────────────────────────────────────────────
// Erases the location of an MP4 or QuickTime file with patches of equal length, so that all its offsets stay valid.

import type { BytePatch, ByteRange, LocalFile } from '@/types/localFile';
import { hasGpsPosition, hasSignature } from './gpsDetection';
import { findPayload, listBoxes, listChunkRanges, readFourCc, skipBytes, type Mp4Box } from './mp4Boxes';

/** A QuickTime file need not start with `ftyp`. */
const FIRST_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip', 'pnot'];
/** Canon's raw photos have the same container, and cannot be opened without their Exif box. */
const CANON_RAW_BRAND = 'crx ';
const CONTAINER_TYPES = ['moov', 'trak', 'mdia', 'udta', 'ilst'];
/** QuickTime's ISO 6709 string, which Android also writes, and 3GPP's location box. */
const LOCATION_TYPES = ['©xyz', 'loci'];
/** Parts of metadata keys, such as Apple's `com.apple.quicktime.location.ISO6709`. */
const LOCATION_KEY_SIGNATURES = ['location', 'gps', 'GPS'];
/** The sample formats of tracks that log a route: GoPro's, Google's, DJI's and Sony's. */
const TELEMETRY_FORMATS = ['gpmd', 'camm', 'djmd', 'rtmd'];
const KEY_FILLER = '_'.charCodeAt(0);

function eraseRange(range: ByteRange): BytePatch {
  return { ...range, value: 0 };
}

/** Turns the box into padding, which every reader skips. */
function eraseBox({ typeOffset, payload }: Mp4Box): BytePatch[] {
  const typePatches = Array.from('free', (character, index) => ({
    offset: typeOffset + index,
    sizeBytes: 1,
    value: character.charCodeAt(0),
  }));
  return [...typePatches, eraseRange(payload)];
}

/** Items refer to keys by position, so both stay in their lists, without the name and the value. */
async function eraseKeyedItems(file: LocalFile, metadata: ByteRange): Promise<BytePatch[]> {
  const keyList = await findPayload(file, metadata, ['keys']);
  const itemList = await findPayload(file, metadata, ['ilst']);
  if (!keyList || !itemList) return [];
  // The version, flags and key count precede the keys.
  const keys = await listBoxes(file, skipBytes(keyList, 8));
  const patches: BytePatch[] = [];
  for (const item of await listBoxes(file, itemList)) {
    const keyNumber = Array.from(item.type).reduce((total, character) => total * 256 + character.charCodeAt(0), 0);
    const key = keys[keyNumber - 1];
    if (!key || !(await hasSignature(file, key.payload, LOCATION_KEY_SIGNATURES))) continue;
    patches.push({ ...key.payload, value: KEY_FILLER });
    // The data type and locale precede a value.
    for (const { payload } of await listBoxes(file, item.payload)) patches.push(eraseRange(skipBytes(payload, 8)));
  }
  return patches;
}

/** Resolves to the track's sample table if its samples can hold positions. */
async function findTelemetryTable(file: LocalFile, track: Mp4Box): Promise<ByteRange | undefined> {
  const sampleTable = await findPayload(file, track.payload, ['mdia', 'minf', 'stbl']);
  const descriptions = sampleTable && (await findPayload(file, sampleTable, ['stsd']));
  // The version, flags and entry count precede the descriptions.
  const [description] = descriptions ? await listBoxes(file, skipBytes(descriptions, 8)) : [];
  if (!description) return undefined;
  const isTelemetry =
    TELEMETRY_FORMATS.includes(description.type) ||
    // Apple's timed metadata lists its keys in the description.
    (description.type === 'mebx' && (await hasSignature(file, description.payload, LOCATION_KEY_SIGNATURES)));
  return isTelemetry ? sampleTable : undefined;
}

async function listBoxPatches(file: LocalFile, box: Mp4Box, parentType: string): Promise<BytePatch[]> {
  const { type, payload } = box;
  if (LOCATION_TYPES.includes(type)) return eraseBox(box);
  const telemetryTable = type === 'trak' && (await findTelemetryTable(file, box));
  if (telemetryTable) return [...eraseBox(box), ...(await listChunkRanges(file, telemetryTable)).map(eraseRange)];
  if (CONTAINER_TYPES.includes(type)) return listChildPatches(file, payload, type);
  if (type === 'meta') {
    // MP4's box starts with a version and flags of zero. QuickTime's starts with its first child.
    const children = (await readFourCc(file, payload)) === '\0\0\0\0' ? skipBytes(payload, 4) : payload;
    return [...(await eraseKeyedItems(file, children)), ...(await listChildPatches(file, children, type))];
  }
  // Cameras and editors embed Exif and XMP in boxes of their own.
  const isVendorBox = type === 'uuid' || parentType === 'udta';
  return isVendorBox && (await hasGpsPosition(file, payload)) ? eraseBox(box) : [];
}

async function listChildPatches(file: LocalFile, children: ByteRange, parentType: string): Promise<BytePatch[]> {
  const patchLists: BytePatch[][] = [];
  for (const box of await listBoxes(file, children)) patchLists.push(await listBoxPatches(file, box, parentType));
  return patchLists.flat();
}

/** The content decides the format, not the name. A file of any other format is returned as it is. */
export async function removeVideoLocation(file: LocalFile): Promise<LocalFile> {
  const content = { offset: 0, sizeBytes: file.sizeBytes };
  const isMovie =
    FIRST_BOX_TYPES.includes(await readFourCc(file, skipBytes(content, 4))) &&
    (await readFourCc(file, skipBytes(content, 8))) !== CANON_RAW_BRAND;
  return isMovie ? { ...file, patches: await listChildPatches(file, content, '') } : file;
}
