// ─── tileLayout ──────────────────────────────────────────────────────────────
// Orders a call's tiles into pages, and fits one page to the available area.

import { chunk, difference, intersection, minBy, range, union } from 'es-toolkit';
import type { CurrentCallState } from './callState';

type TileState = Pick<CurrentCallState, 'call' | 'mediaStates' | 'recentSpeakerIds'>;

/**
 * Returns the user ids of each page. Each shared screen comes first, on a page of its own. The latest speakers follow
 * if the rest needs several pages; on a single page all tiles are visible, so tiles keep the order of joining.
 */
export function paginateTiles(
  { call, mediaStates, recentSpeakerIds }: TileState,
  localUserId: string,
  pageSize: number,
): string[][] {
  const remoteIds = difference(call?.connections.map(({ userId }) => userId) ?? [], [localUserId]);
  const presenterIds = remoteIds.filter((userId) => mediaStates[userId]?.videoSource === 'screen');
  const userIds = [...difference(remoteIds, presenterIds), ...(call?.ringingUserIds ?? []), localUserId];
  const speakerIds = userIds.length > pageSize ? intersection(recentSpeakerIds, userIds) : [];
  return [...chunk(presenterIds, 1), ...chunk(union(speakerIds, userIds), pageSize)];
}

/** The number of columns that makes the shorter side of a tile longest. */
export function selectColumnCount(tileCount: number, { width, height }: { width: number; height: number }): number {
  const getShorterSide = (columnCount: number): number =>
    Math.min(width / columnCount, height / Math.ceil(tileCount / columnCount));
  const minColumnCount = tileCount > 3 ? 2 : 1;
  return minBy(range(minColumnCount, tileCount + 1), (columnCount) => -getShorterSide(columnCount)) ?? 1;
}
