// ─── pendingEmails ──────────────────────────────────────────────────────────
// The queue of emails. Once a member's oldest alert is due, all their unread alerts are sent in one mail.

import { compact, range, sortBy, uniqBy } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { CollectionPath } from '@domain/common/documents';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import type { Conversation } from '@domain/conversations/conversation';
import {
  EMAIL_DELAY_MINUTES,
  isNotificationEnabled,
  isPushSuspended,
  type NotificationPreferences,
  type PreferenceType,
} from '@domain/notifications/preferences';
import type { Alert } from '@domain/notifications/pushState';
import { getMembersPath, type MemberKey } from '@domain/workspaces/workspace';
import { getCollection, getCollectionGroup } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { isAlertUnread, loadCurrentRecipients } from './alerts';
import { buildDigestMail, loadDigestItem, type DigestItem } from './digestMail';
import { loadRecipients } from './recipients';

const COLLECTION_ID = 'pendingEmails';
const EMAIL_DELAY_MS = EMAIL_DELAY_MINUTES * MINUTE_MS;
/** Also the delay before the next attempt after a failure. */
const LEASE_MS = 5 * MINUTE_MS;
/** Exceeds the longest pause. */
const MAX_AGE_MS = 8 * DAY_MS;
const MAX_POSTPONEMENT_MS = DAY_MS / 4;
const MAX_BATCH_SIZE = 400;
/** Mail servers limit the connections of one client. */
const PAGE_SIZE = 10;
const MAX_RUN_DURATION_MS = MINUTE_MS / 2;

/** Holds no text: that is read at sending. */
interface PendingEmail extends MemberKey, Alert {
  id: string;
  actorId: string | null;
  type: PreferenceType;
  isLeased: boolean;
  dueAt: number;
  expiresAt: number;
}

/** Resolves to the user's verified address, or null. */
type AddressLoader = (dependencies: Dependencies, userId: string) => Promise<string | null>;

function getPendingEmailsPath({ workspaceId, userId }: MemberKey): CollectionPath<PendingEmail> {
  return `${getMembersPath(workspaceId)}/${userId}/${COLLECTION_ID}`;
}

export function isEmailedType(type: PreferenceType, conversation: Conversation | null): boolean {
  if (type === 'message' || type === 'reply' || type === 'keyword') return conversation?.type === 'dm';
  return type !== 'reminder';
}

export function insertPendingEmail(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  fields: Omit<PendingEmail, 'id' | 'isLeased' | 'dueAt' | 'expiresAt'>,
): void {
  const time = clock.getTime();
  transaction.set(getCollection(firestore, getPendingEmailsPath(fields)).doc(fields.sourceId), {
    ...fields,
    id: fields.sourceId,
    isLeased: false,
    dueAt: time + EMAIL_DELAY_MS,
    expiresAt: time + MAX_AGE_MS,
  });
}

/** Returns nothing unless an alert is due. Alerts under another run's lease are skipped. */
function claimEmails({ firestore, clock }: Dependencies, key: MemberKey): Promise<PendingEmail[]> {
  const query = getCollection(firestore, getPendingEmailsPath(key)).orderBy('dueAt').limit(MAX_BATCH_SIZE);
  return firestore.runTransaction(async (transaction) => {
    const time = clock.getTime();
    const { docs } = await transaction.get(query);
    if (!docs.some((document) => document.data().dueAt <= time)) return [];
    const unleasedDocuments = docs.filter((document) => !document.data().isLeased || document.data().dueAt <= time);
    for (const { ref } of unleasedDocuments)
      transaction.update(ref, { isLeased: true, dueAt: new Date(time + LEASE_MS) });
    return unleasedDocuments.map((document) => document.data());
  });
}

/** Null deletes the alerts. */
async function releaseEmails(firestore: Firestore, emails: PendingEmail[], dueTime: number | null): Promise<void> {
  const batch = firestore.batch();
  for (const email of emails) {
    const reference = getCollection(firestore, getPendingEmailsPath(email)).doc(email.id);
    if (dueTime === null) batch.delete(reference);
    else batch.update(reference, { isLeased: false, dueAt: new Date(dueTime) });
  }
  await batch.commit();
}

function findResumeTime(preferences: NotificationPreferences, time: number): number {
  const latestTime = time + MAX_POSTPONEMENT_MS;
  return (
    range(time, latestTime, EMAIL_DELAY_MS).find((candidate) => !isPushSuspended(preferences, candidate)) ?? latestTime
  );
}

async function loadUnreadItem(dependencies: Dependencies, email: PendingEmail): Promise<DigestItem | null> {
  const { firestore, clock } = dependencies;
  if (email.expiresAt <= clock.getTime() || !(await isAlertUnread(firestore, email.userId, email))) return null;
  const { conversation, recipients } = await loadCurrentRecipients(dependencies, email, [email.userId]);
  const isEnabled = recipients.some(({ preferences }) => isNotificationEnabled(preferences, email.type, conversation));
  return isEnabled ? loadDigestItem(firestore, email, conversation) : null;
}

async function sendDigest(dependencies: Dependencies, key: MemberKey, loadAddress: AddressLoader): Promise<void> {
  const { firestore, clock, mailSender } = dependencies;
  const emails = await claimEmails(dependencies, key);
  if (emails.length === 0) return;
  const [[recipient], address] = await Promise.all([
    loadRecipients(dependencies, key.workspaceId, { actorId: null, conversation: null }, [key.userId]),
    loadAddress(dependencies, key.userId),
  ]);
  if (!recipient?.preferences.isEmailEnabled || address === null) return releaseEmails(firestore, emails, null);
  if (isPushSuspended(recipient.preferences, clock.getTime()))
    return releaseEmails(firestore, emails, findResumeTime(recipient.preferences, clock.getTime()));

  const items = compact(
    await Promise.all(sortBy(emails, ['time']).map((email) => loadUnreadItem(dependencies, email))),
  );
  if (items.length > 0) await mailSender.sendMail(await buildDigestMail(dependencies, key, address, items));
  await releaseEmails(firestore, emails, null);
}

export async function sendDueEmails(dependencies: Dependencies, loadAddress: AddressLoader): Promise<void> {
  const { firestore, clock } = dependencies;
  const startTime = clock.getTime();
  const pageQuery = getCollectionGroup<PendingEmail>(firestore, COLLECTION_ID)
    .where('dueAt', '<=', new Date(startTime))
    .orderBy('dueAt')
    .limit(PAGE_SIZE);
  let emails: PendingEmail[];
  do {
    emails = (await pageQuery.get()).docs.map((document) => document.data());
    await Promise.all(
      uniqBy(emails, getPendingEmailsPath).map(({ workspaceId, userId }) =>
        sendDigest(dependencies, { workspaceId, userId }, loadAddress).catch((error: unknown) =>
          logError(`The email to userId ${userId} failed`, error),
        ),
      ),
    );
  } while (emails.length === PAGE_SIZE && clock.getTime() - startTime < MAX_RUN_DURATION_MS);
}
