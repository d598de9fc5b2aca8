// ─── soakClient ──────────────────────────────────────────────────────────────
// One run of the app on a device: its real send queue, cache and timeline on the real Firestore SDK.

import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, initializeFirestore } from 'firebase/firestore';
import { createFirestoreSettings } from '@/config/firestoreSettings';
import { UserStorage } from '@/services/common/userStorage';
import { HistoryRegistry } from '@/services/messages/historyRegistry';
import { createMessageReader, createMessageWriter } from '@/services/messages/messageStore';
import { SendQueue } from '@/services/messages/sendQueue';
import { DEMO_PROJECT_ID } from '@dev/stackAddresses';

export async function startClient({ account: { userId, sessionId }, key, proxy }) {
  const app = initializeApp({ projectId: DEMO_PROJECT_ID }, randomUUID());
  const firebase = { firestore: initializeFirestore(app, createFirestoreSettings()) };
  connectFirestoreEmulator(firebase.firestore, proxy.host, proxy.port, { mockUserToken: { sub: userId, sessionId } });

  const storage = new UserStorage(userId);
  const histories = new HistoryRegistry(() => createMessageReader(firebase, key), storage);
  const history = histories.getHistory(key);
  const writer = createMessageWriter(firebase);
  const queue = new SendQueue({
    storage,
    writer,
    isOnline: () => true,
    onAcknowledged: (message) => history.replica.addProvisionalMessage(message),
  });
  history.retainListener();
  await Promise.all([history.restoration, queue.reloadEntries()]);
  const timeline = history.getTimeline(null);
  timeline.retainView();
  void timeline.moveToTarget({ type: 'newest' });

  return {
    firebase,
    queue,
    replica: history.replica,
    timeline,
    retryFailedLoads: () => histories.resumeRequests(),
    /** Ends the run at once, as when the system kills the app. */
    stop: () => {
      storage.close();
      queue.dispose();
      histories.dispose();
      return deleteApp(app);
    },
  };
}
