// ─── importJob ───────────────────────────────────────────────────────────────
// The job of an import. It reads the archive for the preview and, once started, imports people, messages and files.

import { sum } from 'es-toolkit';
import { FieldValue, type Transaction, type UpdateData } from 'firebase-admin/firestore';
import QuickLRU from 'quick-lru';
import type { Stored } from '@domain/common/documents';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import {
  getImportKey,
  hasRetryableFiles,
  IMPORT_LIFETIME_MS,
  type ImportKey,
  type SlackImport,
} from '@domain/imports/slackImport';
import type { Dependencies } from '../common/dependencies';
import { enqueueJob, type JobDefinition } from '../jobs/jobStore';
import { storeJsonObject } from '../media/objectStreams';
import { readArchiveCatalog, type ArchiveCatalog, type ArchiveConversation } from './archiveCatalog';
import type { Skip } from './archiveMessages';
import { convertChannelName } from './channelNames';
import { hasClaimJob } from './claimJob';
import { resolveConversation } from './importedConversations';
import { registerPeople } from './importedPeople';
import { importFilePage } from './importFile';
import { importBatch, readBatch, type BatchPosition, type OpenArchive } from './importMessages';
import {
  countSkips,
  deleteImportObjects,
  getImportObjectKey,
  getImportReference,
  loadImportObject,
  openArchive,
  recordSkips,
  type ImportObjects,
  type ImportServices,
  type StoredSelection,
} from './importStore';
import { countDays, createScan, scanArchive, type ArchiveScan } from './scanArchive';
import { runTransferStep } from './transferPerson';

const SCAN_STEP_DURATION_MS = 10 * SECOND_MS;
const PEOPLE_PAGE_SIZE = 300;

type Phase =
  | { name: 'catalog' | 'scan' | 'report' | 'cleanup' }
  | { name: 'people'; personIndex: number }
  | ({ name: 'messages'; conversationIndex: number } & BatchPosition)
  | { name: 'files'; lastFileId: string | null };

interface PhaseResult {
  nextPhase: Phase | null;
  changes?: UpdateData<Stored<SlackImport>>;
}

interface ImportPlan extends OpenArchive, ImportObjects {}

/** The objects of a started import never change, and loading them at each step would dominate its time. */
const plans = new QuickLRU<string, ImportPlan>({ maxSize: 1, maxAge: 10 * MINUTE_MS });

async function loadPlan(dependencies: Dependencies, slackImport: SlackImport): Promise<ImportPlan> {
  const key = getImportKey(slackImport);
  const cacheKey = `${getImportObjectKey(key, 'archive')}/${slackImport.createdAt}`;
  const cachedPlan = plans.get(cacheKey);
  if (cachedPlan) return cachedPlan;
  const catalog = await loadImportObject(dependencies, key, 'catalog');
  const scan = await loadImportObject(dependencies, key, 'scan');
  const publicChannels = catalog.conversations.filter(({ type }) => type === 'public');
  const plan = {
    catalog,
    scan,
    selection: await loadImportObject(dependencies, key, 'selection'),
    source: openArchive(dependencies, slackImport),
    people: new Map(scan.people.map((person) => [person.id, person])),
    uploads: new Map(catalog.uploads),
    archiveTime: Math.min(scan.lastMessageAt ?? 0, slackImport.createdAt),
    publicChannelNames: new Map(publicChannels.map(({ id, name }) => [id, convertChannelName(name)])),
  };
  plans.set(cacheKey, plan);
  return plan;
}

function isSelected(
  { includesDirectMessages, excludedChannelIds }: StoredSelection,
  { id, type }: ArchiveConversation,
): boolean {
  return type === 'direct' ? includesDirectMessages : !excludedChannelIds.includes(id);
}

function countSelectedItems(
  { conversations }: ArchiveCatalog,
  { tallies }: ArchiveScan,
  selection: StoredSelection,
): number {
  const selectedCounts = tallies.filter(
    (_counts, index) => conversations[index] && isSelected(selection, conversations[index]),
  );
  return sum(selectedCounts.map(({ messageCount, fileCount }) => messageCount + fileCount));
}

