// ─── serverLoad ──────────────────────────────────────────────────────────────
// Puts a conversation under load, and counts the documents that server code reads.

import { sum } from 'es-toolkit';
import { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { updateSummary } from '@functions/messages/updateSummary';
import { backend } from './functions';
import { writeCreation } from './messageChanges';

/** Until `pendingResult` settles, sends messages without a pause, each of which locks the conversation's summary. */
export async function runUnderMessageLoad(key, author, pendingResult) {
  let isRunning = true;
  const sendMessages = async () => {
    while (isRunning)
      await updateSummary(
        backend.dependencies,
        await writeCreation(backend, key, { authorId: author.userId, text: 'Hi' }),
      );
  };
  const [result] = await Promise.all([pendingResult.finally(() => (isRunning = false)), sendMessages()]);
  return result;
}

/** As Firestore bills them: an empty result or a count is one read. `DocumentReference.get` goes through `getAll`. */
export async function countReads(runOperation) {
  const { firestore } = backend.dependencies;
  const spies = [
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(Object.getPrototypeOf(firestore.collection('any').count()), 'get'),
    jest.spyOn(Firestore.prototype, 'getAll'),
    jest.spyOn(Transaction.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'getAll'),
  ];
  try {
    await runOperation();
    const results = await Promise.all(spies.flatMap(({ mock }) => mock.results.map(({ value }) => value)));
    return sum(results.map((result) => Math.max(1, result.size ?? result.length ?? 1)));
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
}
