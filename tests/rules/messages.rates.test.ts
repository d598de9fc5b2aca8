import { omit, range } from 'es-toolkit';
import { doc, increment, serverTimestamp, setDoc, updateDoc, writeBatch } from 'firebase/firestore';
import { MINUTE_MS } from '@domain/common/durations';
import { buildMessage, EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import {
  buildCounterChanges,
  MAX_CHANNEL_MENTIONS_PER_WINDOW,
  MAX_MESSAGES_PER_WINDOW,
  RATE_WINDOW_MINUTES,
} from '@domain/messages/messageCounter';
import { createMessageWriter } from '@/services/messages/messageStore';
import {
  COUNTER_PATH,
  isAllowed,
  listCreators,
  listDeleters,
  listReaders,
  listUpdaters,
  PUBLIC_CHANNEL_PATH,
  writeDocuments,
} from '../support/rules';

jest.mock('expo-network', () => ({}));

const MESSAGES_PATH = `${PUBLIC_CHANNEL_PATH}/messages`;
const key = { workspaceId: 'w1', conversationId: 'public' };

const buildOutgoing = (id, mentions = []) => ({
  ...key,
  id,
  authorId: 'owner',
  parentId: null,
  content: { ...EMPTY_MESSAGE_CONTENT, text: 'Hello', mentions },
});
const buildFields = (mentions = []) => omit(buildMessage(buildOutgoing('', mentions), serverTimestamp()), ['id']);
const buildIncrement = (messageId) => buildCounterChanges({ ...key, messageId }, [], serverTimestamp(), increment);
const buildCounter = (fields) => ({
  messageKey: 'public:earlier',
  hasChannelMention: false,
  countedAt: new Date(0),
  messageCount: 1,
  channelMentionCount: 0,
  resetAt: new Date(),
  ...fields,
});

/** Resolves to the error code of `runWrite` on the app's own writer, or to `ok`. */
async function getWriteOutcome(runWrite) {
  let outcome = 'ok';
  await isAllowed('owner', (firestore) =>
    runWrite(createMessageWriter({ firestore }, 'owner')).catch((error) => (outcome = error.code)),
  );
  return outcome;
}
const sendMessage = (id, mentions = []) =>
  getWriteOutcome((writer) => writer.writeMessage(buildOutgoing(id, mentions)));

test('a message or an edit without an increment of the counter is refused', async () => {
  expect(
    await isAllowed('owner', (firestore) => setDoc(doc(firestore, MESSAGES_PATH, 'uncounted'), buildFields())),
  ).toBe(false);
  expect(await sendMessage('counted')).toBe('ok');
  const edit = { text: 'Edited', editedAt: serverTimestamp(), updatedAt: serverTimestamp() };
  expect(await isAllowed('owner', (firestore) => updateDoc(doc(firestore, MESSAGES_PATH, 'counted'), edit))).toBe(
    false,
  );
});

test.each([
  ['one message', ['single'], [], true],
  ['two messages', ['first', 'second'], [], false],
  ['an uncounted @channel', ['mention'], ['@channel'], false],
])('a batch with %s', async (_description, ids, mentions, isExpected) => {
  const commitBatch = (firestore) => {
    const batch = writeBatch(firestore);
    for (const id of ids) {
      batch.set(doc(firestore, MESSAGES_PATH, id), buildFields(mentions));
      batch.set(doc(firestore, COUNTER_PATH), buildIncrement(id), { merge: true });
    }
    return batch.commit();
  };
  expect(await isAllowed('owner', commitBatch)).toBe(isExpected);
});

test('200 queued messages all go out, across a reset of the counter', async () => {
  const resetAt = new Date(Date.now() - RATE_WINDOW_MINUTES * MINUTE_MS - 1000);
  await writeDocuments({ [COUNTER_PATH]: buildCounter({ messageCount: MAX_MESSAGES_PER_WINDOW - 50, resetAt }) });
  for (const index of range(200)) expect(await sendMessage(`queued${index}`)).toBe('ok');
});

test('the message limit refuses messages and edits with its own error, but no deletion', async () => {
  await writeDocuments({ [COUNTER_PATH]: buildCounter({ messageCount: MAX_MESSAGES_PER_WINDOW - 1 }) });
  expect([await sendMessage('last'), await sendMessage('excess')]).toEqual(['ok', 'message-rate-limit']);
  const lastKey = { ...key, messageId: 'last' };
  expect(await getWriteOutcome((writer) => writer.editMessage(lastKey, { text: 'Edited', mentions: [] }))).toBe(
    'message-rate-limit',
  );
  expect(await getWriteOutcome((writer) => writer.deleteMessage(lastKey))).toBe('ok');
});

test('the @channel limit leaves other messages alone', async () => {
  await writeDocuments({ [COUNTER_PATH]: buildCounter({ channelMentionCount: MAX_CHANNEL_MENTIONS_PER_WINDOW - 1 }) });
  expect(await sendMessage('lastMention', ['@channel'])).toBe('ok');
  expect(await sendMessage('excessMention', ['@channel'])).toBe('channel-mention-rate-limit');
  expect(await sendMessage('plain')).toBe('ok');
});

test('only its owner reads or resets a counter, once per window, and nobody lowers or deletes it', async () => {
  const reset = { messageCount: 0, channelMentionCount: 0, resetAt: serverTimestamp() };
  const buildCounterWithAge = (ageMinutes) => buildCounter({ resetAt: new Date(Date.now() - ageMinutes * MINUTE_MS) });
  expect(await listReaders(COUNTER_PATH)).toEqual(['owner']);
  expect(await listUpdaters(COUNTER_PATH, buildCounterWithAge(RATE_WINDOW_MINUTES), reset)).toEqual(['owner']);
  expect(await listUpdaters(COUNTER_PATH, omit(buildCounter({}), ['resetAt']), reset)).toEqual(['owner']);
  expect(await listUpdaters(COUNTER_PATH, buildCounterWithAge(RATE_WINDOW_MINUTES - 1), reset)).toEqual([]);
  for (const changes of [{ messageCount: 1 }, { resetAt: new Date(0) }, { hasChannelMention: 'x' }, { extra: 1 }])
    expect(await listUpdaters(COUNTER_PATH, buildCounter({}), { ...buildIncrement('m1'), ...changes })).toEqual([]);
  expect(await listDeleters(COUNTER_PATH, buildCounter({}))).toEqual([]);
});

test.each(['_odd id', '-m1', 'm:1', 'm'.repeat(129)])(
  'the message id %s, which no callable accepts, is refused',
  async (id) => {
    expect(await listCreators(`${MESSAGES_PATH}/${id}`, buildFields())).toEqual([]);
  },
);
