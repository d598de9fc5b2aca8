import { UserStorage } from '../../common/userStorage';
import { UnsavedEditStore } from '../unsavedEditStore';

jest.mock('../../common/storageEvents');

async function startStore() {
  const edits = new UnsavedEditStore(new UserStorage('u1'));
  await edits.restoreState();
  return edits;
}

test('an edit survives a restart, until it ends or its workspace is lost', async () => {
  const edit = { message: { id: 'm1', text: 'Tpyo' }, text: 'Typo', pickedMentionIds: [] };
  const edits = await startStore();
  for (const draftKey of ['w1:c1:', 'w1:c2:', 'w2:c1:']) await edits.saveEdit(draftKey, edit);
  await edits.removeEdit('w1:c2:');
  await (await startStore()).clearWorkspace('w2');
  expect((await startStore()).store.getState()).toEqual({ 'w1:c1:': edit });
});
