// ─── seedComposer ────────────────────────────────────────────────────────────
// A user group, a custom emoji, a channel reference, a poll and a scheduled message in the demo workspace.

import { MINUTE_MS } from '@domain/common/durations';
import type { ConversationKey } from '@domain/conversations/conversation';
import { createChannelToken } from '@domain/messages/channelReferences';
import { createGroupToken } from '@domain/messages/mentions';
import { getPollVotesPath } from '@domain/polls/poll';
import { getPresetTime } from '@domain/saved/reminderTime';
import {
  buildScheduledMessage,
  getScheduledMessagesPath,
  type ScheduledMessage,
} from '@domain/scheduled/scheduledMessage';
import { getCollection } from '@functions/common/collections';
import { createEmptyOutgoingMessage, type LocalBackend } from './localBackend';
import type { DemoWorkspace } from './seedConversations';

const EMOJI_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96">
  <path d="M46 6v56H12zM52 20l28 42H52z" fill="#f59e0b"/><path d="M6 68h84L74 90H22z" fill="#be185d"/></svg>`;

export async function createEmojiImage(): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  return sharp(Buffer.from(EMOJI_SVG)).png().toBuffer();
}

/** Writes a schedule as its author would, and returns it. */
export async function insertScheduledMessage(
  backend: LocalBackend,
  key: ConversationKey,
  seed: Pick<ScheduledMessage, 'authorId' | 'text'> & { sendAt: number } & Partial<ScheduledMessage>,
): Promise<ScheduledMessage> {
  const message = { ...buildScheduledMessage(createEmptyOutgoingMessage(key, seed.authorId), seed.sendAt), ...seed };
  const schedules = getCollection(
    backend.dependencies.firestore,
    getScheduledMessagesPath(key.workspaceId, seed.authorId),
  );
  await schedules.doc(message.id).set(message);
  return message;
}

export async function seedComposer(backend: LocalBackend, demo: DemoWorkspace): Promise<void> {
  const { workspaceId, ana, bo, cy, dee, general, launch } = demo;
  const imageBase64 = (await createEmojiImage()).toString('base64');
  await backend.callFunction(ana, 'addCustomEmoji', { workspaceId, name: 'shipit', imageBase64 });
  const { groupId } = await backend.callFunction(ana, 'createUserGroup', {
    workspaceId,
    handle: 'oncall',
    description: 'This week’s on-call engineers',
    memberIds: [cy.userId, dee.userId],
  });
  const groupToken = createGroupToken({ userId: groupId, displayName: 'oncall' });
  const channelToken = createChannelToken({ id: launch.conversationId, name: 'launch', isPublic: true });
  await backend.insertMessage(general, {
    authorId: cy.userId,
    text: `${groupToken} the release notes are in ${channelToken} :shipit:`,
    mentions: [groupId],
    createdAt: Date.now() - 300 * MINUTE_MS,
  });

  const votes = { [bo.userId]: [0], [cy.userId]: [1], [dee.userId]: [0] };
  const { id: messageId } = await backend.insertMessage(general, {
    authorId: dee.userId,
    text: 'Where should we have the team lunch?',
    kind: 'poll',
    poll: { options: ['The noodle bar', 'The harbour café', 'Order in'], isMultipleChoice: false, isClosed: false },
    votes,
    createdAt: Date.now() - 295 * MINUTE_MS,
  });
  const voteDocuments = getCollection(backend.dependencies.firestore, getPollVotesPath({ ...general, messageId }));
  for (const [id, optionIndexes] of Object.entries(votes)) await voteDocuments.doc(id).set({ id, optionIndexes });

  const sendAt = getPresetTime('nextWeek', Date.now(), Date.now());
  await insertScheduledMessage(backend, general, {
    authorId: dee.userId,
    text: 'A new week: timesheets are due today.',
    sendAt,
  });
}
