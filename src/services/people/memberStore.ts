// ─── memberStore ─────────────────────────────────────────────────────────────
// The members of one workspace that this device has requested. Each is loaded on first use, cached and kept current.

import { chunk, noop, partition, throttle, uniq, without } from 'es-toolkit';
import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@domain/common/durations';
import { BROADCAST_MENTION_IDS, isMentionStart, MAX_MENTION_COUNT } from '@domain/messages/mentions';
import { EMPTY_FILTER_KEY, getFirstWordKey } from '@domain/search/nameIndex';
import type { Member } from '@domain/workspaces/workspace';
import type { MembersById } from '@/utils/formatNames';
import { CURSOR_OVERLAP_MS, getRestartDelay, type Unsubscribe } from '../common/collections';
import type { UserStorage } from '../common/userStorage';
import { MAX_IN_FILTER_SIZE, type MemberPageRequest, type MemberSource } from './memberSource';

export const MAX_CACHED_MEMBER_COUNT = 1000;
export const MAX_LISTENER_COUNT = 20;
/** Loaded once per device, so that every member of a small workspace can be mentioned offline. */
const PRELOADED_MEMBER_COUNT = 50;
const MAX_NAMESAKE_COUNT = 500;
/** The composer waits for this lookup. */
const MENTION_LOOKUP_TIMEOUT_MS = 3 * SECOND_MS;

interface MemberEntry {
  /** Null when no such member exists. */
  member: Member | null;
  /** A server time up to which `member` is known to be current. */
  verifiedAt: number;
}

interface ChangeListener {
  userIds: string[];
  unsubscribe: Unsubscribe;
}

export class MemberStore {
  /** `version` changes with any member. */
  readonly state = createStore(() => ({ isRestored: false, version: 0 }));

  /** The most recently requested are last. */
  private readonly entries = new Map<string, MemberEntry>();
  /** The ids that are queued, being fetched or listened to. */
  private readonly requestedIds = new Set<string>();
  private readonly queuedIds = new Set<string>();
  private listeners: ChangeListener[] = [];
  private knownServerTime = 0;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStarted = false;
  private readonly cacheKey: string;
  private readonly persistEntries = throttle(() => {
    const [usedEntries, otherEntries] = partition([...this.entries], ([userId]) => this.requestedIds.has(userId));
    void this.storage.writeCache(this.cacheKey, [...otherEntries, ...usedEntries].slice(-MAX_CACHED_MEMBER_COUNT));
  }, SECOND_MS);

  constructor(
    workspaceId: string,
    private readonly source: MemberSource,
    private readonly storage: UserStorage,
  ) {
    this.cacheKey = `${workspaceId}:${source.cacheName}`;
  }

  /** Returns the function that stops the listeners. */
  start(): Unsubscribe {
    this.isStarted = true;
    const releaseCacheKey = this.storage.retainCacheKey(this.cacheKey);
    void this.restoreEntries();
    return () => {
      this.isStarted = false;
      releaseCacheKey();
      this.persistEntries.cancel();
      for (const listener of this.listeners) this.closeListener(listener);
    };
  }

  /** Returns the cached member without requesting it. */
  getCachedMember(userId: string): Member | undefined {
    return this.entries.get(userId)?.member ?? undefined;
  }

  /** Returns the cached member, and starts to load the member and to follow their changes. */
  requestMember(userId: string): Member | undefined {
    if (userId !== '' && !this.requestedIds.has(userId)) this.enqueueIds([userId], 0);
    return this.getCachedMember(userId);
  }

  /** Stores a member that was read elsewhere. */
  addMember(member: Member): void {
    if (member.updatedAt > (this.getCachedMember(member.id)?.updatedAt ?? -1)) this.recordMembers([member], [], 0);
  }

  /** `time` has passed on the server. Without a later time, every start reads the last changed members again. */
  recordServerTime(time: number): void {
    this.knownServerTime = Math.max(this.knownServerTime, time);
  }