async function readCatalog(dependencies: Dependencies, slackImport: SlackImport): Promise<PhaseResult> {
  const { objectStore } = dependencies;
  const key = getImportKey(slackImport);
  try {
    const catalog = await readArchiveCatalog(openArchive(dependencies, slackImport));
    await storeJsonObject(objectStore, getImportObjectKey(key, 'catalog'), catalog);
    await storeJsonObject(objectStore, getImportObjectKey(key, 'scan'), createScan(catalog));
    return { nextPhase: { name: 'scan' }, changes: { totalCount: countDays(catalog) } };
  } catch (error) {
    if (!(error instanceof DomainError && error.code.startsWith('import-'))) throw error;
    return {
      nextPhase: { name: 'cleanup' },
      changes: { status: 'failed', errorCode: error.code, errorValues: error.values },
    };
  }
}

async function continueScan(dependencies: Dependencies, slackImport: SlackImport): Promise<PhaseResult> {
  const { objectStore, clock } = dependencies;
  const key = getImportKey(slackImport);
  const catalog = await loadImportObject(dependencies, key, 'catalog');
  const previousScan = await loadImportObject(dependencies, key, 'scan');
  const deadline = clock.getTime() + SCAN_STEP_DURATION_MS;
  const scan = await scanArchive(
    openArchive(dependencies, slackImport),
    catalog,
    previousScan,
    () => clock.getTime() > deadline,
  );
  await storeJsonObject(objectStore, getImportObjectKey(key, 'scan'), scan);
  return scan.dayCount < countDays(catalog)
    ? { nextPhase: { name: 'scan' }, changes: { processedCount: scan.dayCount } }
    : { nextPhase: null, changes: { status: 'ready' } };
}

async function importPeople(
  dependencies: Dependencies,
  slackImport: SlackImport,
  personIndex: number,
): Promise<PhaseResult> {
  const { catalog, scan, selection } = await loadPlan(dependencies, slackImport);
  const { workspaceId } = slackImport;
  const people = scan.people.slice(personIndex, personIndex + PEOPLE_PAGE_SIZE);
  if (people.length > 0) {
    await registerPeople(dependencies, workspaceId, people, selection);
    // A member who joined just before that commit found no record to claim.
    await registerPeople(dependencies, workspaceId, people, selection);
    return { nextPhase: { name: 'people', personIndex: personIndex + people.length } };
  }
  const excludedConversations = catalog.conversations.filter(
    (source) => source.type !== 'direct' && !isSelected(selection, source),
  );
  await recordSkips(dependencies.firestore, getImportKey(slackImport), [
    ...catalog.unlistedDirectories.map((description): Skip => ({ reason: 'directoryUnlisted', description })),
    ...excludedConversations.map(({ name }): Skip => ({ reason: 'channelExcluded', description: `#${name}` })),
  ]);
  return {
    nextPhase: { name: 'messages', conversationIndex: 0, dayIndex: 0, messageIndex: 0 },
    changes: { totalCount: countSelectedItems(catalog, scan, selection) },
  };
}

async function importConversation(
  dependencies: Dependencies,
  slackImport: SlackImport,
  phase: Extract<Phase, { name: 'messages' }>,
): Promise<PhaseResult> {
  const plan = await loadPlan(dependencies, slackImport);
  const { conversations } = plan.catalog;
  // Slack lists a DM for every pair of people who have opened one.
  const conversationIndex = conversations.findIndex(
    (candidate, index) =>
      index >= phase.conversationIndex &&
      isSelected(plan.selection, candidate) &&
      (candidate.type !== 'direct' || candidate.days.length > 0),
  );
  const source = conversations[conversationIndex];
  if (!source) return { nextPhase: { name: 'files', lastFileId: null } };
  const nextConversation = { ...phase, conversationIndex: conversationIndex + 1, dayIndex: 0, messageIndex: 0 };
  const { conversationId, skips } = await resolveConversation(
    dependencies,
    slackImport,
    source,
    plan.people,
    phase.dayIndex + phase.messageIndex > 0,
  );
  await recordSkips(dependencies.firestore, getImportKey(slackImport), skips);
  if (conversationId === null) return { nextPhase: nextConversation };
  const batch = await readBatch(plan, source.days, phase);
  const { addedCount, updatedCount } = await importBatch(
    dependencies,
    slackImport,
    plan,
    source,
    conversationId,
    batch,
  );
  return {
    nextPhase: batch.nextPosition ? { ...phase, conversationIndex, ...batch.nextPosition } : nextConversation,
    changes: {
      processedCount: FieldValue.increment(batch.messages.length),
      addedMessageCount: FieldValue.increment(addedCount),
      updatedMessageCount: FieldValue.increment(updatedCount),
      ...(batch.noticeCount > 0 && { 'skipCounts.notice': FieldValue.increment(batch.noticeCount) }),
    },
  };
}

