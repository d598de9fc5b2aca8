import { range } from 'es-toolkit';
import { createTeam } from '@dev/seed/team';
import { backend, getOutcome } from '../support/functions';

let team;
let privateChannel;
beforeAll(async () => {
  team = await createTeam(backend);
  privateChannel = await backend.createChannel(team.workspaceId, 'hiring', team.ana, [team.bo], { isPublic: false });
});

async function insertMessage(key, fields = {}) {
  const { id } = await backend.insertMessage(key, { authorId: team.ana.userId, text: 'Hello', ...fields });
  return { ...key, messageId: id };
}

const setReaction = (account, key, emoji, isActive = true) =>
  getOutcome(backend.callFunction(account, 'setReaction', { ...key, emoji, isActive }));
const forwardMessage = (account, key, target, targetMessageId = 'copy') =>
  getOutcome(
    backend.callFunction(account, 'createForwardedMessage', {
      ...key,
      targetConversationId: target.conversationId,
      targetMessageId,
    }),
  );

test('simultaneous and repeated reactions each count once, and the last removal drops the emoji', async () => {
  const { ana, bo, cy, dee, general } = team;
  const key = await insertMessage(general);
  await Promise.all([
    ...[ana, bo, cy, dee, dee].map((account) => setReaction(account, key, '👍')),
    setReaction(bo, key, '*️⃣'),
  ]);
  expect((await backend.readMessage(key, key.messageId)).reactions['*️⃣']).toEqual([bo.userId]);
  expect(await setReaction(bo, key, '*️⃣', false)).toBe('ok');
  const { reactions, createdAt, updatedAt } = await backend.readMessage(key, key.messageId);
  expect(Object.keys(reactions)).toEqual(['👍']);
  expect(reactions['👍'].sort()).toEqual([ana, bo, cy, dee].map(({ userId }) => userId).sort());
  expect(updatedAt).toBeGreaterThan(createdAt);
});

test('a reaction needs one emoji, a readable message and room for it', async () => {
  const { ana, bo, cy, general } = team;
  const reactions = Object.fromEntries(range(30).map((index) => [String.fromCodePoint(0x1f600 + index), [ana.userId]]));
  const key = await insertMessage(general, { reactions });
  for (const emoji of ['', 'ok', '👍👍', '👍.a']) expect(await setReaction(bo, key, emoji)).toBe('invalid-request');
  expect(await setReaction(bo, key, '🚀')).toBe('reaction-limit');
  expect(await setReaction(bo, key, '😀')).toBe('ok');
  expect(await setReaction(cy, await insertMessage(privateChannel), '👍')).toBe('not-found');
  expect(await setReaction(bo, await insertMessage(general, { deletedAt: 1 }), '👍')).toBe('message-deleted');
});

test('a repeated forward creates one attributed copy, without the quote and mentions', async () => {
  const { ana, bo, workspaceId } = team;
  const target = await backend.createChannel(workspaceId, 'news', ana, [bo]);
  const key = await insertMessage(privateChannel, { quotedId: 'earlier', mentions: ['@channel'] });
  expect([await forwardMessage(bo, key, target), await forwardMessage(bo, key, target)]).toEqual(['ok', 'ok']);
  expect(await backend.listMessages(target)).toMatchObject([
    { authorId: bo.userId, forwardedAuthorId: ana.userId, text: 'Hello', quotedId: null, mentions: [] },
  ]);
});

test('a forward needs a readable, undeleted source and a joined target', async () => {
  const { ana, cy, general, workspaceId } = team;
  const unjoinedChannel = await backend.createChannel(workspaceId, 'design', ana);
  expect(await forwardMessage(cy, await insertMessage(privateChannel), general)).toBe('not-found');
  expect(await forwardMessage(cy, await insertMessage(general), unjoinedChannel)).toBe('access-denied');
  expect(await forwardMessage(cy, await insertMessage(general, { deletedAt: 1 }), general)).toBe('message-deleted');
});
