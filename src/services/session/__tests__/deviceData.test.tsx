import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { DomainError } from '@domain/common/errors';
import { createDevelopmentServices } from '@dev/developmentServices';
import { createStackAddress } from '@dev/stackAddresses';
import { createOutgoingMessage } from '../../../../tests/support/memoryMessageServer';
import { connectivityStore } from '../../common/connectivity';
import { callFunction } from '../../common/requests';
import { buildPreview } from '../../media/previews/filePreview';
import { attachFile } from '../../media/uploads/messageFiles';
import { outboxPlatform } from '../../outbox/outboxPlatform';
import { fetchUser } from '../../auth/account';
import { eraseObsoleteUserData } from '../retainedData';
import { SessionController } from '../../auth/sessionController';
import { writeStoredSession } from '../../auth/storedSession';

const mockDeletedDirectoryNames = [];

jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: function (_parent, name) {
    return { exists: true, delete: () => mockDeletedDirectoryNames.push(name) };
  },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('../../auth/account');
jest.mock('../../common/requests', () => ({ ...jest.requireActual('../../common/requests'), callFunction: jest.fn() }));

const services = createDevelopmentServices(createStackAddress('127.0.0.1', 8200));
const retainedFileKeys = new Set();
const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
jest.spyOn(outboxPlatform, 'retainFile').mockImplementation(async (fileKey) => void retainedFileKeys.add(fileKey));
jest.spyOn(outboxPlatform, 'releaseFile').mockImplementation(async (fileKey) => void retainedFileKeys.delete(fileKey));

let controller, session;

/** Stores a draft, a note draft, a queued message and an upload. */
async function storeUnsentItems(workspaceId) {
  const key = { workspaceId, conversationId: 'c1' };
  const file = { name: 'plan.txt', mime: 'text/plain', sizeBytes: 1, uri: 'file:///plan.txt' };
  await session.drafts.saveDraft({ ...key, parentId: null }, { text: 'Draft' });
  await session.noteDrafts.editDraft({
    key: { ...key, callId: `call-${workspaceId}` },
    body: 'Note',
    base: { body: '', revision: 0 },
  });
  await session.outbox.enqueueMessage({ ...createOutgoingMessage(`text-${workspaceId}`), ...key });
  const message = { ...createOutgoingMessage(`file-${workspaceId}`), ...key };
  await session.outbox.enqueueMessage(attachFile(message, message.id, { file, preview: buildPreview({}) }));
}

async function countDurableValues(text) {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.filter(([key, value]) => key.includes(':durable:') && (key + value).includes(text)).length;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  retainedFileKeys.clear();
  mockDeletedDirectoryNames.length = 0;
  connectivityStore.setState({ isOnline: false });
  callFunction.mockReset().mockResolvedValue({});
  await writeStoredSession({ userId: 'u1', sessionId: 's1', workspaceIds: [], selectedWorkspaceId: null });
  controller = new SessionController(services);
  await controller.restoreSession();
  ({ session } = controller.store.getState());
});
afterEach(() => session.dispose());

test('unsent items are discarded with a membership, and stay when only the grant is lost', async () => {
  const workspaceIds = ['granted', 'switched', 'removed'];
  for (const workspaceId of workspaceIds) await storeUnsentItems(workspaceId);

  fetchUser.mockRejectedValueOnce(new DomainError('unreachable'));
  await expect(session.clearLostWorkspaces(['granted'])).rejects.toMatchObject({ code: 'unreachable' });
  expect(await Promise.all(workspaceIds.map(countDurableValues))).toEqual([4, 4, 4]);

  fetchUser.mockResolvedValue({ workspaceIds: ['granted', 'switched'] });
  await session.clearLostWorkspaces(['granted']);
  expect(await Promise.all(workspaceIds.map(countDurableValues))).toEqual([4, 4, 0]);
  expect(retainedFileKeys.size).toBe(2);
});

test('an unsent recording is discarded with the membership', async () => {
  const recording = attachFile({ ...createOutgoingMessage('voice'), workspaceId: 'removed' }, 'voice', {
    file: { name: 'voice.m4a', mime: 'audio/mp4', sizeBytes: 1, uri: 'file:///voice.m4a' },
    preview: buildPreview({ kind: 'voice' }),
  });
  await session.outbox.updateDraft('voice', () => recording);
  expect([await countDurableValues('removed'), retainedFileKeys.size]).toEqual([1, 1]);
  fetchUser.mockResolvedValue({ workspaceIds: [] });
  await session.clearLostWorkspaces([]);
  expect([await countDurableValues('removed'), retainedFileKeys.size]).toEqual([0, 0]);
});

test('an ended session loses its downloads at once, and its unsent items only when the server requires it', async () => {
  await storeUnsentItems('granted');
  await controller.signOut({ keepsUnsentData: true });
  expect(clearDiskCache).toHaveBeenCalled();
  expect(mockDeletedDirectoryNames).toEqual(['downloads']);

  callFunction.mockResolvedValue({ isErasureRequired: false });
  await eraseObsoleteUserData(services.firebase, () => undefined);
  expect(callFunction.mock.lastCall.slice(1)).toEqual(['checkDeviceErasure', { userId: 'u1', sessionId: 's1' }]);
  callFunction.mockResolvedValue({ isErasureRequired: true });
  await eraseObsoleteUserData(services.firebase, () => 'u1');
  expect([await countDurableValues('granted'), retainedFileKeys.size]).toEqual([4, 1]);

  await eraseObsoleteUserData(services.firebase, () => undefined);
  expect([await countDurableValues('u1'), retainedFileKeys.size]).toEqual([0, 0]);
  expect(mockDeletedDirectoryNames).toContain('ImagePicker');
});

test('an offline sign-out keeps only the cancellation that frees an upload’s storage', async () => {
  await storeUnsentItems('granted');
  await controller.signOut();
  expect([await countDurableValues('u1'), await countDurableValues('"cancellation"')]).toEqual([1, 1]);
  expect([await countDurableValues('plan.txt'), retainedFileKeys.size]).toEqual([0, 0]);
});

test('a send after the sign-in has ended is refused, and its draft stays', async () => {
  const message = createOutgoingMessage('Late');
  await session.drafts.saveDraft(message, { text: 'Late' });
  await controller.signOut({ keepsUnsentData: true });
  await expect(session.outbox.enqueueMessage(message)).rejects.toMatchObject({ code: 'session-expired' });
  await expect(session.drafts.removeSentText(message, 'Late')).rejects.toMatchObject({ code: 'session-expired' });
  expect(await countDurableValues('{"text":"Late"}')).toBe(1);
});
