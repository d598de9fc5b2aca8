// ─── decisionSources ─────────────────────────────────────────────────────────
// Live decisions. None is cached on the device, since a statement can be deleted with its source.

import type { QueryConstraint } from 'firebase/firestore';
import type { CallKey } from '@domain/calls/call';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getDecisionsPath, type Decision, type DecisionKey } from '@domain/decisions/decision';
import { limit, orderBy, query, where } from '@/config/firebaseSdk';
import { getCollection, getDocumentReference, subscribeToDocument, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

function createDecisionListSource(
  { workspaceId, conversationId }: ConversationKey,
  keyPart: string,
  constraints: QueryConstraint[],
): LiveSource<Decision[]> {
  return {
    key: [workspaceId, 'decisions', conversationId, keyPart],
    isPersistent: false,
    subscribe: (firebase, observer) => {
      const decisions = getCollection(firebase, getDecisionsPath(workspaceId));
      return subscribeToQuery(
        query(decisions, where('sourceConversationId', '==', conversationId), ...constraints),
        observer,
      );
    },
  };
}

/** Latest first. */
export function createConversationDecisionsSource(key: ConversationKey, decisionLimit: number): LiveSource<Decision[]> {
  return createDecisionListSource(key, String(decisionLimit), [orderBy('decidedAt', 'desc'), limit(decisionLimit)]);
}

/** In no order. */
export function createCallDecisionsSource(key: CallKey): LiveSource<Decision[]> {
  return createDecisionListSource(key, `call-${key.callId}`, [where('sourceCallId', '==', key.callId)]);
}

export function createDecisionSource({ workspaceId, decisionId }: DecisionKey): LiveSource<Decision | null> {
  return {
    key: [workspaceId, 'decision', decisionId],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getDecisionsPath(workspaceId), decisionId), observer),
  };
}
