import { collection, getDocs, query, where } from 'firebase/firestore';
import { listAllowedActors, listReaders, listWriters, WORKSPACE_PATH } from '../support/rules';

test.each(['searchEntries', 'recordSearchEntries'])('no client reads or writes %s, not even its own', async (name) => {
  const indexPath = `${WORKSPACE_PATH}/${name}`;
  const entryPath = `${indexPath}/entry`;
  const entry = { conversationId: 'public', authorId: 'owner', text: 'Hi', terms: { h: true, hi: true } };
  expect(await listReaders(entryPath, { [entryPath]: entry })).toEqual([]);
  expect(
    await listAllowedActors((firestore) =>
      getDocs(query(collection(firestore, indexPath), where('conversationId', '==', 'public'))),
    ),
  ).toEqual([]);
  expect(await listWriters(entryPath, entry, { text: 'Forged', 'audience:@member': true })).toEqual([]);
});

test('no client accesses the cached ids of a member’s private channels', async () => {
  const path = `${WORKSPACE_PATH}/members/owner/memberCaches/privateChannels`;
  expect(await listReaders(path)).toEqual([]);
  expect(await listWriters(path, { conversationIds: [] }, { conversationIds: ['private'] })).toEqual([]);
});
