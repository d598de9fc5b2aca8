// ─── listViewport ────────────────────────────────────────────────────────────
// A message list's initial position, its visible rows, and its automatic scrolling to the end when rows arrive or grow.
// It never scrolls so far that a new message leaves the screen before the user has had time to see it.

import { clamp } from 'es-toolkit';
import { SECOND_MS } from '@domain/common/durations';
import type { Viewport } from '../conversations/readTracker';
import type { TimelineTarget } from './messageRange';
import type { TimelineState } from './messageTimeline';
import type { TimelineRow } from './timelineRows';

/** Leaves some of the preceding messages visible above the row that the list is anchored to. */
export const ANCHOR_MARGIN = 90;
const END_TOLERANCE = 24;
const MAX_END_DISTANCE_ROW_COUNT = 3;
const MIN_DISPLAY_TIME_MS = 3 * SECOND_MS;

/** A list's current rows and geometry. */
export interface ListLayout {
  rows: readonly TimelineRow[];
  offset: number;
  viewportHeight: number;
  /** For `rows.length` it is the height of all rows. */
  getRowOffset: (index: number) => number;
}

interface ListViewportOptions {
  userId: string;
  scrollTo: (offset: number | 'end') => void;
  /** Called when the messages after `position` do not fit on the screen, so that the list stops following. */
  onOverflow: (position: number) => void;
}

function isReceived({ message, status }: TimelineRow, userId: string): boolean {
  return status === 'sent' && message.authorId !== userId;
}

function findReceivedIndex(rows: readonly TimelineRow[], userId: string, position: number): number {
  return rows.findIndex((row) => isReceived(row, userId) && row.message.createdAt > position);
}

/** Returns -1 if the list opens at its end. */
export function findAnchorIndex(rows: readonly TimelineRow[], userId: string, target: TimelineTarget): number {
  if (target.type === 'message') return rows.findIndex(({ message }) => message.id === target.messageId);
  return target.type === 'unread' ? findReceivedIndex(rows, userId, target.readPosition) : -1;
}

export function isFarFromEnd(viewport: Viewport | null): boolean {
  return (
    viewport !== null && !viewport.isAtEnd && viewport.rowIds.length - viewport.endIndex > MAX_END_DISTANCE_ROW_COUNT
  );
}

export class ListViewport {
  private readonly revision: number;
  private isFollowing: boolean;
  /** Following may move the messages up to this `createdAt` off the screen. */
  private releasedPosition: number;
  /** The `createdAt` of the newest received message that has been on screen. */
  private shownPosition = 0;
  /** The offset at the previous scroll event, and the last row with its distance from the viewport's top. */
  private previousScroll: { offset: number; rowId?: string; rowTop: number } = { offset: 0, rowTop: 0 };

  constructor(
    private readonly options: ListViewportOptions,
    { anchor: { target, revision } }: TimelineState,
    rows: readonly TimelineRow[],
  ) {
    const anchorRow = rows[findAnchorIndex(rows, options.userId, target)];
    this.revision = revision;
    this.isFollowing = anchorRow === undefined;
    if (target.type === 'unread') this.releasedPosition = target.readPosition;
    else this.releasedPosition = anchorRow ? anchorRow.message.createdAt - 1 : this.getLastPosition(rows);
  }

  /** Moves to the end, regardless of the number of preceding rows. */
  scrollToEnd(layout: ListLayout): void {
    this.isFollowing = true;
    this.releaseRows(layout.rows);
    this.followEnd(layout);
  }

  /** Call it before the user expands a row, whose start must stay on screen. */
  stopFollowing(): void {
    this.isFollowing = false;
  }

  /** Call it when the height of the rows or of the viewport has changed. */
  followEnd(layout: ListLayout): void {
    if (!this.isFollowing) return;
    // Without a new message, the change is the keyboard or a growing row.
    const maxOffset =
      this.getLastPosition(layout.rows) > this.shownPosition ? this.getMaxFollowOffset(layout) : Infinity;
    if (layout.getRowOffset(layout.rows.length) - layout.viewportHeight <= maxOffset)
      return this.options.scrollTo('end');
    this.isFollowing = false;
    this.options.scrollTo(Math.max(0, maxOffset - ANCHOR_MARGIN, Math.min(layout.offset, maxOffset)));
    this.options.onOverflow(this.releasedPosition);
  }

  /** Call it at each scroll event. Only a scroll towards the start stops following, since the end itself moves. */
  trackScroll(layout: ListLayout, { hasNewer }: TimelineState): void {
    const { rows, offset, viewportHeight, getRowOffset } = layout;
    const isAtEnd = getRowOffset(rows.length) - viewportHeight - offset <= END_TOLERANCE;
    if (isAtEnd && !this.isFollowing && this.getMaxFollowOffset(layout) < offset) this.releaseRows(rows);
    if (isAtEnd) this.isFollowing = !hasNewer;
    else if (this.hasScrolledBack(layout)) this.isFollowing = false;
    this.previousScroll = {
      offset,
      rowId: rows.at(-1)?.message.id,
      rowTop: getRowOffset(Math.max(0, rows.length - 1)) - offset,
    };
  }

  /** Call it while the list is visible. A row is on screen once its lower edge is. */
  measureViewport(layout: ListLayout, state: TimelineState): Viewport {
    const { rows, viewportHeight, getRowOffset } = layout;
    const offset = clamp(layout.offset, 0, Math.max(0, getRowOffset(rows.length) - viewportHeight));
    const countRowsAbove = (edge: number): number =>
      rows.filter((_row, index) => getRowOffset(index + 1) <= edge).length;
    const [startIndex, endIndex] = [countRowsAbove(offset), countRowsAbove(offset + viewportHeight + END_TOLERANCE)];
    this.trackScroll({ ...layout, offset }, state);
    this.shownPosition = Math.max(this.shownPosition, this.getLastPosition(rows.slice(0, endIndex)));
    // Before the server has responded, more unread messages may follow, and the list must stay at the first.
    if (state.isSynchronized) setTimeout(() => this.releaseRows(rows.slice(0, endIndex)), MIN_DISPLAY_TIME_MS);
    const rowIds = rows.map(({ message }) => message.id);
    return { revision: this.revision, rowIds, startIndex, endIndex, isAtEnd: this.isFollowing };
  }

  /** The offset also decreases when the window drops its oldest rows, but then no row moves on the screen. */
  private hasScrolledBack({ rows, offset, getRowOffset }: ListLayout): boolean {
    const { offset: previousOffset, rowId, rowTop } = this.previousScroll;
    const index = rows.findLastIndex(({ message }) => message.id === rowId);
    return offset < previousOffset && (index < 0 || getRowOffset(index) - offset >= rowTop + 1);
  }

  private getLastPosition(rows: readonly TimelineRow[]): number {
    return rows.findLast((row) => isReceived(row, this.options.userId))?.message.createdAt ?? 0;
  }

  private releaseRows(rows: readonly TimelineRow[]): void {
    this.releasedPosition = Math.max(this.releasedPosition, this.getLastPosition(rows));
  }

  /** The offset of the first row that must stay on screen. */
  private getMaxFollowOffset({ rows, getRowOffset }: ListLayout): number {
    const index = findReceivedIndex(rows, this.options.userId, this.releasedPosition);
    return index < 0 ? Infinity : getRowOffset(index);
  }
}
