// ─── userSession ─────────────────────────────────────────────────────────────
// Composes the services of the signed-in user, and runs their lifecycle. Nothing here outlives a sign-out.

import { QueryClient } from '@tanstack/react-query';
import { difference, uniq } from 'es-toolkit';
import type { FirebaseClient } from '@/config/firebaseClient';
import { withFirebaseSdk } from '@/config/firebaseSdk';
import type { AppServices } from '../appServices';
import { fetchUser } from '../auth/account';
import { verifyReceipt } from '../billing/billingService';
import { CallController } from '../calls/callController';
import { createCallServer } from '../calls/callServer';
import { commitWrite } from '../common/commitWrite';
import { connectivityStore, subscribeToReconnection } from '../common/connectivity';
import { ACCOUNT_SCOPE, LiveQueryRegistry } from '../common/liveQueries';
import { callFunction, runRequest } from '../common/requests';
import { serverStatusSource } from '../common/serverStatusMonitor';
import { UserStorage } from '../common/userStorage';
import { sendFileRange } from '../media/localFiles';
import type { MediaStore } from '../media/mediaStore';
import { createPresignedMediaStore } from '../media/presignedMediaStore';
import { StagedFileStore } from '../media/uploads/stagedFiles';
import { DraftStore } from '../messages/draftStore';
import { UnsavedEditStore } from '../messages/unsavedEditStore';
import { HistoryRegistry } from '../messages/historyRegistry';
import { createMessageReader, createMessageWriter } from '../messages/messageStore';
import { NoteDraftStore } from '../notes/noteDraftStore';
import { Outbox } from '../outbox/outbox';
import { outboxPlatform } from '../outbox/outboxPlatform';
import { EmojiPreferences } from '../reactions/emojiPreferences';
import { PendingReactions } from '../reactions/pendingReactions';
import { writeSavedMessage } from '../saved/savedMessageStore';
import type { SessionPart } from './sessionPart';

export interface SessionIdentity {
  userId: string;
  sessionId: string;
}

export interface UserSession extends SessionIdentity {
  calls: CallController;
  drafts: DraftStore;
  unsavedEdits: UnsavedEditStore;
  emojiPreferences: EmojiPreferences;
  firebase: FirebaseClient;
  histories: HistoryRegistry;
  liveQueries: LiveQueryRegistry;
  mediaStore: MediaStore;
  noteDrafts: NoteDraftStore;
  outbox: Outbox;
  pendingReactions: PendingReactions;
  /** Every query key starts with a workspace id or ACCOUNT_SCOPE. */
  queryClient: QueryClient;
  /** Resolves once every part has read its values from the device. */
  restoration: Promise<unknown>;
  stagedFiles: StagedFileStore;
  storage: UserStorage;
  /** Resumes loads and sends at once. The SDK alone waits for a backoff of up to a minute. */
  restartConnection: () => Promise<void>;
  /** Removes the local data of the workspaces that are not in `grantedIds`. */
  clearLostWorkspaces: (grantedIds: string[]) => Promise<void>;
  dispose: () => void;
}

