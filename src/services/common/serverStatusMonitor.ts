// ─── serverStatusMonitor ─────────────────────────────────────────────────────
// Follows the server's status document, and keeps the app offline while the two are incompatible.

import {
  FORMAT_1_STATUS,
  getCompatibilityError,
  SERVER_STATUS_ID,
  SYSTEM_PATH,
  type ServerStatus,
} from '@domain/common/serverStatus';
import { getDocumentReference, subscribeToDocument } from './collections';
import { setCompatibilityError } from './connectivity';
import { ACCOUNT_SCOPE, type LiveSource } from './liveQueries';

export const serverStatusSource: LiveSource<ServerStatus | null> = {
  key: [ACCOUNT_SCOPE, 'serverStatus'],
  isPersistent: false,
  subscribe: (firebase, observer) => {
    const unsubscribe = subscribeToDocument(getDocumentReference(firebase, SYSTEM_PATH, SERVER_STATUS_ID), {
      ...observer,
      onData: (status) => {
        setCompatibilityError(getCompatibilityError(status ?? FORMAT_1_STATUS));
        observer.onData(status);
      },
    });
    return () => {
      unsubscribe();
      // Without the listener, nothing would report the end of a migration.
      setCompatibilityError(null);
    };
  },
};
