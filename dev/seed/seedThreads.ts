// ─── seedThreads ────────────────────────────────────────────────────────────
// Threads, reactions and a quote in the demo workspace.

import { MINUTE_MS } from '@domain/common/durations';
import type { Message } from '@domain/messages/message';
import type { LocalBackend, SeededAccount } from './localBackend';
import type { DemoWorkspace } from './seedConversations';

export async function seedThreads(backend: LocalBackend, { ana, bo, cy, dee, launch }: DemoWorkspace): Promise<void> {
  const insertMessage = async (
    ageInMinutes: number,
    author: SeededAccount,
    text: string,
    fields: Partial<Message> = {},
  ): Promise<string> => {
    const createdAt = Date.now() - ageInMinutes * MINUTE_MS;
    return (await backend.insertMessage(launch, { ...fields, authorId: author.userId, text, createdAt })).id;
  };
  const addReactions = async (messageId: string, emoji: string, accounts: SeededAccount[]): Promise<void> => {
    for (const person of accounts)
      await backend.callFunction(person, 'setReaction', { ...launch, messageId, emoji, isActive: true });
  };

  const parentId = await insertMessage(44, bo, 'Could someone proofread the pricing page?');
  await insertMessage(42, ana, 'The top half reads well.', { parentId });
  const replyId = await insertMessage(20, dee, 'The yearly plan still shows the old price.', { parentId });
  await insertMessage(18, bo, 'Fixed, thank you.', { parentId });
  const quoteId = await insertMessage(16, bo, 'This is done and live.', { quotedId: parentId });
  await addReactions(parentId, '👀', [ana, dee]);
  await addReactions(replyId, '👍', [bo]);
  await addReactions(quoteId, '🎉', [cy, dee]);
}
