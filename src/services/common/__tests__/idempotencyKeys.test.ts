import { DomainError } from '@domain/common/errors';
import { runWithIdempotencyKey } from '../idempotencyKeys';

async function captureKey(request, errorCode = null) {
  const sendRequest = jest.fn(() => (errorCode ? Promise.reject(new DomainError(errorCode)) : Promise.resolve()));
  await runWithIdempotencyKey(request, sendRequest).catch(() => undefined);
  return sendRequest.mock.calls[0][0];
}

test.each(['unreachable', 'server-error', 'request-in-progress'])('%s keeps the key until a success', async (code) => {
  const firstKey = await captureKey([code], code);
  expect(await captureKey(['another request'])).not.toBe(firstKey);
  expect(await captureKey([code])).toBe(firstKey);
  expect(await captureKey([code])).not.toBe(firstKey);
});

test('a refusal discards the key', async () => {
  expect(await captureKey(['refused'], 'access-denied')).not.toBe(await captureKey(['refused']));
});
