// Each step does what the app offers after the server's response, so a rejection without a recovery action fails the
// test.

import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { listDeletedWorkspaceIds } from '@domain/auth/accountDeletion';
import { getReauthenticationWorkspaceId } from '@domain/auth/reauthentication';
import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import { USERS_PATH } from '@domain/auth/user';
import { fetchPasswordToken, readDocument } from '../support/functions';
import {
  addPasswordToSession,
  addSsoToSession,
  callFunction,
  createCompany,
  createInviteCode,
  exchangeCode,
  listGrantedWorkspaces,
  obtainProof,
  obtainReauthenticationProof,
  requestDeletion,
  setUpSso,
  signInWithPassword,
  signInWithSso,
  ssoBackend,
} from '../support/sso';

const TEST_TIMEOUT_MS = 180_000;
const KINDS = ['plain', 'sso', 'created'];

const membershipArbitrary = fc.record({ kind: fc.constantFrom(...KINDS), isOnlyAdmin: fc.boolean() });
const scenarioArbitrary = fc.record({
  isOnlyAdmin: fc.boolean(),
  otherMemberships: fc.array(membershipArbitrary, { maxLength: 3 }),
  joinedKind: fc.constantFrom(...KINDS),
  indexes: fc.record({ firstMethod: fc.nat(5), leftWorkspace: fc.nat(5), lastMethod: fc.nat(5) }),
});

/** The only workspace is left; and two SSO workspaces are administered, entered through the last provider. */
const EXAMPLES = [
  {
    isOnlyAdmin: false,
    otherMemberships: [],
    joinedKind: 'plain',
    indexes: { firstMethod: 1, leftWorkspace: 0, lastMethod: 0 },
  },
  {
    isOnlyAdmin: true,
    otherMemberships: [{ kind: 'sso', isOnlyAdmin: true }],
    joinedKind: 'sso',
    indexes: { firstMethod: 5, leftWorkspace: 2, lastMethod: 5 },
  },
];

const selectItem = (items, index) => items[index % items.length];

/** Runs `operation`, and after a refusal with one of `errorCodes` runs `recovery`. */
function runWithRecovery(operation, errorCodes, recovery) {
  return operation().catch((error) => (errorCodes.includes(error.code) ? recovery(error) : Promise.reject(error)));
}

class Person {
  username = randomUUID();
  /** `{ workspaceId, domain, admin, isOnlyAdmin, hasIdentity }`. `domain` is null without SSO. */
  workspaces = [];

  getAssertion({ domain }) {
    return { email: `${this.username}@${domain}` };
  }

  async createAccount(accountType, isOnlyAdmin) {
    const company = await createCompany();
    const hasIdentity = accountType === 'sso' || accountType === 'both';
    this.email = `${this.username}@${hasIdentity ? company.domain : 'example.test'}`;
    if (accountType === 'sso') {
      this.primaryCompany = await setUpSso(company);
      this.session = await signInWithSso(company, { email: this.email });
    } else {
      this.session = await ssoBackend.createAccount('Noor', this.email);
      await callFunction(this.session, 'joinWorkspace', { code: await createInviteCode(company) });
      if (accountType !== 'password') await setUpSso(company);
    }
    const domain = accountType === 'password' ? null : company.domain;
    await this.recordWorkspace({ ...company, domain, hasIdentity, isOnlyAdmin });
  }

  async recordWorkspace(workspace) {
    const { admin, workspaceId, isOnlyAdmin } = workspace;
    this.workspaces.push(workspace);
    if (!isOnlyAdmin || !admin) return;
    await callFunction(admin, 'setMemberRole', { workspaceId, userId: this.session.userId, role: 'admin' });
    await callFunction(admin, 'setMemberRole', { workspaceId, userId: admin.userId, role: 'member' });
  }

  /** Signs in on a new device, with one of the methods that the person has. */
  async signIn(methodIndex) {
    const company = selectItem(
      [this.primaryCompany, ...this.workspaces.filter(({ hasIdentity }) => hasIdentity)],
      methodIndex,
    );
    const proof = company && (await obtainProof(company, this.getAssertion(company)));
    const submitFirstFactor = (isSkipping) =>
      proof ? exchangeCode({ ...proof, skipsWorkspace: isSkipping }) : signInWithPassword(this, isSkipping);
    const session = await runWithRecovery(
      () => submitFirstFactor(false),
      ['sso-required', 'sso-invite-required'],
      () => submitFirstFactor(true),
    );
    expect(session.userId).toBe(this.session.userId);
    this.session = session;
    if (company && company.workspaceId !== this.primaryCompany?.workspaceId) {
      expect(await listGrantedWorkspaces(session)).toEqual([company.workspaceId]);
    }
  }

  addOwnSignIn() {
    const company = this.primaryCompany;
    return company
      ? addSsoToSession(this.session, { ...company, domain: null }, this.getAssertion(company), {
          skipsWorkspace: true,
        })
      : addPasswordToSession(this.session, this);
  }

  runWithOwnSignIn(operation) {
    return runWithRecovery(operation, ['sso-session-restricted', 'sso-password-required'], () =>
      this.addOwnSignIn().then(operation),
    );
  }

