import { readFileSync } from 'node:fs';
import { sumBy } from 'es-toolkit';
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';
import { remuxAdts } from '../voice/remuxAdts';

const HEADER_BYTES = 7;
const adtsBytes = new Uint8Array(readFileSync('tests/fixtures/media/audio-speech.aac'));

async function readAudio(bytes) {
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const frames = [];
  for await (const { data } of new EncodedPacketSink(await input.getPrimaryAudioTrack()).packets())
    frames.push(Buffer.from(data).toString('base64'));
  return { formatName: (await input.getFormat()).name, durationSec: await input.computeDuration(), frames };
}

test('the MP4 file has the frames of the stream, and its index first', async () => {
  const mp4Bytes = Buffer.from(await remuxAdts(adtsBytes));
  const { frames } = await readAudio(readFileSync('tests/fixtures/media/audio-speech.m4a'));
  expect(await readAudio(mp4Bytes)).toEqual({ formatName: 'MP4', durationSec: expect.closeTo(5, 0), frames });
  expect(mp4Bytes.indexOf('moov')).toBeLessThan(mp4Bytes.indexOf('mdat'));
});

test.each([3, 50, 4001])('a stream that a crash has cut by %i bytes keeps its complete frames', async (byteCount) => {
  const allFrames = (await readAudio(await remuxAdts(adtsBytes))).frames;
  const { frames } = await readAudio(await remuxAdts(adtsBytes.slice(0, -byteCount)));
  expect(frames).toEqual(allFrames.slice(0, frames.length));
  const countBytes = (frameCount) =>
    sumBy(allFrames.slice(0, frameCount), (frame) => HEADER_BYTES + Buffer.byteLength(frame, 'base64'));
  expect(countBytes(frames.length)).toBeLessThanOrEqual(adtsBytes.length - byteCount);
  expect(countBytes(frames.length + 1)).toBeGreaterThan(adtsBytes.length - byteCount);
});

test('bytes without a frame are rejected', async () => {
  await expect(remuxAdts(new Uint8Array(100))).rejects.toThrow();
});
