import { listCollectionReaders, listUpdaters, listWriters, WORKSPACE_MEMBERS, WORKSPACE_PATH } from '../support/rules';

test('members read purchases, and not even the payer writes one', async () => {
  const purchasesPath = `${WORKSPACE_PATH}/purchases`;
  const purchase = { userId: 'owner', productId: 'plus_monthly', expiresAt: new Date(0) };
  expect(await listCollectionReaders(purchasesPath)).toEqual(WORKSPACE_MEMBERS);
  expect(await listWriters(`${purchasesPath}/p1`, purchase, { expiresAt: new Date(9e12) })).toEqual([]);
});

test.each([
  { subscriptionTerms: [{ productId: 'plus_yearly', expiresAt: 9e12 }] },
  { entitlementsExpireAt: new Date(9e12) },
])('no client writes %j to a workspace', async (changes) => {
  expect(await listUpdaters(WORKSPACE_PATH, { plan: 'free' }, changes)).toEqual([]);
});

test.each(['purchaseIntents', 'purchaseClaims', 'unclaimedRefunds', `${WORKSPACE_PATH}/balanceCharges`])(
  'no client reads or writes %s',
  async (path) => {
    expect(await listCollectionReaders(path)).toEqual([]);
    expect(await listWriters(`${path}/d1`, { userId: 'owner', workspaceId: 'w1' }, { workspaceId: 'w2' })).toEqual([]);
  },
);
