// ─── seedCompany ─────────────────────────────────────────────────────────────
// A workspace of 30 people, in which Maya has 40 channels and 25 DMs. Documents are written in bulk.

import { base, en, Faker } from '@faker-js/faker';
import { chunk, compact, deburr, limitAsync, range, union, uniq } from 'es-toolkit';
import { USERS_PATH, type User } from '@domain/auth/user';
import { DAY_MS } from '@domain/common/durations';
import { GENERAL_CHANNEL_ID, getReadStatesPath, type Conversation } from '@domain/conversations/conversation';
import type { MentionTarget } from '@domain/messages/mentions';
import { getThreadId, getThreadReadStatesPath } from '@domain/threads/thread';
import { getMembersPath, WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { insertUser } from '@functions/auth/identities';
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
import { seedCompanyDecisions } from './seedCompanyDecisions';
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
  /** Otherwise the emails are random, so that companies can be created concurrently. */
  hasTestLogins?: boolean;
  /** Adds about 1,600 messages over four months. Wrap the call in `runWithoutTriggers`, since each starts a trigger. */
  hasHistory?: boolean;
}

function requireValue<Value>(value: Value | undefined, description: string): Value {
  if (value === undefined) throw new Error(`The company has no ${description}`);
  return value;
}

/**
 * Adds all company members to the workspace that the first of `accounts` has created. Members that are not in
 * `accounts` get no credentials, and join in the commit that creates them, which starts no trigger.
 */
async function addMembers(
  { dependencies }: LocalBackend,
  workspaceId: string,
  accounts: SeededAccount[],
): Promise<User[]> {
  const { firestore } = dependencies;
  const people = await firestore.runTransaction(async (transaction) => {
    const general = await loadGeneralChannel(dependencies, transaction, workspaceId);
    const references = accounts.map(({ userId }) => getCollection(firestore, USERS_PATH).doc(userId));
    const storedUsers = (await transaction.getAll(...references)).map(requireData);
    const users = COMPANY_PEOPLE.map(([displayName, jobTitle], index) => {
      const email = `${
        deburr(displayName)
          .toLowerCase()
          .match(/[a-z]+/g)
          ?.join('.') ?? `person${index}`
      }@larkspur.test`;
      const user =
        storedUsers[index] ?? insertUser(dependencies, transaction, { displayName, email, emailVerified: true });
      if (index > 0) writeMembership(dependencies, transaction, user, { workspaceId, role: 'member' });
      transaction.update(getCollection(firestore, getMembersPath(workspaceId)).doc(user.id), { jobTitle });
      return user;
    });
    updateConversation(dependencies, transaction, general, { memberIds: users.map(({ id }) => id) });
    return users;
  });
  await Promise.all(accounts.slice(1).map(({ userId }) => rebuildSessionGrants(dependencies, userId)));
  return people;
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
  people: MentionTarget[],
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
  const createAccount = ({ displayName, email }: typeof COMPANY_LOGINS.maya): Promise<SeededAccount> =>
    backend.createAccount(displayName, hasTestLogins ? email : undefined);
  const [maya, tomas, noor] = await Promise.all([
    createAccount(COMPANY_LOGINS.maya),
    createAccount(COMPANY_LOGINS.tomas),
    createAccount(COMPANY_LOGINS.noor),
  ]);
  const pastBackend = new LocalBackend({
    ...backend.dependencies,
    clock: { getTime: () => now - (HISTORY_DAY_COUNT + 1) * DAY_MS },
  });
  const workspaceId = await pastBackend.createWorkspace('Larkspur', maya);
  const users = await addMembers(pastBackend, workspaceId, [maya, tomas, noor]);
  const people = users.map(({ id, displayName }) => ({ userId: id, displayName }));
  const userIds = people.map(({ userId }) => userId);
  const getPerson = (index: number): MentionTarget => requireValue(people[index], `person at index ${index}`);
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
    if (!hasHistory && subject !== 'direct') return;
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
    // The message trigger returns at once for an imported message.
    await insertHistory(
      backend,
      conversation,
      hasHistory ? seeds : seeds.slice(0, 1).map((seed) => ({ ...seed, origin: 'import' })),
      people,
      readerIds,
    );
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
  if (hasHistory) await seedCompanyDecisions(backend, company);
  return company;
}
