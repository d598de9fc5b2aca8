// ─── callTimeouts ────────────────────────────────────────────────────────────
// Applies a call's timeouts. Joins and heartbeats run them, and a schedule covers calls that get neither.

import { uniqBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { Call, CallKey } from '@domain/calls/call';
import { CALL_HEARTBEAT_TIMEOUT_MS, getLimitWarningMinutes } from '@domain/calls/callTiming';
import { loadEntitlements } from '../billing/entitlements';
import type { Dependencies } from '../common/dependencies';
import { getHeartbeats, type CallHeartbeat } from './callHeartbeats';
import { applyTimeouts } from './callTransitions';
import { updateCall } from './callWrites';

function queryStaleHeartbeats({ firestore, clock }: Dependencies): Query<CallHeartbeat> {
  return getHeartbeats(firestore).where('receivedAt', '<=', new Date(clock.getTime() - CALL_HEARTBEAT_TIMEOUT_MS));
}

/**
 * The plan is read again from shortly before the first warning, so that an upgrade during the call removes the limit.
 */
async function loadExpiryTime(dependencies: Dependencies, { expiresAt, workspaceId }: Call): Promise<number | null> {
  const remainingMs = (expiresAt ?? Infinity) - dependencies.clock.getTime();
  if (getLimitWarningMinutes(remainingMs - CALL_HEARTBEAT_TIMEOUT_MS) === null) return expiresAt;
  return (await loadEntitlements(dependencies, workspaceId)).maxCallDurationMs === null ? null : expiresAt;
}

/** Returns the call as it is afterwards. */
export function enforceCallTimeouts(dependencies: Dependencies, key: CallKey): Promise<Call | undefined> {
  return updateCall(dependencies.firestore, key, async (call) => {
    const [{ docs }, expiresAt] = await Promise.all([
      queryStaleHeartbeats(dependencies).where('callId', '==', call.id).get(),
      loadExpiryTime(dependencies, call),
    ]);
    const staleUserIds = docs.map((document) => document.data().userId);
    return applyTimeouts({ ...call, expiresAt }, staleUserIds, dependencies.clock.getTime());
  });
}

export async function removeStaleCallConnections(dependencies: Dependencies): Promise<void> {
  const heartbeats = (await queryStaleHeartbeats(dependencies).get()).docs.map((document) => document.data());
  for (const key of uniqBy(heartbeats, ({ callId }) => callId)) {
    if (!(await enforceCallTimeouts(dependencies, key)))
      await getHeartbeats(dependencies.firestore).doc(key.id).delete();
  }
}
