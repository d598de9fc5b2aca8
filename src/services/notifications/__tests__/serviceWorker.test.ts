jest.mock('workbox-core', () => ({ clientsClaim: jest.fn() }));
jest.mock('workbox-precaching', () => ({ createHandlerBoundToURL: jest.fn(), precacheAndRoute: jest.fn() }));
jest.mock('workbox-routing', () => ({ NavigationRoute: jest.fn(), registerRoute: jest.fn() }));

const listeners = {};
const worker = {
  addEventListener: (name, listener) => (listeners[name] = listener),
  clients: { matchAll: jest.fn() },
  navigator: {},
  registration: { getNotifications: async () => [], showNotification: jest.fn() },
};

beforeAll(async () => {
  Object.assign(globalThis, { self: worker, PRECACHE_ENTRIES: [], RING_TIMEOUT_MS: 0 });
  await import('@/serviceWorker');
});

test.each([
  [[{ focused: false }], ['answer', 'decline']],
  [[], ['answer']],
])('with the tabs %j, a call has the actions %j', async (tabs, expectedActions) => {
  worker.clients.matchAll.mockResolvedValue(tabs);
  const target = { kind: 'call', workspaceId: 'w1', conversationId: 'c1', callId: 'call1', callKind: 'voice' };
  const data = { json: () => ({ id: 'p1', title: 'Ana', body: 'Incoming voice call', target }) };
  await new Promise((resolve) => listeners.push({ data, waitUntil: resolve }));
  const [, { actions }] = worker.registration.showNotification.mock.lastCall;
  expect(actions.map(({ action }) => action)).toEqual(expectedActions);
});
