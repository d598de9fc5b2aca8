// ─── createFunctions ─────────────────────────────────────────────────────────
// Builds every deployed function from the dependencies that an entry point supplies.

import { mapValues } from 'es-toolkit';
import { onDocumentDeleted, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { createCallableInvoker } from './access/callableInvoker';
import { handleUserUpdate } from './auth/userTrigger';
import { createNotificationEndpoint } from './billing/storeNotifications';
import { callableHandlers } from './callableHandlers';
import { handleCallChange } from './calls/callTrigger';
import { removeFormerMemberConnection, removeRevokedConnections } from './calls/removeLostConnections';
import { createHttpsCallable } from './common/callable';
import { decodeSnapshot } from './common/decodeSnapshot';
import type { Dependencies } from './common/dependencies';
import { decodeMessageChange } from './messages/messageChange';
import { handleMessageChange } from './messageTrigger';
import { finalizeCallNotes, refreshNotesCard } from './notes/notesCard';
import { removeLostNotifications } from './notifications/removeLostNotifications';
import { scheduledHandlers } from './scheduledHandlers';
import { createSsoCallback } from './sso/ssoCallback';
import { applySsoPolicy } from './sso/ssoPolicy';
import { handleTaskChange } from './tasks/taskTrigger';
import { handleMemberStatusChange } from './workspaces/memberStatusTrigger';

export function createFunctions(dependencies: Dependencies): Record<string, unknown> {
  const invokeCallable = createCallableInvoker(callableHandlers, dependencies);
  return {
    ...mapValues(callableHandlers, (_handler, name) => createHttpsCallable(invokeCallable, name)),
    ...mapValues(scheduledHandlers, ({ intervalMinutes, runHandler }) =>
      onSchedule({ schedule: `every ${intervalMinutes} minutes`, timeoutSeconds: 540 }, () => runHandler(dependencies)),
    ),
    processUserUpdate: onDocumentUpdated({ document: 'users/{userId}', retry: true }, ({ params }) =>
      handleUserUpdate(dependencies, params.userId),
    ),
    processGrantsWrite: onDocumentWritten({ document: 'sessionGrants/{userId}', retry: true }, ({ params }) =>
      removeRevokedConnections(dependencies, params.userId),
    ),
    processCallWrite: onDocumentWritten(
      { document: 'workspaces/{workspaceId}/conversations/{conversationId}/calls/{callId}', retry: true },
      ({ data }) =>
        Promise.all([
          handleCallChange(dependencies, decodeSnapshot(data?.before), decodeSnapshot(data?.after)),
          finalizeCallNotes(dependencies, decodeSnapshot(data?.after)),
        ]),
    ),
    processTaskWrite: onDocumentWritten(
      { document: 'workspaces/{workspaceId}/tasks/{taskId}', retry: true },
      ({ data }) => handleTaskChange(dependencies, decodeSnapshot(data?.before), decodeSnapshot(data?.after)),
    ),
    receiveAppStoreNotification: createNotificationEndpoint(dependencies, 'appStore'),
    receiveGooglePlayNotification: createNotificationEndpoint(dependencies, 'googlePlay'),
    handleSsoCallback: createSsoCallback(dependencies),
    processSsoConnectionUpdate: onDocumentUpdated(
      { document: 'ssoConnections/{workspaceId}', retry: true, timeoutSeconds: 540 },
      async ({ params, data }) => {
        if (data?.before.get('active.revision') !== data?.after.get('active.revision'))
          await applySsoPolicy(dependencies, params.workspaceId);
      },
    ),
    processMemberUpdate: onDocumentUpdated(
      { document: 'workspaces/{workspaceId}/members/{userId}', retry: true },
      async ({ params, data }) => {
        if (data?.before.get('status') !== data?.after.get('status'))
          await handleMemberStatusChange(dependencies, params);
      },
    ),
    processNoteSectionWrite: onDocumentWritten(
      {
        document: 'workspaces/{workspaceId}/conversations/{conversationId}/meetingNotes/{callId}/noteSections/{userId}',
        retry: true,
      },
      ({ params }) => refreshNotesCard(dependencies, params),
    ),
    processMembershipDeletion: onDocumentDeleted(
      { document: 'workspaces/{workspaceId}/members/{userId}/conversationMemberships/{conversationId}', retry: true },
      ({ params }) =>
        Promise.all([
          removeLostNotifications(dependencies, params),
          removeFormerMemberConnection(dependencies, params),
        ]),
    ),
    processMessageWrite: onDocumentWritten(
      // Decoding the images of link previews needs more than the default memory.
      {
        document: 'workspaces/{workspaceId}/conversations/{conversationId}/messages/{messageId}',
        retry: true,
        memory: '1GiB',
      },
      async ({ params, data }) => {
        const change = decodeMessageChange(params, data);
        if (change) await handleMessageChange(dependencies, change);
      },
    ),
  };
}
