// ─── decision ────────────────────────────────────────────────────────────────
// A decision: a one-line statement on a message or a line of notes. Its readers are its conversation's.

import { canManageChannel } from '../access/conversationAccess';
import type { Principal } from '../access/permissions';
import type { CollectionPath } from '../common/documents';
import { foldText } from '../common/text';
import type { Conversation } from '../conversations/conversation';
import type { SourceFields } from '../tasks/recordSource';
import { WORKSPACES_PATH } from '../workspaces/workspace';

export const MAX_STATEMENT_LENGTH = 200;
const MIN_QUOTED_WORD_SHARE = 0.8;
/** A shorter source, such as a product's name, can occur in a statement that does not quote it. */
const MIN_CONTAINED_WORD_COUNT = 3;

export interface Decision extends SourceFields {
  id: string;
  workspaceId: string;
  sourceConversationId: string;
  audienceIds: string[];
  statement: string;
  /** The author of the source. For a line of the AI summary, `creatorId`. */
  authorId: string;
  /** The user who marked it. */
  creatorId: string;
  /** The time of the source. */
  decidedAt: number;
  /** The time at which it was marked. */
  createdAt: number;
  /** Whether `statement` repeats the source's words, in which case deleting the source deletes the decision. */
  isQuotation: boolean;
  isSourceDeleted: boolean;
  replacesId: string | null;
  replacedById: string | null;
}

export interface DecisionKey {
  workspaceId: string;
  decisionId: string;
}

export function getDecisionsPath(workspaceId: string): CollectionPath<Decision> {
  return `${WORKSPACES_PATH}/${workspaceId}/decisions`;
}

export function getDecisionKey({ workspaceId, id }: Decision): DecisionKey {
  return { workspaceId, decisionId: id };
}

/** Whether `member` may reword or remove `decision`. */
export function canEditDecision(member: Principal, decision: Decision, conversation: Conversation): boolean {
  return (
    [decision.creatorId, decision.authorId].includes(member.userId) ||
    (conversation.type === 'channel' && canManageChannel(member, conversation))
  );
}

/** A statement can contain text by its source's author and of the member who marked it. */
export function isDecisionBlocked(
  { authorId, creatorId = authorId }: { authorId: string; creatorId?: string },
  blockedUserIds: readonly string[],
): boolean {
  return blockedUserIds.includes(authorId) || blockedUserIds.includes(creatorId);
}

export function isEarlierDecision(left: Decision, right: Pick<Decision, 'decidedAt' | 'createdAt'>): boolean {
  return (left.decidedAt - right.decidedAt || left.createdAt - right.createdAt) < 0;
}

function listFoldedWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [foldText(text)];
}

/** Whether `statement` takes most of its words from `sourceText`, or contains all of it beside words of its own. */
export function isQuotedFrom(statement: string, sourceText: string): boolean {
  const foldedSource = foldText(sourceText);
  const [words, sourceWords] = [listFoldedWords(statement), listFoldedWords(sourceText)];
  return (
    words.filter((word) => foldedSource.includes(word)).length >= words.length * MIN_QUOTED_WORD_SHARE ||
    (sourceWords.length >= MIN_CONTAINED_WORD_COUNT && words.join(' ').includes(sourceWords.join(' ')))
  );
}

/** The first MAX_STATEMENT_LENGTH UTF-16 code units of `text` on one line, without half a surrogate pair. */
export function buildStatement(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_STATEMENT_LENGTH)
    .replace(/[\ud800-\udbff]$/, '');
}
