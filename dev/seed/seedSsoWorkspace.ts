// ─── seedSsoWorkspace ────────────────────────────────────────────────────────
// A workspace whose members sign in through the stack's identity provider.

import { GENERAL_CHANNEL_ID } from '@domain/conversations/conversation';
import { getConnectionRecords } from '@functions/sso/connectionStore';
import { getLocalIssuer, LOCAL_OIDC_CLIENT } from '../sso/ssoSettings';
import { SSO_TEST_LOGIN } from '../testLogins';
import type { LocalBackend, SeededAccount } from './localBackend';

interface SsoWorkspace {
  workspaceId: string;
  admin: SeededAccount;
  member: SeededAccount;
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
  // The test sign-in needs a browser.
  await getConnectionRecords(backend.dependencies).doc(workspaceId).update({ testedSessionId: admin.sessionId });
  await backend.callFunction(admin, 'enableSso', { workspaceId });
  return { workspaceId, admin, member };
}
