// ─── seedDecisions ───────────────────────────────────────────────────────────
// Decisions of every state in the demo workspace, and the team tasks that follow from them.

import { convertToCalendarDate } from '@domain/common/calendarDates';
import { DAY_MS } from '@domain/common/durations';
import type { ConversationKey } from '@domain/conversations/conversation';
import type { MessageKey } from '@domain/messages/message';
import type { LocalBackend, SeededAccount } from './localBackend';
import type { DemoWorkspace } from './seedConversations';
import { insertTask } from './seedTasks';

export async function insertDecision(
  backend: LocalBackend,
  creator: SeededAccount,
  source: MessageKey,
  statement: string,
  replacesId: string | null = null,
): Promise<string> {
  const request = { workspaceId: source.workspaceId, source, fields: { statement, replacesId } };
  return (await backend.callFunction(creator, 'createDecision', request)).decisionId;
}

/** Throws unless the conversation has a message that contains `excerpt`. */
export async function findMessageKey(
  backend: LocalBackend,
  key: ConversationKey,
  excerpt: string,
): Promise<MessageKey> {
  const message = (await backend.listMessages(key)).find(({ text }) => text.includes(excerpt));
  if (!message) throw new Error(`No message of conversationId ${key.conversationId} contains "${excerpt}"`);
  return { ...key, messageId: message.id };
}

export async function seedDecisions(backend: LocalBackend, demo: DemoWorkspace): Promise<void> {
  const { ana, bo, cy, dee, workspaceId, launch, design, hiring } = demo;
  const today = convertToCalendarDate(Date.now());
  const insertOldMessage = async (author: SeededAccount, ageInDays: number, text: string): Promise<MessageKey> => {
    const createdAt = Date.now() - ageInDays * DAY_MS;
    return {
      ...launch,
      messageId: (await backend.insertMessage(launch, { authorId: author.userId, text, createdAt })).id,
    };
  };

  const firstDate = await insertOldMessage(ana, 31, 'Let’s aim for the first Monday of next month.');
  const firstDateId = await insertDecision(backend, ana, firstDate, 'We ship on the first Monday');
  await insertDecision(
    backend,
    ana,
    await findMessageKey(backend, launch, 'We ship on Friday'),
    'We ship on Friday',
    firstDateId,
  );
  await insertDecision(
    backend,
    dee,
    await findMessageKey(backend, design, 'collapsed'),
    'The comparison table starts collapsed on phones',
  );
  await insertDecision(
    backend,
    bo,
    await findMessageKey(backend, hiring, 'second one'),
    'The backend candidate goes to a second round',
  );

  const source = await insertOldMessage(cy, 29, 'A video would take three weeks. I’d rather publish a guide.');
  await insertDecision(backend, cy, source, 'No launch video; we publish a guide instead');
  for (const title of ['Cancel the studio booking', 'Outline the guide'])
    await insertTask(backend, cy, { workspaceId, title, source, status: 'done' });
  await insertTask(backend, ana, {
    workspaceId,
    source,
    title: 'Write the upgrade guide',
    description: 'Cover the new onboarding and the yearly plan, with one picture for each step.',
    ownerId: cy.userId,
    dueAt: today + 4 * DAY_MS,
  });
  await insertTask(backend, bo, {
    workspaceId,
    source: launch,
    title: 'Rotate the database credentials',
    dueAt: today + 12 * DAY_MS,
    recurrence: 'monthly',
  });
}
