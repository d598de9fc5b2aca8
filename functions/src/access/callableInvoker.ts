// ─── callableInvoker ─────────────────────────────────────────────────────────
// Enforces a callable's contract: authenticates the caller, checks access and parses the request.

import { getPermissionError } from '@domain/access/permissions';
import { canManageAccount, SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import { USERS_PATH } from '@domain/auth/user';
import { callableContracts, type CallableAccess, type CallableName, type CallableRequest } from '@domain/callables';
import { isWorkspaceContract, type CallableContract } from '@domain/common/contract';
import { DomainError } from '@domain/common/errors';
import { parseInput } from '@domain/common/validation';
import { getMembersPath, type Member } from '@domain/workspaces/workspace';
import type {
  CallableHandlers,
  CallableInvoker,
  CallerByAccess,
  MemberCaller,
  SessionCaller,
  TokenClaims,
} from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { deduplicateRequests } from './requestDeduplication';

async function authenticateCaller({ firestore }: Dependencies, claims: TokenClaims | null): Promise<SessionCaller> {
  if (claims?.sessionId === undefined) throw new DomainError('session-expired', 'The token has no sessionId claim');
  const { userId, sessionId } = claims;
  const grants = await getCollection(firestore, SESSION_GRANTS_PATH).doc(userId).get();
  const session = grants.data()?.sessions[sessionId];
  if (!session) throw new DomainError('session-expired', `sessionId ${sessionId} is not granted`);
  return { userId, sessionId, session };
}

export function assertAccountAccess({ session }: SessionCaller, accountWorkspaceIds: string[]): void {
  if (!canManageAccount(session, accountWorkspaceIds)) {
    throw new DomainError(
      'sso-session-restricted',
      `The session is limited to workspaceIds ${session.workspaceIds.join()}`,
    );
  }
}

async function authorizeAccountChange({ firestore }: Dependencies, caller: SessionCaller): Promise<void> {
  const user = requireData(await getCollection(firestore, USERS_PATH).doc(caller.userId).get());
  assertAccountAccess(caller, user.workspaceIds);
}

async function loadCallerMember(
  { firestore }: Dependencies,
  caller: SessionCaller,
  workspaceId: string,
): Promise<Member> {
  if (caller.session.workspaceIds.includes(workspaceId)) {
    const member = (await getCollection(firestore, getMembersPath(workspaceId)).doc(caller.userId).get()).data();
    if (member?.status === 'active') return member;
  }
  throw new DomainError('access-denied', `The session does not open workspaceId ${workspaceId}`);
}

async function authorizeCall(
  dependencies: Dependencies,
  contract: CallableContract,
  input: unknown,
  claims: TokenClaims | null,
): Promise<{ request: unknown; caller: SessionCaller | MemberCaller | null }> {
  if (contract.access === 'public') return { request: parseInput(contract.request, input), caller: null };
  const caller = await authenticateCaller(dependencies, claims);
  if (contract.access === 'account') await authorizeAccountChange(dependencies, caller);
  if (!isWorkspaceContract(contract)) return { request: parseInput(contract.request, input), caller };
  const request = parseInput(contract.request, input);
  const member = await loadCallerMember(dependencies, caller, request.workspaceId);
  const errorCode = getPermissionError(member, contract.access);
  if (errorCode) throw new DomainError(errorCode, `role ${member.role} lacks permission ${contract.access}`);
  return { request, caller: { ...caller, type: 'session', member } };
}

export function createCallableInvoker(handlers: CallableHandlers, dependencies: Dependencies): CallableInvoker {
  const invokeCallable: CallableInvoker = async <Name extends CallableName>(
    name: Name,
    input: unknown,
    claims: TokenClaims | null,
  ) => {
    const { request, caller } = await authorizeCall(dependencies, callableContracts[name], input, claims);
    return handlers[name](request as CallableRequest<Name>, {
      ...dependencies,
      caller: caller as CallerByAccess[CallableAccess<Name>],
    });
  };
  return deduplicateRequests(invokeCallable, dependencies);
}
