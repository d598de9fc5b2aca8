// ─── team ────────────────────────────────────────────────────────────────────
// A workspace of the four test users, with Ana as its admin.

import { GENERAL_CHANNEL_ID, type ConversationKey } from '@domain/conversations/conversation';
import { TEST_LOGINS, type TestLoginName } from '../testLogins';
import type { LocalBackend, SeededAccount } from './localBackend';

export interface Team extends Record<TestLoginName, SeededAccount> {
  workspaceId: string;
  general: ConversationKey;
}

/** The accounts get random emails unless `hasTestLogins`, so that teams can be created concurrently. */
export async function createTeam(backend: LocalBackend, { hasTestLogins = false } = {}): Promise<Team> {
  const createAccount = (name: TestLoginName): Promise<SeededAccount> =>
    backend.createAccount(TEST_LOGINS[name].displayName, hasTestLogins ? TEST_LOGINS[name].email : undefined);
  const [ana, bo, cy, dee] = await Promise.all([
    createAccount('ana'),
    createAccount('bo'),
    createAccount('cy'),
    createAccount('dee'),
  ]);
  const workspaceId = await backend.createWorkspace('Northwind', ana, [bo, cy, dee]);
  return { ana, bo, cy, dee, workspaceId, general: { workspaceId, conversationId: GENERAL_CHANNEL_ID } };
}
