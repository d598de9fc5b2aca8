// ─── useLiveQuery ────────────────────────────────────────────────────────────
// Subscribes a component to a live source.

import { skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '@/context/ServicesContext';
import type { DocumentWrite } from '@/services/common/documentWrites';
import { ACCOUNT_SCOPE, applyOverlay, type LiveResult, type LiveSource } from '@/services/common/liveQueries';
import { useQueuedWrites } from '../outbox/useQueuedWrites';

/** Reads the source's result with the queued `writes` applied. react-query keeps the identity of an equal result. */
export function getLiveQueryOptions<Data>(
  source: LiveSource<Data> | null,
  writes: DocumentWrite[],
): UseQueryOptions<LiveResult<Data>> {
  const overlay = writes.length > 0 ? source?.overlay : undefined;
  return {
    queryKey: source?.key ?? [ACCOUNT_SCOPE],
    queryFn: skipToken,
    select: overlay && ((result) => applyOverlay(result, overlay, writes)),
  };
}

/** A source is identified by its key, so it need not be memoized. Null subscribes to nothing. */
export function useLiveQuery<Data>(source: LiveSource<Data> | null): LiveResult<Data> {
  const { liveQueries } = useSession();
  const sourceId = source?.key.join(':');
  const retainSource = useEffectEvent(() => (source ? liveQueries.retainSource(source) : undefined));
  useEffect(() => retainSource(), [sourceId]);
  const writes = useQueuedWrites(source?.overlay?.path);
  return useQuery(getLiveQueryOptions(source, writes)).data ?? {};
}
