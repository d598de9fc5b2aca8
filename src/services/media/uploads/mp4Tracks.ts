// ─── mp4Tracks ───────────────────────────────────────────────────────────────
// Finds the tracks of an MP4 or QuickTime file, and where their samples are, also in fragments.

import { chunk, range, sum } from 'es-toolkit';
import type { ByteRange, LocalFile } from '@/types/localFile';
import { skipBytes } from './byteRanges';
import { findPayload, listBoxes, readFields, readFourCc, type Mp4Box } from './mp4Boxes';

/** The flags of `tfhd` and `trun` that indicate which of their optional fields are present. */
const HEADER_FLAGS = { baseOffset: 0x1, description: 0x2, duration: 0x8, size: 0x10, isBaseFragmentStart: 0x20000 };
const RUN_FLAGS = { dataOffset: 0x1, firstFlags: 0x4, duration: 0x100, size: 0x200, flags: 0x400, timeOffset: 0x800 };

export interface Mp4Track {
  box: Mp4Box;
  id: number;
  /** Such as `vide` or `soun`. */
  handlerType: string;
  /** The first sample description, whose type is the format. */
  description: Mp4Box | undefined;
  sampleRanges: ByteRange[];
  /** False if the file holds data of the track outside `sampleRanges`. */
  isComplete: boolean;
}

async function readChildFields(file: LocalFile, parent: ByteRange | undefined, path: string[]): Promise<number[]> {
  const payload = parent && (await findPayload(file, parent, path));
  return payload ? readFields(file, payload) : [];
}

/** QuickTime gives uncompressed sound the sample size 1. The result can exceed the size of a compressed sample. */
async function readSoundSampleSize(file: LocalFile, description: Mp4Box): Promise<number> {
  const [, , versionField = 0, , formatField = 0, , , samplesPerPacket, , bytesPerFrame = 0] = await readFields(
    file,
    description.payload,
  );
  const packedSize = versionField >>> 16 === 1 && samplesPerPacket ? bytesPerFrame / samplesPerPacket : 0;
  return Math.max(((formatField >>> 16) * (formatField & 0xffff)) / 8, packedSize, 1);
}

async function readTrack(file: LocalFile, box: Mp4Box): Promise<Mp4Track> {
  const [headerField = 0, ...headerFields] = await readChildFields(file, box.payload, ['tkhd']);
  const handler = await findPayload(file, box.payload, ['mdia', 'hdlr']);
  const handlerType = handler ? await readFourCc(file, skipBytes(handler, 8)) : '';
  const table = await findPayload(file, box.payload, ['mdia', 'minf', 'stbl']);
  const descriptions = table && (await findPayload(file, table, ['stsd']));
  // The version, flags and entry count precede the descriptions.
  const [description] = descriptions ? await listBoxes(file, skipBytes(descriptions, 8)) : [];
  const [, declaredSize, , ...sampleSizes] = await readChildFields(file, table, ['stsz']);
  const [, , ...runFields] = await readChildFields(file, table, ['stsc']);
  const [, , ...offsets] = await readChildFields(file, table, ['stco']);
  const [, , ...largeOffsetFields] = await readChildFields(file, table, ['co64']);
  const largeOffsets = chunk(largeOffsetFields, 2).map(([high = 0, low = 0]) => high * 2 ** 32 + low);
  const isSizeImplicit = declaredSize === 1 && handlerType === 'soun' && description !== undefined;
  const uniformSize = isSizeImplicit ? await readSoundSampleSize(file, description) : (declaredSize ?? 0);
  // A run's sample count applies from its first chunk, numbered from 1, until the next run.
  const sampleCountsByChunkNumber = new Map(chunk(runFields, 3).map(([chunkNumber, count]) => [chunkNumber, count]));

  let sampleCount = 0;
  let endIndex = 0;
  const sampleRanges = [...offsets, ...largeOffsets].map((offset, chunkIndex) => {
    sampleCount = sampleCountsByChunkNumber.get(chunkIndex + 1) ?? sampleCount;
    endIndex += sampleCount;
    const sizeBytes = Math.ceil(uniformSize * sampleCount) || sum(sampleSizes.slice(endIndex - sampleCount, endIndex));
    return { offset, sizeBytes };
  });
  // The two times before the id have 64 bits in version 1.
  const id = headerFields[headerField >>> 24 === 1 ? 4 : 2] ?? 0;
  // An encrypted track keeps its initialization vectors among the samples.
  const isComplete = declaredSize !== undefined && !description?.type.startsWith('enc');
  return { box, id, handlerType, description, sampleRanges, isComplete };
}

