import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import { USERS_PATH } from '@domain/auth/user';
import { getUsagePath, USAGE_ID } from '@domain/billing/usage';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { LocalBackend } from '@dev/seed/localBackend';
import { createS3ObjectStore } from '@functions/media/s3ObjectStore';
import { readSettings } from '@functions/settings';
import { backend, getOutcome, readDocument } from '../support/functions';
import { runOperator } from '../support/operator';

jest.setTimeout(120_000);

const { auth, firestore } = backend.dependencies;

test('the commands grant a plan, turn off SSO and reset two-step verification, but only after a confirmation', async () => {
  const ana = await backend.createAccount('Ana');
  const workspaceId = await backend.createWorkspace('Acme', ana);
  await firestore.doc(`users/${ana.userId}`).update({ totpEnabled: true });
  await firestore.doc(`workspaces/${workspaceId}`).update({ ssoConfig: { protocol: 'oidc', domain: 'acme.test' } });
  await firestore.doc(`ssoConnections/${workspaceId}`).set({ id: workspaceId, active: { domain: 'acme.test' } });
  const results = await Promise.all([
    runOperator(`grant-plan --workspace ${workspaceId} --credits 50`),
    runOperator(
      `grant-plan --workspace ${workspaceId} --plus --storage 200 --credits 100 --hours 5 --until 2099-12-31 --yes`,
    ),
    runOperator(`disable-sso --workspace ${workspaceId} --yes`),
    runOperator(`reset-two-step ${ana.email.toUpperCase()} --yes`),
  ]);
  await firestore.doc(`ssoConnections/${workspaceId}`).delete();
  expect(results).toMatchObject([
    { exitCode: 1, output: expect.stringContaining('Add --yes') },
    ...Array(3).fill({ exitCode: 0 }),
  ]);
  expect(await readDocument(WORKSPACES_PATH, workspaceId)).toMatchObject({
    plan: 'plus',
    storageQuotaBytes: 300e9,
    ssoConfig: null,
  });
  expect(await readDocument(getUsagePath(workspaceId), USAGE_ID)).toMatchObject({
    aiCredits: 100,
    transcriptionSeconds: 18_000,
  });
  expect((await readDocument(USERS_PATH, ana.userId)).totpEnabled).toBe(false);
  expect((await readDocument(SESSION_GRANTS_PATH, ana.userId)).sessions).toEqual({});
});

test('check-deployment passes the services of the stack', async () => {
  expect((await runOperator('check-deployment')).output).toMatch(/ok +Object store\nok +Transcriber\nok +Summarizer/);
});

test('an account creates one workspace before its email is verified', async () => {
  const ana = await backend.createAccount('Ana');
  const { uid } = await auth.getUserByEmail(ana.email);
  await auth.updateUser(uid, { emailVerified: false });
  await firestore.doc(`users/${ana.userId}`).update({ emailVerified: false });
  const createWorkspace = () => getOutcome(backend.createWorkspace('Acme', ana));
  expect([await createWorkspace(), await createWorkspace()]).toEqual(['ok', 'workspace-email-unverified']);
  await auth.updateUser(uid, { emailVerified: true });
  expect(await createWorkspace()).toBe('ok');
});

test.each([
  ['bo@other.test, @Example.test', 'ok'],
  ['ample.test', 'workspace-creation-restricted'],
])('WORKSPACE_CREATORS %j gives an address at example.test the outcome %s', async (WORKSPACE_CREATORS, outcome) => {
  const restrictedBackend = new LocalBackend({
    getWorkspaceSettings: () => readSettings('workspaces', { WORKSPACE_CREATORS }),
  });
  expect(await getOutcome(restrictedBackend.createWorkspace('Acme', await backend.createAccount('Ana')))).toBe(outcome);
});

test('an admin sees which features lack their settings', async () => {
  const ana = await backend.createAccount('Ana');
  const workspaceId = await backend.createWorkspace('Acme', ana);
  const partialBackend = new LocalBackend({ objectStore: createS3ObjectStore(() => readSettings('objectStore', {})) });
  expect(await partialBackend.callFunction(ana, 'listMissingFeatures', { workspaceId })).toEqual([
    'files',
    'remoteCalls',
    'largeCalls',
  ]);
});
