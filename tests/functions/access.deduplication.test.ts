import { randomUUID } from 'node:crypto';
import { USERS_PATH } from '@domain/auth/user';
import { backend, fetchPasswordToken, getOutcome, readDocument } from '../support/functions';

function createRepeatableCall(caller, name, input) {
  const idempotencyKey = randomUUID();
  return (repeatingCaller = caller) => backend.callFunction(repeatingCaller, name, { ...input, idempotencyKey });
}

test('a repeat of createWorkspace, concurrent or later, creates one workspace and returns its id', async () => {
  const ana = await backend.createAccount('Ana');
  const createWorkspace = createRepeatableCall(ana, 'createWorkspace', { name: 'Acme' });
  const responses = [...(await Promise.all([createWorkspace(), createWorkspace()])), await createWorkspace()];

  const { workspaceIds } = await readDocument(USERS_PATH, ana.userId);
  expect(workspaceIds).toHaveLength(1);
  expect(responses).toEqual(Array(3).fill({ workspaceId: workspaceIds[0] }));
});

test('a repeat returns the first response, also after the request has ended the caller’s access', async () => {
  const [ana, bo] = await Promise.all([backend.createAccount('Ana'), backend.createAccount('Bo')]);
  const workspaceId = await backend.createWorkspace('Acme', ana, [bo]);
  const proof = { kind: 'password', passwordToken: await fetchPasswordToken(ana.email) };
  for (const sendRequest of [
    createRepeatableCall(ana, 'createInvite', { workspaceId, lifetimeDays: 1 }),
    createRepeatableCall(ana, 'createChannel', { workspaceId, name: 'plans', topic: '', isPublic: true }),
    createRepeatableCall(bo, 'leaveWorkspace', { workspaceId }),
    createRepeatableCall(ana, 'changePassword', {
      reauthentication: { proof, secondStepCode: null },
      newPassword: 'seven herons at dusk',
    }),
  ]) {
    const response = await sendRequest();
    expect(await sendRequest()).toEqual(response ?? null);
  }
});

test('a key returns nothing to another caller, and a refused request runs again', async () => {
  const [ana, bo] = await Promise.all([backend.createAccount('Ana'), backend.createAccount('Bo')]);
  const workspaceId = await backend.createWorkspace('Acme', ana, [bo]);
  const createInvite = createRepeatableCall(ana, 'createInvite', { workspaceId, lifetimeDays: 1 });
  const invite = await createInvite();
  expect(await getOutcome(createInvite(bo))).toBe('admin-required');

  await backend.callFunction(ana, 'setMemberRole', { workspaceId, userId: bo.userId, role: 'admin' });
  expect(await createInvite(bo)).not.toEqual(invite);
});
