// ─── seedMedia ───────────────────────────────────────────────────────────────
// The photos, video, documents and audio of the demo workspace.

import { MINUTE_MS } from '@domain/common/durations';
import type { ConversationKey } from '@domain/conversations/conversation';
import { drawDocumentPage, drawHarbour } from './demoArtwork';
import { createAudio, createPdf, createPhoto, createVideo } from './demoFiles';
import type { LocalBackend, SeededAccount } from './localBackend';
import { postFiles, type FileSeed } from './seedAttachments';
import type { DemoWorkspace } from './seedConversations';

type Post = [key: ConversationKey, ageInMinutes: number, author: SeededAccount, text: string, ...files: FileSeed[]];

export async function seedMedia(backend: LocalBackend, demo: DemoWorkspace): Promise<void> {
  const { ana, bo, cy, dee, launch, design, anaAndBo } = demo;
  const [video, plan, morning, evening, chime, voice] = await Promise.all([
    createVideo('Onboarding.mp4'),
    createPdf('Launch plan.pdf', [
      drawDocumentPage('Launch plan', ['Spring release', 'Owner: Bo Kim', 'Ships on Friday at 10:00']),
      drawDocumentPage('Rollout', ['10% of customers on Friday', 'Everyone by Tuesday']),
      drawDocumentPage('Risks', ['Store review may take two days', 'Support is short-staffed on Monday']),
    ]),
    createPhoto('Hero, morning.jpg', drawHarbour(['#1E9CF0', '#C5E8F7', '#ffffff'], '#0a72c4')),
    createPhoto('Hero, evening.jpg', drawHarbour(['#312e81', '#f97362', '#f59e0b'], '#1e1b4b')),
    createAudio('Welcome chime.wav', 'audio', 8),
    createAudio('Voice message.wav', 'voice', 12),
  ]);
  const pressList = {
    name: 'Press list.csv',
    mime: 'text/csv',
    content: Buffer.from('Outlet,Contact\nHarbour Times,news@example.test\n'),
  };
  const posts: Post[] = [
    [launch, 70, dee, '', pressList],
    [launch, 54, bo, '', plan],
    [launch, 12, cy, 'The new onboarding', video],
    [design, 150, cy, 'Two options for the hero image', morning, evening],
    [design, 140, ana, 'The evening one, with this sound', chime],
    [anaAndBo, 21, bo, '', voice],
  ];
  for (const [key, ageInMinutes, author, text, ...files] of posts)
    await postFiles(backend, author, key, files, { text, createdAt: Date.now() - ageInMinutes * MINUTE_MS });
}
