// ─── fakeStoreStorageKeys ────────────────────────────────────────────────────
// The device storage keys of the fake store's state. Browser tests use the same keys.

export const FAKE_STORE_STORAGE_KEYS = { account: 'dev:storeAccount', isUnbound: 'dev:isStoreUnbound' };
