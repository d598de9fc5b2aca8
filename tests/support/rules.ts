// ─── rules ───────────────────────────────────────────────────────────────────
// The actors and base documents of the rules tests. Importing this module registers its jest hooks.

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { findKey, mapValues } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  increment,
  serverTimestamp,
  setLogLevel,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';
import { buildCounterChanges } from '@domain/messages/messageCounter';

/** `owner`, `member` and `admin` are in workspace `w1`. The other actors with a token are `owner` too, except `nonMember`. */
const ACTOR_TOKENS = {
  owner: { userId: 'owner', sessionId: 'active' },
  member: { userId: 'member', sessionId: 'active' },
  admin: { userId: 'admin', sessionId: 'active' },
  nonMember: { userId: 'nonMember', sessionId: 'active' },
  otherWorkspaceSession: { userId: 'owner', sessionId: 'sso' },
  passwordOnly: { userId: 'owner' },
  revokedDevice: { userId: 'owner', sessionId: 'revoked' },
  signedOut: null,
};

type Documents = Record<string, object | null>;

export const WORKSPACE_MEMBERS = ['owner', 'member', 'admin'];
export const WORKSPACE_PATH = 'workspaces/w1';
export const OWNER_PATH = `${WORKSPACE_PATH}/members/owner`;
/** `owner` and `member` have joined it. */
export const PUBLIC_CHANNEL_PATH = `${WORKSPACE_PATH}/conversations/public`;
/** Only `owner` is in it. */
export const PRIVATE_CHANNEL_PATH = `${WORKSPACE_PATH}/conversations/private`;
export const ARCHIVED_CHANNEL_PATH = `${WORKSPACE_PATH}/conversations/archived`;

export const COUNTER_PATH = `${OWNER_PATH}/messageCounters/current`;

const createGrant = (workspaceId: string, hasAccountAccess = true) => ({
  workspaceIds: [workspaceId],
  hasAccountAccess,
});

const BASE_DOCUMENTS: Documents = {
  'sessionGrants/owner': { sessions: { active: createGrant('w1'), sso: createGrant('w2', false) } },
  'sessionGrants/member': { sessions: { active: createGrant('w1') } },
  'sessionGrants/admin': { sessions: { active: createGrant('w1') } },
  'sessionGrants/nonMember': { sessions: { active: createGrant('w2') } },
  'users/owner': { displayName: 'Owner', workspaceIds: ['w1', 'w2'] },
  [WORKSPACE_PATH]: { name: 'Northwind', plan: 'free' },
  [COUNTER_PATH]: null,
  [OWNER_PATH]: { role: 'member', status: 'active' },
  [`${WORKSPACE_PATH}/members/member`]: { role: 'member', status: 'active' },
  [`${WORKSPACE_PATH}/members/admin`]: { role: 'admin', status: 'active' },
  [PUBLIC_CHANNEL_PATH]: { type: 'channel', isPublic: true, memberIds: ['owner', 'member'], archivedAt: null },
  [PRIVATE_CHANNEL_PATH]: { type: 'channel', isPublic: false, memberIds: ['owner'], archivedAt: null },
  [ARCHIVED_CHANNEL_PATH]: { type: 'channel', isPublic: true, memberIds: ['owner'], archivedAt: new Date(0) },
};

const PROJECT_ID = 'demo-rules';

/** `withSecurityRulesDisabled` would create a client and a connection for each write. */
const unrestrictedClient = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'unrestricted'));
let environment: RulesTestEnvironment;
let clients: Record<keyof typeof ACTOR_TOKENS, Firestore>;

/** Writes documents with the rules disabled. Null deletes one. */
export function writeDocuments(documents: Documents) {
  const batch = writeBatch(unrestrictedClient);
  for (const [path, data] of Object.entries(documents)) {
    if (data) batch.set(doc(unrestrictedClient, path), data);
    else batch.delete(doc(unrestrictedClient, path));
  }
  return batch.commit();
}

beforeAll(async () => {
  setLogLevel('silent');
  // The stack's emulator applies firestore.rules to every project.
  environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
  const { host, port } = environment.emulators.firestore;
  connectFirestoreEmulator(unrestrictedClient, host, port, { mockUserToken: 'owner' });
  await environment.clearFirestore();
  clients = mapValues(ACTOR_TOKENS, (token) => {
    if (!token) return environment.unauthenticatedContext().firestore();
    const { userId, ...claims } = token;
    return environment.authenticatedContext(userId, claims).firestore();
  });
});
beforeEach(() => writeDocuments(BASE_DOCUMENTS));
afterAll(() => Promise.all([environment.cleanup(), deleteApp(unrestrictedClient.app)]));

/** Sets or updates a document. As in the app, a message's batch also increments the counter of the client's user. */
export function commitWrite(firestore: Firestore, method: 'set' | 'update', path: string, data) {
  const batch = writeBatch(firestore)[method](doc(firestore, path), data);
  const [, conversationId, messageId] = /conversations\/([^/]+)\/messages\/([^/]+)$/.exec(path) ?? [];
  const userId = ACTOR_TOKENS[findKey(clients, (client) => client === firestore)]?.userId;
  if (messageId && userId && data.kind !== 'deleted') {
    const mentions = Array.isArray(data.mentions) ? data.mentions : [];
    const changes = buildCounterChanges({ conversationId, messageId }, mentions, serverTimestamp(), increment);
    batch.set(doc(firestore, `${WORKSPACE_PATH}/members/${userId}/messageCounters/current`), changes, { merge: true });
  }
  return batch.commit();
}

export async function isAllowed(actor: string, operation: (firestore: Firestore) => Promise<unknown>) {
  try {
    await operation(clients[actor]);
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Runs `operation` as every actor, each time on `documents`, and returns the actors that the rules allow. */
export async function listAllowedActors(
  operation: (firestore: Firestore) => Promise<unknown>,
  documents: Documents = {},
) {
  const allowedActors = [];
  await writeDocuments(documents);
  for (const actor of Object.keys(clients)) {
    if (!(await isAllowed(actor, operation))) continue;
    allowedActors.push(actor);
    await writeDocuments(documents);
  }
  return allowedActors;
}

export const listReaders = (path: string, documents?: Documents) =>
  listAllowedActors((firestore) => getDoc(doc(firestore, path)), documents);
export const listCollectionReaders = (path: string) =>
  listAllowedActors((firestore) => getDocs(collection(firestore, path)));
export const listCreators = (path: string, data: object) =>
  listAllowedActors((firestore) => commitWrite(firestore, 'set', path, data), { [path]: null });
export const listUpdaters = (path: string, stored: object, changes: object) =>
  listAllowedActors((firestore) => commitWrite(firestore, 'update', path, changes), { [path]: stored });
export const listDeleters = (path: string, stored: object) =>
  listAllowedActors((firestore) => deleteDoc(doc(firestore, path)), { [path]: stored });

/** The actors who can create or delete the document, or change any one field of `changes`. */
export async function listWriters(path: string, stored: object, changes: object) {
  const writers = [...(await listCreators(path, stored)), ...(await listDeleters(path, stored))];
  for (const [field, value] of Object.entries(changes))
    writers.push(...(await listUpdaters(path, stored, { [field]: value })));
  return [...new Set(writers)];
}
