// ─── readTracker ─────────────────────────────────────────────────────────────
// The read position and the unread divider of one open timeline.
// Only `markRead` passes an unread message that was neither on screen nor scrolled over.

import { createStore } from 'zustand/vanilla';
import type { Message } from '@domain/messages/message';
import type { Unsubscribe } from '../common/collections';
import { getLastServerTime } from '../messages/messageReplica';
import type { MessageTimeline, TimelineState } from '../messages/messageTimeline';

/** The rows from `startIndex` up to but excluding `endIndex` are on screen. */
export interface Viewport {
  /** The anchor revision that the list was opened at. Within one revision the list moves only by scrolling. */
  revision: number;
  rowIds: string[];
  startIndex: number;
  endIndex: number;
  /** Whether the list follows arriving messages. */
  isAtEnd: boolean;
}

export interface StoredReadState {
  /** Null where the user keeps none: in a channel that they have not joined, or a thread that they do not follow. */
  readPosition: number | null;
  /** Whether `readPosition` came from the server, not from the device's cache. */
  isSynchronized: boolean;
}

interface ReadTrackerState {
  readPosition: number;
  /** The list opens after this position. It changes only if the server corrects a cached one. */
  openingPosition: number | null;
  dividerPosition: number | null;
  /** Null while the list is not visible. */
  viewport: Viewport | null;
}

interface ReadTrackerOptions {
  timeline: MessageTimeline;
  /** False for a message that is never unread, such as the user's own. */
  isCounted: (message: Message) => boolean;
  savePosition: (readPosition: number) => void;
}

function getOpeningState(readPosition: number | null): ReadTrackerState {
  return {
    readPosition: readPosition ?? 0,
    openingPosition: readPosition,
    dividerPosition: readPosition,
    viewport: null,
  };
}

export class ReadTracker {
  readonly store;

  /** The messages after the read position that were on screen or scrolled over. */
  private passedIds = new Set<string>();
  private isPaused = false;

  constructor(
    private readonly options: ReadTrackerOptions,
    private stored: StoredReadState,
  ) {
    this.store = createStore(() => getOpeningState(stored.readPosition));
  }

  /** Moves the divider to messages that arrive outside the viewport, until the returned function is called. */
  observeTimeline(): Unsubscribe {
    return this.options.timeline.store.subscribe((state, previous) => {
      const { viewport, readPosition } = this.store.getState();
      if (viewport?.isAtEnd || !previous.isSynchronized || previous.hasNewer) return;
      if (this.listUnreadMessages(previous).length === 0 && this.listUnreadMessages(state).length > 0)
        this.moveDivider(readPosition);
    });
  }

  listUnreadMessages({ messages }: TimelineState, position = this.store.getState().readPosition): Message[] {
    if (this.stored.readPosition === null) return [];
    return (messages ?? []).filter((message) => message.createdAt > position && this.options.isCounted(message));
  }

  /** Whether messages after the read position may precede the window. */
  hasUnreadBefore({ messages, hasOlder }: TimelineState): boolean {
    const { readPosition } = this.store.getState();
    return this.stored.readPosition !== null && hasOlder && (messages?.[0]?.createdAt ?? 0) > readPosition;
  }

  setStoredState(stored: StoredReadState): void {
    const previous = this.stored;
    this.stored = stored;
    if (stored.readPosition === null || stored.readPosition === previous.readPosition) return;
    const { readPosition } = this.store.getState();
    const isMovedBack = stored.readPosition < (previous.readPosition ?? 0);
    const isStoredPositionGreater = stored.readPosition > readPosition;
    if (
      !previous.isSynchronized &&
      (isMovedBack || isStoredPositionGreater || previous.readPosition === null) &&
      !this.isPaused
    ) {
      this.passedIds.clear();
      this.store.setState(getOpeningState(stored.readPosition));
    } else if (isMovedBack) this.markUnread(stored.readPosition);
    else if (isStoredPositionGreater) this.store.setState({ readPosition: stored.readPosition });
    else if (previous.readPosition === null) this.options.savePosition(readPosition);
  }

  setViewport(viewport: Viewport | null): void {
    const previous = this.store.getState().viewport;
    this.store.setState({ viewport });
    if (!viewport) return;
    const { revision, rowIds, startIndex, endIndex } = viewport;
    this.options.timeline.viewedMessageId = rowIds[startIndex] ?? null;
    if (this.isPaused) return;
    const passedIds = rowIds.slice(startIndex, endIndex);
    // The previous rows are used so that a message that has been inserted since is not treated as scrolled over.
    const scrolledIndex = previous?.revision === revision ? previous.rowIds.indexOf(rowIds[startIndex] ?? '') : -1;
    if (previous && scrolledIndex >= 0) {
      const indexes = [previous.startIndex, scrolledIndex];
      passedIds.push(...previous.rowIds.slice(Math.min(...indexes), Math.max(...indexes)));
    }
    this.passMessages(passedIds);
  }

  /** Marks everything up to the window's last message as read, or up to `minPosition` if that is later. */
  markRead(minPosition = 0): void {
    const { messages } = this.options.timeline.store.getState();
    this.isPaused = false;
    this.advancePosition(Math.max(minPosition, getLastServerTime(messages ?? [])));
  }

  /** Holds the read position at `readPosition` until `markRead`. The caller stores it. */
  markUnread(readPosition: number): void {
    this.isPaused = true;
    this.passedIds.clear();
    this.store.setState({ readPosition, dividerPosition: readPosition });
  }

  /** Undoes a `markUnread` that could not be stored. */
  restoreStoredPosition(): void {
    this.isPaused = false;
    this.store.setState({ readPosition: this.stored.readPosition ?? 0, dividerPosition: this.stored.readPosition });
  }

  /** The divider never moves up, and never past an unread message. */
  moveDivider(position: number): void {
    const { readPosition, openingPosition, dividerPosition } = this.store.getState();
    if (this.stored.readPosition !== null && position <= readPosition)
      this.store.setState({ dividerPosition: Math.max(position, dividerPosition ?? openingPosition ?? 0) });
  }

  private passMessages(messageIds: string[]): void {
    const state = this.options.timeline.store.getState();
    const { readPosition, dividerPosition } = this.store.getState();
    if (dividerPosition !== null && state.isSynchronized && !state.hasNewer) {
      if (this.listUnreadMessages(state, dividerPosition).length === 0) this.store.setState({ dividerPosition: null });
    }

    const passedMessages = (state.messages ?? []).filter(
      ({ id, createdAt }) => createdAt > readPosition && (this.passedIds.has(id) || messageIds.includes(id)),
    );
    this.passedIds = new Set(passedMessages.map(({ id }) => id));
    if (this.hasUnreadBefore(state)) return;
    const limit = this.listUnreadMessages(state).find(({ id }) => !this.passedIds.has(id))?.createdAt ?? Infinity;
    this.advancePosition(getLastServerTime(passedMessages.filter(({ createdAt }) => createdAt < limit)));
  }

  private advancePosition(readPosition: number): void {
    if (readPosition <= this.store.getState().readPosition) return;
    this.store.setState({ readPosition });
    if (this.stored.readPosition !== null) this.options.savePosition(readPosition);
  }
}
