// ─── seedCompany ─────────────────────────────────────────────────────────────
// A workspace of 30 people, in which Maya has 40 channels and 25 DMs. Documents are written in bulk.

import { base, en, Faker } from '@faker-js/faker';
import { chunk, compact, limitAsync, range, union, uniq } from 'es-toolkit';
import { USERS_PATH } from '@domain/auth/user';
import { DAY_MS } from '@domain/common/durations';
import {
  GENERAL_CHANNEL_ID,
  getReadStatesPath,
  type Conversation,
  type ConversationKey,
} from '@domain/conversations/conversation';
import { getThreadId, getThreadReadStatesPath } from '@domain/threads/thread';
import { getMembersPath, WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { rebuildSessionGrants } from '@functions/auth/sessions';
import { getCollection, requireData } from '@functions/common/collections';
import {
  getConversationReference,
  insertConversation,
  updateConversation,
} from '@functions/conversations/conversationStore';
import { rebuildSummary } from '@functions/messages/updateSummary';
import { buildSearchEntries, getSearchEntriesPath } from '@functions/search/searchEntry';
import { extractMessageContent } from '@functions/search/searchIndex';
import { rebuildThread } from '@functions/threads/updateThread';
import { loadGeneralChannel, writeMembership } from '@functions/workspaces/membership';
import { COMPANY_LOGINS } from '../../testLogins';
import { LocalBackend, type SeededAccount } from '../localBackend';
import { COMPANY_CHANNELS, COMPANY_PEOPLE, type Company } from './companyDirectory';
import { generateHistory, HISTORY_DAY_COUNT, type DatedSeed } from './generateHistory';
import { seedRecentActivity } from './seedRecentActivity';

const PAIR_COUNT = 22;
const GROUP_INDEXES = [
  [1, 2],
  [4, 7, 8],
  [3, 6, 11, 13, 22],
];
const EXCHANGES_PER_ACTIVITY = 5;
const MAX_CONCURRENT_CONVERSATION_COUNT = 8;

interface CompanyOptions {
  /** Otherwise the emails are random, so that companies can be created side by side. */
  hasTestLogins?: boolean;
  /** Adds about 1,800 messages over four months. Wrap the call in `runWithoutTriggers`, since each starts a trigger. */
  hasHistory?: boolean;
}

function requireValue<Value>(value: Value | undefined, description: string): Value {
  if (value === undefined) throw new Error(`The company has no ${description}`);
  return value;
}

async function createAccounts(backend: LocalBackend, hasTestLogins: boolean): Promise<SeededAccount[]> {
  const logins = Object.values(COMPANY_LOGINS);
  return Promise.all(
    COMPANY_PEOPLE.map(([displayName], index) =>
      backend.createAccount(
        displayName,
        hasTestLogins ? (logins[index]?.email ?? `person${index}@larkspur.test`) : undefined,
      ),
    ),
  );
}

/** The first of `userIds` is a member already. */
async function addMembers({ dependencies }: LocalBackend, workspaceId: string, userIds: string[]): Promise<void> {
  const { firestore } = dependencies;
  await firestore.runTransaction(async (transaction) => {
    const general = await loadGeneralChannel(dependencies, transaction, workspaceId);
    const users = await transaction.getAll(...userIds.map((id) => getCollection(firestore, USERS_PATH).doc(id)));
    for (const [index, snapshot] of users.entries()) {
      const user = requireData(snapshot);
      if (index > 0) writeMembership(dependencies, transaction, user, { workspaceId, role: 'member' });
      const memberReference = getCollection(firestore, getMembersPath(workspaceId)).doc(user.id);
      transaction.update(memberReference, { jobTitle: COMPANY_PEOPLE[index]?.[1] });
    }
    updateConversation(dependencies, transaction, general, { memberIds: userIds });
  });
  await Promise.all(userIds.map((userId) => rebuildSessionGrants(dependencies, userId)));
}

async function createChannels(
  { dependencies }: LocalBackend,
  faker: Faker,
  workspaceId: string,
  userIds: string[],
): Promise<void> {
  const { firestore } = dependencies;
  await firestore.runTransaction((transaction) => {
    for (const [name, department, , topic, access] of COMPANY_CHANNELS) {
      const departmentIds = userIds.filter((_id, index) => COMPANY_PEOPLE[index]?.[2] === department);
      const isPublic = access !== 'private';
      insertConversation(dependencies, transaction, {
        id: name,
        workspaceId,
        type: 'channel',
        name,
        topic,
        isPublic,
        memberIds: isPublic
          ? uniq([...userIds.slice(0, 3), ...departmentIds, ...faker.helpers.arrayElements(userIds, 6)])
          : union(userIds.slice(0, 1), departmentIds.slice(0, 5)),
        creatorId: requireValue(userIds[0], 'admin'),
      });
    }
    const channelCount = COMPANY_CHANNELS.length + 1;
    transaction.update(getCollection(firestore, WORKSPACES_PATH).doc(workspaceId), { channelCount });
    return Promise.resolve();
  });
}

/** Writes `seeds` with their summary, threads and search entries. `readerIds` have read all of them. */
async function insertHistory(
  backend: LocalBackend,
  conversation: Conversation,
  seeds: DatedSeed[],
  people: SeededAccount[],
  readerIds: string[],
): Promise<void> {
  const { firestore } = backend.dependencies;
  const { workspaceId, id: conversationId } = conversation;
  const key = { workspaceId, conversationId };
  const readPosition = seeds.at(-1)?.createdAt ?? 0;
  const getName = (id: string): string | undefined => people.find(({ userId }) => userId === id)?.displayName;
  const parentIds = uniq(compact(seeds.map(({ parentId }) => parentId)));
  await backend.insertMessages(key, seeds);

  const batch = firestore.batch();
  for (const message of await backend.listMessages(key))
    for (const entry of buildSearchEntries(
      message,
      conversation,
      'message',
      [extractMessageContent(message, getName)],
      0,
    ))
      batch.set(getCollection(firestore, getSearchEntriesPath(workspaceId)).doc(entry.id), entry);
  for (const userId of readerIds) {
    const readStates = getCollection(firestore, getReadStatesPath(workspaceId, userId));
    batch.set(readStates.doc(conversationId), { id: conversationId, readPosition });
    for (const id of parentIds.map((parentId) => getThreadId({ ...key, parentId })))
      batch.set(getCollection(firestore, getThreadReadStatesPath(workspaceId, userId)).doc(id), { id, readPosition });
  }
  await batch.commit();
  await rebuildSummary(firestore, key, {});
  for (const parentId of parentIds) await rebuildThread(firestore, { ...key, parentId }, {});
}

export async function seedCompany(
  backend: LocalBackend,
  { hasTestLogins = false, hasHistory = false }: CompanyOptions = {},
): Promise<Company> {
  const faker = new Faker({ locale: [en, base], seed: 30 });
  const now = Date.now();
  const people = await createAccounts(backend, hasTestLogins);
  const userIds = people.map(({ userId }) => userId);
  const getPerson = (index: number): SeededAccount => requireValue(people[index], `person at index ${index}`);
  const [maya, tomas, noor] = [getPerson(0), getPerson(1), getPerson(2)];

  const pastBackend = new LocalBackend({
    ...backend.dependencies,
    clock: { getTime: () => now - (HISTORY_DAY_COUNT + 1) * DAY_MS },
  });
  const workspaceId = await pastBackend.createWorkspace('Larkspur', maya);
  await addMembers(pastBackend, workspaceId, userIds);
  await createChannels(pastBackend, faker, workspaceId, userIds);
  const directKeys = await Promise.all(
    [...chunk(range(1, PAIR_COUNT + 1), 1), ...GROUP_INDEXES].map((indexes) =>
      pastBackend.callFunction(maya, 'openDirectConversation', {
        workspaceId,
        userIds: indexes.map((index) => getPerson(index).userId),
      }),
    ),
  );

  const plans = [
    [GENERAL_CHANNEL_ID, 'social', 4] as const,
    ...COMPANY_CHANNELS,
    ...directKeys.map(({ conversationId }) => [conversationId, 'direct', 1] as const),
  ];
  const seedConversation = async (
    [conversationId, subject, activity]: (typeof plans)[number],
    index: number,
  ): Promise<void> => {
    const reference = getConversationReference(backend.dependencies.firestore, { workspaceId, conversationId });
    const conversation = requireData(await reference.get());
    const { memberIds } = conversation;
    const exchangeCount = hasHistory ? activity * EXCHANGES_PER_ACTIVITY : 1;
    const seeds = generateHistory(new Faker({ locale: [en, base], seed: index }), subject, {
      memberIds,
      exchangeCount,
      now,
    });
    const readerIds = userIds.slice(0, 3).filter((userId) => memberIds.includes(userId));
    await insertHistory(backend, conversation, hasHistory ? seeds : seeds.slice(0, 1), people, readerIds);
  };
  await Promise.all(plans.map(limitAsync(seedConversation, MAX_CONCURRENT_CONVERSATION_COUNT)));

  const company: Company = {
    maya,
    tomas,
    noor,
    workspaceId,
    getPerson,
    getChannel: (name) => ({ workspaceId, conversationId: name }),
    getDirect: (index) => requireValue(directKeys[index - 1], `DM at index ${index}`),
  };
  await seedRecentActivity(backend, company);
  return company;
}
