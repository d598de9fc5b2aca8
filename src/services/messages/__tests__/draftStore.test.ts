import { UserStorage } from '../../common/userStorage';
import { DraftStore } from '../draftStore';

const key = { workspaceId: 'w1', conversationId: 'c1', parentId: null };

test.each([
  ['Sent', ''],
  ['SentNext', 'Next'],
  ['Replaced', 'Replaced'],
])('after sending "Sent", the draft %j is restored as %j', async (text, expected) => {
  const drafts = new DraftStore(new UserStorage('u1'));
  await drafts.updateDraft(key, { text, quotedId: 'm1' });
  await drafts.removeSentText(key, 'Sent');

  const restored = new DraftStore(new UserStorage('u1'));
  await restored.restoreState();
  expect(Object.values(restored.store.getState())).toEqual(expected === '' ? [] : [{ text: expected }]);
});
