import { compact, keyBy, omit, uniq } from 'es-toolkit';
import { FORMAT_1, loadMigratedFormat1 } from '../support/format1';

async function listGroupDocuments(collectionId) {
  const { firestore } = await loadMigratedFormat1();
  return (await firestore.collectionGroup(collectionId).get()).docs.map((document) => document.data());
}

/** Each combination of a kind, an origin and the kind's fields that occurs in `values`. */
function listShapes(values) {
  const listKindFields = (value) => ['call', 'forwardedAuthorId', 'notesCallId'].filter((name) => name in value);
  return uniq(values.map((value) => [value.kind, value.origin, ...listKindFields(value)].join(' '))).sort();
}

test('every message of format 1 gets its kind and origin', async () => {
  expect(listShapes(await listGroupDocuments('messages'))).toEqual([
    'call system call',
    'deleted user',
    'forward user forwardedAuthorId',
    // A card with several writers becomes one per writer and a recap, which notify nobody.
    'notes import notesCallId',
    'notes system notesCallId',
    'recap import notesCallId',
    'text user',
  ]);
});

test('a tombstone of format 1 keeps only the common fields', async () => {
  const { backend } = await loadMigratedFormat1();
  const messages = keyBy(await backend.listMessages(FORMAT_1.conversations.cases), ({ id }) => id);
  for (const messageId of ['deleted', 'deleted-forwarded', 'deleted-parent']) {
    expect(Object.keys(omit(messages[messageId], ['replyCount', 'replySummary'])).sort()).toEqual(
      Object.keys(messages.plain).sort(),
    );
    expect(messages[messageId].reactions).toEqual({});
  }
  expect(messages['deleted-parent'].replyCount).toBe(1);
  const reply = Object.values(messages).find(({ parentId }) => parentId === 'deleted-parent');
  expect(messages['deleted-parent'].replySummary).toEqual({
    lastReplyAt: reply.createdAt,
    authorIds: [reply.authorId],
  });
  expect(messages.mention).toHaveProperty('pinnedById');
});

test('every preview of format 1 gets its kind and origin', async () => {
  const documents = await Promise.all(['conversationSummaries', 'threads', 'notifications'].map(listGroupDocuments));
  const previews = documents
    .flat()
    .flatMap((data) => [data.lastMessage, data.parentPreview, data.lastReply, data.preview]);
  expect(listShapes(compact(previews))).toEqual(['call system call', 'text user']);
});
