// ─── seedFormattedText ───────────────────────────────────────────────────────
// A demo channel with formatting, mentions and each kind of link card.

import { HOUR_MS, MINUTE_MS } from '@domain/common/durations';
import type { ConversationKey } from '@domain/conversations/conversation';
import { encodeMentions } from '@domain/messages/encodeMentions';
import { getLinkSiteUrl } from '../links/linkSite';
import type { LocalBackend, SeededAccount } from './localBackend';
import type { Team } from './team';

export async function seedFormattedText(backend: LocalBackend, team: Team): Promise<ConversationKey> {
  const { ana, bo, cy, dee, workspaceId } = team;
  const members = [ana, bo, cy, dee];
  const key = await backend.createChannel(workspaceId, 'engineering', ana, [bo, cy, dee], {
    topic: 'Builds and deploys',
  });
  const startTime = Date.now() - 5 * HOUR_MS;
  const lines: [author: SeededAccount, text: string][] = [
    [dee, `The [release post](${getLinkSiteUrl('/spring')}) is up for review.`],
    [ana, 'Send corrections to press@northwind.test'],
    [cy, 'Go/no-go at three: https://meet.jit.si/northwind-release'],
    [
      bo,
      '**Deploy checklist**\n1. Freeze `main`\n2. Run the migration\n   - staging _first_\n```sh\nnpm run migrate -- --dry-run\n```',
    ],
    [ana, `> Run the migration\n~~Thursday~~ **Friday**, @Bo Kim. See the [handbook](${getLinkSiteUrl('/handbook')}).`],
    [bo, 'Will do. @Ana Lee can you approve it? @Cy Okafor is the backup.'],
  ];
  await Promise.all(members.map(({ userId }) => backend.setReadPosition(key, userId, startTime + HOUR_MS)));
  await backend.insertMessages(
    key,
    lines.map(([author, text], index) => ({
      authorId: author.userId,
      ...encodeMentions(text, members),
      createdAt: startTime + index * 4 * MINUTE_MS,
    })),
  );
  return key;
}
