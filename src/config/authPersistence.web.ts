// ─── authPersistence.web ─────────────────────────────────────────────────────
// Auth's session persistence in a browser.

import { indexedDBLocalPersistence, type Persistence } from 'firebase/auth';

export const authPersistence: Persistence = indexedDBLocalPersistence;
