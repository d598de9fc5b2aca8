// ─── seedConversations ───────────────────────────────────────────────────────
// The channels, DMs and messages of the demo workspace.

import { MINUTE_MS } from '@domain/common/durations';
import type { ConversationKey } from '@domain/conversations/conversation';
import type { LocalBackend, SeededAccount } from './localBackend';
import type { Team } from './team';

const DAY_MINUTES = 24 * 60;
/** All members have read the messages that are older than this. */
const READ_AGE_MINUTES = 30;

type ScriptLine = [ageInMinutes: number, author: SeededAccount, text: string];

export interface DemoWorkspace extends Team {
  launch: ConversationKey;
  design: ConversationKey;
  hiring: ConversationKey;
  anaAndBo: ConversationKey;
  anaAndDee: ConversationKey;
}

export async function seedConversations(backend: LocalBackend, team: Team): Promise<DemoWorkspace> {
  const { ana, bo, cy, dee, workspaceId, general } = team;
  const now = Date.now();
  const openDirect = (other: SeededAccount): Promise<ConversationKey> =>
    backend.callFunction(ana, 'openDirectConversation', { workspaceId, userIds: [other.userId] });
  const insertScript = async (key: ConversationKey, lines: ScriptLine[]): Promise<ConversationKey> => {
    await backend.insertMessages(
      key,
      lines.map(([ageInMinutes, author, text]) => ({
        authorId: author.userId,
        text,
        createdAt: now - ageInMinutes * MINUTE_MS,
      })),
    );
    await Promise.all(
      [ana, bo, cy, dee].map(({ userId }) => backend.setReadPosition(key, userId, now - READ_AGE_MINUTES * MINUTE_MS)),
    );
    return key;
  };

  await insertScript(general, [
    [3 * DAY_MINUTES, ana, 'Morning all. The office is closed next Monday, so plan your week around it.'],
    [3 * DAY_MINUTES - 12, bo, 'Noted. I’ll move the sprint review to Tuesday.'],
    [DAY_MINUTES + 40, ana, 'Please welcome Dee, who joins us today to lead marketing.'],
    [DAY_MINUTES + 35, dee, 'Hello everyone! Very glad to be here.'],
    [DAY_MINUTES + 30, cy, 'Welcome aboard, Dee 🎉'],
  ]);
  await insertScript(
    await backend.createChannel(workspaceId, 'random', ana, [bo], { topic: 'Lunch, pets and everything else' }),
    [[4 * DAY_MINUTES, bo, 'The noodle place on Harbour Street has reopened.']],
  );
  await insertScript(await openDirect(cy), [
    [DAY_MINUTES + 90, cy, 'The icon fixes are ready for review.'],
    [DAY_MINUTES + 75, ana, 'Thanks, merged'],
  ]);

  return {
    ...team,
    launch: await insertScript(
      await backend.createChannel(workspaceId, 'launch', ana, [bo, cy, dee], { topic: 'Spring release' }),
      [
        [DAY_MINUTES + 200, ana, 'Release candidate 2 is on staging. Please try it on your own phone today.'],
        [DAY_MINUTES + 150, bo, 'Checkout works for me on Android. One typo on the receipt, fix is up.'],
        [DAY_MINUTES + 149, bo, 'Load test passed too: 400 orders a minute with no errors.'],
        [DAY_MINUTES + 120, dee, 'The press list is at 42 contacts. I’ll send the embargo note once we have a date.'],
        [55, bo, 'The launch plan is ready for a last look.'],
        [48, ana, 'Looks good. We ship on Friday.'],
        [14, cy, 'The new onboarding is in the build.'],
        [13, cy, 'It’s three steps now instead of six.'],
        [6, dee, 'That makes a great headline. Updating the announcement.'],
      ],
    ),
    design: await insertScript(
      await backend.createChannel(workspaceId, 'design', ana, [cy, dee], { topic: 'Reviews on Wednesdays' }),
      [
        [180, cy, 'I tightened the spacing on the pricing page. The yearly plan stands out much better.'],
        [170, dee, 'Agreed. Could the comparison table start collapsed on phones?'],
        [160, cy, 'Good idea, trying that now.'],
      ],
    ),
    hiring: await insertScript(await backend.createChannel(workspaceId, 'hiring', ana, [bo], { isPublic: false }), [
      [2 * DAY_MINUTES, bo, 'The first interview for the backend role went really well.'],
      [2 * DAY_MINUTES - 20, ana, 'Great. Let’s book the second one for next week.'],
    ]),
    anaAndBo: await insertScript(await openDirect(bo), [
      [95, ana, 'Do you have ten minutes before lunch?'],
      [22, bo, 'Sure, call me whenever you’re ready.'],
    ]),
    anaAndDee: await insertScript(await openDirect(dee), [[DAY_MINUTES, dee, 'Thanks for the warm welcome!']]),
  };
}
