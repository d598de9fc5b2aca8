// ─── invitationMailJob ───────────────────────────────────────────────────────
// Mails invitations. As a job, it is retried after an outage of the mail server.

import { randomUUID } from 'node:crypto';
import escapeHtml from 'escape-html';
import type { Transaction } from 'firebase-admin/firestore';
import { formatInviteLink } from '@domain/workspaces/inviteCode';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { getMemberReference } from '../access/members';
import { getCollection, requireData } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { enqueueJob, type JobDefinition } from '../jobs/jobStore';
import type { Mail } from '../ports/mailSender';
import { getInviteError, getInviteReference, type InviteRecord } from './inviteStore';

const MAILS_PER_STEP = 5;

async function buildMail(
  { firestore, getMailLinks }: Dependencies,
  { id, workspaceId, inviterId, createdAt }: InviteRecord,
  { email, role }: NonNullable<InviteRecord['recipient']>,
): Promise<Mail> {
  const { name } = requireData(await getCollection(firestore, WORKSPACES_PATH).doc(workspaceId).get());
  const inviter = inviterId && (await getMemberReference(firestore, { workspaceId, userId: inviterId }).get()).data();
  const subject = `${(inviter && inviter.displayName) || 'An admin'} invited you to ${name} on Halyard`;
  const url = formatInviteLink(getMailLinks().WEB_URL, id);
  const summary = `Halyard is where ${name} chats, calls and keeps track of work.${role === 'guest' ? ' You’ll join as a guest.' : ''}`;
  const footer = `This invitation works only for ${email}. If you weren’t expecting it, you can ignore it.`;
  return {
    id: hashText(`${id}:${createdAt}`),
    to: email,
    subject,
    text: [summary, `Join ${name}: ${url}`, footer].join('\n\n'),
    html: `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<body style="max-width:560px;margin:0 auto;padding:16px;background:#fff;color:#12232e;font:16px/1.4 system-ui,sans-serif;overflow-wrap:anywhere">
<h1 style="font-size:20px">${escapeHtml(subject)}</h1>
<p>${escapeHtml(summary)}</p>
<p><a href="${escapeHtml(url)}" style="display:inline-block;padding:12px 20px;border-radius:14px;background:#0b6bb0;color:#fff;font-weight:600;text-decoration:none">Join ${escapeHtml(name)}</a></p>
<p style="font-size:13px">${escapeHtml(footer)}</p></body></html>`,
  };
}

async function sendInvitationMail(dependencies: Dependencies, code: string): Promise<void> {
  const { firestore, mailSender } = dependencies;
  const reference = getInviteReference(firestore, code);
  const invite = (await reference.get()).data();
  if (invite?.recipient?.mailStatus !== 'queued' || getInviteError(dependencies, invite, null)) return;
  const mailStatus = mailSender.isConfigured()
    ? await mailSender.sendMail(await buildMail(dependencies, invite, invite.recipient))
    : 'unsent';
  await firestore.runTransaction(async (transaction) => {
    const currentInvite = (await transaction.get(reference)).data();
    // The invitation can be accepted, revoked or resent while its mail is being sent.
    if (currentInvite?.recipient && currentInvite.createdAt === invite.createdAt)
      transaction.update(reference, { recipient: { ...currentInvite.recipient, mailStatus } });
  });
}

export const invitationMailJob: JobDefinition<{ codes: string[] }> = {
  kind: 'invitationMail',
  runStep: async (dependencies, { codes }) => {
    const stepCodes = codes.slice(0, MAILS_PER_STEP);
    await Promise.all(stepCodes.map((code) => sendInvitationMail(dependencies, code)));
    const remainingCodes = codes.slice(MAILS_PER_STEP);
    return {
      nextCursor: remainingCodes.length > 0 ? { codes: remainingCodes } : null,
      processedCount: stepCodes.length,
    };
  },
};

export function enqueueInvitationMails(dependencies: Dependencies, transaction: Transaction, codes: string[]): void {
  enqueueJob(dependencies, transaction, invitationMailJob, randomUUID(), { codes });
}
