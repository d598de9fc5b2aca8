// ─── memoryOutbox ────────────────────────────────────────────────────────────
// The real outbox on one device, with the server, the retained files and the tabs' locks in memory.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { DomainError } from '@domain/common/errors';
import { buildMessage } from '@domain/messages/message';
import { UserStorage } from '@/services/common/userStorage';
import { createPresignedMediaStore } from '@/services/media/presignedMediaStore';
import { Outbox } from '@/services/outbox/outbox';

/**
 * Rejects the writes that the rules reject: a second write of an id, an attachment without a reservation, a deleted
 * message.
 */
function createServer() {
  const messages = new Map();
  const reservedIds = new Set();
  const refusedIds = new Set();
  const assertAllowed = (isAllowed) => {
    if (!isAllowed) throw new DomainError('access-denied');
  };
  const updateMessage = async ({ messageId }, changes) => {
    assertAllowed(messages.get(messageId)?.deletedAt === null && !refusedIds.has(messageId));
    Object.assign(messages.get(messageId), changes);
  };
  const server = {
    messages,
    reservedIds,
    refusedIds,
    /** Pending while the server is unreachable. */
    connection: Promise.resolve(),
    /** Holds every write, as the SDK does, until the returned function is called. */
    stallWrites() {
      let resumeWrites;
      server.connection = new Promise((resolve) => (resumeWrites = resolve));
      return resumeWrites;
    },
    listTexts: () => [...messages.values()].map(({ text, deletedAt }) => (deletedAt ? 'deleted' : text)),
    writer: {
      writeMessage: jest.fn(async (message) => {
        await server.connection;
        assertAllowed(!messages.has(message.id) && !refusedIds.has(message.id));
        assertAllowed(message.content.attachmentIds.every((id) => reservedIds.has(id)));
        messages.set(message.id, buildMessage(message, 1));
      }),
      editMessage: jest.fn((key, changes) => server.connection.then(() => updateMessage(key, changes))),
      deleteMessage: (key) => server.connection.then(() => updateMessage(key, { deletedAt: 1 })),
      fetchStoredMessage: async ({ messageId }) => messages.get(messageId) ?? null,
      restartConnection: jest.fn(async () => undefined),
    },
    sendPart: jest.fn(async () => 200),
    callFunction: jest.fn(async (name, { attachment, attachmentId }) => {
      if (name === 'startUpload') reservedIds.add(attachment.id);
      if (name === 'cancelUpload') reservedIds.delete(attachmentId);
      return { missingParts: [{ variant: 'original', offset: 0, sizeBytes: attachment?.sizeBytes, url: '' }] };
    }),
    commitWrite: jest.fn(() => server.connection),
    writeSavedMessage: jest.fn(() => server.connection),
    submitReceipt: jest.fn(async () => 'recorded'),
  };
  return server;
}

export function createMemoryPlatform(retainedFiles = new Map()) {
  /** By entry id: the lock's requests, of which the first holds it. */
  const lockQueues = {};
  return {
    retainFile: async (fileKey, file) => void retainedFiles.set(fileKey, file),
    restoreFile: async (fileKey) => retainedFiles.get(fileKey) ?? null,
    releaseFile: async (fileKey) => void retainedFiles.delete(fileKey),
    lockEntry(entryId, shouldSteal, onChange) {
      const queue = (lockQueues[entryId] ??= []);
      if (shouldSteal) queue[0]?.(false);
      queue.splice(shouldSteal ? 0 : queue.length, 0, onChange);
      if (queue[0] === onChange) onChange(true);
      return () => {
        const index = queue.indexOf(onChange);
        if (index >= 0) queue.splice(index, 1);
        if (index === 0) queue[0]?.(true);
      };
    },
  };
}

/** Needs fake timers. */
export function createOutboxDevice({ isOnline = true } = {}) {
  const server = createServer();
  const retainedFiles = new Map();
  const platform = createMemoryPlatform(retainedFiles);
  const network = { isOnline };
  return {
    server,
    network,
    retainedFiles,
    listStoredKeys: async () => [...(await AsyncStorage.getAllKeys()), ...retainedFiles.keys()],
    /** Starts the app, or another browser tab of it. */
    async startOutbox(userId = 'u1') {
      const outbox = new Outbox({
        ...server,
        mediaStore: createPresignedMediaStore(server),
        storage: new UserStorage(userId),
        platform,
        isOnline: () => network.isOnline,
        onAcknowledged: () => undefined,
        reportError: (error) => {
          throw error;
        },
      });
      await outbox.restoreState();
      await jest.advanceTimersByTimeAsync(0);
      return outbox;
    },
    async reconnectOutbox(outbox) {
      network.isOnline = true;
      await Promise.all([outbox.resumeRequests(), jest.runAllTimersAsync()]);
    },
  };
}

export function listStatuses(outbox) {
  return outbox.store.getState().entries.map(({ id, status, error }) => [id, status, error?.code].join(' ').trim());
}
