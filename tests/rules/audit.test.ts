import { listCollectionReaders, listWriters, WORKSPACE_PATH } from '../support/rules';

test('only admins read the audit log, and no client creates, changes or deletes an entry', async () => {
  const path = `${WORKSPACE_PATH}/auditEntries`;
  expect(await listCollectionReaders(path)).toEqual(['admin']);
  expect(await listWriters(`${path}/e1`, { action: 'signedIn', actorId: 'admin' }, { actorId: 'owner' })).toEqual([]);
});
