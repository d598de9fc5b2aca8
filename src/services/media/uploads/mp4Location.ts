// ─── mp4Location ─────────────────────────────────────────────────────────────
// Lists the patches that erase the positions of an MP4 or QuickTime file. Cameras store them in many proprietary
// formats, so data that playback does not need is erased without being parsed.

import type { BytePatch, ByteRange, LocalFile } from '@/types/localFile';
import { eraseRange, readBytes, skipBytes, subtractRanges } from './byteRanges';
import { hasGpsPosition, hasSignature, hasWrittenPosition } from './gpsDetection';
import { findPayload, listBoxes, readFourCc, type Mp4Box } from './mp4Boxes';
import { listTracks, type Mp4Track } from './mp4Tracks';

/** Of any other top-level box, only the samples of a track stay. */
const STRUCTURE_TYPES = ['ftyp', 'styp', 'moov', 'meta', 'moof', 'mfra', 'sidx', 'ssix', 'pdin', 'prft'];
const CONTAINER_TYPES = ['moov', 'trak', 'mdia', 'udta', 'ilst'];
/** QuickTime's ISO 6709 string, which Android also writes, and 3GPP's location box. */
const LOCATION_TYPES = ['©xyz', 'loci'];
/** The user data that stays: text tags, chapters, a track's name and role, and XMP without a position. */
const STANDARD_TAG_PATTERN = /^(©[^]{3}|titl|auth|dscp|cprt|perf|gnre|albm|yrrc|chpl|name|kind|tagc|XMP_)$/;
const PADDING_TYPES = ['free', 'skip'];
/** Parts of metadata keys, such as Apple's `com.apple.quicktime.location.ISO6709`. */
const LOCATION_KEY_SIGNATURES = ['location', 'gps', 'GPS'];
/** Video, sound, both, timecode, depth or alpha, images and closed captions. */
const MEDIA_HANDLER_TYPES = ['vide', 'soun', 'MPEG', 'tmcd', 'auxv', 'pict', 'clcp'];
const SUBTITLE_HANDLER_TYPES = ['sbtl', 'subt', 'subp', 'text'];
const KEY_FILLER = '_'.charCodeAt(0);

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

/** MP4's `meta` box starts with a version and flags of zero. QuickTime's starts with its first child. */
async function getMetadataChildren(file: LocalFile, { payload }: Mp4Box): Promise<ByteRange> {
  return (await readFourCc(file, payload)) === '\0\0\0\0' ? skipBytes(payload, 4) : payload;
}

async function listBoxPatches(file: LocalFile, box: Mp4Box, parentType: string): Promise<BytePatch[]> {
  const { type, payload } = box;
  if (LOCATION_TYPES.includes(type)) return eraseBox(box);
  if (CONTAINER_TYPES.includes(type)) return listChildPatches(file, payload, type);
  if (type === 'meta') {
    const children = await getMetadataChildren(file, box);
    return [...(await eraseKeyedItems(file, children)), ...(await listChildPatches(file, children, type))];
  }
  const isPrivate =
    parentType === 'udta'
      ? !STANDARD_TAG_PATTERN.test(type)
      : parentType === 'moov' && (type === 'uuid' || PADDING_TYPES.includes(type));
  // A track's `uuid` box can describe a spherical projection.
  const canEmbedMetadata = parentType === 'udta' || type === 'uuid' || type === 'xml ';
  return isPrivate || (canEmbedMetadata && (await hasGpsPosition(file, payload))) ? eraseBox(box) : [];
}

async function listChildPatches(file: LocalFile, children: ByteRange, parentType: string): Promise<BytePatch[]> {
  const patchLists: BytePatch[][] = [];
  for (const box of await listBoxes(file, children)) patchLists.push(await listBoxPatches(file, box, parentType));
  return patchLists.flat();
}

async function isTelemetry(file: LocalFile, { handlerType, description }: Mp4Track): Promise<boolean> {
  // Apple's timed metadata lists its keys in the description.
  if (description?.type === 'mebx') return hasSignature(file, description.payload, LOCATION_KEY_SIGNATURES);
  return ![...MEDIA_HANDLER_TYPES, ...SUBTITLE_HANDLER_TYPES].includes(handlerType);
}

async function listTrackPatches(file: LocalFile, track: Mp4Track, isFragmented: boolean): Promise<BytePatch[]> {
  // A fragment's offsets can depend on the other tracks' fragments, so there the track stays, with empty samples.
  if (await isTelemetry(file, track))
    return [...(isFragmented ? [] : eraseBox(track.box)), ...track.sampleRanges.map(eraseRange)];
  const patches: BytePatch[] = [];
  for (const range of SUBTITLE_HANDLER_TYPES.includes(track.handlerType) ? track.sampleRanges : [])
    if (hasWrittenPosition(await readBytes(file, range))) patches.push(eraseRange(range));
  return patches;
}

/** Dashcams write blocks between the samples, in boxes of their own, and after the last box. */
async function listUnusedRanges(file: LocalFile, boxes: Mp4Box[], tracks: Mp4Track[]): Promise<ByteRange[]> {
  const metadata = boxes.find(({ type }) => type === 'meta');
  // The images of a HEIF or AVIF file belong to no track.
  const hasItems = metadata && (await findPayload(file, await getMetadataChildren(file, metadata), ['iloc']));
  const sampleRanges = tracks.flatMap((track) => track.sampleRanges);
  if (hasItems || sampleRanges.length === 0 || !tracks.every(({ isComplete }) => isComplete)) return [];
  const lastPayload = boxes.at(-1)?.payload ?? { offset: 0, sizeBytes: 0 };
  const trailer = skipBytes({ offset: 0, sizeBytes: file.sizeBytes }, lastPayload.offset + lastPayload.sizeBytes);
  const payloads = boxes.filter(({ type }) => !STRUCTURE_TYPES.includes(type)).map(({ payload }) => payload);
  return subtractRanges([...payloads, trailer], sampleRanges);
}

export async function listMp4Patches(file: LocalFile): Promise<BytePatch[]> {
  const boxes = await listBoxes(file, { offset: 0, sizeBytes: file.sizeBytes });
  const tracks = await listTracks(file, boxes);
  const isFragmented = boxes.some(({ type }) => type === 'moof');
  const patchLists = [(await listUnusedRanges(file, boxes, tracks)).map(eraseRange)];
  for (const box of boxes) patchLists.push(await listBoxPatches(file, box, ''));
  for (const track of tracks) patchLists.push(await listTrackPatches(file, track, isFragmented));
  return patchLists.flat();
}
