// ─── useCacheExpiry ─────────────────────────────────────────────────────────
// Removes expired text from this device: at the start, after each deletion by the server, and every hour.

import { sumBy } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { HOUR_MS } from '@domain/common/durations';
import type { ConversationSummary } from '@domain/conversations/conversation';
import { getRetentionCutoff, isRetentionActive, type RetentionPolicy } from '@domain/retention/retentionPolicy';
import { useServices, useSession } from '@/context/ServicesContext';
import { expireCachedMedia, expireCachedText } from '@/services/workspaces/expireCachedText';

/** `policy` is undefined in a workspace that has never had one. */
export function useCacheExpiry(
  workspaceId: string,
  policy: RetentionPolicy | undefined,
  conversations: ConversationSummary[] = [],
): void {
  const { crashReporter } = useServices();
  const session = useSession();
  const expireCache = useEffectEvent(() => {
    if (!policy) return;
    // The policy can have been turned off since the server deleted messages that this device has cached.
    const deletionTimes = new Map(conversations.map(({ id, expiredBeforeAt }) => [id, expiredBeforeAt]));
    const getCutoffTime = (id: string): number =>
      Math.max(getRetentionCutoff(policy, id, Date.now()) ?? -Infinity, deletionTimes.get(id) ?? -Infinity);
    expireCachedText(session, workspaceId, getCutoffTime).catch(crashReporter.reportError);
    if (isRetentionActive(policy)) expireCachedMedia(session, workspaceId).catch(crashReporter.reportError);
  });
  const deletionChecksum = policy ? sumBy(conversations, ({ expiredBeforeAt = 0 }) => expiredBeforeAt) : 0;
  useEffect(() => {
    if (policy?.changeTime === undefined) return;
    expireCache();
    const timer = setInterval(() => expireCache(), HOUR_MS);
    return () => clearInterval(timer);
  }, [deletionChecksum, policy?.changeTime, workspaceId]);
}
