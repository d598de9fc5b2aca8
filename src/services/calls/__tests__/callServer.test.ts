import { DomainError } from '@domain/common/errors';
import { callFunction } from '../../common/requests';
import { createCallServer } from '../callServer';

jest.mock('../../common/requests', () => ({ callFunction: jest.fn() }));

test('a hang-up that failed offline reaches the server once, before the next join', async () => {
  const server = createCallServer({});
  callFunction.mockRejectedValue(new DomainError('offline'));
  server.leaveCall({ callId: 'k1' }, false);
  await expect(server.joinCall({})).rejects.toMatchObject({ code: 'offline' });
  callFunction.mockClear().mockResolvedValue({});
  await server.joinCall({});
  await server.resendLeaves();
  expect(callFunction.mock.calls.map(([, name]) => name)).toEqual(['leaveCall', 'joinCall']);
});
