import { applyPendingChanges, getPendingKey, PendingReactions } from '../pendingReactions';

jest.useFakeTimers();

const request = { workspaceId: 'w1', conversationId: 'c1', messageId: 'm1', emoji: '👍' };

function createFixture() {
  const calls = [];
  const pendingReactions = new PendingReactions(
    () => new Promise((resolve, reject) => calls.push({ resolve, reject })),
  );
  const listUserIds = (storedUserIds, updatedAt) =>
    applyPendingChanges(
      { reactions: { '👍': storedUserIds }, updatedAt },
      'ana',
      pendingReactions.store.getState()[getPendingKey(request)],
    )['👍'];
  return { calls, pending: pendingReactions, listUserIds };
}

test('quick toggles are sent in order, and the last one shows until the server’s copy includes it', async () => {
  const { calls, pending, listUserIds } = createFixture();
  void pending.setReaction({ ...request, isActive: true });
  expect(listUserIds(['bo'], 1)).toEqual(['bo', 'ana']);
  void pending.setReaction({ ...request, isActive: false });
  await jest.advanceTimersByTimeAsync(0);
  expect(calls).toHaveLength(1);

  calls[0].resolve({ updatedAt: 2 });
  await jest.advanceTimersByTimeAsync(0);
  calls[1].resolve({ updatedAt: 3 });
  await jest.advanceTimersByTimeAsync(0);
  expect(listUserIds(['bo', 'ana'], 2)).toEqual(['bo']);
  expect(listUserIds(['bo', 'ana'], 4)).toEqual(['bo', 'ana']);
  await jest.runAllTimersAsync();
  expect(pending.store.getState()).toEqual({});
});

test('a refused reaction is undone and reported', async () => {
  const { calls, pending, listUserIds } = createFixture();
  const result = pending.setReaction({ ...request, isActive: true });
  await jest.advanceTimersByTimeAsync(0);
  calls[0].reject(new Error('refused'));
  await expect(result).rejects.toThrow('refused');
  expect(listUserIds([], 1)).toEqual([]);
});
