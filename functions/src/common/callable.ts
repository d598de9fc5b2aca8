// ─── callable ────────────────────────────────────────────────────────────────
// The one wrapper around every callable: it checks access, parses the request and maps error codes.

import { HttpsError, onCall, type CallableFunction } from 'firebase-functions/https';
import { canManageAccount, SESSION_GRANTS_PATH, type SessionGrant } from '@domain/auth/sessionGrants';
import { USERS_PATH } from '@domain/auth/user';
import {
  callableContracts,
  type CallableAccess,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@domain/callables';
import type { CallableContract } from '@domain/common/contract';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { DomainError, ERROR_STATUSES } from '@domain/common/errors';
import { parseInput } from '@domain/common/validation';
import { getMembersPath, type Member } from '@domain/workspaces/workspace';
import { getCollection, requireData } from './collections';
import type { Dependencies } from './dependencies';

/** The verified claims of the caller's ID token. A password user's token has no `sessionId`. */
export interface TokenClaims {
  userId: string;
  sessionId?: string;
}

export interface SessionCaller {
  userId: string;
  sessionId: string;
  session: SessionGrant;
}

export interface MemberCaller extends SessionCaller {
  member: Member;
}

interface CallerByAccess {
  public: null;
  session: SessionCaller;
  account: SessionCaller;
  member: MemberCaller;
  admin: MemberCaller;
}

export type CallContext<Caller> = Dependencies & { caller: Caller };

export type CallableHandler<Name extends CallableName> = (
  request: CallableRequest<Name>,
  context: CallContext<CallerByAccess[CallableAccess<Name>]>,
) => Promise<CallableResponse<Name>>;

export type CallableHandlers = { [Name in CallableName]: CallableHandler<Name> };

export type CallableInvoker = <Name extends CallableName>(
  name: Name,
  input: unknown,
  claims: TokenClaims | null,
) => Promise<CallableResponse<Name>>;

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
    throw new DomainError('sso-session-restricted', `The session is limited to workspaceId ${session.ssoWorkspaceId}`);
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
  if (contract.access !== 'member' && contract.access !== 'admin')
    return { request: parseInput(contract.request, input), caller };
  const request = parseInput(contract.request, input);
  const member = await loadCallerMember(dependencies, caller, request.workspaceId);
  if (contract.access === 'admin' && member.role !== 'admin') throw new DomainError('admin-required');
  return { request, caller: { ...caller, member } };
}

export function createCallableInvoker(handlers: CallableHandlers, dependencies: Dependencies): CallableInvoker {
  return async <Name extends CallableName>(name: Name, input: unknown, claims: TokenClaims | null) => {
    const { request, caller } = await authorizeCall(dependencies, callableContracts[name], input, claims);
    return handlers[name](request as CallableRequest<Name>, {
      ...dependencies,
      caller: caller as CallerByAccess[CallableAccess<Name>],
    });
  };
}

/** Passes the token's claims to `handleRequest`, and maps a DomainError to its status. */
export function createErrorMappingCallable(
  handleRequest: (input: unknown, claims: TokenClaims | null) => Promise<unknown>,
  timeoutMs: number = MINUTE_MS,
): CallableFunction<unknown, unknown> {
  return onCall({ timeoutSeconds: timeoutMs / SECOND_MS }, async ({ data, auth }) => {
    try {
      return await handleRequest(
        data,
        auth ? { userId: auth.uid, sessionId: auth.token.sessionId as string | undefined } : null,
      );
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      throw new HttpsError(ERROR_STATUSES[error.code], error.message, { code: error.code, values: error.values });
    }
  });
}

export function createHttpsCallable(
  invokeCallable: CallableInvoker,
  name: CallableName,
): CallableFunction<unknown, unknown> {
  const { timeoutMs }: CallableContract = callableContracts[name];
  return createErrorMappingCallable((input, claims) => invokeCallable(name, input, claims), timeoutMs);
}
