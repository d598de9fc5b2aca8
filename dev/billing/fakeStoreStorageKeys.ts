// ─── fakeStoreStorageKeys ────────────────────────────────────────────────────
// Where the fake store keeps its state on a device. Browser tests use the same keys.

export const FAKE_STORE_STORAGE_KEYS = { account: 'dev:storeAccount', isUnbound: 'dev:isStoreUnbound' };
