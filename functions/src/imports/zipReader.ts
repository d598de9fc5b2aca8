// ─── zipReader ───────────────────────────────────────────────────────────────
// Reads a ZIP file by ranges. An entry is plain data, so that a later step of a job can read it without the directory.

import { isUtf8 } from 'node:buffer';
import { pipeline, Readable } from 'node:stream';
import { crc32, createInflateRaw } from 'node:zlib';
import QuickLRU from 'quick-lru';
import { fromRandomAccessReaderPromise, getFileNameLowLevel, RandomAccessReader, type Entry } from 'yauzl';
import { DomainError } from '@domain/common/errors';
import { MAX_ARCHIVE_ENTRY_COUNT, MAX_ARCHIVE_EXPANSION, MAX_ARCHIVE_SIZE_GB } from '@domain/imports/slackImport';

const BLOCK_SIZE_BYTES = 2 ** 20;
const CACHED_BLOCK_COUNT = 8;
/** Up to this unpacked size, any compression ratio is accepted. */
const UNCHECKED_SIZE_BYTES = 256e6;
const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30, nameLengthOffset: 26, extraLengthOffset: 28 };
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

export interface ZipSource {
  sizeBytes: number;
  /** Yields the bytes from `offset` up to `endOffset` or the end of the file. */
  readChunks: (offset: number, endOffset: number) => AsyncGenerator<Buffer>;
}

export interface ZipEntry {
  path: string;
  headerOffset: number;
  compressedSize: number;
  sizeBytes: number;
  checksum: number;
  isDeflated: boolean;
}

/** `readRange` is called with aligned blocks, the latest of which are cached. */
export function createZipSource(
  sizeBytes: number,
  readRange: (range: { offset: number; sizeBytes: number }) => Promise<Buffer>,
): ZipSource {
  const blocks = new QuickLRU<number, Buffer>({ maxSize: CACHED_BLOCK_COUNT });
  return {
    sizeBytes,
    async *readChunks(startOffset, endOffset) {
      for (let position = startOffset; position < Math.min(endOffset, sizeBytes);) {
        const offset = position - (position % BLOCK_SIZE_BYTES);
        const block =
          blocks.get(offset) ??
          (await readRange({ offset, sizeBytes: Math.min(BLOCK_SIZE_BYTES, sizeBytes - offset) }));
        blocks.set(offset, block);
        yield block.subarray(position - offset, endOffset - offset);
        position = offset + BLOCK_SIZE_BYTES;
      }
    },
  };
}

export async function joinChunks(chunks: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const receivedChunks: Uint8Array[] = [];
  for await (const chunk of chunks) receivedChunks.push(chunk);
  return Buffer.concat(receivedChunks);
}

class SourceReader extends RandomAccessReader {
  /** A failure of the source, as opposed to invalid data in the file. */
  sourceError: Error | undefined;

  constructor(private readonly source: ZipSource) {
    super();
  }

  override read(
    target: Buffer,
    offset: number,
    length: number,
    position: number,
    callback: (error: Error | null) => void,
  ): void {
    joinChunks(this.source.readChunks(position, position + length)).then(
      (bytes) => {
        const error = bytes.copy(target, offset) === length ? null : new Error(`Offset ${position} is past the end`);
        callback(error);
      },
      (error: Error) => callback((this.sourceError = error)),
    );
  }
}

/** The result of decoding an unflagged UTF-8 name as CP437, as Windows does. */
export function decodeNameAsCp437(name: string): string {
  return getFileNameLowLevel(0, Buffer.from(name), [], false);
}

/** Slack writes UTF-8 names without the flag, macOS decomposes them, and some Windows tools separate with `\`. */
function decodePath({ fileNameRaw, generalPurposeBitFlag, extraFields }: Entry): string {
  const path = isUtf8(fileNameRaw)
    ? fileNameRaw.toString()
    : getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, false);
  return path.replaceAll('\\', '/').normalize('NFC');
}

/** Throws a DomainError that identifies the file's defect. */
export async function listZipEntries(source: ZipSource): Promise<ZipEntry[]> {
  if (source.sizeBytes > MAX_ARCHIVE_SIZE_GB * 1e9) throw new DomainError('import-too-large');
  const reader = new SourceReader(source);
  const entries: ZipEntry[] = [];
  let remainingSizeBytes = Math.max(UNCHECKED_SIZE_BYTES, source.sizeBytes * MAX_ARCHIVE_EXPANSION);
  try {
    const zipFile = await fromRandomAccessReaderPromise(reader, source.sizeBytes, { decodeStrings: false });
    if (zipFile.entryCount > MAX_ARCHIVE_ENTRY_COUNT) throw new DomainError('import-too-many-entries');
    for await (const entry of zipFile.eachEntry()) {
      if (entry.isEncrypted()) throw new DomainError('import-encrypted');
      if (![STORED_METHOD, DEFLATE_METHOD].includes(entry.compressionMethod))
        throw new DomainError('import-compression', `compressionMethod is ${entry.compressionMethod}`);
      remainingSizeBytes -= entry.uncompressedSize;
      if (remainingSizeBytes < 0) throw new DomainError('import-expansion');
      entries.push({
        path: decodePath(entry),
        headerOffset: entry.relativeOffsetOfLocalHeader,
        compressedSize: entry.compressedSize,
        sizeBytes: entry.uncompressedSize,
        checksum: entry.crc32,
        isDeflated: entry.compressionMethod === DEFLATE_METHOD,
      });
    }
  } catch (error) {
    if (reader.sourceError || error instanceof DomainError) throw error;
    const hasSignature = (await joinChunks(source.readChunks(0, 2))).toString() === 'PK';
    throw new DomainError(hasSignature ? 'import-damaged' : 'import-not-zip', String(error));
  }
  return entries;
}

/** Throws `import-damaged` if the data is not what the directory declares, and never yields more than that. */
export async function* readZipEntry(source: ZipSource, entry: ZipEntry): AsyncGenerator<Buffer> {
  const createError = (cause: string): DomainError => new DomainError('import-damaged', `${entry.path}: ${cause}`);
  const headerEnd = entry.headerOffset + LOCAL_HEADER.sizeBytes;
  const header = await joinChunks(source.readChunks(entry.headerOffset, headerEnd));
  if (header.length < LOCAL_HEADER.sizeBytes || header.readUInt32LE() !== LOCAL_HEADER.signature)
    throw createError('invalid local header');
  const offset =
    headerEnd +
    header.readUInt16LE(LOCAL_HEADER.nameLengthOffset) +
    header.readUInt16LE(LOCAL_HEADER.extraLengthOffset);
  const compressedChunks = source.readChunks(offset, offset + entry.compressedSize);
  // An error of the pipeline also destroys its last stream, which rejects the iteration.
  const chunks: AsyncIterable<Buffer> = entry.isDeflated
    ? pipeline(Readable.from(compressedChunks, { highWaterMark: 1 }), createInflateRaw(), () => undefined)
    : compressedChunks;
  let sizeBytes = 0;
  let checksum = 0;
  try {
    for await (const chunk of chunks) {
      sizeBytes += chunk.length;
      if (sizeBytes > entry.sizeBytes) break;
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch (error) {
    throw String((error as NodeJS.ErrnoException).code).startsWith('Z_') ? createError(String(error)) : error;
  }
  if (sizeBytes !== entry.sizeBytes || checksum !== entry.checksum) throw createError('wrong size or checksum');
}
