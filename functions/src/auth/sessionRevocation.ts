// ─── sessionRevocation ───────────────────────────────────────────────────────
// Signs devices out, and returns to a device the end reason of its session and whether to erase its retained unsent
// data.

import { timingSafeEqual } from 'node:crypto';
import { omit } from 'es-toolkit';
import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import { USERS_PATH } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import { computeRevocationToken, rebuildSessionGrants } from './sessions';

export const revokeSession: CallableHandler<'revokeSession'> = ({ sessionId }, { caller, ...dependencies }) =>
  rebuildSessionGrants(
    dependencies,
    caller.userId,
    (sessions) => {
      const session = sessions[sessionId];
      if (session && ![sessionId, session.issuerSessionId].includes(caller.sessionId)) {
        throw new DomainError('access-denied', `The caller did not issue sessionId ${sessionId}`);
      }
      return omit(sessions, [sessionId]);
    },
    () => (sessionId === caller.sessionId ? null : 'signedOutRemotely'),
  );

export const getRevocationToken: CallableHandler<'getRevocationToken'> = (_request, context) => {
  const { userId, sessionId } = context.caller;
  return Promise.resolve({ userId, sessionId, revocationToken: computeRevocationToken(context, userId, sessionId) });
};

export const revokeSessionByToken: CallableHandler<'revokeSessionByToken'> = async (
  { userId, sessionId, revocationToken },
  context,
) => {
  const expectedToken = computeRevocationToken(context, userId, sessionId);
  if (!timingSafeEqual(Buffer.from(revocationToken), Buffer.from(expectedToken)))
    throw new DomainError('access-denied', `revocationToken does not belong to sessionId ${sessionId}`);
  await rebuildSessionGrants(
    context,
    userId,
    (sessions) => omit(sessions, [sessionId]),
    () => null,
  );
};

export const revokeAccountSessions: CallableHandler<'revokeAccountSessions'> = ({ sessionIds }, context) =>
  rebuildSessionGrants(
    context,
    context.caller.userId,
    (sessions) => omit(sessions, sessionIds),
    () => 'signedOutRemotely',
  );

export const checkDeviceErasure: CallableHandler<'checkDeviceErasure'> = async (
  { userId, sessionId },
  { firestore },
) => {
  const [user, grants] = await Promise.all([
    getCollection(firestore, USERS_PATH).doc(userId).get(),
    getCollection(firestore, SESSION_GRANTS_PATH).doc(userId).get(),
  ]);
  // After the purge, a deleted account has no document.
  const endReason =
    user.data()?.deletedAt === null
      ? (grants.data()?.endedSessions.find((session) => session.sessionId === sessionId)?.reason ?? null)
      : 'accountDeleted';
  return { endReason, isErasureRequired: endReason === 'accountDeleted' || endReason === 'signedOutRemotely' };
};
