// ─── userSession ─────────────────────────────────────────────────────────────
// The services and local data of the signed-in user. Nothing here outlives a sign-out.

import { QueryClient } from '@tanstack/react-query';
import type { FirebaseClient } from '@/config/firebaseClient';
import type { AppServices } from '../appServices';
import { callStore } from '../calls/callStore';
import { connectivityStore, subscribeToReconnection } from '../common/connectivity';
import { LiveQueryRegistry } from '../common/liveQueries';
import { callFunction, runRequest } from '../common/requests';
import { subscribeToExternalStorageChanges } from '../common/storageEvents';
import { UserStorage } from '../common/userStorage';
import { sendFileRange } from '../media/localFiles';
import type { MediaStore } from '../media/mediaStore';
import { createPresignedMediaStore } from '../media/presignedMediaStore';
import { StagedFileStore } from '../media/uploads/stagedFiles';
import { uploadPersistence } from '../media/uploads/uploadPersistence';
import { UploadQueue } from '../media/uploads/uploadQueue';
import { DraftStore } from '../messages/draftStore';
import { HistoryRegistry } from '../messages/historyRegistry';
import { createMessageReader, createMessageWriter } from '../messages/messageStore';
import { QUEUE_KEY_PREFIX, SendQueue } from '../messages/sendQueue';
import { NoteDraftStore } from '../notes/noteDraftStore';
import { EmojiPreferences } from '../reactions/emojiPreferences';
import { PendingReactions } from '../reactions/pendingReactions';

export interface SessionIdentity {
  userId: string;
  sessionId: string;
}

export interface UserSession extends SessionIdentity {
  drafts: DraftStore;
  emojiPreferences: EmojiPreferences;
  firebase: FirebaseClient;
  histories: HistoryRegistry;
  liveQueries: LiveQueryRegistry;
  mediaStore: MediaStore;
  noteDrafts: NoteDraftStore;
  pendingReactions: PendingReactions;
  /** Every query key starts with a workspace id or ACCOUNT_SCOPE. */
  queryClient: QueryClient;
  sendQueue: SendQueue;
  stagedFiles: StagedFileStore;
  storage: UserStorage;
  uploadQueue: UploadQueue;
  /** Resumes loads and sends at once. The SDK alone waits out a backoff of up to a minute. */
  restartConnection: () => void;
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

export function createUserSession({ firebase, crashReporter }: AppServices, identity: SessionIdentity): UserSession {
  const storage = new UserStorage(identity.userId);
  const queryClient = createQueryClient();
  const liveQueries = new LiveQueryRegistry(firebase, queryClient, storage);
  const emojiPreferences = new EmojiPreferences(storage);
  emojiPreferences.loadPreferences().catch(crashReporter.reportError);
  const histories = new HistoryRegistry((key) => createMessageReader(firebase, key), storage);
  const drafts = new DraftStore(storage);
  const noteDrafts = new NoteDraftStore(storage, async () =>
    (await runRequest(() => import('../notes/noteWriter'))).createNoteWriter(firebase, identity.userId),
  );
  noteDrafts.restoreDrafts().catch(crashReporter.reportError);
  const writer = createMessageWriter(firebase);
  const isOnline = (): boolean => connectivityStore.getState().isOnline;
  const sendQueue = new SendQueue({
    storage,
    writer,
    isOnline,
    onAcknowledged: (message) => histories.getHistory(message).replica.addProvisionalMessage(message),
  });
  const mediaStore = createPresignedMediaStore({
    callFunction: (name, input) => callFunction(firebase, name, input),
    sendPart: sendFileRange,
  });
  const uploadQueue = new UploadQueue({
    mediaStore,
    persistence: uploadPersistence,
    storage,
    isOnline,
    sendMessage: (message) => sendQueue.enqueueMessage(message),
  });

  const restartConnection = (): void => {
    writer
      .restartConnection()
      .then(() => {
        histories.retryFailedLoads();
        uploadQueue.startTransfers();
        void noteDrafts.saveDrafts();
        return sendQueue.flushEntries();
      })
      .catch(crashReporter.reportError);
  };
  const unsubscribeFromReconnection = subscribeToReconnection(restartConnection);
  const unsubscribeFromStorage = subscribeToExternalStorageChanges((key) => {
    if (key.includes(`:${QUEUE_KEY_PREFIX}`)) sendQueue.reloadEntries().catch(crashReporter.reportError);
  });
  Promise.all([drafts.loadDrafts(), sendQueue.reloadEntries(), uploadQueue.restoreEntries()]).catch(
    crashReporter.reportError,
  );

  const dispose = (): void => {
    callStore.getState().controls?.hangUp();
    unsubscribeFromReconnection();
    unsubscribeFromStorage();
    noteDrafts.dispose();
    sendQueue.dispose();
    uploadQueue.dispose();
    histories.disposeHistories();
    liveQueries.dispose();
    storage.close();
  };
  return {
    ...identity,
    drafts,
    emojiPreferences,
    firebase,
    histories,
    liveQueries,
    mediaStore,
    noteDrafts,
    pendingReactions: new PendingReactions((request) => callFunction(firebase, 'setReaction', request)),
    queryClient,
    sendQueue,
    stagedFiles: new StagedFileStore(),
    storage,
    uploadQueue,
    restartConnection,
    dispose,
  };
}
