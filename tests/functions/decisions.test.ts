import { getCallsPath } from '@domain/calls/call';
import { getDecisionsPath } from '@domain/decisions/decision';
import { getTasksPath } from '@domain/tasks/task';
import { joinSimulatedParticipant, removeSimulatedParticipants } from '@dev/calls/simulatedParticipants';
import { insertNoteSection } from '@dev/seed/seedMeetingNotes';
import { createTeam } from '@dev/seed/team';
import { handleMessageWrite } from '@functions/derivedData/messageTrigger';
import { deleteMessage } from '@functions/messages/messageWrites';
import { finalizeCallNotes } from '@functions/notes/postNotes';
import { backend, getOutcome, listDocuments, readDocument } from '../support/functions';

const { dependencies } = backend;
const { firestore } = dependencies;
let team, board;

beforeEach(async () => {
  team = await createTeam(backend);
  await backend.callFunction(team.ana, 'updateWorkspace', {
    workspaceId: team.workspaceId,
    membersCanCreateChannels: true,
  });
  board = await backend.createChannel(team.workspaceId, 'board', team.bo, [team.cy, team.dee], { isPublic: false });
});

const listStored = () => listDocuments(getDecisionsPath(team.workspaceId));
const readMark = async (messageId) => (await backend.readMessage(board, messageId)).decision;
const postText = async (text, createdAt = 1000, key = board) =>
  (await backend.insertMessage(key, { authorId: team.bo.userId, text, createdAt })).id;

async function markMessage(caller, messageId, statement, replacesId = null, key = board) {
  const request = { workspaceId: team.workspaceId, source: { ...key, messageId }, fields: { statement, replacesId } };
  return (await backend.callFunction(caller, 'createDecision', request)).decisionId;
}

async function deleteAndDerive(messageId) {
  const before = await backend.readMessage(board, messageId);
  await firestore.runTransaction(async (transaction) =>
    deleteMessage(firestore, transaction, team.workspaceId, before),
  );
  await handleMessageWrite(dependencies, board, before, await backend.readMessage(board, messageId));
}

test('a message has one decision, which only the readers of its conversation mark and list', async () => {
  const { ana, cy, dee, workspaceId, general } = team;
  const messageId = await postText('We go with Oslo');
  expect(await getOutcome(markMessage(ana, messageId, 'Oslo'))).toBe('not-found');
  expect(await getOutcome(markMessage(cy, messageId, ' \n'))).toBe('decision-statement-length');
  expect(await getOutcome(markMessage(cy, messageId, 'x'.repeat(201)))).toBe('decision-statement-length');
  const decisionId = await markMessage(cy, messageId, 'First try');
  expect(await markMessage(cy, messageId, 'Oslo\n it is')).toBe(decisionId);
  expect(await getOutcome(markMessage(dee, messageId, 'Bergen'))).toBe('decision-exists');
  expect(await readMark(messageId)).toEqual({ id: decisionId, isReplaced: false });
  expect(await getOutcome(backend.callFunction(dee, 'deleteDecision', { workspaceId, decisionId }))).toBe(
    'decision-read-only',
  );
  expect(await getOutcome(backend.callFunction(ana, 'deleteDecision', { workspaceId, decisionId }))).toBe('not-found');

  const [{ createdAt }] = await listStored();
  await markMessage(ana, await postText('Lunch at noon', 500, general), 'Lunch', null, general);
  const listStatements = async (caller, request = {}) => {
    const { items, nextCursor } = await backend.callFunction(caller, 'listDecisions', {
      workspaceId,
      pageSize: 1,
      ...request,
    });
    const laterStatements = nextCursor ? await listStatements(caller, { ...request, cursor: nextCursor }) : [];
    return [...items.map(({ statement }) => statement), ...laterStatements];
  };
  expect(await listStatements(dee)).toEqual(['Oslo it is', 'Lunch']);
  expect(await listStatements(dee, { createdAfter: createdAt })).toEqual(['Lunch']);
  expect(await listStatements(ana)).toEqual(['Lunch']);
});

