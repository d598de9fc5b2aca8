import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/common/durations';
import { getAttachmentsPath } from '@domain/media/attachment';
import { getNextMorning, getScheduledMessagesPath } from '@domain/scheduled/scheduledMessage';
import { uploadFileSeed } from '@dev/seed/seedAttachments';
import { insertScheduledMessage } from '@dev/seed/seedComposer';
import { createTeam } from '@dev/seed/team';
import { reconcileAttachment } from '@functions/media/attachmentLifecycle';
import { sendDueMessages } from '@functions/scheduled/sendDueMessages';
import { advanceClock, backend, clock, listDocuments } from '../support/functions';
import { registerTestDevice } from '../support/push';

let team;
beforeEach(async () => {
  team = await createTeam(backend);
});

const listSchedules = ({ userId }) => listDocuments(getScheduledMessagesPath(team.workspaceId, userId));
const listTexts = async (key) => (await backend.listMessages(key)).map(({ text }) => text);

async function runAtTime(time, runCount = 1) {
  advanceClock(time - clock.getTime());
  await Promise.all(range(runCount).map(() => sendDueMessages(backend.dependencies)));
}

test('a message is sent exactly once under overlapping runs, in the morning after clocks go back', async () => {
  const sendAt = getNextMorning(Date.parse('2025-11-01T20:00Z'), 'America/New_York');
  const seed = { authorId: team.bo.userId, text: 'Good morning', sendAt };
  const scheduledMessage = await insertScheduledMessage(backend, team.general, seed);
  // 09:00 by the offset of the evening before.
  await runAtTime(Date.parse('2025-11-02T13:00Z'));
  expect(await listTexts(team.general)).toEqual([]);

  await runAtTime(Date.parse('2025-11-02T14:00Z'), 3);
  expect(await listTexts(team.general)).toEqual(['Good morning']);
  expect(await listSchedules(team.bo)).toEqual([]);

  // The author's device repeats its write after a lost acknowledgement.
  await insertScheduledMessage(backend, team.general, scheduledMessage);
  await runAtTime(sendAt + HOUR_MS);
  expect(await listTexts(team.general)).toEqual(['Good morning']);
  expect(await listSchedules(team.bo)).toEqual([]);
});

test('access is checked at the time of sending, and a refused message returns with the reason', async () => {
  const { workspaceId, ana, bo } = team;
  const device = await registerTestDevice(backend, bo);
  const hiring = await backend.createChannel(workspaceId, 'hiring', ana, [bo], { isPublic: false });
  const launch = await backend.createChannel(workspaceId, 'launch', ana, [bo]);
  const sendAt = Date.now() + MINUTE_MS;
  await insertScheduledMessage(backend, hiring, { id: 'a', authorId: bo.userId, text: 'Removed', sendAt });
  await insertScheduledMessage(backend, launch, { id: 'b', authorId: bo.userId, text: 'Archived', sendAt });
  await backend.callFunction(ana, 'removeChannelMember', { ...hiring, userId: bo.userId });
  await backend.callFunction(ana, 'setChannelArchived', { ...launch, isArchived: true });

  await runAtTime(sendAt, 2);
  expect([...(await listTexts(hiring)), ...(await listTexts(launch))]).toEqual([]);
  expect(await listSchedules(bo)).toMatchObject([
    { text: 'Removed', sendAt: null, failureCode: 'not-found' },
    { text: 'Archived', sendAt: null, failureCode: 'channel-archived' },
  ]);
  expect(await device.drainMessages()).toMatchObject([
    { title: 'Your scheduled message wasn’t sent', body: 'Archived' },
  ]);
});

test('a file outlasts its reservation while its message is scheduled, and is sent with its real metadata', async () => {
  const { workspaceId, general, bo } = team;
  const id = randomUUID();
  const file = await uploadFileSeed(
    backend,
    bo,
    { ...general, messageId: id },
    { name: 'plan.txt', content: new Uint8Array(3) },
  );
  const sendAt = Date.now() + 3 * DAY_MS;
  const seed = {
    authorId: bo.userId,
    text: '',
    sendAt,
    attachmentIds: [file.id],
    attachments: [{ ...file, name: 'forged' }],
  };
  await insertScheduledMessage(backend, general, { ...seed, id });
  await insertScheduledMessage(backend, general, seed);
  advanceClock(2 * DAY_MS);
  await reconcileAttachment(backend.dependencies, { workspaceId, attachmentId: file.id });
  expect(await listDocuments(getAttachmentsPath(workspaceId))).toMatchObject([{ status: 'uploaded' }]);

  await runAtTime(sendAt);
  expect(await backend.listMessages(general)).toMatchObject([{ id, attachments: [{ name: 'plan.txt' }] }]);
  expect(await listSchedules(bo)).toMatchObject([{ failureCode: 'upload-failed' }]);
});
