import { getReportsPath } from '@domain/moderation/report';
import { createTeam } from '@dev/seed/team';
import { insertBlock } from '../support/blocks';
import { backend, getOutcome, listDocuments } from '../support/functions';
import { listNotifications, postMessage } from '../support/notifications';
import { registerTestDevice } from '../support/push';

let team;
beforeAll(async () => {
  team = await createTeam(backend);
});

const getCallOutcome = (caller, name, input) =>
  getOutcome(backend.callFunction(caller, name, { workspaceId: team.workspaceId, ...input }));

test('a blocked person cannot reach the blocker through a callable or a notification', async () => {
  const { workspaceId, general, ana, bo, cy } = team;
  const direct = await backend.callFunction(bo, 'openDirectConversation', { workspaceId, userIds: [ana.userId] });
  const channel = await backend.createChannel(workspaceId, 'aside', ana, [bo], { isPublic: false });
  await backend.callFunction(ana, 'leaveChannel', channel);
  const { id: messageId } = await backend.insertMessage(direct, { authorId: ana.userId, text: 'Please stop' });
  const device = await registerTestDevice(backend, ana);
  await insertBlock(backend, workspaceId, ana, bo);

  for (const [name, input] of Object.entries({
    openDirectConversation: { userIds: [ana.userId, cy.userId] },
    addChannelMembers: { ...channel, userIds: [ana.userId] },
    createForwardedMessage: {
      ...direct,
      messageId,
      targetConversationId: direct.conversationId,
      targetMessageId: 'copy',
    },
    setReaction: { ...direct, messageId, emoji: '👍', isActive: true },
    setMessagePinned: { ...direct, messageId, isPinned: true },
  }))
    expect([name, await getCallOutcome(bo, name, input)]).toEqual([name, 'recipient-blocked']);

  await postMessage(general, bo, '@channel hello', { mentions: ['@channel'] });
  expect(await listNotifications(team, cy)).toHaveLength(1);
  expect(await listNotifications(team, ana)).toEqual([]);
  expect(await device.drainBodies()).toEqual([]);

  const otherWorkspaceId = await backend.createWorkspace('Other', ana, [bo]);
  expect(
    await getCallOutcome(bo, 'openDirectConversation', { workspaceId: otherWorkspaceId, userIds: [ana.userId] }),
  ).toBe('ok');
});

test('a report copies a readable message once, and an admin closes it by deleting the message', async () => {
  const { workspaceId, ana, bo, cy, dee } = team;
  const direct = await backend.callFunction(cy, 'openDirectConversation', { workspaceId, userIds: [dee.userId] });
  const { id: messageId, conversationId } = await backend.insertMessage(direct, {
    authorId: dee.userId,
    text: 'Buy now',
  });
  const request = { requestId: 'r1', reason: 'spam', details: ' Again ', target: { conversationId, messageId } };

  expect(await getCallOutcome(bo, 'createReport', request)).toBe('not-found');
  expect(await getCallOutcome(dee, 'createReport', request)).toBe('invalid-request');
  expect(await getCallOutcome(cy, 'createReport', { ...request, target: { userId: 'unknown' } })).toBe(
    'member-not-found',
  );
  expect([
    await getCallOutcome(cy, 'createReport', request),
    await getCallOutcome(cy, 'createReport', request),
  ]).toEqual(['ok', 'ok']);
  const reports = await listDocuments(getReportsPath(workspaceId));
  expect(reports).toMatchObject([
    { reporterId: cy.userId, reportedUserId: dee.userId, details: 'Again', messageCopy: { text: 'Buy now' } },
  ]);

  const closeRequest = { reportId: reports[0].id, outcome: 'messageDeleted' };
  expect(await getCallOutcome(cy, 'closeReport', closeRequest)).toBe('admin-required');
  expect(await getCallOutcome(ana, 'closeReport', closeRequest)).toBe('ok');
  expect(await getCallOutcome(ana, 'closeReport', { ...closeRequest, outcome: 'dismissed' })).toBe('report-closed');
  expect(await backend.readMessage(direct, messageId)).toMatchObject({ text: '', deletedAt: expect.any(Number) });
  expect(await listDocuments(getReportsPath(workspaceId))).toMatchObject([
    { messageCopy: null, closedById: ana.userId },
  ]);
  expect(await getCallOutcome(cy, 'createReport', { ...request, requestId: 'r2' })).toBe('message-deleted');
});
