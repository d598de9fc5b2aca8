import { omit } from 'es-toolkit';
import { collection, getDocs, query, serverTimestamp, where } from 'firebase/firestore';
import { PLAIN_FILE_METADATA } from '@domain/media/attachment';
import { buildMessage, EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import {
  listAllowedActors,
  listCreators,
  listReaders,
  listUpdaters,
  listWriters,
  PUBLIC_CHANNEL_PATH,
  WORKSPACE_MEMBERS,
  WORKSPACE_PATH,
  writeDocuments,
} from '../support/rules';

const ATTACHMENT_PATH = `${WORKSPACE_PATH}/attachments/a1`;
const MANIFEST_PATH = `${PUBLIC_CHANNEL_PATH}/attachmentManifests/withFiles`;
const attachment = { ...PLAIN_FILE_METADATA, id: 'a1', name: 'talk.m4a', durationSec: 4.5, waveform: [0, 100] };
const content = { ...EMPTY_MESSAGE_CONTENT, attachmentIds: ['a1'], attachments: [attachment] };
const manifest = { uploaderId: 'owner', attachmentIds: ['a1'], attachments: [attachment] };
const message = omit(
  buildMessage({ conversationId: 'public', authorId: 'owner', parentId: null, content }, serverTimestamp()),
  ['id'],
);

test('sent attachments are read as their conversation is, and others by nobody', async () => {
  const listQueryReaders = (conversationId) =>
    listAllowedActors((firestore) =>
      getDocs(
        query(
          collection(firestore, `${WORKSPACE_PATH}/attachments`),
          where('conversationId', '==', conversationId),
          where('status', '==', 'sent'),
        ),
      ),
    );
  expect(await listQueryReaders('public')).toEqual(WORKSPACE_MEMBERS);
  expect(await listQueryReaders('private')).toEqual(['owner']);
  expect(
    await listReaders(ATTACHMENT_PATH, { [ATTACHMENT_PATH]: { conversationId: 'public', status: 'uploaded' } }),
  ).toEqual([]);
});

test('no client writes attachments, manifests, purchases, storage figures or its avatarUrl', async () => {
  expect(
    await listWriters(
      ATTACHMENT_PATH,
      { conversationId: 'public', uploaderId: 'owner', status: 'sent' },
      { sizeBytes: 0 },
    ),
  ).toEqual([]);
  expect(await listWriters(MANIFEST_PATH, manifest, { attachmentIds: ['a2'] })).toEqual([]);
  expect(
    await listWriters(`${WORKSPACE_PATH}/purchases/p1`, { userId: 'owner' }, { productId: 'plus_yearly' }),
  ).toEqual([]);
  expect(await listWriters(WORKSPACE_PATH, { storageQuotaBytes: 5 }, { storageQuotaBytes: 1e12 })).toEqual([]);
  expect(await listUpdaters('users/owner', { displayName: 'Owner' }, { avatarUrl: 'attachments/w1/key' })).toEqual([]);
});

test('a message embeds exactly the files that its author uploaded for it', async () => {
  await writeDocuments({ [MANIFEST_PATH]: manifest });
  const path = `${PUBLIC_CHANNEL_PATH}/messages/withFiles`;
  expect(await listCreators(path, message)).toEqual(['owner']);
  expect(await listCreators(`${PUBLIC_CHANNEL_PATH}/messages/other`, message)).toEqual([]);
  for (const changes of [
    { authorId: 'member' },
    { attachmentIds: ['a2'] },
    { attachments: [{ ...attachment, waveform: 'text' }] },
    { attachments: [attachment, 7] },
    { attachmentIds: [], attachments: [] },
  ])
    expect(await listCreators(path, { ...message, ...changes })).toEqual([]);
});
