import { subscribeToDocument } from '../../common/collections';
import { createThreadReadStateSource } from '../readStates';

jest.mock('expo-network', () => ({}));
jest.mock('../../common/collections', () => ({ getDocumentReference: jest.fn(), subscribeToDocument: jest.fn() }));

test('a thread’s position moves back only by a write, not when its document is reported as missing', () => {
  const onData = jest.fn();
  const key = { workspaceId: 'w1', conversationId: 'c1', parentId: 'm1' };
  createThreadReadStateSource(key, 'ana').subscribe({}, { onData, onError: jest.fn() });
  const [, listener] = subscribeToDocument.mock.lastCall;
  for (const readState of [null, { readPosition: 20 }, null, { readPosition: 30 }, null, { readPosition: 0 }])
    listener.onData(readState);
  expect(onData.mock.calls.flat()).toEqual([null, { readPosition: 20 }, { readPosition: 30 }, { readPosition: 0 }]);
});
