// ─── messageTimeline ─────────────────────────────────────────────────────────
// The bounded, contiguous window of messages that one list shows: a conversation's top level or a thread.

import { debounce, isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { DomainError } from '@domain/common/errors';
import { compareMessagePositions, type Message, type MessagePosition } from '@domain/messages/message';
import type { Unsubscribe } from '../common/collections';
import { isTransientError, normalizeError } from '../common/normalizeError';
import {
  getDefaultTarget,
  getMessagePosition,
  isInRange,
  loadBound,
  loadRange,
  PAGE_SIZE,
  startsBefore,
  type MessageRange,
  type RangeSource,
  type RangeTarget,
  type TimelineTarget,
} from './messageRange';
import { getLastServerTime, isProvisional, type MessageReplica } from './messageReplica';
import type { PageDirection } from './messageTransport';

export const MAX_WINDOW_SIZE = 300;
/** More than a page below the maximum: FlashList keeps its scroll position only if a prepend changes the row count. */
const TRIMMED_WINDOW_SIZE = 200;
const LOAD_RETRY_DELAY_MS = 5000;

export interface TimelineState {
  /** Oldest first. Null until a range has loaded. */
  messages: Message[] | null;
  hasOlder: boolean;
  hasNewer: boolean;
  /** The list's target position. `revision` increases whenever the list should move there. */
  anchor: { target: TimelineTarget; revision: number };
  /** The failure of the latest load, until `retryLoad` or another load succeeds. */
  error: DomainError | null;
  /** As in the replica. */
  isSynchronized: boolean;
  listenerError: DomainError | null;
}

interface RangeLoad {
  target: RangeTarget;
  /** The replica's count when the load started. */
  invalidationCount: number;
  range: Promise<MessageRange>;
}

const INITIAL_STATE: TimelineState = {
  messages: null,
  hasOlder: false,
  hasNewer: false,
  anchor: { target: { type: 'newest' }, revision: 0 },
  error: null,
  isSynchronized: false,
  listenerError: null,
};

export class MessageTimeline {
  readonly store = createStore<TimelineState>(() => INITIAL_STATE);
  readonly dispose: Unsubscribe;
  range: MessageRange | null = null;
  /** The first message in the list's viewport, which the window must keep. */
  viewedMessageId: string | null = null;

  private readonly source: RangeSource;
  /** The `createdAt` of the newest message at the latest load that reached the timeline's end. */
  private loadedEndTime = 0;
  private viewCount = 0;
  private readonly loadingDirections = new Set<PageDirection>();
  private failedLoad: (() => Promise<unknown>) | null = null;
  /** Increases when the range is replaced, which discards the results of loads in progress. */
  private generation = 0;
  /** The generation whose range is still loading. */
  private loadingGeneration: number | null = null;
  private readonly rangeLoads = new Set<RangeLoad>();
  private readonly scheduleRetry = debounce(() => void (this.viewCount > 0 && this.retryLoad()), LOAD_RETRY_DELAY_MS);

  /** `getTailRange` returns the newest messages that the replica keeps regardless of the window's position, if any. */
  constructor(
    private readonly replica: MessageReplica,
    readonly parentId: string | null,
    private readonly getTailRange: () => MessageRange | null,
  ) {
    this.source = { replica, parentId, knownServerTime: 0 };
    this.dispose = replica.subscribe((event) => (event === 'invalidated' ? this.reloadWindow() : this.updateWindow()));
  }

  get isLoading(): boolean {
    return this.rangeLoads.size > 0 || this.loadingDirections.size > 0;
  }

  /** Marks the timeline as displayed until the returned function is called. */
  retainView(): Unsubscribe {
    this.viewCount += 1;
    return () => void (this.viewCount -= 1);
  }

  /** `messages` are a result of `listWindow` from the bound `older` on. The replica must hold them. */
  restoreTail(older: MessagePosition | null, messages: Message[]): void {
    this.range = { older, newer: null };
    this.loadedEndTime = getLastServerTime(messages);
    this.publishState();
  }

  /** Moves the window to `target`. Resolves to the failure, which is also in the state, or to null. */
  async moveToTarget(target: RangeTarget, knownServerTime = 0): Promise<DomainError | null> {
    this.source.knownServerTime = Math.max(this.source.knownServerTime, knownServerTime);
    const generation = ++this.generation;
    const anchorTarget = target.type === 'reload' ? undefined : target;
    const cachedRange = [this.range, this.getTailRange()].find((range) => range && this.containsTarget(range, target));
    if (cachedRange) {
      this.range = cachedRange;
      this.publishState(anchorTarget);
      return null;
    }

    const load = this.findOrStartLoad(target);
    this.loadingGeneration = generation;
    try {
      const range = await load.range;
      if (generation !== this.generation) return null;
      // An invalidation has dropped the pages that arrived before it.
      if (load.invalidationCount !== this.replica.invalidationCount) return await this.moveToTarget(target);
      this.applyLoadedRange(range, true, anchorTarget);
      return null;
    } catch (cause) {
      return generation === this.generation ? this.recordFailure(cause, () => this.moveToTarget(target)) : null;
    } finally {
      this.rangeLoads.delete(load);
      if (generation === this.generation) this.loadingGeneration = null;
    }
  }

  /** Moves to the first unread message. If that fails, it shows the cached ones, and those before them stay unread. */
  async moveToReadPosition(readPosition: number | null, knownServerTime = 0): Promise<void> {
    const error = await this.moveToTarget(getDefaultTarget(readPosition), knownServerTime);
    if (error && this.range) await this.moveToTarget({ type: 'newest' });
  }

  /** As `moveToTarget`, but a failure is thrown and not retried: the list must not move long after the tap. */
  async jumpToMessage(messageId: string): Promise<void> {
    const error = await this.moveToTarget({ type: 'message', messageId });
    if (!error) return;
    this.store.setState({ error: null });
    if (this.range === null) void this.moveToTarget({ type: 'newest' });
    throw error;
  }

  async loadPage(direction: PageDirection): Promise<void> {
    const from = this.range?.[direction];
    if (!from || this.loadingDirections.has(direction)) return;
    const generation = this.generation;
    this.loadingDirections.add(direction);
    try {
      const bound = await loadBound(this.source, direction, from, PAGE_SIZE);
      if (generation !== this.generation || this.range?.[direction] !== from) return;
      this.applyLoadedRange(this.trimRange({ ...this.range, [direction]: bound }, direction), direction === 'newer');
    } catch (cause) {
      if (generation === this.generation) this.recordFailure(cause, () => this.loadPage(direction));
    } finally {
      this.loadingDirections.delete(direction);
    }
  }

  async retryLoad(): Promise<void> {
    if (this.replica.error) this.replica.startListener();
    if (this.store.getState().error === null) return;
    this.store.setState({ error: null });
    await this.failedLoad?.();
  }

  /** Compares a displayed window with the server's count of its range, and reloads everything if they differ. */
  async verifyWindow(): Promise<void> {
    const { range, parentId, replica } = this;
    if (!range || !replica.isSynchronized || this.viewCount === 0) return;
    const from = range.newer ?? { createdAt: replica.cursor + 1 };
    const request = { parentId, direction: 'older', from, count: 2 * MAX_WINDOW_SIZE } as const;
    const serverCount = await replica.reader.countPage(request, range.older).catch(() => null);
    if (serverCount === null || range !== this.range) return;
    const cachedMessages = this.listWindow().filter(
      (message) => !isProvisional(message) && compareMessagePositions(message, { id: '', ...from }) < 0,
    );
    if (cachedMessages.length !== serverCount) replica.invalidateMessages();
  }

  /** Omits a message that was fetched ahead of the listener, since those before it may be missing. */
  listWindow(range: MessageRange | null = this.range): Message[] {
    if (!range) return [];
    const endTime = range.newer ? Infinity : Math.max(this.replica.cursor, this.loadedEndTime);
    return this.replica
      .listMessages(this.parentId)
      .filter((message) => isInRange(message, range) && (message.createdAt <= endTime || isProvisional(message)));
  }

  private findOrStartLoad(target: RangeTarget): RangeLoad {
    const { invalidationCount } = this.replica;
    const load = [...this.rangeLoads].find(
      (candidate) => candidate.invalidationCount === invalidationCount && isEqual(candidate.target, target),
    ) ?? { target, invalidationCount, range: loadRange(this.source, target) };
    this.rangeLoads.add(load);
    return load;
  }

  private recordFailure(cause: unknown, failedLoad: () => Promise<unknown>): DomainError {
    const error = normalizeError(cause);
    this.failedLoad = failedLoad;
    this.store.setState({ error });
    // A reconnection also retries, but misses a load that fails after it.
    if (this.viewCount > 0 && isTransientError(error)) this.scheduleRetry();
    return error;
  }

  private applyLoadedRange(range: MessageRange, isNewerBoundLoaded: boolean, target?: TimelineTarget): void {
    if (isNewerBoundLoaded && range.newer === null)
      this.loadedEndTime = getLastServerTime(this.replica.listMessages(this.parentId));
    this.range = range;
    this.publishState(target, null);
  }

  private containsTarget(range: MessageRange, target: RangeTarget): boolean {
    switch (target.type) {
      case 'newest':
        return range.newer === null;
      case 'unread':
        return startsBefore(range, target.readPosition) && (range.newer?.createdAt ?? Infinity) > target.readPosition;
      case 'message':
        return target.messageId === this.parentId
          ? range.older === null
          : this.listWindow(range).some(({ id }) => id === target.messageId);
      case 'reload':
        return false;
    }
  }

  /** Shrinks a window that exceeds MAX_WINDOW_SIZE, at the end opposite to `growthDirection`. */
  private trimRange(range: MessageRange, growthDirection: PageDirection): MessageRange {
    const messages = this.listWindow(range);
    if (growthDirection === 'newer') messages.reverse();
    const lastRetainedMessage = messages[TRIMMED_WINDOW_SIZE - 1];
    if (!lastRetainedMessage || messages.length <= MAX_WINDOW_SIZE) return range;
    return { ...range, [growthDirection === 'older' ? 'newer' : 'older']: getMessagePosition(lastRetainedMessage) };
  }

  /** A displayed window keeps its first message, so that the list does not move, unless it has only shown the cache's end. */
  private reloadWindow(): void {
    const { range } = this;
    // The state keeps the stale messages on screen until the new range has loaded.
    this.range = null;
    // A load in progress repeats itself.
    if (range === null || this.loadingGeneration === this.generation) return;
    const { messages, anchor, isSynchronized } = this.store.getState();
    const { target } = anchor;
    const isOpenedAtEnd =
      target.type === 'unread' ? target.readPosition >= (messages?.at(-1)?.createdAt ?? 0) : target.type === 'newest';
    const count = (messages?.length ?? 0) + (range.newer ? 0 : PAGE_SIZE);
    const start = messages?.filter((message) => !isProvisional(message)).map(getMessagePosition)[0] ?? null;
    if (this.viewCount === 0) void this.moveToTarget({ type: 'newest' });
    else void this.moveToTarget(isOpenedAtEnd && !isSynchronized ? target : { type: 'reload', start, count });
  }

  /** A full window drops its oldest messages, or stops appending new ones while the user reads the oldest. */
  private updateWindow(): void {
    if (this.range === null) return;
    const messages = this.store.getState().messages ?? [];
    if (this.range.newer === null && messages.length > MAX_WINDOW_SIZE) {
      const isOlderEndViewed = messages.slice(0, -TRIMMED_WINDOW_SIZE).some(({ id }) => id === this.viewedMessageId);
      this.range = this.trimRange(this.range, isOlderEndViewed ? 'older' : 'newer');
    }
    this.publishState();
  }

  private publishState(target?: TimelineTarget, error = target ? null : this.store.getState().error): void {
    const state = this.store.getState();
    const messages = this.listWindow();
    const nextState: TimelineState = {
      messages: shallow(state.messages, messages) ? state.messages : messages,
      hasOlder: Boolean(this.range?.older),
      hasNewer: Boolean(this.range?.newer),
      anchor: target ? { target, revision: state.anchor.revision + 1 } : state.anchor,
      error,
      isSynchronized: this.replica.isSynchronized,
      listenerError: this.replica.error,
    };
    if (!shallow(state, nextState)) this.store.setState(nextState);
    if (!state.isSynchronized) void this.verifyWindow();
  }
}
