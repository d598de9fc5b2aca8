// ─── seedSsoWorkspace ────────────────────────────────────────────────────────
// A workspace whose members sign in through the stack's identity provider.

import { GENERAL_CHANNEL_ID } from '@domain/conversations/conversation';
import { requireData } from '@functions/common/collections';
import { getConnectionRecords } from '@functions/sso/connectionStore';
import { addConfirmationsToSession, writeConfirmation } from '@functions/sso/ssoConfirmations';
import { getLocalIssuer, LOCAL_OIDC_CLIENT } from '../sso/ssoSettings';
import { SSO_TEST_LOGIN } from '../testLogins';
import type { LocalBackend, SeededAccount } from './localBackend';

interface SsoWorkspace {
  workspaceId: string;
  admin: SeededAccount;
  member: SeededAccount;
}

/** Stores the result of a test sign-in, which itself needs a browser. */
async function recordTestSignIn(
  { dependencies }: LocalBackend,
  workspaceId: string,
  admin: SeededAccount,
): Promise<void> {
  const reference = getConnectionRecords(dependencies).doc(workspaceId);
  const confirmationKey = { id: 'seed', userId: admin.userId };
  await dependencies.firestore.runTransaction(async (transaction) => {
    const { draft } = requireData(await transaction.get(reference));
    writeConfirmation(dependencies, transaction, draft, confirmationKey, { refreshToken: null });
    transaction.update(reference, { testedSessionId: admin.sessionId });
  });
  await addConfirmationsToSession(dependencies, admin, { [workspaceId]: confirmationKey.id });
}

export async function seedSsoWorkspace(
  backend: LocalBackend,
  domain: string = SSO_TEST_LOGIN.domain,
): Promise<SsoWorkspace> {
  const admin = await backend.createAccount(SSO_TEST_LOGIN.displayName, `${SSO_TEST_LOGIN.username}@${domain}`);
  const member = await backend.createAccount('Gus Patel', `gus@${domain}`);
  const workspaceId = await backend.createWorkspace('Tidewater', admin, [member]);
  await backend.insertMessage(
    { workspaceId, conversationId: GENERAL_CHANNEL_ID },
    { authorId: member.userId, text: 'Company SSO is live. One password fewer to remember!' },
  );
  await backend.callFunction(admin, 'saveSsoConnection', {
    workspaceId,
    connection: { protocol: 'oidc', domain, metadataUrl: getLocalIssuer(), ...LOCAL_OIDC_CLIENT },
  });
  await backend.callFunction(admin, 'verifySsoDomain', { workspaceId });
  await recordTestSignIn(backend, workspaceId, admin);
  await backend.callFunction(admin, 'enableSso', { workspaceId });
  return { workspaceId, admin, member };
}
