import { range } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { SECOND_MS } from '@domain/common/durations';
import { buildMessage, EMPTY_MESSAGE_CONTENT, getMessagesPath } from '@domain/messages/message';
import { CURSOR_OVERLAP_MS } from '@/services/common/collections';
import { CHANGE_LIMIT } from '@/services/messages/messageReplica';
import { createTeam } from '@dev/seed/team';
import { waitUntil } from '@dev/stack/processSupervisor';
import { getCollection } from '@functions/common/collections';
import { backend } from '../support/functions';
import { startFaultProxy } from './faultProxy';
import { startClient } from './soakClient';

jest.mock('expo-network', () => ({}));
setLogLevel('silent');

/** The longest that Firestore lets a write wait for a lock. */
const LOCK_DEADLINE_MS = 20 * SECOND_MS;

// A write that waited for a lock becomes visible with a time that is older than the listener's cursor.
test.each([
  ['an open listener', 1, false],
  ['a listener that restarts', 1, true],
  ['a full listener', CHANGE_LIMIT + 10, false],
])('a commit that is late by the lock deadline reaches %s', async (_description, laterCount, shouldRestart) => {
  const { ana, bo, general } = await createTeam(backend);
  await backend.insertMessage(general, {
    authorId: bo.userId,
    text: 'First',
    createdAt: Date.now() - 2 * CURSOR_OVERLAP_MS,
  });
  const proxy = await startFaultProxy();
  const { replica, stop } = await startClient({ account: ana, key: general, proxy });
  const waitForMessage = (id) =>
    waitUntil(`message ${id}`, async () => replica.getMessage(id) !== undefined, 3 * CURSOR_OVERLAP_MS);
  try {
    await waitUntil('the first snapshot', async () => replica.isSynchronized, CURSOR_OVERLAP_MS);
    for (const index of range(laterCount))
      await waitForMessage((await backend.insertMessage(general, { authorId: bo.userId, text: `Later ${index}` })).id);
    if (shouldRestart) replica.stopListener();
    const outgoing = {
      ...general,
      id: 'late',
      parentId: null,
      authorId: bo.userId,
      content: { ...EMPTY_MESSAGE_CONTENT, text: 'Late' },
    };
    await getCollection(backend.dependencies.firestore, getMessagesPath(general))
      .doc('late')
      .set({ ...buildMessage(outgoing, replica.cursor - LOCK_DEADLINE_MS), createdAt: replica.cursor + 1 });
    replica.startListener();
    await waitForMessage('late');
    expect(replica.getMessage('late').text).toBe('Late');
  } finally {
    await stop();
    await proxy.close();
  }
});
