// ─── mockFirebase ────────────────────────────────────────────────────────────
// Prevents listeners and writes from reaching a server, so that screens show cached data.

jest.mock('firebase/auth', () => ({
  ...jest.requireActual('firebase/auth'),
  getReactNativePersistence: () => jest.requireActual('firebase/auth').inMemoryPersistence,
  onAuthStateChanged: () => () => undefined,
}));
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: () => () => undefined,
  setDoc: async () => undefined,
  writeBatch: (firestore) =>
    Object.assign(jest.requireActual('firebase/firestore').writeBatch(firestore), { commit: async () => undefined }),
}));
