// ─── pendingReactions ───────────────────────────────────────────────────────
// Shows the user's reactions before the server has them, and sends each message's changes in order.

import { isEmptyObject, noop, omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { CallableInput, CallableResponse } from '@domain/callables';
import { MINUTE_MS } from '@domain/common/durations';
import type { Message, MessageKey } from '@domain/messages/message';
import { hasReacted } from '@domain/reactions/reactions';

/** The time that a confirmed change is kept for the listener to deliver it. */
const RETENTION_MS = MINUTE_MS;

type ReactionRequest = CallableInput<'setReaction'>;

interface PendingChange {
  isActive: boolean;
  /** The change applies to versions of the message before this time. Infinite until the server has responded. */
  updatedAt: number;
  /** Resolves when the request has succeeded or failed. */
  settlement: Promise<void>;
}

/** By emoji. */
type PendingChanges = Record<string, PendingChange>;

export function getPendingKey({ workspaceId, conversationId, messageId }: MessageKey): string {
  return `${workspaceId}/${conversationId}/${messageId}`;
}

export function applyPendingChanges(
  message: Message,
  userId: string,
  changes: PendingChanges = {},
): Message['reactions'] {
  const reactions = { ...message.reactions };
  for (const [emoji, { isActive, updatedAt }] of Object.entries(changes)) {
    if (message.updatedAt >= updatedAt || hasReacted(reactions, emoji, userId) === isActive) continue;
    const userIds = reactions[emoji] ?? [];
    reactions[emoji] = isActive ? [...userIds, userId] : userIds.filter((id) => id !== userId);
  }
  return reactions;
}

export class PendingReactions {
  /** By `getPendingKey`. */
  readonly store = createStore<Record<string, PendingChanges>>(() => ({}));

  constructor(private readonly sendRequest: (request: ReactionRequest) => Promise<CallableResponse<'setReaction'>>) {}

  /** Rejects, after undoing the change, when the server rejects it or cannot be reached. */
  async setReaction(request: ReactionRequest): Promise<void> {
    const response = Promise.resolve(this.findChange(request)?.settlement).then(() => this.sendRequest(request));
    const change = { isActive: request.isActive, updatedAt: Infinity, settlement: response.then(noop, noop) };
    const replaceIfLatest = (replacement: PendingChange | null): void => {
      if (this.findChange(request)?.settlement === change.settlement) this.storeChange(request, replacement);
    };
    this.storeChange(request, change);
    try {
      replaceIfLatest({ ...change, updatedAt: (await response).updatedAt });
      setTimeout(() => replaceIfLatest(null), RETENTION_MS);
    } catch (error) {
      replaceIfLatest(null);
      throw error;
    }
  }

  private findChange(request: ReactionRequest): PendingChange | undefined {
    return this.store.getState()[getPendingKey(request)]?.[request.emoji];
  }

  private storeChange(request: ReactionRequest, change: PendingChange | null): void {
    const pendingKey = getPendingKey(request);
    this.store.setState((state) => {
      const changes = { ...omit(state[pendingKey] ?? {}, [request.emoji]), ...(change && { [request.emoji]: change }) };
      return isEmptyObject(changes) ? omit(state, [pendingKey]) : { ...state, [pendingKey]: changes };
    }, true);
  }
}
