import { range } from 'es-toolkit';
import { formatCallablePath } from '@domain/callableRoutes';
import { MINUTE_MS } from '@domain/common/durations';
import { createCallableRouter } from '../callableRouter';

afterEach(() => jest.useRealTimers());

test('a session gets 600 requests a minute, whatever other sessions do', async () => {
  jest.useFakeTimers();
  const routeRequest = createCallableRouter('routeCallable', async () => 'ok');
  const rawRequest = { path: formatCallablePath('joinChannel').replace('routeCallable', '') };
  const getOutcome = (uid) =>
    routeRequest({ rawRequest, auth: { uid, token: { sessionId: 's1' } } }).catch(({ details }) => details.code);

  expect(new Set(await Promise.all(range(600).map(() => getOutcome('ana'))))).toEqual(new Set(['ok']));
  expect([await getOutcome('ana'), await getOutcome('bo')]).toEqual(['rate-limited', 'ok']);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(await getOutcome('ana')).toBe('ok');
});
