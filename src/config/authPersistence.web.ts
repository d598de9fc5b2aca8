// ─── authPersistence.web ─────────────────────────────────────────────────────
// Where Auth keeps the session in a browser.

import { indexedDBLocalPersistence, type Persistence } from 'firebase/auth';

export const authPersistence: Persistence = indexedDBLocalPersistence;
