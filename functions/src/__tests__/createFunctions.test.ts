import { error as logError } from 'firebase-functions/logger';
import { callableContracts } from '@domain/callables';
import { MAX_EVENT_AGE_MS, runTrigger } from '../common/trigger';
import { createFunctions } from '../createFunctions';

jest.mock('firebase-functions/logger');

const endpoints = Object.entries(createFunctions({}, ['SECRET'])).map(([name, { __endpoint }]) => ({
  ...__endpoint,
  name,
}));

test('at most 20 functions are deployed, each with an instance limit', () => {
  expect(endpoints.length).toBeLessThanOrEqual(20);
  expect(endpoints.filter(({ maxInstances }) => !(maxInstances > 0))).toEqual([]);
  expect(endpoints.filter(({ scheduleTrigger }) => scheduleTrigger)).toHaveLength(1);
});

test('a function that uses no external service has no secret', () => {
  const listSecrets = (name) => endpoints.find((endpoint) => endpoint.name === name).secretEnvironmentVariables;
  expect(listSecrets('routeCallable')).toEqual([{ key: 'SECRET' }]);
  expect(listSecrets('processUserUpdate')).toEqual([]);
});

test('the long router outlasts the timeout of every contract', () => {
  const { timeoutSeconds } = endpoints.find(({ name }) => name === 'routeLongCallable');
  const timeouts = Object.values(callableContracts).map(({ timeoutMs = 0 }) => timeoutMs);
  expect(Math.max(...timeouts)).toBeLessThanOrEqual(timeoutSeconds * 1000);
});

test('a failing event is retried until it is too old, then dropped with a report', async () => {
  const trigger = { document: 'users/{userId}', handleChange: () => Promise.reject(new Error('Handler failed')) };
  const deliverEvent = (ageMs) =>
    runTrigger({ clock: { getTime: () => ageMs } }, trigger, { params: { userId: 'ana' } }, 0);
  await expect(deliverEvent(MAX_EVENT_AGE_MS)).rejects.toThrow('Handler failed');
  expect(logError).not.toHaveBeenCalled();
  await deliverEvent(MAX_EVENT_AGE_MS + 1);
  expect(logError).toHaveBeenCalledWith(
    'Dropped an event of users/{userId}',
    expect.objectContaining({ userId: 'ana' }),
  );
});
