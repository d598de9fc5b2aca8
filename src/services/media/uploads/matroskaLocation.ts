// ─── matroskaLocation ────────────────────────────────────────────────────────
// Lists the patches that erase the positions of a Matroska or WebM file: in tags, attachments, subtitles and data tracks.

import type { BytePatch, ByteRange, LocalFile } from '@/types/localFile';
import { decodeBytes, eraseRange, readBytes, skipBytes } from './byteRanges';
import { hasGpsPosition, hasWrittenPosition } from './gpsDetection';

const IDS = {
  segment: 0x18538067,
  tracks: 0x1654ae6b,
  trackEntry: 0xae,
  trackNumber: 0xd7,
  trackType: 0x83,
  cluster: 0x1f43b675,
  blockGroup: 0xa0,
  block: 0xa1,
  simpleBlock: 0xa3,
  tags: 0x1254c367,
  tag: 0x7373,
  simpleTag: 0x67c8,
  tagName: 0x45a3,
  tagString: 0x4487,
  tagBinary: 0x4485,
  attachments: 0x1941a469,
  attachedFile: 0x61a7,
  fileData: 0x465c,
  checksum: 0xbf,
  void: 0xec,
};
/** The children of a segment that can hold a position, and can start with a checksum of their content. */
const SECTION_IDS = [IDS.tracks, IDS.cluster, IDS.tags, IDS.attachments];
const PARENT_IDS = [
  ...SECTION_IDS,
  IDS.segment,
  IDS.trackEntry,
  IDS.blockGroup,
  IDS.tag,
  IDS.simpleTag,
  IDS.attachedFile,
];
/** Video, audio, and both in one track. */
const MEDIA_TRACK_TYPES = [1, 2, 3];
const SUBTITLE_TRACK_TYPE = 0x11;
const LOCATION_TAG_PATTERN = /location|gps|latitude|longitude|xyz/i;
const MAX_HEADER_SIZE_BYTES = 12;
/** The timestamp and flags that follow a block's track number. */
const BLOCK_FIELDS_SIZE_BYTES = 3;
const SPACE = ' '.charCodeAt(0);

interface Element {
  id: number;
  offset: number;
  payload: ByteRange;
  /** False for an element of a live recording, which ends where its last child does. */
  isSizeKnown: boolean;
}

function decodeInteger(bytes: Uint8Array): number {
  return bytes.reduce((total, byte) => total * 256 + byte, 0);
}

/** The number of leading zero bits, plus one, is the integer's length in bytes. */
function decodeVariableInteger(bytes: Uint8Array): { value: number; length: number; isAllOnes: boolean } {
  const [firstByte = 0] = bytes;
  const length = Math.clz32(firstByte) - 23;
  const [mask, rest] = [0xff >> length, bytes.subarray(1, length)];
  const isAllOnes = (firstByte & mask) === mask && rest.every((byte) => byte === 0xff);
  return { value: (firstByte & mask) * 256 ** rest.length + decodeInteger(rest), length, isAllOnes };
}

/** Null at the end of the file, and at an invalid header. */
async function readElement(file: LocalFile, offset: number): Promise<Element | null> {
  if (offset >= file.sizeBytes) return null;
  const header = await readBytes(file, { offset, sizeBytes: MAX_HEADER_SIZE_BYTES });
  const idLength = decodeVariableInteger(header).length;
  const size = decodeVariableInteger(header.subarray(idLength));
  if (idLength + size.length > header.length) return null;
  const rest = skipBytes({ offset, sizeBytes: file.sizeBytes - offset }, idLength + size.length);
  const payload = { ...rest, sizeBytes: Math.min(size.value, rest.sizeBytes) };
  return { id: decodeInteger(header.subarray(0, idLength)), offset, payload, isSizeKnown: !size.isAllOnes };
}

async function listBlockPatches(
  file: LocalFile,
  block: ByteRange,
  trackTypes: Map<number, number>,
): Promise<BytePatch[]> {
  const trackNumber = decodeVariableInteger(await readBytes(file, { ...block, sizeBytes: 8 }));
  const trackType = trackTypes.get(trackNumber.value);
  if (trackType === undefined || MEDIA_TRACK_TYPES.includes(trackType)) return [];
  const content = skipBytes(block, trackNumber.length + BLOCK_FIELDS_SIZE_BYTES);
  if (trackType !== SUBTITLE_TRACK_TYPE) return [eraseRange(content)];
  const bytes = await readBytes(file, content);
  // The line breaks stay, since FFmpeg drops the cluster's frames after a WebVTT block without them.
  const lines = hasWrittenPosition(bytes) ? [...decodeBytes(bytes).matchAll(/[^\r\n]+/g)] : [];
  return lines.map((line) => ({ offset: content.offset + line.index, sizeBytes: line[0].length, value: SPACE }));
}

/** Visits the elements in the file's order, so a parent of unknown size needs no end. */
export async function listMatroskaPatches(file: LocalFile): Promise<BytePatch[]> {
  const patches: BytePatch[] = [];
  const trackTypes = new Map<number, number>();
  let track: { number?: number; type?: number } = {};
  let tagName = '';
  let checksumOffset: number | null = null;

  const listPatches = async ({ id, payload }: Element): Promise<BytePatch[]> => {
    if (id === IDS.block || id === IDS.simpleBlock) return listBlockPatches(file, payload, trackTypes);
    const isLocation =
      id === IDS.fileData
        ? await hasGpsPosition(file, payload)
        : (id === IDS.tagString || id === IDS.tagBinary) && LOCATION_TAG_PATTERN.test(tagName);
    return isLocation ? [eraseRange(payload)] : [];
  };

  for (let element = await readElement(file, 0); element;) {
    const { id, payload, isSizeKnown }: Element = element;
    if (SECTION_IDS.includes(id)) checksumOffset = null;
    if (id === IDS.checksum) checksumOffset = element.offset;
    if (id === IDS.tagName) tagName = decodeBytes(await readBytes(file, payload));
    if (id === IDS.trackEntry) track = {};
    if (id === IDS.trackNumber) track.number = decodeInteger(await readBytes(file, payload));
    if (id === IDS.trackType) track.type = decodeInteger(await readBytes(file, payload));
    if (track.number !== undefined && track.type !== undefined) trackTypes.set(track.number, track.type);

    const elementPatches = await listPatches(element);
    patches.push(...elementPatches);
    if (elementPatches.length > 0 && checksumOffset !== null) {
      // A checksum of the original would be wrong, and would reveal a short value.
      patches.push(
        { offset: checksumOffset, sizeBytes: 1, value: IDS.void },
        eraseRange({ offset: checksumOffset + 2, sizeBytes: 4 }),
      );
      checksumOffset = null;
    }
    const isMediaOnly: boolean =
      id === IDS.cluster && isSizeKnown && [...trackTypes.values()].every((type) => MEDIA_TRACK_TYPES.includes(type));
    const isEntered: boolean = PARENT_IDS.includes(id) && !isMediaOnly;
    element = await readElement(file, payload.offset + (isEntered ? 0 : payload.sizeBytes));
  }
  return patches;
}
