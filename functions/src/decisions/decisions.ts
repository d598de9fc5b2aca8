// ─── decisions ───────────────────────────────────────────────────────────────
// Marks, edits, removes and lists decisions.

import { compact } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from '@domain/callables';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { Page } from '@domain/common/pages';
import {
  canEditDecision,
  getDecisionsPath,
  isEarlierDecision,
  isQuotedFrom,
  type Decision,
  type DecisionKey,
} from '@domain/decisions/decision';
import { getRecordSource } from '@domain/tasks/recordSource';
import type { Actor, CallableHandler, CallContext } from '../common/callable';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { listAudienceIds } from '../conversations/audiences';
import { loadWritableConversation } from '../conversations/conversationStore';
import { getMessageReference } from '../messages/messageStore';
import { loadRecordPage } from '../tasks/loadRecordPage';
import { loadSource } from '../tasks/loadSource';
import { loadDecision, removeDecision, writeDecisions } from './decisionStore';

const MARK_RATE_LIMIT: RateLimit = { name: 'markDecision', maxAttemptCount: 100, windowMs: 10 * MINUTE_MS };

/** Stores `decision` as the replacement of `replacesId`, and restores the one that it replaced before. */
async function storeDecision(
  firestore: Firestore,
  transaction: Transaction,
  decision: Decision,
  replacesId: string | null,
): Promise<void> {
  if (replacesId === decision.replacesId) return writeDecisions(firestore, transaction, [decision]);
  const restoredDecision = await loadDecision(firestore, transaction, decision.workspaceId, decision.replacesId);
  const replacedDecision = await loadDecision(firestore, transaction, decision.workspaceId, replacesId);
  const isReplaceable =
    replacedDecision?.sourceConversationId === decision.sourceConversationId &&
    replacedDecision.replacedById === null &&
    isEarlierDecision(replacedDecision, decision);
  if (replacesId !== null && !isReplaceable)
    throw new DomainError('decision-not-replaceable', `decisionId ${decision.id} cannot replace ${replacesId}`);
  await writeDecisions(
    firestore,
    transaction,
    compact([
      { ...decision, replacesId },
      restoredDecision && { ...restoredDecision, replacedById: null },
      replacedDecision && { ...replacedDecision, replacedById: decision.id },
    ]),
  );
}

/** With `shouldKeepStoredDecision`, a source that is marked already stays as it is. */
export async function createDecision(
  { workspaceId, source, fields: { statement, replacesId } }: CallableRequest<'createDecision'>,
  context: CallContext<Actor>,
  { shouldKeepStoredDecision = false } = {},
): Promise<{ decisionId: string }> {
  const { firestore, clock, caller } = context;
  const { conversationId, messageId, callId, lineId } = source;
  const key = { workspaceId, conversationId };
  const conversation = await loadWritableConversation(context, key);
  await consumeRateLimit(context, MARK_RATE_LIMIT, caller.userId);
  return firestore.runTransaction(async (transaction) => {
    const { fields, content } = await loadSource(firestore, transaction, workspaceId, source);
    if (!content) throw new DomainError('note-line-missing', `lineId ${lineId} is not in callId ${callId}`);
    // A message of an imported DM keeps its decision when the DM's id changes.
    const message = messageId ? await transaction.get(getMessageReference(firestore, { ...key, messageId })) : null;
    const decisionId =
      message?.data()?.decision?.id ?? hashText(`${conversationId}/${messageId ?? `${callId}/${lineId}`}`).slice(0, 32);
    const storedDecision = await loadDecision(firestore, transaction, workspaceId, decisionId);
    if (storedDecision && shouldKeepStoredDecision) return { decisionId };
    if (storedDecision && storedDecision.creatorId !== caller.userId)
      throw new DomainError('decision-exists', `The source has decisionId ${decisionId}`);
    const decision: Decision = storedDecision ?? {
      ...fields,
      id: decisionId,
      workspaceId,
      sourceConversationId: conversationId,
      audienceIds: listAudienceIds(conversation),
      statement,
      authorId: content.authorId ?? caller.userId,
      creatorId: caller.userId,
      decidedAt: content.time,
      createdAt: clock.getTime(),
      isQuotation: false,
      isSourceDeleted: false,
      replacesId: null,
      replacedById: null,
    };
    const isQuotation = isQuotedFrom(statement, content.text);
    await storeDecision(firestore, transaction, { ...decision, statement, isQuotation }, replacesId);
    return { decisionId };
  });
}

/** Returns undefined for a missing decision. */
async function loadEditableDecision(
  context: CallContext<Actor>,
  transaction: Transaction,
  { workspaceId, decisionId }: DecisionKey,
): Promise<Decision | undefined> {
  const decision = await loadDecision(context.firestore, transaction, workspaceId, decisionId);
  if (!decision) return undefined;
  const conversationId = decision.sourceConversationId;
  const conversation = await loadWritableConversation(context, { workspaceId, conversationId });
  if (!canEditDecision(context.caller.member, decision, conversation))
    throw new DomainError('decision-read-only', `userId ${context.caller.userId} cannot edit decisionId ${decisionId}`);
  return decision;
}

export const updateDecision: CallableHandler<'updateDecision'> = ({ changes, ...key }, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { firestore } = context;
    const decision = await loadEditableDecision(context, transaction, key);
    if (!decision) throw new DomainError('not-found', `decisionId ${key.decisionId} does not exist`);
    const { statement = decision.statement, replacesId = decision.replacesId } = changes;
    const source = statement !== decision.statement && !decision.isSourceDeleted && getRecordSource(decision);
    const content = source ? (await loadSource(firestore, transaction, key.workspaceId, source)).content : null;
    const isQuotation = content ? isQuotedFrom(statement, content.text) : decision.isQuotation;
    await storeDecision(firestore, transaction, { ...decision, statement, isQuotation }, replacesId);
  });

export const deleteDecision: CallableHandler<'deleteDecision'> = (key, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const decision = await loadEditableDecision(context, transaction, key);
    if (decision) await removeDecision(context.firestore, transaction, decision);
  });

export function listDecisions(
  { workspaceId, createdAfter, ...page }: CallableRequest<'listDecisions'>,
  context: CallContext<Actor>,
): Promise<Page<Decision>> {
  const query = getCollection(context.firestore, getDecisionsPath(workspaceId));
  return loadRecordPage(
    context,
    createdAfter === null ? query : query.where('createdAt', '>', new Date(createdAfter)),
    {
      ...page,
      orderFields: [createdAfter === null ? 'decidedAt' : 'createdAt'],
      direction: 'desc',
    },
  );
}
