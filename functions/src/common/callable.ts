// ─── callable ────────────────────────────────────────────────────────────────
// The types of a callable's handler and caller, and the wrapper that maps error codes.

import { HttpsError, onCall, type CallableFunction } from 'firebase-functions/https';
import type { SessionGrant } from '@domain/auth/sessionGrants';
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
import type { Member } from '@domain/workspaces/workspace';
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

export interface CallerByAccess {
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
