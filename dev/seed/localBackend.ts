// ─── localBackend ────────────────────────────────────────────────────────────
// Runs the functions' handlers in this process against the emulators, to seed data and to test them.

import { randomInt, randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit';
import { getApps, initializeApp } from 'firebase-admin/app';
import { FieldValue } from 'firebase-admin/firestore';
import type { SessionCredential } from '@domain/auth/authCallables';
import type { CallableInput, CallableName, CallableResponse } from '@domain/callables';
import { getReadStatesPath, type ConversationKey } from '@domain/conversations/conversation';
import {
  buildMessage,
  EMPTY_MESSAGE_CONTENT,
  getMessagesPath,
  type Message,
  type OutgoingMessage,
} from '@domain/messages/message';
import { resolvePasswordIdentity } from '@functions/auth/identities';
import { createSession } from '@functions/auth/sessions';
import { callableHandlers } from '@functions/callableHandlers';
import type { TokenClaims } from '@functions/common/callable';
import { getCollection, requireData } from '@functions/common/collections';
import type { Dependencies } from '@functions/common/dependencies';
import { createCallableInvoker } from '@functions/access/callableInvoker';
import { createDevelopmentDependencies } from '../functions/developmentDependencies';
import { DEMO_PROJECT_ID } from '../stackAddresses';
import { TEST_PASSWORD } from '../testLogins';

const BATCH_SIZE = 500;

export interface SeededAccount extends SessionCredential {
  displayName: string;
  email: string;
}

export type MessageSeed = Pick<Message, 'authorId' | 'text'> & Partial<Message>;

export function createEmptyOutgoingMessage(key: ConversationKey, authorId: string): OutgoingMessage {
  return { ...key, id: randomUUID(), parentId: null, authorId, content: EMPTY_MESSAGE_CONTENT };
}

export class LocalBackend {
  readonly dependencies: Dependencies;

  constructor(overrides: Partial<Dependencies> = {}) {
    if (!process.env.FIRESTORE_EMULATOR_HOST)
      throw new Error('FIRESTORE_EMULATOR_HOST is not set: run through an npm script that starts the stack');
    this.dependencies = {
      ...createDevelopmentDependencies(
        getApps().find(({ options }) => options.projectId === DEMO_PROJECT_ID) ??
          initializeApp({ projectId: DEMO_PROJECT_ID }),
      ),
      ...overrides,
    };
  }

  /** Runs a callable with its access checks, as `caller`. Null is a signed-out caller. */
  callFunction<Name extends CallableName>(
    caller: TokenClaims | null,
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableResponse<Name>> {
    return createCallableInvoker(callableHandlers, this.dependencies)(name, input, caller);
  }

  /** Creates an account with TEST_PASSWORD and one session. */
  async createAccount(
    displayName: string,
    // Hexadecimal digits could form a name, such as Dee, that a search then matches.
    email = `user-${randomInt(2 ** 47)}@example.test`,
  ): Promise<SeededAccount> {
    const passwordUser = await this.dependencies.auth.createUser({
      displayName,
      email,
      password: TEST_PASSWORD,
      emailVerified: true,
    });
    const userId = await resolvePasswordIdentity(this.dependencies, passwordUser);
    return { displayName, email, ...(await this.createSession(userId)) };
  }

  createSession(userId: string): Promise<SessionCredential> {
    return createSession(this.dependencies, userId, {
      method: 'password',
      device: { name: 'Pixel 9', platform: 'android' },
      hasPasswordProof: true,
      ssoConfirmationIds: {},
    });
  }

  /** Returns the id of a new workspace that `admin` created and `members` joined. */
  async createWorkspace(name: string, admin: TokenClaims, members: TokenClaims[] = []): Promise<string> {
    const { workspaceId } = await this.callFunction(admin, 'createWorkspace', { name });
    if (members.length === 0) return workspaceId;
    const { code } = await this.callFunction(admin, 'createInvite', { workspaceId, lifetimeDays: 1 });
    for (const member of members) await this.callFunction(member, 'joinWorkspace', { code });
    await Promise.all(
      members.map((member) => this.callFunction(member, 'updateMemberProfile', { workspaceId, isOnboarding: false })),
    );
    await this.callFunction(admin, 'revokeInvite', { workspaceId, code });
    return workspaceId;
  }

  /** Invites `account` by its address, and accepts the invitation. */
  async addGuest(
    admin: TokenClaims,
    account: SeededAccount,
    { workspaceId, conversationId }: ConversationKey,
    accessEndsAt: number | null = null,
  ): Promise<void> {
    const terms = { emails: [account.email], role: 'guest' as const, channelIds: [conversationId], accessEndsAt };
    await this.callFunction(admin, 'createInvitations', { workspaceId, ...terms });
    const { invitations } = await this.callFunction(admin, 'listInvitations', { workspaceId });
    const code = invitations.find(({ email }) => email === account.email)?.code ?? '';
    await this.callFunction(account, 'joinWorkspace', { code });
  }

  async createChannel(
    workspaceId: string,
    name: string,
    creator: TokenClaims,
    members: TokenClaims[] = [],
    { isPublic = true, topic = '' } = {},
  ): Promise<ConversationKey> {
    const key = await this.callFunction(creator, 'createChannel', { workspaceId, name, topic, isPublic });
    if (members.length > 0)
      await this.callFunction(creator, 'addChannelMembers', { ...key, userIds: members.map(({ userId }) => userId) });
    return key;
  }

  /** Writes messages as their authors would, and returns their ids. A seed without `createdAt` gets the server's time. */
  async insertMessages(key: ConversationKey, seeds: MessageSeed[]): Promise<string[]> {
    const { firestore } = this.dependencies;
    const messages = seeds.map((seed) => {
      const message = buildMessage(
        createEmptyOutgoingMessage(key, seed.authorId),
        seed.createdAt ?? FieldValue.serverTimestamp(),
      );
      return { ...message, ...(seed.deletedAt && { kind: 'deleted' }), ...seed } as Message;
    });
    for (const batchMessages of chunk(messages, BATCH_SIZE)) {
      const batch = firestore.batch();
      for (const message of batchMessages)
        batch.set(getCollection(firestore, getMessagesPath(key)).doc(message.id), message);
      await batch.commit();
    }
    return messages.map(({ id }) => id);
  }

  async insertMessage(key: ConversationKey, seed: MessageSeed): Promise<Message> {
    const [messageId = ''] = await this.insertMessages(key, [seed]);
    return this.readMessage(key, messageId);
  }

  async setReadPosition(
    { workspaceId, conversationId }: ConversationKey,
    userId: string,
    readPosition: number,
  ): Promise<void> {
    const readStates = getCollection(this.dependencies.firestore, getReadStatesPath(workspaceId, userId));
    await readStates.doc(conversationId).set({ id: conversationId, readPosition });
  }

  async readMessage(key: ConversationKey, messageId: string): Promise<Message> {
    return requireData(await getCollection(this.dependencies.firestore, getMessagesPath(key)).doc(messageId).get());
  }

  /** Oldest first. */
  async listMessages(key: ConversationKey): Promise<Message[]> {
    const snapshot = await getCollection(this.dependencies.firestore, getMessagesPath(key)).orderBy('createdAt').get();
    return snapshot.docs.map((document) => document.data());
  }
}
