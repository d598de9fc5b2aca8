// ─── authPersistence.web ─────────────────────────────────────────────────────
// Auth's session persistence in a browser.

import type { Persistence } from 'firebase/auth';
import { getFirebaseSdk } from './firebaseSdk';

export function getAuthPersistence(): Persistence {
  return getFirebaseSdk().indexedDBLocalPersistence;
}
