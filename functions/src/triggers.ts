// ─── triggers ────────────────────────────────────────────────────────────────
// The Firestore triggers by function name. Each is a deployed function, so a collection has at most one.

import { getDocumentConverter, type Identified } from '@domain/common/documents';
import { SECOND_MS } from '@domain/common/durations';
import type { Decision } from '@domain/decisions/decision';
import type { Task } from '@domain/tasks/task';
import { handleUserUpdate } from './auth/userTrigger';
import { handleCallChange } from './calls/callTrigger';
import { removeFormerMemberConnection, removeRevokedConnections } from './calls/removeLostConnections';
import { defineTrigger, type EventSnapshot, type Trigger } from './common/trigger';
import { handleMessageWrite } from './derivedData/messageTrigger';
import { claimImportedPeople } from './imports/claimJob';
import { jobDefinitions } from './jobDefinitions';
import { JOB_LEASE_MS, MAX_JOB_RUN_DURATION_MS, runJob } from './jobs/runJob';
import { createDeferredEventJob } from './migrations/deferredEvents';
import { isMigrated, MIGRATION_JOB_ID } from './migrations/migrationJob';
import { finalizeCallNotes, handleNotesChange } from './notes/postNotes';
import { copyPollVote } from './polls/polls';
import { enqueueMentionReindex } from './search/mentionReindexJob';
import { updateRecordEntry } from './search/recordIndex';
import { applySsoPolicy } from './sso/ssoPolicy';
import { handleTaskChange } from './tasks/taskTrigger';
import { removeAllLostPreviews, removeLostPreviews } from './workspaces/lostAccess';
import { handleMemberStatusChange } from './workspaces/memberStatusTrigger';

/** Returns null when the document does not exist. */
function decodeSnapshot<Model extends Identified>(snapshot: EventSnapshot | undefined): Model | null {
  const data = snapshot?.data();
  return snapshot && data ? getDocumentConverter<Model>().fromFirestore({ id: snapshot.id, data: () => data }) : null;
}

export const triggers: Record<string, Trigger> = {
  processJobWrite: defineTrigger({
    document: 'jobs/{jobId}',
    eventType: 'write',
    watchedField: 'queuedAt',
    isActiveDuringMigration: true,
    hasSecrets: true,
    concurrency: 4,
    maxInstances: 20,
    memory: '1GiB',
    timeoutSeconds: (MAX_JOB_RUN_DURATION_MS + JOB_LEASE_MS) / SECOND_MS,
    handleChange: async (dependencies, { params: { jobId } }) => {
      // Any other job remains due, and the schedule queues it again.
      if (jobId === MIGRATION_JOB_ID || (await isMigrated(dependencies.firestore)))
        await runJob(dependencies, [...jobDefinitions, createDeferredEventJob(triggers)], jobId);
    },
  }),
  processUserUpdate: defineTrigger({
    document: 'users/{userId}',
    // An SSO sign-in creates an account that is a verified member already.
    eventType: 'write',
    hasSecrets: false,
    handleChange: async (dependencies, { params, before, after }) => {
      if (before?.exists && after?.exists) await handleUserUpdate(dependencies, params.userId);
      await claimImportedPeople(dependencies, params.userId);
    },
  }),
  processGrantsWrite: defineTrigger({
    document: 'sessionGrants/{userId}',
    eventType: 'write',
    hasSecrets: false,
    handleChange: (dependencies, { params }) => removeRevokedConnections(dependencies, params.userId),
  }),
  processSsoConnectionUpdate: defineTrigger({
    document: 'ssoConnections/{workspaceId}',
    eventType: 'update',
    watchedField: 'active.revision',
    hasSecrets: false,
    timeoutSeconds: 540,
    handleChange: (dependencies, { params }) => applySsoPolicy(dependencies, params.workspaceId),
  }),
  processMemberUpdate: defineTrigger({
    document: 'workspaces/{workspaceId}/members/{userId}',
    eventType: 'update',
    hasSecrets: false,
    handleChange: async (dependencies, { params, before, after }) => {
      if (before?.get('displayName') !== after?.get('displayName')) await enqueueMentionReindex(dependencies, params);
      if (before?.get('status') !== after?.get('status')) await handleMemberStatusChange(dependencies, params);
      if (after?.get('role') === 'guest' && before?.get('role') !== 'guest')
        await removeAllLostPreviews(dependencies, params);
    },
  }),
  processMembershipDeletion: defineTrigger({
    document: 'workspaces/{workspaceId}/members/{userId}/conversationMemberships/{conversationId}',
    eventType: 'delete',
    hasSecrets: false,
    handleChange: (dependencies, { params }) =>
      Promise.all([removeLostPreviews(dependencies, params), removeFormerMemberConnection(dependencies, params)]),
  }),
  processTaskWrite: defineTrigger({
    document: 'workspaces/{workspaceId}/tasks/{taskId}',
    eventType: 'write',
    hasSecrets: true,
    handleChange: (dependencies, { before, after }) =>
      Promise.all([
        handleTaskChange(dependencies, decodeSnapshot(before), decodeSnapshot(after)),
        updateRecordEntry(dependencies.firestore, decodeSnapshot<Task>(after) ?? decodeSnapshot<Task>(before)),
      ]),
  }),
  processDecisionWrite: defineTrigger({
    document: 'workspaces/{workspaceId}/decisions/{decisionId}',
    eventType: 'write',
    hasSecrets: false,
    handleChange: ({ firestore }, { before, after }) =>
      updateRecordEntry(firestore, decodeSnapshot<Decision>(after) ?? decodeSnapshot<Decision>(before)),
  }),
  processMessageWrite: defineTrigger({
    document: 'workspaces/{workspaceId}/conversations/{conversationId}/messages/{messageId}',
    eventType: 'write',
    // Every write sets it, except a migration's.
    watchedField: 'updatedAt',
    hasSecrets: true,
    maxInstances: 20,
    // For decoding the images of link previews.
    memory: '1GiB',
    handleChange: (dependencies, { params, before, after }) =>
      handleMessageWrite(dependencies, params, decodeSnapshot(before), decodeSnapshot(after)),
  }),
  processPollVoteWrite: defineTrigger({
    document: 'workspaces/{workspaceId}/conversations/{conversationId}/messages/{messageId}/pollVotes/{userId}',
    eventType: 'write',
    hasSecrets: false,
    handleChange: (dependencies, { params }) => copyPollVote(dependencies, params),
  }),
  processCallWrite: defineTrigger({
    document: 'workspaces/{workspaceId}/conversations/{conversationId}/calls/{callId}',
    eventType: 'write',
    hasSecrets: true,
    handleChange: (dependencies, { before, after }) =>
      Promise.all([
        handleCallChange(dependencies, decodeSnapshot(before), decodeSnapshot(after)),
        finalizeCallNotes(dependencies, decodeSnapshot(after)),
      ]),
  }),
  processNoteSectionWrite: defineTrigger({
    document: 'workspaces/{workspaceId}/conversations/{conversationId}/meetingNotes/{callId}/noteSections/{userId}',
    eventType: 'write',
    // Every write increases it, except a migration's.
    watchedField: 'revision',
    hasSecrets: false,
    handleChange: (dependencies, { params: { userId, ...key } }) =>
      handleNotesChange(dependencies, key, { sourceId: userId, userId }),
  }),
};
