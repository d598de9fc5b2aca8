import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { getPollVotesPath, listOptionVoterIds } from '@domain/polls/poll';
import { createTeam } from '@dev/seed/team';
import { copyPollVote, deletePollVotes } from '@functions/polls/polls';
import { backend, getOutcome, listDocuments } from '../support/functions';
import { writeDeletion } from '../support/messageChanges';

const POLL = { question: 'Lunch?', options: ['Pizza', ' ', 'Sushi'], isMultipleChoice: false, parentId: null };

let team;
beforeAll(async () => {
  team = await createTeam(backend);
});

async function createPoll() {
  const key = { ...team.general, messageId: randomUUID() };
  await backend.callFunction(team.bo, 'createPoll', { ...key, ...POLL });
  return key;
}

async function castVote(key, userId, optionIndexes) {
  await backend.dependencies.firestore.doc(`${getPollVotesPath(key)}/${userId}`).set({ optionIndexes });
  await copyPollVote(backend.dependencies, { ...key, userId });
}

const readPoll = (key) => backend.readMessage(key, key.messageId);
const countVotes = async (key) => listOptionVoterIds(await readPoll(key)).map(({ length }) => length);

test('50 simultaneous votes all count, and a vote can be changed and withdrawn', async () => {
  const key = await createPoll();
  await Promise.all(range(50).map((index) => castVote(key, `voter-${index}`, [index < 30 ? 0 : 1])));
  expect(await countVotes(key)).toEqual([30, 20]);

  await Promise.all([castVote(key, 'voter-0', [1]), castVote(key, 'voter-1', [])]);
  await copyPollVote(backend.dependencies, { ...key, userId: 'voter-0' });
  await backend.callFunction(team.bo, 'createPoll', { ...key, ...POLL });
  expect(await countVotes(key)).toEqual([28, 21]);
});

test('its author or an admin closes a poll, and equal options are refused', async () => {
  const key = await createPoll();
  const outcomes = [];
  for (const caller of [team.cy, team.bo, team.ana])
    outcomes.push(await getOutcome(backend.callFunction(caller, 'closePoll', key)));
  expect(outcomes).toEqual(['access-denied', 'ok', 'ok']);
  expect((await readPoll(key)).poll).toEqual({ options: ['Pizza', 'Sushi'], isMultipleChoice: false, isClosed: true });
  const request = { ...key, ...POLL, options: ['Café', 'cafe'] };
  expect(await getOutcome(backend.callFunction(team.bo, 'createPoll', request))).toBe('poll-option-duplicate');
});

test('a deleted poll keeps no vote, even one that arrives late', async () => {
  const key = await createPoll();
  await castVote(key, 'early', [0]);
  await deletePollVotes(
    backend.dependencies,
    await writeDeletion(backend, { ...team.general, after: await readPoll(key) }),
  );
  await castVote(key, 'late', [1]);
  expect(await listDocuments(getPollVotesPath(key))).toEqual([]);
  expect(await readPoll(key)).not.toHaveProperty('votes');
});
