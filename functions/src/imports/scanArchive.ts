// ─── scanArchive ─────────────────────────────────────────────────────────────
// Counts an archive's contents and finds the people whom its lists omit. It needs no backend.

import { compact, sum } from 'es-toolkit';
import type { ImportPreview } from '@domain/imports/importCallables';
import type { SkipCounts, SkipReason } from '@domain/imports/slackImport';
import { MAX_FILE_SIZE_BYTES } from '@domain/media/attachment';
import { listObjects, listTexts } from '../slack/slackJson';
import { parseId, type ArchiveCatalog, type ArchivePerson } from './archiveCatalog';
import { readArchiveDay, type ArchiveFile } from './archiveMessages';
import type { ZipSource } from './zipReader';

export interface ArchiveScan {
  /** The number of day files read, in the order of the catalog. */
  dayCount: number;
  people: ArchivePerson[];
  /** By the index of the conversation in the catalog. */
  tallies: { messageCount: number; fileCount: number }[];
  fileSizeBytes: number;
  firstMessageAt: number | null;
  lastMessageAt: number | null;
  skipCounts: SkipCounts;
}

/** The reason that a file cannot be imported, if the archive's data determines one. */
export function getFileSkipReason(file: ArchiveFile, isInArchive: boolean): SkipReason | null {
  if (file.url === null && !isInArchive) return 'fileNotExported';
  return file.sizeBytes > MAX_FILE_SIZE_BYTES ? 'fileTooLarge' : null;
}

export function countDays({ conversations }: ArchiveCatalog): number {
  return sum(conversations.map(({ days }) => days.length));
}

export function createScan({ people, conversations, unlistedDirectories }: ArchiveCatalog): ArchiveScan {
  return {
    dayCount: 0,
    people,
    tallies: conversations.map(() => ({ messageCount: 0, fileCount: 0 })),
    fileSizeBytes: 0,
    firstMessageAt: null,
    lastMessageAt: null,
    skipCounts: unlistedDirectories.length > 0 ? { directoryUnlisted: unlistedDirectories.length } : {},
  };
}

/** Continues `previous` to the end of the archive, or until `shouldPause` is true after a day file. */
export async function scanArchive(
  source: ZipSource,
  catalog: ArchiveCatalog,
  previous = createScan(catalog),
  shouldPause = (): boolean => false,
): Promise<ArchiveScan> {
  const scan = structuredClone(previous);
  const people = new Map(scan.people.map((person) => [person.id, person]));
  const uploads = new Map(catalog.uploads);
  const addPerson = (person: ArchivePerson): void => {
    const existingPerson = people.get(person.id);
    if (!existingPerson?.name)
      people.set(person.id, {
        ...person,
        email: existingPerson?.email ?? null,
        isApp: person.isApp || !!existingPerson?.isApp,
      });
  };
  const addPersonIds = (ids: string[]): void =>
    ids.forEach((id) => addPerson({ id, name: '', email: null, isApp: false }));
  const countSkips = (reason: SkipReason, count = 1): void => {
    if (count > 0) scan.skipCounts[reason] = (scan.skipCounts[reason] ?? 0) + count;
  };

  for (const { memberIds } of catalog.conversations) addPersonIds(memberIds);
  const days = catalog.conversations.flatMap(({ days: entries }, index) => entries.map((entry) => ({ entry, index })));
  for (const { entry, index } of days.slice(scan.dayCount)) {
    const { messages, noticeCount, apps, skips } = await readArchiveDay(source, entry);
    const conversationCounts = scan.tallies[index] ?? { messageCount: 0, fileCount: 0 };
    conversationCounts.messageCount += messages.length;
    apps.forEach(addPerson);
    countSkips('notice', noticeCount);
    for (const { reason } of skips) countSkips(reason);
    for (const { author, createdAt, files, fields } of messages) {
      addPerson(author);
      addPersonIds(compact(listObjects(fields.reactions).flatMap(({ users }) => listTexts(users).map(parseId))));
      scan.firstMessageAt = Math.min(scan.firstMessageAt ?? createdAt, createdAt);
      scan.lastMessageAt = Math.max(scan.lastMessageAt ?? createdAt, createdAt);
      for (const file of files) {
        const reason = getFileSkipReason(file, uploads.has(file.slackId));
        if (reason) countSkips(reason);
        else {
          conversationCounts.fileCount += 1;
          scan.fileSizeBytes += uploads.get(file.slackId)?.sizeBytes ?? file.sizeBytes;
        }
      }
    }
    scan.dayCount += 1;
    if (shouldPause()) break;
  }
  return { ...scan, people: [...people.values()] };
}

/** Apps, and people of whom the archive has only an id, are not among `people`. */
export function buildPreview({ conversations }: ArchiveCatalog, scan: ArchiveScan): ImportPreview {
  const { tallies, people, fileSizeBytes, firstMessageAt, lastMessageAt, skipCounts } = scan;
  const channels = conversations.flatMap(({ id, type, name, isArchived }, index) =>
    type === 'direct'
      ? []
      : { id, name, isPublic: type === 'public', isArchived, messageCount: tallies[index]?.messageCount ?? 0 },
  );
  return {
    channels,
    people: people
      .filter(({ isApp, name, email }) => !isApp && (name !== '' || email !== null))
      .map(({ id, name, email }) => ({ id, name, email, userId: null })),
    directConversationCount: conversations.length - channels.length,
    messageCount: sum(tallies.map(({ messageCount }) => messageCount)),
    fileCount: sum(tallies.map(({ fileCount }) => fileCount)),
    fileSizeBytes,
    firstMessageAt,
    lastMessageAt,
    skipCounts,
  };
}
