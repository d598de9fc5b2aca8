// ─── digestMail ─────────────────────────────────────────────────────────────
// Formats the email that lists a member's unread alerts.

import escapeHtml from 'escape-html';
import type { Firestore } from 'firebase-admin/firestore';
import { formatCallPush } from '@domain/calls/callPush';
import type { Conversation } from '@domain/conversations/conversation';
import { buildMessagePreview } from '@domain/messages/messagePreview';
import { REPORT_ALERT_TEXT } from '@domain/moderation/report';
import { getNotificationsPath } from '@domain/notifications/notification';
import { formatMessagePush, type PushMessage } from '@domain/notifications/push';
import type { Alert } from '@domain/notifications/pushState';
import { getTargetPath } from '@domain/notifications/targetPath';
import type { TaskEvent } from '@domain/tasks/task';
import { getMembersPath, WORKSPACES_PATH, type MemberKey } from '@domain/workspaces/workspace';
import { getCollection, requireData } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { loadNameLookup } from '../messages/loadNameLookup';
import { getMessageReference } from '../messages/messageStore';
import type { Mail } from '../ports/mailSender';
import { buildUnsubscribeUrl } from './unsubscribe';

const MAX_LISTED_ITEM_COUNT = 20;
const TASK_LABELS: Record<TaskEvent, string> = {
  assigned: 'Task assigned to you',
  returned: 'Task returned to you',
  due: 'Task due',
  completed: 'Task completed',
  reopened: 'Task reopened',
};

export type DigestItem = Pick<PushMessage, 'id' | 'title' | 'body' | 'target'>;

/** Reads the current text. Null if its source is deleted. */
export async function loadDigestItem(
  firestore: Firestore,
  { sourceId: id, target, userId, actorId }: Alert & { userId: string; actorId: string | null },
  conversation: Conversation | null,
): Promise<DigestItem | null> {
  const { workspaceId } = target;
  const actor = actorId && (await getCollection(firestore, getMembersPath(workspaceId)).doc(actorId).get()).data();
  const actorName = actor ? actor.displayName : 'Halyard';
  if (target.kind === 'message') {
    const message = (await getMessageReference(firestore, target).get()).data();
    if (!conversation || message?.deletedAt !== null) return null;
    const preview = buildMessagePreview(message);
    const getName = await loadNameLookup(firestore, workspaceId, [preview.text]);
    return { id, target, ...formatMessagePush(conversation, actorName, preview, getName) };
  }
  const entry = (await getCollection(firestore, getNotificationsPath(workspaceId, userId)).doc(id).get()).data();
  if (entry?.type === 'task')
    return { id, target, title: actorName, body: `${TASK_LABELS[entry.event]}: ${entry.title}` };
  if (entry?.type === 'report') return { id, target, title: actorName, body: REPORT_ALERT_TEXT };
  return entry?.type === 'missed_call' ? { id, target, ...formatCallPush('Missed', entry.kind, actorName) } : null;
}

function renderLink(url: string, label: string): string {
  return `<a href="${escapeHtml(url)}" style="color:#0b6bb0">${escapeHtml(label)}</a>`;
}

function renderItem({ title, body }: DigestItem, url: string): string {
  return `<div style="margin:0 0 12px;padding:12px 16px;border-radius:12px;background:#eef7fc">
<div dir="auto" style="font-weight:600">${escapeHtml(title)}</div>
<div dir="auto" style="margin:2px 0 6px">${escapeHtml(body)}</div>
${renderLink(url, 'Open in Halyard')}</div>`;
}

export async function buildDigestMail(
  dependencies: Dependencies,
  key: MemberKey,
  to: string,
  items: DigestItem[],
): Promise<Mail> {
  const { WEB_URL } = dependencies.getMailLinks();
  const { name } = requireData(await getCollection(dependencies.firestore, WORKSPACES_PATH).doc(key.workspaceId).get());
  const getUrl = (path: string): string => new URL(path, WEB_URL).href;
  const listedItems = items.slice(0, MAX_LISTED_ITEM_COUNT);
  const omittedCount = items.length - listedItems.length;
  const omittedCountText = omittedCount > 0 ? `And ${omittedCount} more in Halyard.` : '';
  const subject = `${items.length} unread ${items.length === 1 ? 'notification' : 'notifications'} in ${name}`;
  const unsubscribeUrl = buildUnsubscribeUrl(dependencies, key);
  return {
    id: hashText([key.userId, ...items.map(({ id }) => id)].join()),
    to,
    subject,
    unsubscribeUrl,
    text: [
      ...listedItems.map(({ title, body, target }) => `${title}\n${body}\n${getUrl(getTargetPath(target))}`),
      ...(omittedCountText ? [omittedCountText] : []),
      `Stop these emails from ${name}: ${unsubscribeUrl}`,
    ].join('\n\n'),
    html: `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<body style="max-width:560px;margin:0 auto;padding:16px;background:#fff;color:#12232e;font:16px/1.4 system-ui,sans-serif;overflow-wrap:anywhere">
<h1 style="font-size:20px">${escapeHtml(subject)}</h1>
${listedItems.map((item) => renderItem(item, getUrl(getTargetPath(item.target)))).join('\n')}
<p>${omittedCountText}</p>
<p style="font-size:13px">${renderLink(unsubscribeUrl, `Stop these emails from ${name}`)}</p></body></html>`,
  };
}
