// ─── importSources ───────────────────────────────────────────────────────────
// An admin's own imports, and the lines of a report.

import {
  getImportsPath,
  getSkippedItemsPath,
  type ImportKey,
  type SkippedItem,
  type SkipReason,
  type SlackImport,
} from '@domain/imports/slackImport';
import type { MemberKey } from '@domain/workspaces/workspace';
import { limit, query, where } from '@/config/firebaseSdk';
import { getCollection, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

export function createImportsSource({ workspaceId, userId }: MemberKey): LiveSource<SlackImport[]> {
  return {
    key: [workspaceId, 'imports'],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToQuery(
        query(getCollection(firebase, getImportsPath(workspaceId)), where('creatorId', '==', userId)),
        observer,
      ),
  };
}

export function createSkippedItemsSource(
  key: ImportKey,
  reason: SkipReason,
  itemLimit: number,
): LiveSource<SkippedItem[]> {
  return {
    key: [key.workspaceId, 'skippedItems', key.importId, reason, String(itemLimit)],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToQuery(
        query(getCollection(firebase, getSkippedItemsPath(key)), where('reason', '==', reason), limit(itemLimit)),
        observer,
      ),
  };
}
