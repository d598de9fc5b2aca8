// ─── useLiveQuery ────────────────────────────────────────────────────────────
// Subscribes a component to a live source.

import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '@/context/ServicesContext';
import { ACCOUNT_SCOPE, type LiveResult, type LiveSource } from '@/services/common/liveQueries';

/** A source is identified by its key, so it need not be memoized. Null subscribes to nothing. */
export function useLiveQuery<Data>(source: LiveSource<Data> | null): LiveResult<Data> {
  const { liveQueries } = useSession();
  const sourceId = source?.key.join(':');
  const retainSource = useEffectEvent(() => (source ? liveQueries.retainSource(source) : undefined));
  useEffect(() => retainSource(), [sourceId]);
  return useQuery<LiveResult<Data>>({ queryKey: source?.key ?? [ACCOUNT_SCOPE], queryFn: skipToken }).data ?? {};
}
