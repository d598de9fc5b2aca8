import { omit } from 'es-toolkit';
import { doc, getDocFromServer } from 'firebase/firestore';
import { getDocumentConverter } from '@domain/common/documents';
import { DAY_MS } from '@domain/common/durations';
import { EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import { buildScheduledMessage } from '@domain/scheduled/scheduledMessage';
import { buildRenameOperation } from '@/services/auth/account';
import { buildDecisionPositionOperation } from '@/services/home/catchUpSources';
import { commitWrite } from '@/services/common/commitWrite';
import { createDocumentOverlay } from '@/services/common/documentWrites';
import { normalizeError } from '@/services/common/normalizeError';
import { buildFavoriteOperation } from '@/services/conversations/favorites';
import { buildMarkUnreadOperation, buildReadingOperation } from '@/services/conversations/readStates';
import { buildHomeLayoutWrite } from '@/services/home/homeLayoutStore';
import { buildBlockOperation } from '@/services/moderation/blockStore';
import { buildNotificationWrite } from '@/services/notifications/notificationStore';
import { buildPreferencesOperation } from '@/services/notifications/preferenceStore';
import { buildScheduleDeletionOperation, buildScheduleUpdateOperation } from '@/services/saved/scheduledMessageStore';
import { buildTaskStatusOperation } from '@/services/tasks/taskStore';
import { isAllowed, writeDocuments } from '../support/rules';

jest.mock('expo-network', () => ({}));

const owner = { workspaceId: 'w1', userId: 'owner' };
const timelineKey = { workspaceId: 'w1', conversationId: 'public', parentId: null };
const task = { id: 't1', workspaceId: 'w1', ownerId: 'owner', readerIds: ['owner'], title: 'Review', status: 'open' };
const notification = { ...owner, id: 'n1', read: false };
const schedule = buildScheduledMessage(
  { ...timelineKey, id: 'm1', authorId: 'owner', content: { ...EMPTY_MESSAGE_CONTENT, text: 'Hello' } },
  Date.now() + DAY_MS,
);
const layout = { sectionNames: { a: 'A', b: 'B' }, sectionOrder: ['a', 'b'], collapsedSections: { a: true } };
const converter = getDocumentConverter();
const getWrite = ({ writes: [write] }) => write;

/** Commits `write` as the outbox stores it, and resolves to the resulting document or to the error code. */
async function commitStoredWrite(write, stored) {
  await writeDocuments({ [`${write.path}/${write.id}`]: stored && converter.toFirestore(stored) });
  let result;
  await isAllowed('owner', async (firestore) => {
    result = await commitWrite({ firestore }, JSON.parse(JSON.stringify(write))).then(
      async () => {
        const snapshot = await getDocFromServer(doc(firestore, write.path, write.id));
        return snapshot.exists() ? converter.fromFirestore(snapshot) : null;
      },
      (error) => normalizeError(error).code,
    );
  });
  return result;
}

test.each([
  ['a first read position', getWrite(buildReadingOperation(timelineKey, 'owner', 5)), null, { readPosition: 5 }],
  [
    'an older read position',
    getWrite(buildReadingOperation(timelineKey, 'owner', 5)),
    { readPosition: 9 },
    { readPosition: 9 },
  ],
  [
    'Mark unread',
    getWrite(buildMarkUnreadOperation(timelineKey, 'owner', 5)),
    { readPosition: 9 },
    { readPosition: 5 },
  ],
  ['a decision position', getWrite(buildDecisionPositionOperation(owner, 5)), null, { decisionPosition: 5 }],
  ['a favourite', getWrite(buildFavoriteOperation(timelineKey, 'owner', true)), null, {}],
  ['a removed favourite', getWrite(buildFavoriteOperation(timelineKey, 'owner', false)), {}, null],
  [
    'a block',
    getWrite(buildBlockOperation(owner, 'member', true)),
    null,
    { blockedUserId: 'member', createdAt: expect.any(Number) },
  ],
  ['an unblock', getWrite(buildBlockOperation(owner, 'member', false)), { blockedUserId: 'member' }, null],
  [
    'a name',
    getWrite(buildRenameOperation(owner, 'Ana')),
    { displayName: 'A', workspaceIds: ['w1'] },
    { displayName: 'Ana', workspaceIds: ['w1'] },
  ],
  [
    'a completed task',
    getWrite(buildTaskStatusOperation(task, 'done')),
    task,
    { ...task, status: 'done', completerId: 'owner', completedAt: expect.any(Number) },
  ],
  [
    'a reopened task',
    getWrite(buildTaskStatusOperation(task, 'open')),
    { ...task, status: 'done', completedAt: 1 },
    { ...task, completerId: null, completedAt: null },
  ],
  ['a read notification', buildNotificationWrite(notification, true), notification, { ...notification, read: true }],
  ['a deleted notification', buildNotificationWrite(notification, true), null, null],
  [
    'preferences',
    getWrite(buildPreferencesOperation(owner, { keywords: 'outage', enabledTypes: { reply: false } })),
    { enabledTypes: { task: false } },
    { keywords: 'outage', keywordsUpdatedAt: expect.any(Number), enabledTypes: { reply: false, task: false } },
  ],
  [
    'a deleted section',
    buildHomeLayoutWrite(owner, { sectionNames: { a: null }, sectionOrder: ['b'], collapsedSections: { a: null } }),
    layout,
    { sectionNames: { b: 'B' }, sectionOrder: ['b'], collapsedSections: {} },
  ],
  [
    'an edited schedule',
    getWrite(buildScheduleUpdateOperation(schedule, schedule.sendAt + 1, { text: 'Hi', mentions: [] })),
    schedule,
    { ...omit(schedule, ['id']), text: 'Hi', sendAt: schedule.sendAt + 1 },
  ],
  ['a deleted schedule', getWrite(buildScheduleDeletionOperation(schedule)), schedule, null],
])('the server stores %s as the overlay shows it', async (_description, write, stored, expectedFields) => {
  const expected = expectedFields && { ...expectedFields, id: write.id };
  expect(await commitStoredWrite(write, stored)).toEqual(expected);
  expect(createDocumentOverlay(write.path, write.id).applyWrites(stored, [write])).toEqual(expected);
});

test('a refused change of a schedule says that it was sent only if its document is gone', async () => {
  const buildUpdate = (sendAt) => getWrite(buildScheduleUpdateOperation(schedule, sendAt));
  expect(await commitStoredWrite(getWrite(buildScheduleDeletionOperation(schedule)), null)).toBe('schedule-settled');
  expect(await commitStoredWrite(buildUpdate(schedule.sendAt), null)).toBe('schedule-settled');
  expect(await commitStoredWrite(buildUpdate(Date.now() + 200 * DAY_MS), schedule)).toBe('access-denied');
});