  /** For a guest. Reads again each member who has entered or left `visibleIds` since they were loaded. */
  reconcileVisibility(visibleIds: readonly string[]): void {
    const visibleIdSet = new Set(visibleIds);
    const staleIds = [...this.entries]
      .filter(([userId, { member }]) => visibleIdSet.has(userId) === (!member || member.status === 'restricted'))
      .map(([userId]) => userId);
    for (const userId of staleIds) this.entries.delete(userId);
    this.state.setState(({ version }) => ({ version: version + 1 }));
    this.persistEntries();
    const addedIds = visibleIds.filter((userId) => !this.entries.has(userId)).slice(0, PRELOADED_MEMBER_COUNT);
    this.loadMembers([...addedIds, ...staleIds.filter((userId) => this.requestedIds.has(userId))]).catch(noop);
  }

  listKnownMembers(): Member[] {
    return [...this.entries.values()].flatMap(({ member }) => member ?? []);
  }

  /** Fetches those of `userIds` that are not known. */
  async loadMembers(userIds: readonly string[]): Promise<Member[]> {
    const unknownIds = userIds.filter((userId) => !this.entries.has(userId));
    await Promise.all(
      chunk(unknownIds, MAX_IN_FILTER_SIZE).map((ids) => this.recordFetch(() => this.source.fetchMembers(ids), ids)),
    );
    return userIds.flatMap((userId) => this.getCachedMember(userId) ?? []);
  }

  /** For text that is not rendered again, such as a toast: loads the members that `formatText` reads, if it can. */
  async formatWithMembers<Result>(formatText: (membersById: MembersById) => Result): Promise<Result> {
    const userIds = new Set<string>();
    formatText({ get: (userId) => void userIds.add(userId) });
    await this.loadMembers([...userIds]).catch(noop);
    return formatText({ get: (userId) => this.requestMember(userId) });
  }

  searchMembers(request: MemberPageRequest): Promise<Member[]> {
    return this.recordFetch(() => this.source.searchMembers(request));
  }

  /** The active members, including every match of an `@name` in `typedText`. Offline, only the known ones. */
  async loadMentionCandidates(typedText: string, pickedIds: readonly string[]): Promise<Member[]> {
    const pickedNames = pickedIds.flatMap((userId) => this.getCachedMember(userId)?.displayName ?? []);
    const nameKeys = [...typedText.matchAll(/@(?=(\S+))/g)]
      .filter(({ index }) => isMentionStart(typedText, index))
      .filter(({ index }) => !pickedNames.some((name) => typedText.startsWith(name, index + 1)))
      .map(([, name = '']) => getFirstWordKey(name));
    const searches = without(uniq(nameKeys), ...BROADCAST_MENTION_IDS.map(getFirstWordKey))
      .slice(0, MAX_MENTION_COUNT + 1)
      .map((nameKey) =>
        this.searchMembers({ nameKey, statuses: ['active'], pageSize: MAX_NAMESAKE_COUNT, after: null }),
      );
    await pTimeout(Promise.allSettled(searches), { milliseconds: MENTION_LOOKUP_TIMEOUT_MS, message: false });
    return this.listKnownMembers().filter(({ status }) => status === 'active');
  }

  async hasOtherAdmin(userId: string): Promise<boolean> {
    return (await this.source.fetchAdmins(2)).some(({ id }) => id !== userId);
  }

  /** Repeats failed requests without waiting for their backoff. */
  resumeRequests(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.enqueueIds([], 0);
  }

  private async restoreEntries(): Promise<void> {
    const cachedEntries = await this.storage.readCache<[string, MemberEntry][]>(this.cacheKey);
    for (const [userId, entry] of cachedEntries ?? []) {
      if (!this.entries.has(userId)) this.entries.set(userId, entry);
      this.recordServerTime(entry.verifiedAt);
    }
    this.state.setState(({ version }) => ({ isRestored: true, version: version + 1 }));
    this.resumeRequests();
    if (cachedEntries) return;
    const request = { nameKey: EMPTY_FILTER_KEY, pageSize: PRELOADED_MEMBER_COUNT, after: null };
    await this.searchMembers({ ...request, statuses: ['active'] }).catch(noop);
  }

  private async recordFetch(fetchMembers: () => Promise<Member[]>, userIds: string[] = []): Promise<Member[]> {
    const startTime = this.knownServerTime;
    const members = await fetchMembers();
    this.recordMembers(members, userIds, startTime);
    return members;
  }

