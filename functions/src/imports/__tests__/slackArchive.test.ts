import fc from 'fast-check';
import { mapKeys, mapValues, range } from 'es-toolkit';
import { DomainError } from '@domain/common/errors';
import { createZip } from '@dev/seed/slackArchive';
import { encodeZipEnd, writeZipEntry } from '@functions/exports/zipWriter';
import { createSlackEntries, createSlackMessage } from '../../../../tests/support/slackExport';
import { readArchiveCatalog } from '../archiveCatalog';
import { buildPreview, scanArchive } from '../scanArchive';
import { createZipSource, listZipEntries, decodeNameAsCp437 } from '../zipReader';

const DIRECTORY_SIGNATURE = Buffer.from('PK\x01\x02');
const entries = createSlackEntries();

const openZip = (zip) =>
  createZipSource(zip.length, async ({ offset, sizeBytes }) => zip.subarray(offset, offset + sizeBytes));

async function readPreview(zip) {
  const source = openZip(await zip);
  const catalog = await readArchiveCatalog(source);
  return buildPreview(catalog, await scanArchive(source, catalog));
}

async function patchDirectory(patchHeader) {
  const zip = await createZip(entries);
  for (
    let offset = zip.indexOf(DIRECTORY_SIGNATURE);
    offset >= 0;
    offset = zip.indexOf(DIRECTORY_SIGNATURE, offset + 1)
  )
    patchHeader(zip.subarray(offset));
  return zip;
}

const renameEntries = (getPath) => mapKeys(entries, (_value, path) => getPath(path));

test('counts replies and app messages, but no notices', async () => {
  const preview = await readPreview(createZip(entries));
  expect(preview).toMatchObject({
    messageCount: 12,
    directConversationCount: 2,
    fileCount: 2,
    skipCounts: { notice: 1, fileNotExported: 1 },
  });
  expect(preview.channels.map(({ name, messageCount }) => `${name} ${messageCount}`)).toEqual([
    'general 1',
    'café 6',
    'old-launch 0',
    'leads 1',
  ]);
  expect(preview.people.map(({ name }) => name)).toEqual(['Ana', 'Bo', 'Zed Okafor', 'Kim Sørensen', 'Eve External']);
});

test.each([
  [
    'inside a directory, with __MACOSX',
    () =>
      createZip({
        ...renameEntries((path) => `Acme Slack export/${path}`),
        ...mapValues(
          renameEntries((path) => `__MACOSX/${path}`),
          () => 'x',
        ),
      }),
  ],
  ['with decomposed names', () => createZip(renameEntries((path) => path.normalize('NFD')))],
  ['unpacked by a tool that misread the names', () => createZip(renameEntries(decodeNameAsCp437))],
  ['without the UTF-8 flag', () => patchDirectory((header) => header.writeUInt16LE(0, 8))],
  [
    'with a BOM and CRLF',
    () =>
      createZip(
        mapValues(entries, (value) =>
          Array.isArray(value) ? `\ufeff${JSON.stringify(value, null, 2).replaceAll('\n', '\r\n')}` : value,
        ),
      ),
  ],
])('an archive %s gives the same preview', async (_name, createVariant) => {
  expect(await readPreview(createVariant())).toEqual(await readPreview(createZip(entries)));
});

test.each([
  ['import-not-zip', async () => Buffer.from('{"not": "a zip"}')],
  ['import-not-zip', async () => Buffer.alloc(0)],
  ['import-damaged', async () => (await createZip(entries)).subarray(0, 900)],
  ['import-not-export', () => createZip({ 'photo.jpg': 'x' })],
  ['import-several-exports', () => createZip({ 'a/channels.json': [], 'b/channels.json': [] })],
  ['import-list-invalid', () => createZip({ ...entries, 'channels.json': '[{' })],
  ['import-encrypted', () => patchDirectory((header) => header.writeUInt16LE(1, 8))],
  ['import-compression', () => patchDirectory((header) => header.writeUInt16LE(14, 10))],
  ['import-expansion', () => patchDirectory((header) => header.writeUInt32LE(1e9, 24))],
  ['import-too-many-entries', async () => encodeZipEnd(500_001, 0, 0)],
])('refuses an archive with %s', async (code, createVariant) => {
  await expect(readPreview(createVariant())).rejects.toMatchObject({ code });
});

test('reports a bad day file and a bad item, and reads the rest', async () => {
  const zip = createZip({
    ...entries,
    'general/2021-03-02.json': '[{"ts":',
    'general/2021-03-03.json': [null, { text: 'no time' }, createSlackMessage(5000, 'UANA', 'fine')],
    'constructor/2021-03-01.json': [],
  });
  expect(await readPreview(zip)).toMatchObject({
    messageCount: 13,
    skipCounts: { dayUnreadable: 1, messageInvalid: 1, directoryUnlisted: 1 },
  });
});

test('a failure of the source is not taken for a fault of the archive', async () => {
  const source = createZipSource(100, () => Promise.reject(new Error('store unreachable')));
  await expect(listZipEntries(source)).rejects.toThrow('store unreachable');
});

test('mutated bytes and arbitrary JSON yield a preview or a named error', async () => {
  const zip = await createZip({ ...entries, '__uploads/F1/menu.png': 'x' });
  const mutatedZip = fc
    .array(fc.tuple(fc.nat(zip.length - 1), fc.nat(255)), { minLength: 1, maxLength: 20 })
    .map((changes) => {
      const copy = Buffer.from(zip);
      for (const [index, value] of changes) copy[index] = value;
      return copy;
    });
  const keys = [
    'id',
    'name',
    'members',
    'pins',
    'topic',
    'profile',
    'ts',
    'thread_ts',
    'user',
    'subtype',
    'files',
    'file',
    'reactions',
    'attachments',
  ];
  const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.constantFrom('general', '__proto__', '1.5', 'file_comment'));
  const list = fc.array(fc.dictionary(fc.constantFrom(...keys), value), { maxLength: 5 });
  const arbitraryZip = fc
    .record({ 'users.json': list, 'groups.json': list, 'general/2021-03-01.json': list })
    .map((lists) => createZip({ 'channels.json': entries['channels.json'], ...lists }));
  await fc.assert(
    fc.asyncProperty(fc.oneof(mutatedZip, arbitraryZip), async (input) => {
      await readPreview(input).catch((error) => expect(error).toBeInstanceOf(DomainError));
    }),
    { seed: 3, numRuns: 400, timeout: 20_000 },
  );
});

test('the writer switches to ZIP64 for offsets past 4 GiB', async () => {
  const startOffset = 2 ** 32 + 5;
  const chunks = [];
  const headers = [];
  const getOffset = () => startOffset + Buffer.concat(chunks).length;
  for (const index of range(2)) {
    const entry = { path: `é${index}`, content: [Buffer.from('content')], isCompressible: index === 0 };
    headers.push(await writeZipEntry(entry, getOffset(), Date.UTC(2024, 0), async (bytes) => void chunks.push(bytes)));
  }
  const directoryOffset = getOffset();
  chunks.push(...headers);
  const tail = Buffer.concat([...chunks, encodeZipEnd(2, directoryOffset, getOffset())]);
  const source = createZipSource(startOffset + tail.length, async ({ offset, sizeBytes }) => {
    const block = Buffer.alloc(sizeBytes);
    if (offset + sizeBytes > startOffset) tail.copy(block, startOffset - offset);
    return block;
  });
  expect(await listZipEntries(source)).toMatchObject([
    { path: 'é0', headerOffset: startOffset, sizeBytes: 7 },
    { path: 'é1' },
  ]);
});
