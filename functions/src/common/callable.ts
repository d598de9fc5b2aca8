// ─── callable ────────────────────────────────────────────────────────────────
// The types of a callable's handler and caller.

import type { Permission } from '@domain/access/permissions';
import type { SessionGrant } from '@domain/auth/sessionGrants';
import type { CallableAccess, CallableName, CallableRequest, CallableResponse } from '@domain/callables';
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
  type: 'session';
  member: Member;
}

/**
 * The principal of an operation in a workspace: a device's session, an app's token, or the system on behalf of a member
 * who made no request. Each has the access of `member`.
 */
export type Actor = MemberCaller | { type: 'app' | 'system'; userId: string; member: Member };

export interface CallerByAccess extends Record<Permission, MemberCaller> {
  public: null;
  session: SessionCaller;
  account: SessionCaller;
}

export type CallContext<Caller> = Dependencies & { caller: Caller };

export type CallableHandler<Name extends CallableName> = (
  request: CallableRequest<Name>,
  context: CallContext<CallerByAccess[CallableAccess<Name>]>,
) => Promise<CallableResponse<Name>>;

/** A handler that an app's token can run too. */
export type ActorHandler<Name extends CallableName> = (
  request: CallableRequest<Name>,
  context: CallContext<Actor>,
) => Promise<CallableResponse<Name>>;

export type CallableHandlers = { [Name in CallableName]: CallableHandler<Name> };

export type CallableInvoker = <Name extends CallableName>(
  name: Name,
  input: unknown,
  claims: TokenClaims | null,
) => Promise<CallableResponse<Name>>;
