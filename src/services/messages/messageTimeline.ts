// ─── messageTimeline ─────────────────────────────────────────────────────────
// The bounded, contiguous window of messages that one list shows: a conversation's top level or a thread.

import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { DomainError } from '@domain/common/errors';
import type { Message } from '@domain/messages/message';
import type { Unsubscribe } from '../common/collections';
import { normalizeError } from '../common/normalizeError';
import {
  getMessagePosition,
  isInRange,
  loadBound,
  loadRange,
  PAGE_SIZE,
  type MessageRange,
  type RangeSource,
  type TimelineTarget,
} from './messageRange';
import type { MessageReplica, ReplicaEvent } from './messageReplica';
import type { PageDirection } from './messageTransport';

export const MAX_WINDOW_SIZE = 300;
/** More than a page below the maximum: FlashList keeps its scroll position only if a prepend changes the row count. */
const TRIMMED_WINDOW_SIZE = 200;
/** New messages trim the window later than paging does, since the user may be reading its older end. */
const MAX_LIVE_WINDOW_SIZE = 3 * MAX_WINDOW_SIZE;

export interface TimelineState {
  /** Oldest first. Null until a range has loaded. */
  messages: Message[] | null;
  hasOlder: boolean;
  hasNewer: boolean;
  /** Where the list should stand. `revision` increases whenever the list should move there. */
  anchor: { target: TimelineTarget; revision: number };
  /** The failure of the latest load, until `retryLoad` or another load succeeds. */
  error: DomainError | null;
}

interface RangeLoad {
  target: TimelineTarget;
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
};

export class MessageTimeline {
  readonly store = createStore<TimelineState>(() => INITIAL_STATE);
  readonly dispose: Unsubscribe;
  range: MessageRange | null = null;

  private readonly source: RangeSource;
  /** A target that the cached range lacks, but that the listener's first snapshot may bring. */
  private deferredTarget: TimelineTarget | null = null;
  private readonly loadingDirections = new Set<PageDirection>();
  private failedLoad: (() => Promise<unknown>) | null = null;
  /** Increases when the range is replaced, which discards the results of loads in progress. */
  private generation = 0;
  private readonly rangeLoads = new Set<RangeLoad>();

  /** `getTailRange` returns the newest messages that the replica keeps wherever the window is, if any. */
  constructor(
    private readonly replica: MessageReplica,
    readonly parentId: string | null,
    private readonly getTailRange: () => MessageRange | null,
  ) {
    this.source = { replica, parentId, knownServerTime: 0 };
    this.dispose = replica.subscribe((event) => this.handleReplicaEvent(event));
  }

  get isLoading(): boolean {
    return this.rangeLoads.size > 0 || this.loadingDirections.size > 0;
  }

  restoreRange(range: MessageRange): void {
    this.range = range;
    this.publishState();
  }

  /** Moves the window to `target`. Resolves to the failure, which is also in the state, or to null. */
  async moveToTarget(target: TimelineTarget, knownServerTime = 0): Promise<DomainError | null> {
    this.source.knownServerTime = Math.max(this.source.knownServerTime, knownServerTime);
    this.deferredTarget = null;
    if (target.type !== 'message' && this.range?.newer) this.range = this.getTailRange() ?? this.range;
    if (this.containsTarget(target)) {
      this.generation += 1;
      this.publishState(target);
      return null;
    }
    if (target.type === 'unread' && this.range?.newer === null && this.containsTime(target.readPosition)) {
      if (!this.replica.isSynchronized) this.deferredTarget = target;
      this.publishState({ type: 'newest' });
      return null;
    }

    const generation = ++this.generation;
    const load = this.findOrStartLoad(target);
    try {
      const range = await load.range;
      if (generation !== this.generation) return null;
      // An invalidation has dropped the pages that arrived before it.
      if (load.invalidationCount !== this.replica.invalidationCount) return await this.moveToTarget(target);
      this.range = range;
      this.publishState(target);
      return null;
    } catch (cause) {
      return generation === this.generation ? this.recordFailure(cause, () => this.moveToTarget(target)) : null;
    } finally {
      this.rangeLoads.delete(load);
    }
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
      this.range = this.trimRange({ ...this.range, [direction]: bound }, direction);
      this.store.setState({ error: null });
      this.publishState();
    } catch (cause) {
      if (generation === this.generation) this.recordFailure(cause, () => this.loadPage(direction));
    } finally {
      this.loadingDirections.delete(direction);
    }
  }

  async retryLoad(): Promise<void> {
    if (this.store.getState().error === null) return;
    this.store.setState({ error: null });
    await this.failedLoad?.();
  }

  private findOrStartLoad(target: TimelineTarget): RangeLoad {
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
    return error;
  }

  private listWindow(range: MessageRange | null = this.range): Message[] {
    return range ? this.replica.listMessages(this.parentId).filter((message) => isInRange(message, range)) : [];
  }

  private containsTime(time: number): boolean {
    return this.range !== null && (this.range.older?.createdAt ?? 0) <= time;
  }

  private containsTarget(target: TimelineTarget): boolean {
    if (target.type === 'newest') return this.range?.newer === null;
    if (target.type === 'message' && target.messageId === this.parentId) return this.range?.older === null;
    if (target.type === 'message') return this.listWindow().some(({ id }) => id === target.messageId);
    return (
      this.containsTime(target.readPosition) &&
      this.listWindow().some(({ createdAt }) => createdAt > target.readPosition)
    );
  }

  /** Shrinks a window that exceeds MAX_WINDOW_SIZE, at the end opposite to `growthDirection`. */
  private trimRange(range: MessageRange, growthDirection: PageDirection): MessageRange {
    const messages = this.listWindow(range);
    if (growthDirection === 'newer') messages.reverse();
    const lastKept = messages[TRIMMED_WINDOW_SIZE - 1];
    if (!lastKept || messages.length <= MAX_WINDOW_SIZE) return range;
    return { ...range, [growthDirection === 'older' ? 'newer' : 'older']: getMessagePosition(lastKept) };
  }

  private handleReplicaEvent(event: ReplicaEvent): void {
    if (this.range === null || event.type === 'failed') return;
    const { deferredTarget } = this;
    if (event.type === 'invalidated') {
      const { messages, hasNewer } = this.store.getState();
      const middle = hasNewer ? messages?.[messages.length >> 1] : undefined;
      // The state keeps the stale messages on screen until the new range has loaded.
      this.range = null;
      void this.moveToTarget(
        deferredTarget ?? (middle ? { type: 'message', messageId: middle.id } : { type: 'newest' }),
      );
      return;
    }
    if ((this.store.getState().messages?.length ?? 0) > MAX_LIVE_WINDOW_SIZE)
      this.range = this.trimRange(this.range, 'newer');
    const isTargetLoaded = deferredTarget !== null && this.containsTarget(deferredTarget);
    if (isTargetLoaded || this.replica.isSynchronized) this.deferredTarget = null;
    this.publishState(isTargetLoaded ? deferredTarget : undefined);
  }

  private publishState(target?: TimelineTarget): void {
    const state = this.store.getState();
    const messages = this.listWindow();
    const next: TimelineState = {
      ...state,
      messages: shallow(state.messages, messages) ? state.messages : messages,
      hasOlder: Boolean(this.range?.older),
      hasNewer: Boolean(this.range?.newer),
      ...(target && { anchor: { target, revision: state.anchor.revision + 1 }, error: null }),
    };
    if (!shallow(state, next)) this.store.setState(next);
  }
}
