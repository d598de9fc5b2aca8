// ─── messageKinds ────────────────────────────────────────────────────────────
// The kinds and origins of messages: the fields of each kind, and what each kind and origin allows.

import type { CallOutcome } from '../calls/callSummaries';
import type { AppCard, AppImage } from './appCards';

interface Poll {
  options: string[];
  isMultipleChoice: boolean;
  isClosed: boolean;
}

/** A client creates only `text`. A deletion turns any kind into `deleted`. */
export type MessageKindFields =
  | { kind: 'text' }
  // A copy of a message by `forwardedAuthorId`.
  | { kind: 'forward'; forwardedAuthorId: string }
  // A finished call, with the call's id and without text.
  | { kind: 'call'; call: CallOutcome }
  // The author's own section of a call's notes, of which `text` is an excerpt.
  | { kind: 'notes'; notesCallId: string }
  // A call's transcript and AI summary. `text` is the summary's overview, or empty.
  | { kind: 'recap'; notesCallId: string }
  // By an app, and labelled so. `senderName` is a name that it chose for this message in addition to its own.
  | { kind: 'app'; senderName: string | null; cards: AppCard[]; images?: AppImage[] }
  // `text` is the question. `votes` has each voter's option indexes by user id.
  | { kind: 'poll'; poll: Poll; votes: Record<string, number[]> }
  // A copy, at the top level, of a reply whose author chose to send it there too. It follows the reply.
  | { kind: 'broadcast'; broadcastSource: { parentId: string; messageId: string } }
  | { kind: 'deleted' };

export type MessageKind = MessageKindFields['kind'];

/** The source of the content: the author, an app's token, an imported archive, or a function for the author. */
export type MessageOrigin = 'user' | 'app' | 'import' | 'system';

/** The kind-specific fields of a message's preview. */
export type PreviewKindFields = Extract<MessageKindFields, { kind: 'call' }> | { kind: Exclude<MessageKind, 'call'> };

interface MessagePolicy {
  /** Its author can change the text. `isEdit` in firestore.rules repeats this. */
  isEditable: boolean;
  isForwardable: boolean;
  /** Search finds its text and file names. */
  isIndexed: boolean;
  isNotified: boolean;
  canBeUnread: boolean;
  hasLinkPreviews: boolean;
}

const DENY_ALL_POLICY: MessagePolicy = {
  isEditable: false,
  isForwardable: false,
  isIndexed: false,
  isNotified: false,
  canBeUnread: false,
  hasLinkPreviews: false,
};

export const MESSAGE_KIND_POLICIES: Record<MessageKind, MessagePolicy> = {
  text: {
    isEditable: true,
    isForwardable: true,
    isIndexed: true,
    isNotified: true,
    canBeUnread: true,
    hasLinkPreviews: true,
  },
  forward: {
    isEditable: false,
    isForwardable: true,
    isIndexed: true,
    isNotified: true,
    canBeUnread: true,
    hasLinkPreviews: true,
  },
  // The call's own trigger notifies of a missed call.
  call: { ...DENY_ALL_POLICY, canBeUnread: true },
  // The notes and the transcript have search entries of their own.
  notes: {
    isEditable: false,
    isForwardable: true,
    isIndexed: false,
    isNotified: true,
    canBeUnread: true,
    hasLinkPreviews: false,
  },
  // A copy would present the text as its author's words.
  recap: DENY_ALL_POLICY,
  app: { ...DENY_ALL_POLICY, isForwardable: true, isIndexed: true, isNotified: true, canBeUnread: true },
  poll: { ...DENY_ALL_POLICY, isIndexed: true, isNotified: true, canBeUnread: true },
  // Its reply is indexed and notified.
  broadcast: { ...DENY_ALL_POLICY, isForwardable: true, canBeUnread: true, hasLinkPreviews: true },
  deleted: DENY_ALL_POLICY,
};

/** An origin can only restrict the policy of the kind. */
export const MESSAGE_ORIGIN_RESTRICTIONS: Record<MessageOrigin, Partial<Record<keyof MessagePolicy, false>>> = {
  user: {},
  app: { isEditable: false },
  import: { isNotified: false, canBeUnread: false, hasLinkPreviews: false },
  system: { isEditable: false },
};

export const UNREAD_ORIGINS = Object.entries(MESSAGE_ORIGIN_RESTRICTIONS)
  .filter(([, { canBeUnread = true }]) => canBeUnread)
  .map(([origin]) => origin);

export function getPreviewKindFields(fields: MessageKindFields): PreviewKindFields {
  return fields.kind === 'call' ? { kind: fields.kind, call: fields.call } : { kind: fields.kind };
}

/** False for a kind from a newer release. */
export function isKnownMessageKind(kind: string): boolean {
  return Object.hasOwn(MESSAGE_KIND_POLICIES, kind);
}

/** A kind or an origin from a newer release can be unread, as the server counts it, and allows nothing else. */
export function getMessagePolicy({ kind, origin }: { kind: MessageKind; origin: MessageOrigin }): MessagePolicy {
  return isKnownMessageKind(kind) && Object.hasOwn(MESSAGE_ORIGIN_RESTRICTIONS, origin)
    ? { ...MESSAGE_KIND_POLICIES[kind], ...MESSAGE_ORIGIN_RESTRICTIONS[origin] }
    : { ...DENY_ALL_POLICY, canBeUnread: true };
}
