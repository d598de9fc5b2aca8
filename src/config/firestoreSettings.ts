// ─── firestoreSettings ───────────────────────────────────────────────────────
// The Firestore client's settings.

import type { FirestoreSettings } from 'firebase/firestore';
import { memoryEagerGarbageCollector, memoryLocalCache } from './firebaseSdk';

/** The SDK's default cache keeps 40 MB of documents that no listener needs, and merges them into later results. */
export function createFirestoreSettings(): FirestoreSettings {
  return { localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }) };
}
