import { mkdtempSync, openAsBlob, readdirSync, readFileSync, rmSync, truncateSync, appendFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';
import { readFileRange } from '../localFiles';
import { hasUnremovableLocation, removeVideoLocation } from '../uploads/videoLocation';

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
const createTrack = (handlerType, sampleTable) =>
  createBox('trak', createBox('mdia', createBox('hdlr', 0, 0, handlerType), createBox('minf', sampleTable)));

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
  ['video-location-fragments.mp4', [488_584_000, '48.85840']],
  ['video-location-subtitles.mkv', ['+48.8584', '48.85840', '<trkpt']],
  ['video-location-live.webm', ['+48.8584', '48.85840']],
])('%s loses its location, and keeps its size, frames and title', async (name, locationFields) => {
  const original = readFixture(name);
  const sentBytes = await readSentBytes(original);
  const listFoundFields = (bytes) => locationFields.filter((field) => bytes.includes(encodeFields(field)));
  expect([listFoundFields(original), listFoundFields(sentBytes)]).toEqual([locationFields, []]);
  expect(sentBytes).toHaveLength(original.length);
  expect(await readMovie(sentBytes)).toEqual(await readMovie(original));
  // Part boundaries fall inside every patch.
  expect(await readSentBytes(original, 7)).toEqual(sentBytes);
});

test.each([
  'video-45s.mp4',
  'video-portrait-rotated.MOV',
  'audio-speech.m4a',
  'audio-no-duration.webm',
  'document-7-pages.pdf',
])('%s has no location, and keeps its bytes', async (name) =>
  expect((await readSentBytes(readFixture(name))).equals(readFixture(name))).toBe(true),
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
  const videoTable = createBox(
    'stbl',
    createBox('stsz', 0, 2, 4),
    createBox('stsc', 0, 1, 1, 1, 1),
    createBox('stco', 0, 4, 8, 13, 18, 24),
  );
  const movie = createBox('moov', createTrack('vide', videoTable), createTrack('meta', sampleTable));
  const sentBytes = await readSentBytes(encodeFields(createBox('mdat', 'VVabbVVcddVVeeeeVV'), movie));
  expect(sentBytes.toString('latin1', 8, 26)).toBe(expectedData);
});

test.each(['video-location-fragments.mp4', 'video-location-subtitles.mkv'])(
  '%s keeps a subtitle without a position',
  async (name) => expect((await readSentBytes(readFixture(name))).includes('Ready for take-off')).toBe(true),
);

test('an erased WebVTT subtitle keeps the line breaks of its header', async () =>
  expect((await readSentBytes(readFixture('video-location-live.webm'))).includes(`\n\n${' '.repeat(43)}`)).toBe(true));

test('a dashcam’s data is erased between the samples, in its own boxes and after the last box', async () => {
  // Each chunk has two samples of 16-bit mono sound, whose declared size is 1.
  const sampleTable = createBox(
    'stbl',
    createBox('stsd', 0, 1, createBox('sowt', 0, 1, 0, 0, 0x00010010, 0, 0)),
    createBox('stsz', 0, 1, 4),
    createBox('stsc', 0, 1, ...[1, 2, 1]),
    createBox('stco', 0, 2, 8, 18),
  );
  const track = createTrack('soun', sampleTable);
  const movie = createBox('moov', track, createBox('uuid', 'SECRET'), createBox('udta', createBox('GPMF', 'SECRET')));
  const boxes = [createBox('mdat', 'AAAASECRETAAAA'), movie, createBox('free', 'SECRET'), createBox('gps0', 'SECRET')];
  const sentBytes = await readSentBytes(encodeFields(...boxes, 'SECRET'));
  expect(sentBytes.toString('latin1', 8, 22)).toBe('AAAA\0\0\0\0\0\0AAAA');
  expect([sentBytes.includes('SECRET'), sentBytes.includes(track)]).toEqual([false, true]);
});

test('an AVI file keeps its frames and title, and loses logged positions and private chunks', async () => {
  const createChunk = (id, ...fields) => {
    const payload = encodeFields(...fields);
    return encodeFields(id, encodeFields(payload.length).reverse(), payload, '\0'.repeat(payload.length % 2));
  };
  const createVideo = (transform) =>
    createChunk(
      'RIFF',
      'AVI ',
      createChunk('LIST', 'INFO', createChunk('INAM', 'Commute')),
      createChunk(
        'LIST',
        'movi',
        createChunk('00dc', 'frame 1.23456'),
        createChunk('01tx', transform('$GPRMC,4851.504,N')),
        createChunk('01tx', 'Hello'),
      ),
      createChunk('gps0', transform('binary')),
    );
  expect(await readSentBytes(createVideo((text) => text))).toEqual(createVideo((text) => '\0'.repeat(text.length)));
});

test.each([
  ['Flash Video with a location tag', 'FLV\x01 location +48.8584+002.2945/', true],
  ['Flash Video without one', 'FLV\x01 duration', false],
  [
    'a transport stream with NMEA',
    ['G', 'G$GPRMC,4851.504,N', 'G'].map((packet) => packet.padEnd(188, '\xff')).join(''),
    true,
  ],
  ['a text about GPS', 'GPS location'.padEnd(600), false],
])('%s is refused only with a position', async (_name, content, expected) =>
  expect(await hasUnremovableLocation(createFile(new Blob([encodeFields(content)])))).toBe(expected),
);

test('of a 2 GB file with a 64-bit box size, only the start and the index are read, and nothing is written', async () => {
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
    const sentBytes = await removeVideoLocation(original);
    expect(sumBy(readFileRange.mock.calls, ([, , sizeBytes]) => sizeBytes)).toBeLessThan(100_000);
    const readMovieBox = async (file) => Buffer.from(await readFileRange(file, movieOffset, movie.length));
    expect(await readMovieBox(sentBytes)).toEqual(createMovie('free', '\0'.repeat(18)));
    expect(await readMovieBox(original)).toEqual(movie);
  } finally {
    rmSync(directory, { recursive: true });
  }
});

test('a damaged or truncated file is still sent at its size', async () => {
  const fixtures = fc.constantFrom(
    ...readdirSync('tests/fixtures/media').filter((name) => name.startsWith('video-location')),
  );
  const changes = fc.array(fc.tuple(fc.noBias(fc.nat(6000)), fc.nat(255)), { minLength: 30 });
  await fc.assert(
    fc.asyncProperty(fixtures, changes, fc.nat(9000), async (name, byteChanges, maxSizeBytes) => {
      const bytes = readFixture(name).subarray(0, maxSizeBytes);
      for (const [offset, value] of byteChanges) bytes[offset] = value;
      expect(await readSentBytes(bytes)).toHaveLength(bytes.length);
    }),
  );
});
