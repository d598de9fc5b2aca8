import { range } from 'es-toolkit';
import { collection, getDocs, query, where } from 'firebase/firestore';
import {
  listAllowedActors,
  listCollectionReaders,
  listReaders,
  listWriters,
  OWNER_PATH,
  WORKSPACE_MEMBERS,
  WORKSPACE_PATH,
} from '../support/rules';

test('only members read a workspace and its members', async () => {
  expect(await listReaders(WORKSPACE_PATH)).toEqual(WORKSPACE_MEMBERS);
  expect(await listCollectionReaders(`${WORKSPACE_PATH}/members`)).toEqual(WORKSPACE_MEMBERS);
  expect(await listCollectionReaders('workspaces')).toEqual([]);
});

test('only members fetch a full batch of people by id, and search them by name', async () => {
  const userIds = range(30).map((index) => `user${index}`);
  for (const filters of [
    [where('userId', 'in', userIds), where('updatedAt', '>=', new Date(0))],
    [where('nameKeys', 'array-contains', 'an'), where('status', 'in', ['active', 'removed'])],
  ]) {
    const readMembers = (firestore) => getDocs(query(collection(firestore, `${WORKSPACE_PATH}/members`), ...filters));
    expect(await listAllowedActors(readMembers)).toEqual(WORKSPACE_MEMBERS);
  }
});

test('no client writes a workspace’s plan, quota or settings', async () => {
  const changes = {
    name: 'Other',
    plan: 'plus',
    storageQuotaBytes: 1e15,
    ssoConfig: null,
    membersCanCreateChannels: true,
    channelCount: 0,
  };
  expect(await listWriters(WORKSPACE_PATH, { plan: 'free' }, changes)).toEqual([]);
});

test('members read the usage counters, and no client writes them', async () => {
  const usagePath = `${WORKSPACE_PATH}/usage/current`;
  const changes = { storageUsedBytes: 0, aiCredits: 99, transcriptionSeconds: 99 };
  expect(await listWriters(usagePath, { storageUsedBytes: 5 }, changes)).toEqual([]);
  expect(await listReaders(usagePath)).toEqual(WORKSPACE_MEMBERS);
});

test('no client writes a membership or a role', async () => {
  expect(
    await listWriters(
      OWNER_PATH,
      { role: 'member' },
      { role: 'admin', status: 'active', displayName: 'Ana', email: 'a@example.com' },
    ),
  ).toEqual([]);
});
