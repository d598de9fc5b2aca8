// ─── unreadCounter ───────────────────────────────────────────────────────────
// Keeps a debounced unread count for each conversation that has messages after its read position.

import { omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { ConversationSummary } from '@domain/conversations/conversation';

const COUNT_DELAY_MS = 300;

export type UnreadCandidate = ConversationSummary & { readPosition: number };

function getCountVersion({ readPosition, lastMessageAt, lastEditedAt }: UnreadCandidate): string {
  return `${readPosition}:${lastMessageAt}:${lastEditedAt}`;
}

export class UnreadCounter {
  /** By conversation id. A count stays until its successor arrives. */
  readonly store = createStore<Record<string, number>>(() => ({}));

  private candidates = new Map<string, UnreadCandidate>();
  private readonly countedVersions = new Map<string, string>();
  private timer: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly countUnread: (candidate: UnreadCandidate) => Promise<number>) {}

  setCandidates(candidates: UnreadCandidate[]): void {
    const previousIds = [...this.candidates.keys()];
    this.candidates = new Map(candidates.map((candidate) => [candidate.id, candidate]));
    this.removeCounts(previousIds.filter((id) => !this.candidates.has(id)));
    this.timer ??= setTimeout(() => {
      this.timer = null;
      for (const candidate of this.candidates.values()) void this.refreshCount(candidate);
    }, COUNT_DELAY_MS);
  }

  private async refreshCount(candidate: UnreadCandidate): Promise<void> {
    const version = getCountVersion(candidate);
    if (this.countedVersions.get(candidate.id) === version) return;
    this.countedVersions.set(candidate.id, version);
    const count = await this.countUnread(candidate).catch(() => null);
    if (this.countedVersions.get(candidate.id) !== version) return;
    if (count === null) this.removeCounts([candidate.id]);
    else this.store.setState({ [candidate.id]: count });
  }

  private removeCounts(conversationIds: string[]): void {
    if (conversationIds.length === 0) return;
    for (const id of conversationIds) this.countedVersions.delete(id);
    this.store.setState((counts) => omit(counts, conversationIds), true);
  }
}