  /** The server's response for `userIds` is at least as recent as `startTime` and as every member in it. */
  private recordMembers(members: Member[], userIds: string[], startTime: number): void {
    const verifiedAt = Math.max(startTime, ...members.map(({ updatedAt }) => updatedAt));
    this.recordServerTime(verifiedAt);
    const changedMembers = members.filter(
      ({ id, updatedAt }) => updatedAt > (this.getCachedMember(id)?.updatedAt ?? -1),
    );
    for (const member of changedMembers) this.entries.set(member.id, { member, verifiedAt });
    for (const userId of [...userIds, ...members.map(({ id }) => id)])
      this.entries.set(userId, { member: this.getCachedMember(userId) ?? null, verifiedAt });
    if (changedMembers.length > 0) this.state.setState(({ version }) => ({ version: version + 1 }));
    if (this.isStarted) this.persistEntries();
  }

  private enqueueIds(userIds: string[], delayMs: number): void {
    for (const userId of userIds) {
      this.requestedIds.add(userId);
      this.queuedIds.add(userId);
    }
    if (this.queuedIds.size > 0) this.timer ??= setTimeout(() => this.flushQueue(), delayMs);
  }

  private retryIds(userIds: string[]): void {
    this.enqueueIds(userIds, getRestartDelay(this.failureCount++));
  }

  private flushQueue(): void {
    this.timer = undefined;
    if (!this.isStarted) return;
    const [knownIds, unknownIds] = partition([...this.queuedIds], (userId) => this.entries.has(userId));
    this.queuedIds.clear();
    this.listenToChanges(knownIds);
    if (unknownIds.length === 0) return;
    this.loadMembers(unknownIds).then(
      () => this.enqueueIds(unknownIds, 0),
      () => this.retryIds(unknownIds),
    );
  }

  /** Fills the last listener before it opens another. A reopened listener reads only the changed documents. */
  private listenToChanges(addedIds: string[]): void {
    if (addedIds.length === 0) return;
    for (const userId of addedIds) {
      const entry = this.entries.get(userId);
      if (entry && this.entries.delete(userId)) this.entries.set(userId, entry);
    }
    const unfilledListener = this.listeners.find(({ userIds }) => userIds.length < MAX_IN_FILTER_SIZE);
    if (unfilledListener) this.closeListener(unfilledListener);
    for (const userIds of chunk([...(unfilledListener?.userIds ?? []), ...addedIds], MAX_IN_FILTER_SIZE))
      this.openListener(userIds);
    for (const listener of this.listeners.slice(0, -MAX_LISTENER_COUNT)) this.closeListener(listener);
  }

  private openListener(userIds: string[]): void {
    const startTime = this.knownServerTime;
    const verifiedAt = Math.min(...userIds.map((userId) => this.entries.get(userId)?.verifiedAt ?? 0));
    const listener: ChangeListener = {
      userIds,
      unsubscribe: this.source.subscribeToChanges(userIds, Math.max(0, verifiedAt - CURSOR_OVERLAP_MS), {
        onData: (members) => {
          this.failureCount = 0;
          this.recordMembers(members, userIds, startTime);
        },
        onError: () => {
          this.closeListener(listener);
          this.retryIds(userIds);
        },
      }),
    };
    this.listeners.push(listener);
    for (const userId of userIds) this.requestedIds.add(userId);
  }

  private closeListener(listener: ChangeListener): void {
    listener.unsubscribe();
    this.listeners = this.listeners.filter((other) => other !== listener);
    for (const userId of listener.userIds) this.requestedIds.delete(userId);
  }
}

/** Returns a `getSnapshot` function, whose lookup is replaced only when a member that was read through it changes. */
export function createLookupSelector(store: MemberStore): () => MembersById {
  const readMembers = new Map<string, Member | undefined>();
  const createLookup = (): MembersById => ({
    get: (userId) => {
      const member = store.requestMember(userId);
      if (!readMembers.has(userId)) readMembers.set(userId, member);
      return member;
    },
  });
  let lookup = createLookup();
  return () => {
    for (const [userId, member] of readMembers) {
      if (store.getCachedMember(userId) === member) continue;
      readMembers.set(userId, store.getCachedMember(userId));
      lookup = createLookup();
    }
    return lookup;
  };
}