function countFlags(flags: number, masks: number[]): number {
  return masks.filter((mask) => flags & mask).length;
}

/** Appends the samples of one `moof` box to their tracks. */
async function readFragment(
  file: LocalFile,
  fragment: Mp4Box,
  tracks: Mp4Track[],
  defaultSizes: Map<number | undefined, number | undefined>,
): Promise<void> {
  const fragmentStart = fragment.typeOffset - 4;
  let offset = fragmentStart;
  for (const { type, payload } of await listBoxes(file, fragment.payload)) {
    if (type !== 'traf') continue;
    const [flags = 0, trackId, ...fields] = await readChildFields(file, payload, ['tfhd']);
    const [high = 0, low = 0] = flags & HEADER_FLAGS.baseOffset ? fields.splice(0, 2) : [];
    // Without either flag, the data follows that of the previous track.
    const implicitBase = flags & HEADER_FLAGS.isBaseFragmentStart ? fragmentStart : offset;
    const baseOffset = flags & HEADER_FLAGS.baseOffset ? high * 2 ** 32 + low : implicitBase;
    const sizeIndex = countFlags(flags, [HEADER_FLAGS.description, HEADER_FLAGS.duration]);
    const defaultSize = (flags & HEADER_FLAGS.size ? fields[sizeIndex] : defaultSizes.get(trackId)) ?? 0;
    offset = baseOffset;
    for (const run of (await listBoxes(file, payload)).filter((child) => child.type === 'trun')) {
      const [runFlags = 0, sampleCount = 0, ...runFields] = await readFields(file, run.payload);
      // The field is signed.
      if (runFlags & RUN_FLAGS.dataOffset) offset = baseOffset + ((runFields[0] ?? 0) | 0);
      const firstIndex = countFlags(runFlags, [RUN_FLAGS.dataOffset, RUN_FLAGS.firstFlags, RUN_FLAGS.duration]);
      const fieldCount = countFlags(runFlags, [
        RUN_FLAGS.duration,
        RUN_FLAGS.size,
        RUN_FLAGS.flags,
        RUN_FLAGS.timeOffset,
      ]);
      const sizeBytes =
        runFlags & RUN_FLAGS.size
          ? sum(
              range(firstIndex, Math.max(firstIndex, runFields.length), fieldCount).map(
                (index) => runFields[index] ?? 0,
              ),
            )
          : sampleCount * defaultSize;
      tracks.find(({ id }) => id === trackId)?.sampleRanges.push({ offset, sizeBytes });
      offset += sizeBytes;
    }
  }
}

/** `boxes` are the file's top level. */
export async function listTracks(file: LocalFile, boxes: Mp4Box[]): Promise<Mp4Track[]> {
  const movie = boxes.find(({ type }) => type === 'moov');
  const tracks: Mp4Track[] = [];
  const defaultSizes = new Map<number | undefined, number | undefined>();
  for (const box of movie ? await listBoxes(file, movie.payload) : []) {
    if (box.type === 'trak') tracks.push(await readTrack(file, box));
    for (const { type, payload } of box.type === 'mvex' ? await listBoxes(file, box.payload) : []) {
      const [, trackId, , , sampleSize] = await readFields(file, payload);
      if (type === 'trex') defaultSizes.set(trackId, sampleSize);
    }
  }
  for (const box of boxes) if (box.type === 'moof') await readFragment(file, box, tracks, defaultSizes);
  return tracks;
}
