// ─── convertMessageKinds ─────────────────────────────────────────────────────
// Adds a kind and an origin to the messages and previews of format 1, and reduces its tombstones to the common fields.

import { mapValues, pick } from 'es-toolkit';
import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import { migrateDocuments, type FieldConverter, type Migration } from './migration';

const ERASED_FIELD_NAMES = [
  'forwardedAuthorId',
  'call',
  'notesCallId',
  'pinnedById',
  'pinnedAt',
  'linkPreviews',
  'removedCardUrls',
];

/** A preview has only `call` of these fields, and lists show every other kind of format 1 as text. */
function inferKindAndOrigin({ call, notesCallId, forwardedAuthorId }: DocumentData): DocumentData {
  if (call !== undefined) return { kind: 'call', origin: 'system' };
  if (notesCallId !== undefined) return { kind: 'notes', origin: 'system' };
  return { kind: forwardedAuthorId === undefined ? 'text' : 'forward', origin: 'user' };
}

export const convertMessageKind: FieldConverter = (message) => {
  if (message.origin !== undefined) return null;
  if (message.deletedAt === null) return inferKindAndOrigin(message);
  const fieldDeletions = mapValues(pick(message, ERASED_FIELD_NAMES), () => FieldValue.delete());
  return { ...inferKindAndOrigin(message), ...fieldDeletions, kind: 'deleted', reactions: {} };
};

function migratePreviews(collectionId: string, fieldNames: string[]): Migration {
  return migrateDocuments<Record<string, DocumentData | null>>(collectionId, (data) => {
    const changes = fieldNames.flatMap((fieldName) => {
      const preview = data[fieldName];
      return preview && preview.kind === undefined
        ? [[fieldName, { ...preview, ...inferKindAndOrigin(preview) }] as const]
        : [];
    });
    return changes.length > 0 ? Object.fromEntries(changes) : null;
  });
}

export const PREVIEW_KIND_MIGRATIONS: Migration[] = [
  migratePreviews('conversationSummaries', ['lastMessage']),
  migratePreviews('threads', ['parentPreview', 'lastReply']),
  migratePreviews('notifications', ['preview']),
];
