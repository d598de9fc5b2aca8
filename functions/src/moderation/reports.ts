// ─── reports ─────────────────────────────────────────────────────────────────
// Files a member's report, and closes it with an admin's decision.

import type { CallableRequest } from '@domain/callables';
import { HOUR_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { getMessageLocation } from '@domain/messages/message';
import { getReportsPath, type Report } from '@domain/moderation/report';
import { recordAuditEntry } from '../common/auditLog';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import { hashText } from '../common/crypto';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { loadReadableConversation } from '../conversations/conversationStore';
import { getMessageReference, loadUndeletedMessage } from '../messages/messageStore';
import { deleteMessage } from '../messages/messageWrites';
import { loadSectionBody } from '../notes/notesStore';
import { assertActiveMembers } from '../access/members';
import { assertMembersVisible } from '../access/visibleMembers';
import { updateReportNotifications } from '../notifications/reportNotifications';

const REPORT_RATE_LIMIT: RateLimit = { name: 'createReport', maxAttemptCount: 20, windowMs: HOUR_MS };

async function loadReportSubject(
  context: CallContext<MemberCaller>,
  { workspaceId, target }: CallableRequest<'createReport'>,
): Promise<Pick<Report, 'reportedUserId' | 'messageLocation' | 'messageCopy'>> {
  if ('userId' in target) {
    await assertMembersVisible(context, [target.userId]);
    return { reportedUserId: target.userId, messageLocation: null, messageCopy: null };
  }
  const key = { ...target, workspaceId };
  await loadReadableConversation(context, key);
  const message = await loadUndeletedMessage(context.firestore, key);
  // The text of a notes card is only an excerpt.
  const text =
    message.kind === 'notes'
      ? await loadSectionBody(context.firestore, { ...key, callId: message.notesCallId }, message.authorId)
      : message.text;
  return {
    reportedUserId: message.authorId,
    messageLocation: getMessageLocation(workspaceId, message),
    messageCopy: { text, fileNames: message.attachments.map(({ name }) => name) },
  };
}

export const createReport: CallableHandler<'createReport'> = async (request, context) => {
  const { firestore, clock, caller } = context;
  const { workspaceId, requestId, reason, details } = request;
  const subject = await loadReportSubject(context, request);
  if (subject.reportedUserId === caller.userId)
    throw new DomainError('invalid-request', `reportedUserId ${caller.userId} is the caller`);
  await consumeRateLimit(context, REPORT_RATE_LIMIT, caller.userId);

  const reference = getCollection(firestore, getReportsPath(workspaceId)).doc(
    hashText(`${caller.userId}:${requestId}`),
  );
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    if (subject.messageLocation === null)
      await assertActiveMembers(context, transaction, workspaceId, [subject.reportedUserId]);
    transaction.create(reference, {
      ...subject,
      id: reference.id,
      reporterId: caller.userId,
      reason,
      details,
      createdAt: clock.getTime(),
      outcome: null,
      closedById: null,
      closedAt: null,
    });
  });
  await updateReportNotifications(context, workspaceId, reference.id);
};

export const closeReport: CallableHandler<'closeReport'> = async ({ workspaceId, reportId, outcome }, context) => {
  const { firestore, clock, caller } = context;
  await firestore.runTransaction(async (transaction) => {
    const reference = getCollection(firestore, getReportsPath(workspaceId)).doc(reportId);
    const report = requireData(await transaction.get(reference));
    if (report.reportedUserId === caller.userId)
      throw new DomainError('not-found', `reportId ${reportId} is not readable`);
    if (report.outcome === outcome) return;
    if (report.outcome !== null)
      throw new DomainError('report-closed', `reportId ${reportId} has outcome ${report.outcome}`);

    if (outcome === 'messageDeleted') {
      if (report.messageLocation === null)
        throw new DomainError('invalid-request', `reportId ${reportId} has no messageLocation`);
      const message = (await transaction.get(getMessageReference(firestore, report.messageLocation))).data();
      if (message) deleteMessage(firestore, transaction, workspaceId, message);
      recordAuditEntry(context, transaction, {
        workspaceId,
        action: 'reportedMessageDeleted',
        actorId: caller.userId,
        targetId: report.reportedUserId,
      });
    }
    transaction.update(reference, {
      outcome,
      messageCopy: null,
      closedById: caller.userId,
      closedAt: new Date(clock.getTime()),
    });
  });
  await updateReportNotifications(context, workspaceId, reportId);
};
