import { mkdtempSync, openAsBlob, readFileSync, rmSync, truncateSync, appendFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';
import { readFileRange } from '../localFiles';
import { removeVideoLocation } from '../uploads/videoLocation';

jest.mock('../localFiles', () => ({ readFileRange: jest.fn(jest.requireActual('../localFiles.web').readFileRange) }));

const readFixture = (name) => readFileSync(`tests/fixtures/media/${name}`);
const createFile = (blob) => ({ name: 'clip', mime: 'application/octet-stream', uri: '', sizeBytes: blob.size, blob });

/** A number is a 32-bit field. */
function encodeFields(...fields) {
  const encodeNumber = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  return Buffer.concat(
    fields.map((field) => (typeof field === 'number' ? encodeNumber(field) : Buffer.from(field, 'latin1'))),
  );
}

const createBox = (type, ...fields) => encodeFields(encodeFields(...fields).length + 8, type, ...fields);

async function readSentBytes(bytes, partSizeBytes = 2 ** 20) {
  const file = await removeVideoLocation(createFile(new Blob([bytes])));
  const offsets = range(0, file.sizeBytes, partSizeBytes);
  return Buffer.concat(await Promise.all(offsets.map((offset) => readFileRange(file, offset, partSizeBytes))));
}

async function readMovie(bytes) {
  const input = new Input({ source: new BufferSource(new Uint8Array(bytes)), formats: ALL_FORMATS });
  const packets = [];
  for await (const { data, timestamp } of new EncodedPacketSink(await input.getPrimaryVideoTrack()).packets())
    packets.push({ data, timestamp });
  return { packets, title: (await input.getMetadataTags()).title };
}

test.each([
  // The latitude as ISO 6709 text, XMP text and 16.16 fixed point, and the place name.
  ['video-location-tags.mp4', ['+48.8584', '48,51.504', 0x0030dbc0, 'Paris']],
  ['video-location-keys.mov', ['+48.8584', 'quicktime.location']],
  ['video-location-track.mp4', [488_584_000, 'gpmd']],
])('%s loses its location, and keeps its size, frames and title', async (name, locationFields) => {
  const original = readFixture(name);
  const sent = await readSentBytes(original);
  const listFoundFields = (bytes) => locationFields.filter((field) => bytes.includes(encodeFields(field)));
  expect([listFoundFields(original), listFoundFields(sent)]).toEqual([locationFields, []]);
  expect(sent).toHaveLength(original.length);
  expect(await readMovie(sent)).toEqual(await readMovie(original));
  // Part boundaries fall inside every patch.
  expect(await readSentBytes(original, 7)).toEqual(sent);
});

test.each(['video-45s.mp4', 'video-portrait-rotated.MOV', 'audio-speech.m4a', 'document-7-pages.pdf'])(
  '%s has no location, and keeps its bytes',
  async (name) => expect((await readSentBytes(readFixture(name))).equals(readFixture(name))).toBe(true),
);

test.each([
  ['com.apple.quicktime.location.ISO6709', 'VV\0\0\0VV\0\0\0VV\0\0\0\0VV'],
  ['com.apple.quicktime.video-orientation', 'VVabbVVcddVVeeeeVV'],
])('a timed metadata track with the key %s leaves the media data %j', async (key, expectedData) => {
  const sampleTable = createBox(
    'stbl',
    createBox('stsd', 0, 1, createBox('mebx', 0, 1, createBox('keys', createBox(1, createBox('keyd', 'mdta', key))))),
    createBox('stsz', 0, 0, 5, ...[1, 2, 1, 2, 4]),
    createBox('stsc', 0, 2, ...[1, 2, 1], ...[3, 1, 1]),
    createBox('co64', 0, 3, ...[0, 10], ...[0, 15], ...[0, 20]),
  );
  const movie = createBox('moov', createBox('trak', createBox('mdia', createBox('minf', sampleTable))));
  const sent = await readSentBytes(encodeFields(createBox('mdat', 'VVabbVVcddVVeeeeVV'), movie));
  expect(sent.toString('latin1', 8, 26)).toBe(expectedData);
});

test('of a 2 GB file with a 64-bit box size, only headers are read, and nothing is written', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'halyard-'));
  const filePath = path.join(directory, 'large.mp4');
  const createMovie = (type, text) => createBox('moov', createBox('udta', createBox(type, text)));
  const movie = createMovie('©xyz', '+48.8584+002.2945/');
  const movieOffset = 2e9 - movie.length;
  try {
    appendFileSync(filePath, encodeFields(1, 'mdat', 0, movieOffset));
    truncateSync(filePath, movieOffset);
    appendFileSync(filePath, movie);
    const original = createFile(await openAsBlob(filePath));
    readFileRange.mockClear();
    const sent = await removeVideoLocation(original);
    expect(sumBy(readFileRange.mock.calls, ([, , sizeBytes]) => sizeBytes)).toBeLessThan(100);
    const readMovieBox = async (file) => Buffer.from(await readFileRange(file, movieOffset, movie.length));
    expect(await readMovieBox(sent)).toEqual(createMovie('free', '\0'.repeat(18)));
    expect(await readMovieBox(original)).toEqual(movie);
  } finally {
    rmSync(directory, { recursive: true });
  }
});

test('a damaged or truncated file is still sent at its size', async () => {
  const fixtures = fc.constantFrom('video-location-tags.mp4', 'video-location-keys.mov', 'video-location-track.mp4');
  const changes = fc.array(fc.tuple(fc.noBias(fc.nat(6000)), fc.nat(255)), { minLength: 30 });
  await fc.assert(
    fc.asyncProperty(fixtures, changes, fc.nat(9000), async (name, byteChanges, maxSizeBytes) => {
      const bytes = readFixture(name).subarray(0, maxSizeBytes);
      for (const [offset, value] of byteChanges) bytes[offset] = value;
      expect(await readSentBytes(bytes)).toHaveLength(bytes.length);
    }),
  );
});
