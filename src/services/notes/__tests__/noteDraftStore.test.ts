import { randomUUID } from 'node:crypto';
import { DomainError } from '@domain/common/errors';
import { MAX_NOTE_LENGTH } from '@domain/notes/meetingNotes';
import { mergeNoteBodies } from '@domain/notes/mergeNoteBodies';
import { UserStorage } from '../../common/userStorage';
import { EMPTY_NOTE_VERSION, NoteDraftStore, resolveDraft } from '../noteDraftStore';

jest.useFakeTimers();

const key = { workspaceId: 'w1', conversationId: 'c1', callId: 'call1' };
let server;

beforeEach(() => {
  server = { version: EMPTY_NOTE_VERSION, beforeWrite: jest.fn() };
});

function createDevice(storageId = randomUUID()) {
  const updateSection = async (_key, getBody) => {
    await server.beforeWrite();
    server.version = { body: getBody(server.version.body), revision: server.version.revision + 1 };
    return server.version;
  };
  const drafts = new NoteDraftStore(new UserStorage(storageId), async () => ({
    mergeBodies: mergeNoteBodies,
    updateSection,
  }));
  const getDraft = (stored = EMPTY_NOTE_VERSION) => resolveDraft(key, drafts.store.getState()[key.callId], stored);
  return { drafts, storageId, getDraft, setBody: (body) => drafts.editDraft({ ...getDraft(), body }) };
}

test('text typed just before closing is saved at the next start, merged with the other device’s text', async () => {
  const device = createDevice();
  await device.setBody('local');
  device.drafts.dispose();
  server.version = { body: 'remote', revision: 1 };
  await createDevice(device.storageId).drafts.restoreState();
  await createDevice(device.storageId).drafts.restoreState();
  expect(server.version).toEqual({ body: 'remote\nlocal', revision: 2 });
});

test('text typed during a save is kept, and only a newer stored version replaces a saved draft', async () => {
  const { setBody, getDraft } = createDevice();
  server.beforeWrite.mockImplementationOnce(() => setBody('Ship on Friday'));
  await setBody('Ship');
  await jest.runAllTimersAsync();
  expect(server.version).toEqual({ body: 'Ship on Friday', revision: 2 });
  expect(getDraft({ body: 'Ship', revision: 1 }).body).toBe('Ship on Friday');
  expect(getDraft({ body: 'Ship on Monday', revision: 3 }).body).toBe('Ship on Monday');
});

test('a connection error is retried', async () => {
  server.beforeWrite.mockRejectedValueOnce(new DomainError('unreachable'));
  await createDevice().setBody('Ship');
  await jest.runAllTimersAsync();
  expect(server.version.body).toBe('Ship');
});

test('a body above the maximum length stays in the editor with an error', async () => {
  const { drafts, setBody, getDraft } = createDevice();
  await setBody('x'.repeat(MAX_NOTE_LENGTH + 1));
  await expect(drafts.flushDraft(key.callId)).rejects.toMatchObject({ code: 'note-length' });
  expect([getDraft().body.length, server.version.body]).toEqual([MAX_NOTE_LENGTH + 1, '']);
  await setBody('x');
  await drafts.flushDraft(key.callId);
  expect(server.version.body).toBe('x');
});
