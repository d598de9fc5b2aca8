// ─── soakClient ──────────────────────────────────────────────────────────────
// One run of the app on a device: its real outbox, cache and timeline on the real Firestore SDK.

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, initializeFirestore } from 'firebase/firestore';
import { createFirestoreSettings } from '@/config/firestoreSettings';
import { UserStorage } from '@/services/common/userStorage';
import { HistoryRegistry } from '@/services/messages/historyRegistry';
import { createMessageReader, createMessageWriter } from '@/services/messages/messageStore';
import { Outbox } from '@/services/outbox/outbox';
import { DEMO_PROJECT_ID } from '@dev/stackAddresses';
import { createMemoryPlatform } from '../support/memoryOutbox';

export async function startClient({ account: { userId, sessionId }, key, proxy }) {
  const app = initializeApp({ projectId: DEMO_PROJECT_ID }, randomUUID());
  const firebase = { firestore: initializeFirestore(app, createFirestoreSettings()) };
  connectFirestoreEmulator(firebase.firestore, proxy.host, proxy.port, { mockUserToken: { sub: userId, sessionId } });

  const storage = new UserStorage(userId);
  const histories = new HistoryRegistry(() => createMessageReader(firebase, key), storage);
  const history = histories.getHistory(key);
  const writer = createMessageWriter(firebase, userId);
  const outbox = new Outbox({
    platform: createMemoryPlatform(),
    reportError: (error) => {
      throw error;
    },
    storage,
    writer,
    isOnline: () => true,
    onAcknowledged: (message) => history.replica.addProvisionalMessage(message),
  });
  history.retainListener();
  await Promise.all([history.restoration, outbox.restoreState()]);
  const timeline = history.getTimeline(null);
  timeline.retainView();
  void timeline.moveToTarget({ type: 'newest' });

  const abortController = new AbortController();
  return {
    termination: once(abortController.signal, 'abort'),
    firebase,
    outbox,
    writer,
    replica: history.replica,
    timeline,
    retryFailedLoads: () => histories.resumeRequests(),
    /** Ends the run at once, as when the system kills the app. */
    stop: () => {
      abortController.abort();
      storage.close();
      outbox.dispose();
      histories.dispose();
      return deleteApp(app);
    },
  };
}
