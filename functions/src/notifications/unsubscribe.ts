// ─── unsubscribe ────────────────────────────────────────────────────────────
// The signed link that turns off a member's emails. Only a POST acts, since mail scanners open every link.

import { timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { idSchema } from '@domain/common/validation';
import { getNotificationPreferencesPath } from '@domain/notifications/preferences';
import type { MemberKey } from '@domain/workspaces/workspace';
import { getMemberReference } from '../access/members';
import type { Dependencies, HttpHandler } from '../common/dependencies';
import { computeKeyedHash } from '../common/secretEncryption';

const querySchema = z.object({ workspaceId: idSchema, userId: idSchema, signature: z.hex().length(64) });

const PAGES = {
  invalid: '<h1>This link doesn’t work</h1><p>You can turn off emails in Halyard, under Notification preferences.</p>',
  question: `<h1>Stop emails from this workspace?</h1><p>You’ll still see everything in Halyard.</p>
<form method="post"><button style="font:inherit;min-height:44px;padding:0 24px">Unsubscribe</button></form>`,
  done: '<h1>You’re unsubscribed</h1><p>You can turn emails back on in Halyard, under Notification preferences.</p>',
};

function renderPage(name: keyof typeof PAGES): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<meta name="color-scheme" content="light dark"><title>Halyard</title>
<body style="max-width:480px;margin:15vh auto;padding:16px;font:16px/1.4 system-ui,sans-serif">${PAGES[name]}</body></html>`;
}

function computeSignature(dependencies: Dependencies, { workspaceId, userId }: MemberKey): string {
  return computeKeyedHash(dependencies, userId, 'unsubscribe', workspaceId);
}

export function buildUnsubscribeUrl(dependencies: Dependencies, { workspaceId, userId }: MemberKey): string {
  const signature = computeSignature(dependencies, { workspaceId, userId });
  return `${dependencies.getMailLinks().UNSUBSCRIBE_URL}?${new URLSearchParams({ workspaceId, userId, signature }).toString()}`;
}

export const handleUnsubscribe: HttpHandler = async (dependencies, request, response) => {
  const { firestore } = dependencies;
  const key = querySchema.safeParse(request.query).data;
  if (!key || !timingSafeEqual(Buffer.from(key.signature), Buffer.from(computeSignature(dependencies, key))))
    return void response.status(400).send(renderPage('invalid'));
  if (request.method !== 'POST') return void response.status(200).send(renderPage('question'));
  await firestore.runTransaction(async (transaction) => {
    const status = (await transaction.get(getMemberReference(firestore, key))).data()?.status;
    const reference = firestore.collection(getNotificationPreferencesPath(key.workspaceId)).doc(key.userId);
    // Must not recreate a document that a purge has deleted.
    if (status !== undefined && status !== 'deleted')
      transaction.set(reference, { isEmailEnabled: false }, { merge: true });
  });
  response.status(200).send(renderPage('done'));
};
