// ─── seedRecentActivity ──────────────────────────────────────────────────────
// The company's most recent messages: Maya's unread ones, and one for each layout edge case.

import { range } from 'es-toolkit';
import { convertToCalendarDate } from '@domain/common/calendarDates';
import { MINUTE_MS } from '@domain/common/durations';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getFavoritesPath } from '@domain/conversations/favoriteConversation';
import { encodeMentions } from '@domain/messages/encodeMentions';
import type { Message } from '@domain/messages/message';
import { getCollection } from '@functions/common/collections';
import { handleMessageChange } from '@functions/derivedData/messageTrigger';
import { drawDocumentPage, drawHarbour } from '../demoArtwork';
import { createAudio, createPdf, createPhoto } from '../demoFiles';
import type { LocalBackend } from '../localBackend';
import { postFiles, type FileSeed } from '../seedAttachments';
import { insertTask } from '../seedTasks';
import type { Company } from './companyDirectory';

function createLogText(lineCount: number): string {
  const formatLine = (index: number): string =>
    `09:35:${String(index % 60).padStart(2, '0')} ERROR checkout req=${1035 + index} upstream timeout pool=pg-main`;
  return range(lineCount).map(formatLine).join('\n');
}

export async function seedRecentActivity(backend: LocalBackend, company: Company): Promise<void> {
  const { maya, tomas, noor, workspaceId, getPerson, getChannel, getDirect } = company;
  const now = Date.now();
  const postMessage = async (
    key: ConversationKey,
    ageInMinutes: number,
    author: { userId: string },
    text: string,
    { files = [], ...fields }: Partial<Message> & { files?: FileSeed[] } = {},
  ): Promise<string> => {
    const after = await postFiles(backend, author, key, files, {
      ...fields,
      ...encodeMentions(text, [maya, tomas, noor]),
      createdAt: now - ageInMinutes * MINUTE_MS,
    });
    await handleMessageChange(backend.dependencies, { ...key, before: null, after });
    return after.id;
  };
  const [priya, jonas, amara, kwame] = [getPerson(3), getPerson(4), getPerson(5), getPerson(16)];
  const [launch, incidents, design] = [getChannel('launch'), getChannel('incidents'), getChannel('design')];
  const [plan, morning, evening, voice] = await Promise.all([
    createPdf('Summer launch plan.pdf', [
      drawDocumentPage('Summer launch', ['Owner: Maya Chen', 'Live on Friday at 10:00']),
      drawDocumentPage('Rollout', ['Oban and Bergen on Friday', 'Every port by Tuesday']),
      drawDocumentPage('Risks', ['Store review may take two days', 'Support is short-staffed on Monday']),
    ]),
    createPhoto('Hero, morning.jpg', drawHarbour(['#1E9CF0', '#C5E8F7', '#ffffff'], '#0a72c4')),
    createPhoto('Hero, evening.jpg', drawHarbour(['#312e81', '#f97362', '#f59e0b'], '#1e1b4b')),
    createAudio('Voice message.wav', 'voice', 9),
  ]);
  const log = { name: 'checkout.log', mime: 'text/plain', content: Buffer.from(createLogText(400)) };

  await postMessage(launch, 95, noor, 'The plan, with the dates we agreed.', { files: [plan] });
  const parentId = await postMessage(launch, 50, tomas, '@Maya Chen can you review the fares before Friday?', {
    reactions: { '👍': [noor.userId, kwame.userId, tomas.userId] },
  });
  await postMessage(launch, 47, maya, 'On it.', { parentId });
  await postMessage(launch, 44, noor, 'Page 2 still has the old price.', { parentId });
  await postMessage(launch, 41, tomas, 'Fixed. Season tickets get two months free.', { parentId });
  await postMessage(launch, 38, maya, 'Looks good to me.');
  await backend.setReadPosition(launch, maya.userId, now - 38 * MINUTE_MS);
  await postMessage(launch, 20, tomas, `Staging is timing out again:\n\`\`\`\n${createLogText(60)}\n\`\`\``);
  await postMessage(incidents, 32, tomas, 'Checkout is slow in Bergen. The full log is attached.', { files: [log] });
  await postMessage(incidents, 12, priya, 'Resolved: the pool was exhausted. @Maya Chen 14 bookings were retried.');
  await postMessage(design, 130, noor, 'Two options for the summer page', { files: [morning, evening] });
  await postMessage(design, 120, noor, 'My favourite, at full size', { files: [evening] });
  await postMessage(getChannel('announcements'), 200, jonas, 'We carried our millionth passenger this morning 🎉');
  await postMessage(getDirect(1), 65, tomas, '', { files: [voice] });
  await postMessage(getDirect(5), 9, amara, 'Do you have a minute? Oban is asking about group fares.');
  await postMessage(getDirect(19), 4, getPerson(19), 'The interview recordings are ready whenever you are.');

  const favorites = getCollection(backend.dependencies.firestore, getFavoritesPath(workspaceId, maya.userId));
  for (const id of ['launch', 'engineering']) await favorites.doc(id).set({ id });
  await insertTask(backend, tomas, {
    workspaceId,
    title: 'Review the summer fares',
    ownerId: maya.userId,
    dueAt: convertToCalendarDate(now),
    source: { ...launch, messageId: parentId },
  });
}