async function importFiles(
  dependencies: Dependencies,
  slackImport: SlackImport,
  lastFileId: string | null,
): Promise<PhaseResult> {
  const page = await importFilePage(dependencies, slackImport, lastFileId);
  if (!page) return { nextPhase: { name: 'report' } };
  return {
    nextPhase: { name: 'files', lastFileId: page.lastFileId },
    changes: {
      processedCount: Math.min(slackImport.processedCount + page.processedCount, slackImport.totalCount),
      addedFileCount: FieldValue.increment(page.addedCount),
    },
  };
}

/** The changes that end an import with its report. */
export async function buildEnding(
  { firestore, clock }: ImportServices,
  slackImport: SlackImport,
  status: 'completed' | 'cancelled',
): Promise<UpdateData<Stored<SlackImport>>> {
  const { notice } = slackImport.skipCounts;
  const skipCounts = { ...(await countSkips(firestore, getImportKey(slackImport))), ...(notice && { notice }) };
  return { status, skipCounts, expiresAt: new Date(clock.getTime() + IMPORT_LIFETIME_MS) };
}

async function runPhase(dependencies: Dependencies, slackImport: SlackImport, phase: Phase): Promise<PhaseResult> {
  const { status, workspaceId } = slackImport;
  // A transfer comes from the people phase, or from a claim, whose job waits while an import runs.
  const mayHaveTransfers =
    status === 'running' && (phase.name === 'people' || (await hasClaimJob(dependencies.firestore, workspaceId)));
  if (mayHaveTransfers && (await runTransferStep(dependencies, workspaceId))) return { nextPhase: phase };
  switch (phase.name) {
    case 'catalog':
      return readCatalog(dependencies, slackImport);
    case 'scan':
      return continueScan(dependencies, slackImport);
    case 'people':
      return importPeople(dependencies, slackImport, phase.personIndex);
    case 'messages':
      return importConversation(dependencies, slackImport, phase);
    case 'files':
      return importFiles(dependencies, slackImport, phase.lastFileId);
    case 'report':
      return { nextPhase: { name: 'cleanup' }, changes: await buildEnding(dependencies, slackImport, 'completed') };
    case 'cleanup':
      plans.clear();
      if (!hasRetryableFiles(slackImport)) await deleteImportObjects(dependencies, slackImport);
      return { nextPhase: null };
  }
}

export const importJob: JobDefinition<ImportKey & { phase: Phase }> = {
  kind: 'import',
  runStep: async (dependencies, cursor) => {
    const reference = getImportReference(dependencies.firestore, cursor);
    const slackImport = (await reference.get()).data();
    if (!slackImport) return { nextCursor: null };
    const { nextPhase, changes } = await runPhase(dependencies, slackImport, cursor.phase);
    return {
      nextCursor: nextPhase && { ...cursor, phase: nextPhase },
      writeChanges: (transaction) => void (changes && transaction.update(reference, changes)),
    };
  },
};

/** Replaces the import's job, whose runner then commits nothing more. */
export function enqueueImportPhase(
  services: ImportServices,
  transaction: Transaction,
  { workspaceId, importId }: ImportKey,
  phase: Phase,
): void {
  enqueueJob(services, transaction, importJob, `${workspaceId}-${importId}`, { workspaceId, importId, phase });
}
