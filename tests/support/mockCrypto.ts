// ─── mockCrypto ──────────────────────────────────────────────────────────────
// Replaces expo-crypto, a native module, in the projects that run in Node.

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
