import { json } from 'node:stream/consumers';
import { initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { formatCallablePath } from '@domain/callableRoutes';
import { DomainError } from '@domain/common/errors';
import { MINIMUM_CLIENT_VERSION } from '@domain/common/serverStatus';
import { createCallableRouter } from '@functions/callableRouter';
import { startLoopbackServer } from '../../../../tests/support/loopbackServer';
import { fetchSearchPage } from '../../search/fetchSearchPage';
import { normalizeError } from '../normalizeError';
import { callFunction, subscribeToCallableErrors } from '../requests';

jest.mock('expo-network', () => ({}));
jest.mock('firebase-functions/logger');

const firebase = { functions: getFunctions(initializeApp({ projectId: 'demo-requests' })) };

async function connectServer(handleRequest) {
  const loopback = await startLoopbackServer(handleRequest);
  connectFunctionsEmulator(firebase.functions, '127.0.0.1', loopback.port);
  return loopback;
}

/** Serves the real router in the callable protocol. */
function connectRouter(invokeCallable) {
  const routeRequest = createCallableRouter('routeCallable', invokeCallable);
  return connectServer(async (request, response) =>
    routeRequest({ ...(await json(request)), rawRequest: { path: request.url } }).then(
      (result) => response.end(JSON.stringify({ result })),
      (error) => response.writeHead(error.httpErrorCode.status).end(JSON.stringify({ error })),
    ),
  );
}

const createWorkspace = () => callFunction(firebase, 'createWorkspace', { name: 'Northwind' });

test('a request reaches the callable that it names', async () => {
  await connectRouter(async (name, input) => ({ name, input }));
  expect(await createWorkspace()).toEqual({
    name: 'createWorkspace',
    input: { name: 'Northwind', idempotencyKey: expect.any(String) },
  });
});

test('a refusal keeps its code and values', async () => {
  await connectRouter(() => Promise.reject(new DomainError('rate-limited', 'Too many attempts', { minutes: 3 })));
  await expect(createWorkspace()).rejects.toMatchObject({ code: 'rate-limited', values: { minutes: 3 } });
});

test('an exception in a handler is a server error that subscribers receive without its message', async () => {
  await connectRouter(() => Promise.reject(new TypeError('confidential')));
  const onError = jest.fn();
  const unsubscribe = subscribeToCallableErrors(onError);
  await expect(createWorkspace()).rejects.toMatchObject({ code: 'server-error' });
  unsubscribe();
  const [[{ message }]] = onError.mock.calls;
  expect(message).toContain('createWorkspace');
  expect(message).not.toContain('confidential');
});

test.each([404, 429, 500, 503])('status %i from the platform is a server error', async (status) => {
  await connectServer((_request, response) => response.writeHead(status).end('Error'));
  await expect(createWorkspace()).rejects.toMatchObject({ code: 'server-error' });
});

test('search falls back to cached results after a dropped connection, but not after a server error', async () => {
  const criteria = { workspaceId: 'northwind', query: 'plan', filters: {} };
  const fetchFirstPage = () => fetchSearchPage(firebase, { findResults: async () => [] }, criteria, null);
  await connectServer((request) => request.socket.destroy());
  expect(await fetchFirstPage()).toMatchObject({ isOffline: true });
  await connectRouter(() => Promise.reject(new Error('The query requires an index')));
  await expect(fetchFirstPage()).rejects.toMatchObject({ code: 'server-error' });
});

test.each([
  [formatCallablePath('createWorkspace', MINIMUM_CLIENT_VERSION - 1), 'client-outdated'],
  ['routeCallable', 'client-outdated'],
  [`routeCallable/v${MINIMUM_CLIENT_VERSION}/constructor`, 'server-error'],
  [`routeCallable/v${MINIMUM_CLIENT_VERSION}/summarizeNotes`, 'server-error'],
])('the path %s is refused with %s', async (path, expectedCode) => {
  const invokeCallable = jest.fn();
  await connectRouter(invokeCallable);
  expect((await httpsCallable(firebase.functions, path)({}).catch(normalizeError)).code).toBe(expectedCode);
  expect(invokeCallable).not.toHaveBeenCalled();
});
