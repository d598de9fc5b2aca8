import AsyncStorage from '@react-native-async-storage/async-storage';
import { subscribeToExternalStorageChanges } from '../../common/storageEvents';
import { UserStorage } from '../../common/userStorage';
import { DraftStore } from '../draftStore';

jest.mock('../../common/storageEvents');

const key = { workspaceId: 'w1', conversationId: 'c1', parentId: null };

test.each([
  ['Sent', ''],
  ['SentNext', 'Next'],
  ['Replaced', 'Replaced'],
])('after sending "Sent", the draft %j is restored as %j', async (text, expected) => {
  const drafts = new DraftStore(new UserStorage('u1'));
  await drafts.updateDraft(key, { text, quotedId: 'm1' });
  await drafts.removeSentText(key, 'Sent');

  const restoredStore = new DraftStore(new UserStorage('u1'));
  await restoredStore.restoreState();
  expect(Object.values(restoredStore.store.getState())).toEqual(expected === '' ? [] : [{ text: expected }]);
});

test('a second tab follows the draft of the first, and keeps it when it sends in another timeline', async () => {
  const threadKey = { ...key, parentId: 'm1' };
  const [firstTab, secondTab, restoredStore] = [1, 2, 3].map(() => new DraftStore(new UserStorage('u2')));
  await Promise.all([firstTab.restoreState(), secondTab.restoreState()]);
  await firstTab.updateDraft(key, { text: 'Unsent' });
  for (const storageKey of await AsyncStorage.getAllKeys())
    for (const [onChange] of subscribeToExternalStorageChanges.mock.calls) onChange(storageKey);
  await new Promise(setImmediate);
  expect(secondTab.getText(key)).toBe('Unsent');

  await secondTab.updateDraft(threadKey, { text: 'Sent' });
  await secondTab.removeSentText(threadKey, 'Sent');
  await restoredStore.restoreState();
  expect(Object.values(restoredStore.store.getState())).toEqual([{ text: 'Unsent' }]);
});
