// ─── largeVideo ──────────────────────────────────────────────────────────────
// Builds a long video of a given size from the 45-second fixture, without encoding it again.

import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import {
  BufferSource,
  BufferTarget,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import type { FileSeed } from '@dev/seed/seedAttachments';

const FIXTURE_DURATION_SEC = 45;

/** An H.264 filler-data NAL unit with its length prefix, which decoders skip. */
function createFillerUnit(sizeBytes: number): Buffer {
  const unit = Buffer.alloc(sizeBytes, 0xff);
  unit.writeUInt32BE(sizeBytes - 4);
  unit.writeUInt8(12, 4);
  unit.writeUInt8(0x80, sizeBytes - 1);
  return unit;
}

/** The index is at the end, as in a phone's recording, so a player needs Range requests to start. */
export async function createLargeVideo(loopCount: number, minSizeBytes: number): Promise<FileSeed> {
  const input = new Input({
    source: new BufferSource(await readFile('tests/fixtures/media/video-45s.mp4')),
    formats: [MP4],
  });
  const track = await input.getPrimaryVideoTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error('video-45s.mp4 has no video track');
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  const fillerUnit = createFillerUnit(Math.ceil(minSizeBytes / (loopCount * packets.length)));

  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source);
  await output.start();
  for (const loopIndex of range(loopCount)) {
    for (const { data, type, timestamp, duration } of packets) {
      const shiftedTimestamp = timestamp + loopIndex * FIXTURE_DURATION_SEC;
      await source.add(new EncodedPacket(Buffer.concat([data, fillerUnit]), type, shiftedTimestamp, duration), {
        decoderConfig,
      });
    }
  }
  await output.finalize();
  return {
    name: 'All hands.mp4',
    mime: 'video/mp4',
    content: new Uint8Array(output.target.buffer ?? new ArrayBuffer(0)),
    metadata: { kind: 'video', width: 480, height: 270, durationSec: loopCount * FIXTURE_DURATION_SEC },
  };
}
