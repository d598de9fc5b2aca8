import { range } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS } from '@domain/common/durations';
import { MAX_PIN_COUNT } from '@domain/pins/pinCallables';
import { getSavedMessagesPath } from '@domain/saved/savedMessage';
import { insertSavedMessage } from '@dev/seed/seedSavedMessages';
import { createTeam } from '@dev/seed/team';
import { sendDueReminders } from '@functions/saved/sendDueReminders';
import { updateReminderNotifications } from '@functions/saved/updateReminderNotifications';
import { advanceClock, backend, getOutcome, listDocuments } from '../support/functions';
import { writeCreation, writeDeletion, writeEdit } from '../support/messageChanges';
import { listNotifications, setPreferences } from '../support/notifications';
import { registerTestDevice } from '../support/push';

let team;
beforeAll(async () => {
  team = await createTeam(backend);
});

async function createReminder(key, { userId }, text) {
  const change = await writeCreation(backend, key, { authorId: team.ana.userId, text });
  await insertSavedMessage(backend, userId, { ...key, messageId: change.after.id }, Date.now() + HOUR_MS);
  return change;
}

test('a reminder notifies once, even from a muted conversation, and follows edits and the deletion', async () => {
  const device = await registerTestDevice(backend, team.ana);
  await setPreferences(team, team.ana, { conversationLevels: { general: 'muted' } });
  const change = await createReminder(team.general, team.ana, 'Book the room');
  await sendDueReminders(backend.dependencies);
  expect(await listNotifications(team, team.ana)).toEqual([]);

  advanceClock(HOUR_MS);
  await Promise.all([sendDueReminders(backend.dependencies), sendDueReminders(backend.dependencies)]);
  await sendDueReminders(backend.dependencies);
  expect(await device.drainMessages()).toMatchObject([
    { title: `⏰ ${team.ana.displayName} · #general`, body: 'Book the room', isAlwaysShown: true },
  ]);
  expect(await listNotifications(team, team.ana)).toEqual(['reminder: Book the room']);

  const edit = await writeEdit(backend, change, { text: 'Book the hall' });
  await updateReminderNotifications(backend.dependencies, edit);
  expect(await listNotifications(team, team.ana)).toEqual(['reminder: Book the hall']);
  await updateReminderNotifications(backend.dependencies, await writeDeletion(backend, edit));
  await updateReminderNotifications(backend.dependencies, edit);
  expect(await listNotifications(team, team.ana)).toEqual([]);
});

test('a reminder about a deleted or unreadable message ends without a notification', async () => {
  const { workspaceId, ana, bo } = team;
  const hiring = await backend.createChannel(workspaceId, 'hiring', ana, [bo], { isPublic: false });
  await writeDeletion(backend, await createReminder(team.general, bo, 'Deleted'));
  await createReminder(hiring, bo, 'Confidential');
  await backend.callFunction(bo, 'leaveChannel', hiring);
  advanceClock(HOUR_MS);
  await sendDueReminders(backend.dependencies);
  expect(await listNotifications(team, bo)).toEqual([]);
  expect(await listDocuments(getSavedMessagesPath(workspaceId, bo.userId))).toMatchObject([
    { remindAt: null },
    { remindAt: null },
  ]);
});

test('a member’s backlog of reminders is spread over later runs, behind other members’ reminders', async () => {
  const { workspaceId, general, cy, dee } = team;
  await Promise.all(
    range(120).map((index) =>
      insertSavedMessage(backend, cy.userId, { ...general, messageId: `missing${index}` }, Date.now()),
    ),
  );
  await createReminder(general, dee, 'On time');
  const countPending = async () =>
    (await listDocuments(getSavedMessagesPath(workspaceId, cy.userId))).filter(({ remindAt }) => remindAt !== null)
      .length;
  advanceClock(HOUR_MS);
  await sendDueReminders(backend.dependencies);
  expect(await listNotifications(team, dee)).toEqual(['reminder: On time']);
  expect(await countPending()).toBe(70);
  for (const expectedCount of [20, 0]) {
    advanceClock(MINUTE_MS);
    await sendDueReminders(backend.dependencies);
    expect(await countPending()).toBe(expectedCount);
  }
});

test('members pin undeleted messages up to the limit, and a deleted pin does not count', async () => {
  const { workspaceId, ana, bo, cy } = team;
  const key = await backend.createChannel(workspaceId, 'launch', ana, [bo]);
  const pinnedSeed = { authorId: ana.userId, text: 'Pinned', pinnedById: ana.userId, pinnedAt: Date.now() };
  await backend.insertMessages(key, Array(MAX_PIN_COUNT - 1).fill(pinnedSeed));
  const lastPin = await writeCreation(backend, key, pinnedSeed);
  const { id } = await backend.insertMessage(key, { authorId: ana.userId, text: 'Plan' });
  const setPinned = (caller, messageId, isPinned) =>
    getOutcome(backend.callFunction(caller, 'setMessagePinned', { ...key, messageId, isPinned }));

  expect(await setPinned(cy, id, true)).toBe('access-denied');
  expect(await setPinned(bo, id, true)).toBe('pin-limit');
  await writeDeletion(backend, lastPin);
  expect(await setPinned(bo, lastPin.after.id, true)).toBe('message-deleted');
  expect([await setPinned(bo, id, true), await setPinned(ana, id, true)]).toEqual(['ok', 'ok']);
  expect(await backend.readMessage(key, id)).toMatchObject({ pinnedById: bo.userId });
  await setPinned(ana, id, false);
  expect(await backend.readMessage(key, id)).not.toHaveProperty('pinnedAt');
});
