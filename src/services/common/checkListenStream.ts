// ─── checkListenStream ───────────────────────────────────────────────────────
// Makes one round trip on the stream that carries all Firestore listeners.

import { doc, getDocFromServer } from 'firebase/firestore';
import type { FirebaseClient } from '@/config/firebaseClient';
import { isConnectionError } from './normalizeError';
import { runRequest } from './requests';

/** The rules deny this path. A denial is also a response, and costs no read. */
const PROBE_PATH = 'connectionProbes/probe';

export async function checkListenStream({ firestore }: FirebaseClient): Promise<void> {
  try {
    await runRequest(() => getDocFromServer(doc(firestore, PROBE_PATH)));
  } catch (error) {
    if (isConnectionError(error)) throw error;
  }
}
