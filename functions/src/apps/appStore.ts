// ─── appStore ────────────────────────────────────────────────────────────────
// An app's settings, secrets and record of use. Its name and picture are in its member document, which has the same id.

import { error as logError } from 'firebase-functions/logger';
import { timingSafeEqual } from 'node:crypto';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import QuickLRU from 'quick-lru';
import type { AppCommand, AppEventType, AppFailure, AppKey } from '@domain/apps/app';
import type { CollectionPath, Stored } from '@domain/common/documents';
import { MINUTE_MS } from '@domain/common/durations';
import { getConversationsPath, type Conversation } from '@domain/conversations/conversation';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { getMemberReference } from '../access/members';
import type { Actor, CallContext } from '../common/callable';
import { getCollection } from '../common/collections';
import { generateCode, hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';

const SECRET_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const SECRET_LENGTH = 32;
const MAX_FAILURE_COUNT = 10;
/** A use, and each kind of failure, is written at most once in this time. */
const RECORDING_INTERVAL_MS = MINUTE_MS;

export interface StoredApp {
  id: string;
  workspaceId: string;
  /** Null together with `encryptedSigningSecret`. */
  tokenHash: string | null;
  encryptedSigningSecret: string | null;
  /** Absent until the first token. */
  tokenIssuedAt?: number;
  /** By conversation id. */
  webhookHashes: Record<string, string>;
  eventUrl: string | null;
  eventTypes: AppEventType[];
  commands: AppCommand[];
  lastUsedAt: number | null;
  recentFailures: AppFailure[];
}

/** The caller is the app. */
export type AppContext = CallContext<Actor> & { app: StoredApp };

export function getAppsPath(workspaceId: string): CollectionPath<StoredApp> {
  return `${WORKSPACES_PATH}/${workspaceId}/apps`;
}

export function getAppReference(firestore: Firestore, key: AppKey): DocumentReference<StoredApp, Stored<StoredApp>> {
  return getCollection(firestore, getAppsPath(key.workspaceId)).doc(key.appId);
}

export function getAppChannelsQuery(firestore: Firestore, key: AppKey): Query<Conversation, Stored<Conversation>> {
  return getCollection(firestore, getConversationsPath(key.workspaceId))
    .where('memberIds', 'array-contains', key.appId)
    .where('type', '==', 'channel');
}

/** Any admin can issue a token, so it does not read the messages in the app's DMs before it existed. */
export function isHiddenFromToken({ app }: AppContext, { type }: Conversation, createdAt: number): boolean {
  return type === 'dm' && createdAt < (app.tokenIssuedAt ?? 0);
}

/** Null for an app that does not exist or is deleted. */
export async function loadAppContext(dependencies: Dependencies, key: AppKey): Promise<AppContext | null> {
  const { firestore } = dependencies;
  const [appSnapshot, memberSnapshot] = await Promise.all([
    getAppReference(firestore, key).get(),
    getMemberReference(firestore, { workspaceId: key.workspaceId, userId: key.appId }).get(),
  ]);
  const [app, member] = [appSnapshot.data(), memberSnapshot.data()];
  if (!app || member?.status !== 'active') return null;
  return { ...dependencies, app, caller: { type: 'app', userId: app.id, member } };
}

export function generateSecret(): string {
  return generateCode(SECRET_ALPHABET, SECRET_LENGTH);
}

export function matchesSecret(secret: string, secretHash: string | null | undefined): boolean {
  return typeof secretHash === 'string' && timingSafeEqual(Buffer.from(hashText(secret)), Buffer.from(secretHash));
}

const recordingTimes = new QuickLRU<string, number>({ maxSize: 10_000 });

async function updateRecord(
  { firestore, clock, app }: AppContext,
  subject: string,
  getChanges: (storedApp: StoredApp, time: number) => Partial<StoredApp>,
): Promise<void> {
  const time = clock.getTime();
  const recordingKey = `${app.id}:${subject}`;
  if (time - (recordingTimes.get(recordingKey) ?? 0) < RECORDING_INTERVAL_MS) return;
  recordingTimes.set(recordingKey, time);
  const reference = getAppReference(firestore, { workspaceId: app.workspaceId, appId: app.id });
  await firestore
    .runTransaction(async (transaction) => {
      const storedApp = (await transaction.get(reference)).data();
      if (storedApp) transaction.set(reference, { ...storedApp, ...getChanges(storedApp, time) });
    })
    // The request has had its effect, and an error would make its sender repeat it.
    .catch((error: unknown) => logError(`Cannot record ${subject} of appId ${app.id}`, error));
}

export function recordUse(context: AppContext): Promise<void> {
  return updateRecord(context, 'use', (_storedApp, time) => ({ lastUsedAt: time }));
}

/** Stores nothing of the request's content. */
export function recordFailure(context: AppContext, source: string, errorName: string): Promise<void> {
  return updateRecord(context, `${source}:${errorName}`, ({ recentFailures }, time) => ({
    recentFailures: [{ time, source, errorName }, ...recentFailures].slice(0, MAX_FAILURE_COUNT),
  }));
}