export function createQueryClient(): QueryClient {
  // runRequest reports a missing connection itself; react-query would pause silently instead.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}

export function createUserSession(
  { firebase, crashReporter, createCallTransport, storeBinding }: AppServices,
  identity: SessionIdentity,
): UserSession {
  const storage = new UserStorage(identity.userId, crashReporter.reportError);
  const queryClient = createQueryClient();
  const liveQueries = new LiveQueryRegistry(firebase, storage);
  liveQueries.retainSource(serverStatusSource);
  const emojiPreferences = new EmojiPreferences(storage);
  const histories = new HistoryRegistry((key) => createMessageReader(firebase, key), storage);
  const calls = new CallController(storage, createCallServer(firebase), async () =>
    (await import('../calls/deviceSessionFactory')).createDeviceSessionFactory(identity.userId, createCallTransport),
  );
  const drafts = new DraftStore(storage);
  const unsavedEdits = new UnsavedEditStore(storage);
  const noteDrafts = new NoteDraftStore(storage, async () =>
    (await runRequest(() => import('../notes/noteWriter'))).createNoteWriter(firebase, identity.userId),
  );
  const writer = createMessageWriter(firebase, identity.userId);
  const mediaStore = createPresignedMediaStore({
    callFunction: (name, input) => callFunction(firebase, name, input),
    sendPart: sendFileRange,
  });
  const outbox = new Outbox({
    storage,
    platform: outboxPlatform,
    writer,
    mediaStore,
    commitWrite: (write) => commitWrite(firebase, write).then(() => liveQueries.applyCommittedWrite(write)),
    writeSavedMessage: (savedMessage, isRemoved) =>
      withFirebaseSdk(() => writeSavedMessage(firebase, savedMessage, isRemoved)),
    submitReceipt: (workspaceId, receipt) => verifyReceipt(firebase, storeBinding, workspaceId, receipt),
    isOnline: () => connectivityStore.getState().isOnline,
    onAcknowledged: (message) => histories.getHistory(message).replica.addProvisionalMessage(message),
    reportError: crashReporter.reportError,
  });

  const parts: SessionPart[] = [
    calls,
    drafts,
    unsavedEdits,
    emojiPreferences,
    liveQueries,
    noteDrafts,
    histories,
    outbox,
  ];
  const runOnParts = (runStep: (part: SessionPart) => Promise<void> | void): Promise<unknown> =>
    Promise.all(parts.map(async (part) => runStep(part)));
  const restoration = runOnParts((part) => part.restoreState?.()).catch(crashReporter.reportError);

  const resumeRequests = (): void =>
    void runOnParts((part) => part.resumeRequests?.()).catch(crashReporter.reportError);
  const restartConnection = (): Promise<void> =>
    writer.restartConnection().then(resumeRequests, crashReporter.reportError);
  const unsubscribeFromReconnection = subscribeToReconnection(() => void restartConnection());

  let previousGrantedIds: string[] = [];
  const clearLostWorkspaces = async (grantedIds: string[]): Promise<void> => {
    const queries = queryClient.getQueryCache().getAll();
    const keys = [...queries.map(({ queryKey }) => queryKey), ...liveQueries.results.listKeys()];
    const scopes = [...previousGrantedIds, ...keys.map(([scope]) => String(scope))];
    previousGrantedIds = grantedIds;
    scopes.push(...(await storage.listCacheKeys()).flatMap((cacheKey) => cacheKey.split(':', 1)));
    for (const workspaceId of difference(uniq(scopes), [ACCOUNT_SCOPE, ...grantedIds])) {
      await runOnParts((part) => (part.listUnsentWorkspaceIds ? undefined : part.clearWorkspace?.(workspaceId)));
      queryClient.removeQueries({ queryKey: [workspaceId] });
      await storage.clearCache((cacheKey) => cacheKey.startsWith(`${workspaceId}:`));
    }

    await restoration;
    const unsentIds = difference(uniq(parts.flatMap((part) => part.listUnsentWorkspaceIds?.() ?? [])), grantedIds);
    if (unsentIds.length === 0) return;
    // A member whose workspace has switched to SSO loses the grant but not the membership, and keeps unsent work.
    const user = await fetchUser(firebase, identity.userId);
    for (const workspaceId of difference(unsentIds, user?.workspaceIds ?? []))
      await runOnParts((part) => part.clearWorkspace?.(workspaceId));
  };

  const dispose = (): void => {
    unsubscribeFromReconnection();
    for (const part of parts) part.dispose?.();
    storage.close();
  };
  return {
    ...identity,
    calls,
    drafts,
    unsavedEdits,
    emojiPreferences,
    firebase,
    histories,
    liveQueries,
    mediaStore,
    noteDrafts,
    outbox,
    pendingReactions: new PendingReactions((request) => callFunction(firebase, 'setReaction', request)),
    queryClient,
    restoration,
    stagedFiles: new StagedFileStore(outbox, identity.userId),
    storage,
    restartConnection,
    clearLostWorkspaces,
    dispose,
  };
}