test('only a later decision of the same conversation replaces one, and removing it restores the earlier', async () => {
  const { bo, workspaceId, general } = team;
  const messageIds = [await postText('January', 1000), await postText('February', 2000), await postText('March', 3000)];
  const firstId = await markMessage(bo, messageIds[0], 'January');
  const secondId = await markMessage(bo, messageIds[1], 'February', firstId);
  const outcomes = [
    await getOutcome(markMessage(bo, messageIds[2], 'March', firstId)),
    await getOutcome(markMessage(bo, await postText('Elsewhere', 4000, general), 'Elsewhere', secondId, general)),
    await getOutcome(
      backend.callFunction(bo, 'updateDecision', {
        workspaceId,
        decisionId: firstId,
        changes: { replacesId: secondId },
      }),
    ),
  ];
  expect(outcomes).toEqual(Array(3).fill('decision-not-replaceable'));
  const thirdId = await markMessage(bo, messageIds[2], 'March', secondId);

  await backend.callFunction(bo, 'deleteDecision', { workspaceId, decisionId: secondId });
  expect(await readDocument(getDecisionsPath(workspaceId), firstId)).toMatchObject({ replacedById: thirdId });
  expect(await Promise.all(messageIds.map(readMark))).toEqual([
    { id: firstId, isReplaced: true },
    undefined,
    { id: thirdId, isReplaced: false },
  ]);
  await deleteAndDerive(messageIds[2]);
  expect(await readMark(messageIds[0])).toEqual({ id: firstId, isReplaced: false });
});

test('deleting a source deletes a decision that quotes it, and keeps one in other words', async () => {
  const quotedId = await postText('Looks good. We buy **Zeppelin** Ltd.');
  const rewordedId = await postText('Zeppelin Ltd accepted our price');
  await markMessage(team.cy, quotedId, 'We buy Zeppelin Ltd');
  await markMessage(team.cy, rewordedId, 'The acquisition goes ahead');
  for (const messageId of [quotedId, rewordedId]) await deleteAndDerive(messageId);
  const decisions = await listStored();
  expect(decisions).toMatchObject([{ statement: 'The acquisition goes ahead', isSourceDeleted: true }]);
  expect(JSON.stringify(decisions)).not.toContain('Zeppelin');
});

test('a call leaves one titled card, two reviews add each line once, and deleting the cards erases their text', async () => {
  const { bo, cy, dee, workspaceId } = team;
  const key = await joinSimulatedParticipant(backend, bo, board);
  await joinSimulatedParticipant(backend, cy, board);
  const readCall = () => readDocument(getCallsPath(key), key.callId);
  const setTitle = (caller, title) => getOutcome(backend.callFunction(caller, 'setMeetingTitle', { ...key, title }));
  expect([await setTitle(dee, 'Mine'), await setTitle(cy, 'x'.repeat(81)), await setTitle(cy, ' Stand-up ')]).toEqual([
    'call-participant-required',
    'meeting-title-length',
    'ok',
  ]);
  await insertNoteSection(backend, key, cy, 'Decided: we ship on Friday\n@Dee send the list');
  await removeSimulatedParticipants(backend, key);
  await finalizeCallNotes(dependencies, await readCall());
  const [callCard, notesCard] = (await backend.listMessages(board)).sort(
    (left, right) => left.createdAt - right.createdAt,
  );
  expect([callCard, notesCard]).toMatchObject([
    { parentId: null, call: { title: 'Stand-up' } },
    { kind: 'notes', parentId: key.callId },
  ]);

  const review = {
    ...key,
    decisions: [{ lineId: `${cy.userId}:1-0`, statement: 'We ship on Friday' }],
    tasks: [{ lineId: `${cy.userId}:1-1`, title: 'Send the list', ownerId: dee.userId, dueAt: null }],
  };
  for (const reviewer of [bo, cy]) await backend.callFunction(reviewer, 'reviewMeeting', review);
  expect(await listStored()).toMatchObject([{ authorId: cy.userId, creatorId: bo.userId, sourceCallId: key.callId }]);
  expect(await listDocuments(getTasksPath(workspaceId))).toMatchObject([
    { isPrivate: false, sourceLineId: `${cy.userId}:1-1` },
  ]);
  await setTitle(bo, 'Go or no-go');
  expect(await backend.readMessage(board, key.callId)).toMatchObject({
    call: { title: 'Go or no-go', isReviewed: true },
  });

  for (const { id } of [notesCard, callCard]) await deleteAndDerive(id);
  expect(await listStored()).toEqual([]);
  expect(await readCall()).not.toHaveProperty('title');
});
