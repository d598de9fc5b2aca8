// ─── useBlockedUserIds ───────────────────────────────────────────────────────
// The ids of the people whom the user has blocked in a workspace. Screens read them from the member directory.

import { useMemo } from 'react';
import { useSession } from '@/context/ServicesContext';
import { createOwnBlocksSource } from '@/services/moderation/blockStore';
import { useLiveQuery } from '../common/useLiveQuery';

/** A constant, so that the arrival of an empty list changes no context value. */
const NO_USER_IDS: readonly string[] = [];

export function useBlockedUserIds(workspaceId: string): readonly string[] {
  const { userId } = useSession();
  const blocks = useLiveQuery(createOwnBlocksSource({ workspaceId, userId })).data;
  return useMemo(() => (blocks?.length ? blocks.map(({ blockedUserId }) => blockedUserId) : NO_USER_IDS), [blocks]);
}
