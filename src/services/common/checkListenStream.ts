// ─── checkListenStream ───────────────────────────────────────────────────────
// Makes one round trip on the stream that carries all Firestore listeners.

import type { FirebaseClient } from '@/config/firebaseClient';
import { doc, getDocFromServer } from '@/config/firebaseSdk';
import { isConnectionError } from './normalizeError';
import { runRequest } from './requests';

/** The rules deny this path. A denial is also a response, and costs no read. */
const PROBE_PATH = 'connectionProbes/probe';

export async function checkListenStream(firebase: FirebaseClient): Promise<void> {
  try {
    await runRequest(() => getDocFromServer(doc(firebase.firestore, PROBE_PATH)));
  } catch (error) {
    if (isConnectionError(error)) throw error;
  }
}