  /** Returns false for an SSO workspace at whose provider the person has no account. */
  async openWorkspace(workspace) {
    if ((await listGrantedWorkspaces(this.session)).includes(workspace.workspaceId)) return true;
    if (workspace.domain === null) await this.addOwnSignIn();
    else if (workspace.hasIdentity) await addSsoToSession(this.session, workspace, this.getAssertion(workspace));
    return workspace.domain === null || workspace.hasIdentity;
  }

  async expectAllWorkspaces() {
    const summaries = await callFunction(this.session, 'listAccountWorkspaces', {});
    expect(summaries).toMatchObject(
      this.workspaces.map(({ workspaceId, domain }) => ({
        id: workspaceId,
        name: expect.any(String),
        ssoDomain: domain,
      })),
    );
    for (const workspace of this.workspaces) await this.openWorkspace(workspace);
    const accessibleWorkspaces = this.workspaces.filter(({ domain, hasIdentity }) => domain === null || hasIdentity);
    expect(await listGrantedWorkspaces(this.session)).toEqual(
      accessibleWorkspaces.map(({ workspaceId }) => workspaceId),
    );
  }

  async addWorkspace({ kind, isOnlyAdmin }) {
    if (kind === 'created') {
      const workspaceId = await this.runWithOwnSignIn(() => ssoBackend.createWorkspace('Book club', this.session));
      return this.recordWorkspace({ workspaceId, domain: null });
    }
    const company = await createCompany();
    if (kind === 'sso') await setUpSso(company);
    const code = await createInviteCode(company);
    await this.runWithOwnSignIn(() =>
      runWithRecovery(
        () => callFunction(this.session, 'joinWorkspace', { code }),
        ['sso-required'],
        ({ values }) =>
          addSsoToSession(this.session, { ...company, ...values }, this.getAssertion(company), { inviteCode: code }),
      ),
    );
    const hasIdentity = kind === 'sso';
    return this.recordWorkspace({ ...company, domain: hasIdentity ? company.domain : null, hasIdentity, isOnlyAdmin });
  }

  /** Makes someone else an admin, or leaves if the workspace cannot be opened. Returns whether the person stayed. */
  async releaseWorkspace(workspace) {
    const { workspaceId, admin, isOnlyAdmin } = workspace;
    if (!(await this.openWorkspace(workspace))) {
      await this.runWithOwnSignIn(() => callFunction(this.session, 'leaveLockedWorkspace', { workspaceId }));
      return false;
    }
    if (isOnlyAdmin)
      await callFunction(this.session, 'setMemberRole', { workspaceId, userId: admin.userId, role: 'admin' });
    return true;
  }

  async leaveWorkspace(index) {
    const workspace = selectItem(
      this.workspaces.filter(({ admin }) => admin),
      index,
    );
    if (await this.releaseWorkspace(workspace)) {
      await callFunction(this.session, 'leaveWorkspace', { workspaceId: workspace.workspaceId });
    }
    this.workspaces = this.workspaces.filter((other) => other !== workspace);
  }

  async deleteAccount() {
    const { userId, sessionId } = this.session;
    const effects = await callFunction(this.session, 'previewAccountDeletion', {});
    for (const { workspaceId } of effects.filter(({ outcome }) => outcome === 'transferRequired')) {
      await this.releaseWorkspace(this.workspaces.find((workspace) => workspace.workspaceId === workspaceId));
    }
    const { sessions } = await readDocument(SESSION_GRANTS_PATH, userId);
    const workspaceId = getReauthenticationWorkspaceId(sessions[sessionId], await readDocument(USERS_PATH, userId));
    const company =
      workspaceId && [this.primaryCompany, ...this.workspaces].find((other) => other?.workspaceId === workspaceId);
    const proof = company
      ? await obtainReauthenticationProof(this.session, company, this.getAssertion(company))
      : { kind: 'password', passwordToken: await fetchPasswordToken(this.email) };
    await requestDeletion(this.session, proof, listDeletedWorkspaceIds(effects));
    expect(await readDocument(SESSION_GRANTS_PATH, userId)).toBeUndefined();
  }
}

test.each(['password', 'sso', 'both', 'outsideDomain'])(
  'an account of type %s signs in, sees all its workspaces, joins another, leaves one and is deleted',
  (accountType) =>
    fc.assert(
      fc.asyncProperty(scenarioArbitrary, async ({ isOnlyAdmin, otherMemberships, joinedKind, indexes }) => {
        const person = new Person();
        await person.createAccount(accountType, isOnlyAdmin);
        for (const membership of otherMemberships) await person.addWorkspace(membership);

        await person.signIn(indexes.firstMethod);
        await person.addWorkspace({ kind: joinedKind, isOnlyAdmin: false });
        await person.expectAllWorkspaces();
        await person.signIn(indexes.firstMethod);
        await person.leaveWorkspace(indexes.leftWorkspace);
        await person.signIn(indexes.lastMethod);
        await person.expectAllWorkspaces();
        await person.signIn(indexes.lastMethod);
        await person.deleteAccount();
      }),
      { seed: 17, numRuns: 5, examples: EXAMPLES.map((example) => [example]), endOnFailure: true },
    ),
  TEST_TIMEOUT_MS,
);
