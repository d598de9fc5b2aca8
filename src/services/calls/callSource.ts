// ─── callSource ──────────────────────────────────────────────────────────────
// The live document of one call, in progress or finished.

import { getCallsPath, type Call, type CallKey } from '@domain/calls/call';
import { getDocumentReference, subscribeToDocument } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

export function createCallSource(key: CallKey): LiveSource<Call | null> {
  return {
    key: [key.workspaceId, 'call', key.conversationId, key.callId],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getCallsPath(key), key.callId), observer),
  };
}
