// ─── slackImportCommands ─────────────────────────────────────────────────────
// `preview-slack-import` and `import-slack`: the contents of a Slack export, and its import into a workspace.

import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { Command } from 'commander';
import { delay } from 'es-toolkit';
import { SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { idSchema } from '@domain/common/validation';
import type { ImportPreview } from '@domain/imports/importCallables';
import {
  getImportKey,
  getSkippedItemsPath,
  hasRetryableFiles,
  type ImportKey,
  type SlackImport,
} from '@domain/imports/slackImport';
import { getMembersPath } from '@domain/workspaces/workspace';
import { getCollection } from '@functions/common/collections';
import { formatIsoTime, iterateQuery } from '@functions/exports/exportContext';
import { readArchiveCatalog } from '@functions/imports/archiveCatalog';
import { buildImport, cancelImport, retryFiles, startImport, startReading } from '@functions/imports/importControl';
import { findVerifiedMembers, loadImportedPeople } from '@functions/imports/importedPeople';
import {
  getArchiveObject,
  getImportReference,
  type ImportServices,
  type StoredSelection,
} from '@functions/imports/importStore';
import { buildPreview, scanArchive } from '@functions/imports/scanArchive';
import { createZipSource, type ZipSource } from '@functions/imports/zipReader';
import { storeObjectChunks } from '@functions/media/objectStreams';
import { importErrors } from '@/i18n/en/importErrors';
import { connectDeployment, createDeploymentCommand, loadWorkspace, type DeploymentOptions } from './deployment';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

interface ImportOptions extends DeploymentOptions {
  workspace: string;
  exclude?: string[];
  directMessages: boolean;
  match?: string[];
  grant?: string[];
  retry?: string;
  cancel?: string;
}

/** Formats an error of the archive as the app does. */
function describeError(error: unknown): never {
  if (!(error instanceof DomainError && Object.hasOwn(importErrors, error.code))) throw error;
  const text = importErrors[error.code as keyof typeof importErrors];
  throw new Error(text.replace('{{name}}', String(error.values.name)));
}

async function readArchive<Result>(
  file: string,
  useArchive: (source: ZipSource, preview: ImportPreview) => Promise<Result> | Result,
): Promise<Result> {
  const handle = await open(file);
  try {
    const statistics = await handle.stat();
    if (!statistics.isFile()) throw new Error(`${file} is not a file. Pass the ZIP, not its unpacked directory.`);
    const source = createZipSource(
      statistics.size,
      async ({ offset, sizeBytes }) => (await handle.read(Buffer.alloc(sizeBytes), 0, sizeBytes, offset)).buffer,
    );
    const catalog = await readArchiveCatalog(source).catch(describeError);
    return await useArchive(source, buildPreview(catalog, await scanArchive(source, catalog)));
  } finally {
    await handle.close();
  }
}

async function buildSelection(
  { firestore }: ImportServices,
  options: ImportOptions,
  { channels, people }: ImportPreview,
): Promise<StoredSelection> {
  const chosenUserIds = new Map<string, string>();
  const resolvePair = async (pair: string, isGrant: boolean): Promise<StoredSelection['matches'][number]> => {
    const [slackKey = '', email = ''] = pair.split('=').map((part) => part.trim().toLowerCase());
    const [person, otherPerson] = people.filter((candidate) =>
      [candidate.id.toLowerCase(), candidate.email].includes(slackKey),
    );
    if (!person || otherPerson)
      throw new Error(`"${pair}" must start with the id or email of exactly one person of the archive`);
    const { docs } = await getCollection(firestore, getMembersPath(options.workspace))
      .where('email', '==', email)
      .get();
    const member = docs.find((document) => document.data().status === 'active');
    if (!member) throw new Error(`"${pair}" must end with the email of a member of the workspace`);
    const record = (await loadImportedPeople(firestore, options.workspace, [person])).get(person.id);
    const [verifiedUserId] = (await findVerifiedMembers(firestore, options.workspace, [person])).values();
    const fixedUserId = isGrant ? record?.accessUserId : (record?.authorId ?? verifiedUserId);
    if ((chosenUserIds.get(person.id) ?? fixedUserId ?? member.id) !== member.id)
      throw new Error(`"${pair}" names a person who is matched to another member, and a match is final`);
    chosenUserIds.set(person.id, member.id);
    return { personId: person.id, userId: member.id };
  };
  const findChannelId = (name: string): string => {
    const channel = channels.find((candidate) => candidate.name === name.replace(/^#/, '').normalize('NFC'));
    if (!channel) throw new Error(`The archive has no channel "${name}"`);
    return channel.id;
  };
  return {
    excludedChannelIds: (options.exclude ?? []).map(findChannelId),
    includesDirectMessages: options.directMessages,
    matches: await Promise.all((options.match ?? []).map((pair) => resolvePair(pair, false))),
    grants: await Promise.all((options.grant ?? []).map((pair) => resolvePair(pair, true))),
  };
}

async function loadImport({ firestore }: ImportServices, key: ImportKey): Promise<SlackImport> {
  const slackImport =
    idSchema.safeParse(key.importId).success && (await getImportReference(firestore, key).get()).data();
  if (!slackImport) throw new Error(`The workspace has no import with the id "${key.importId}"`);
  return slackImport;
}

async function waitForJob(services: ImportServices, key: ImportKey): Promise<SlackImport> {
  for (; ; await delay(POLL_INTERVAL_MS)) {
    const slackImport = await loadImport(services, key);
    const { status, processedCount, totalCount, errorCode, errorValues } = slackImport;
    if (errorCode) describeError(new DomainError(errorCode, errorCode, errorValues));
    if (status !== 'reading' && status !== 'running') return slackImport;
    console.log(`${status}: ${processedCount} of ${totalCount}`);
  }
}

async function startFromFile(services: ImportServices, file: string, options: ImportOptions): Promise<ImportKey> {
  const { key, selection } = await readArchive(file, async (source, preview) => {
    const chosenSelection = await buildSelection(services, options, preview);
    const fields = {
      id: randomUUID(),
      workspaceId: options.workspace,
      fileName: path.basename(file),
      sizeBytes: source.sizeBytes,
    };
    const slackImport = buildImport(services, { ...fields, creatorId: null, uploadId: null });
    await getImportReference(services.firestore, getImportKey(slackImport)).create(slackImport);
    console.log(`Uploading import ${slackImport.id} with ${preview.messageCount} messages.`);
    await storeObjectChunks(
      services.objectStore,
      getArchiveObject(slackImport).key,
      source.readChunks(0, source.sizeBytes),
    );
    return { key: getImportKey(slackImport), selection: chosenSelection };
  });
  await startReading(services, key);
  const slackImport = await waitForJob(services, key);
  await startImport(services, slackImport, selection).catch(async (error: unknown) => {
    // No command starts an uploaded archive later.
    if (error instanceof DomainError) await cancelImport(services, slackImport);
    describeError(error);
  });
  console.log('Started. The import continues if this command is interrupted.');
  return key;
}

async function startRetry(services: ImportServices, key: ImportKey): Promise<ImportKey> {
  const slackImport = await loadImport(services, key);
  if (!hasRetryableFiles(slackImport)) throw new Error(`The import is ${slackImport.status}, with no file to retry`);
  await retryFiles(services, key).catch(describeError);
  return key;
}

async function stopImport(services: ImportServices, key: ImportKey): Promise<void> {
  const slackImport = await loadImport(services, key);
  if (slackImport.status === 'completed') throw new Error('The import has already finished');
  await cancelImport(services, slackImport);
  console.log('The import is stopped. What it has imported stays.');
}

export const previewSlackImportCommand = new Command('preview-slack-import')
  .description('print what a Slack export holds, as JSON, without a deployment')
  .argument('<file>', 'the ZIP')
  .action((file: string) =>
    readArchive(file, (_source, { channels, people, firstMessageAt, lastMessageAt, ...counts }) => {
      const times = { firstMessageTime: formatIsoTime(firstMessageAt), lastMessageTime: formatIsoTime(lastMessageAt) };
      const names = { channelNames: channels.map(({ name }) => name), personCount: people.length };
      console.log(
        JSON.stringify(
          {
            ...names,
            ...counts,
            ...times,
            channels,
            people: people.map(({ id, name, email }) => ({ id, name, email })),
          },
          null,
          2,
        ),
      );
    }),
  );

export const importSlackCommand = createDeploymentCommand('import-slack')
  .summary('import a Slack export into a workspace')
  .description(
    "Uploads a Slack export and follows its import, which the deployed functions run. With --project, it needs the object store's settings in the environment.",
  )
  .argument('[file]', 'the ZIP')
  .requiredOption('--workspace <id>', "the workspace's id, as in the app's addresses")
  .option('--exclude <channel...>', 'channels to leave out')
  .option('--no-direct-messages', 'leave out DMs and group DMs')
  .option('--match <person=email...>', 'make a member the author of the messages of a Slack id or email')
  .option('--grant <person=email...>', "as --match, and give the member that person's private channels and DMs")
  .option('--retry <import-id>', 'fetch the failed files of an import again')
  .option('--cancel <import-id>', 'stop an import')
  .action(async (file: string | undefined, options: ImportOptions) => {
    const { retry, cancel, exclude, match, grant, directMessages } = options;
    if ([file, retry, cancel].filter(Boolean).length !== 1)
      throw new Error('Pass one of <file>, --retry and --cancel. Put <file> before the options.');
    if (!file && (exclude ?? match ?? grant ?? !directMessages))
      throw new Error('--exclude, --no-direct-messages, --match and --grant need <file>');
    const services = await connectDeployment(options);
    const { firestore } = services;
    const { id: workspaceId } = await loadWorkspace(services, options.workspace);
    if (cancel) return stopImport(services, { workspaceId, importId: cancel.trim() });
    const key = file
      ? await startFromFile(services, file, { ...options, workspace: workspaceId })
      : await startRetry(services, { workspaceId, importId: retry?.trim() ?? '' });
    const result = await waitForJob(services, key);
    for await (const { reason, description } of iterateQuery(getCollection(firestore, getSkippedItemsPath(key))))
      console.log(`${reason}: ${description}`);
    const { status, addedMessageCount, addedFileCount, updatedMessageCount } = result;
    console.log(
      `${status}: added ${addedMessageCount} messages and ${addedFileCount} files, updated ${updatedMessageCount} messages.`,
    );
    if (hasRetryableFiles(result)) console.log(`Fetch the failed files again with --retry ${result.id}`);
  });
