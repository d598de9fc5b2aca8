// ─── loadRecordPage ──────────────────────────────────────────────────────────
// Pages through the tasks or decisions of all conversations that a caller can read.

import { chunk, orderBy, partition, uniq, uniqBy } from 'es-toolkit';
import { FieldPath, type DocumentData, type Query } from 'firebase-admin/firestore';
import { canReadConversation } from '@domain/access/conversationAccess';
import { DomainError } from '@domain/common/errors';
import type { Page } from '@domain/common/pages';
import { idSchema, parseInput } from '@domain/common/validation';
import { getConversationsPath } from '@domain/conversations/conversation';
import type { SourceFields } from '@domain/tasks/recordSource';
import type { Actor, CallContext } from '../common/callable';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { loadCallerAudienceIds, PUBLIC_AUDIENCE_ID } from '../conversations/audiences';

/** Firestore's limit for `array-contains-any`. */
const MAX_AUDIENCES_PER_QUERY = 30;
const CURSOR_SEPARATOR = ':';

interface RecordPageOptions<Model> {
  conversationId: string | null;
  cursor: string | null;
  pageSize: number;
  /** Fields whose values are ids, or numbers if their name does not end in `Id`. The document id breaks ties. */
  orderFields: (keyof Model & string)[];
  direction: 'asc' | 'desc';
}

function parseCursor(cursor: string, fields: string[]): unknown[] {
  const values = cursor.split(CURSOR_SEPARATOR);
  return fields.map((field, index) => {
    const value = values[index];
    if (field === 'id' || field.endsWith('Id')) return parseInput(idSchema, value);
    if (!/^\d{1,16}$/.test(value ?? '') || (field.endsWith('At') && Number(value) > 1e13))
      throw new DomainError('invalid-request', `cursor has no valid ${field}`);
    return field.endsWith('At') ? new Date(Number(value)) : Number(value);
  });
}

/** One group per query. The public audience has most records, so its query runs beside the others, not as one of their disjuncts. */
function groupAudienceIds(audienceIds: string[]): string[][] {
  return partition(audienceIds, (id) => id === PUBLIC_AUDIENCE_ID).flatMap((ids) =>
    chunk(ids, MAX_AUDIENCES_PER_QUERY),
  );
}

/** `audienceIds` only narrows the query. The access policy decides on each result. */
export async function loadRecordPage<Model extends SourceFields & { id: string }, StoredModel extends DocumentData>(
  context: CallContext<Actor>,
  baseQuery: Query<Model, StoredModel>,
  { conversationId, cursor, pageSize, orderFields, direction }: RecordPageOptions<Model>,
): Promise<Page<Model>> {
  const { member } = context.caller;
  const fields: (keyof Model & string)[] = [...orderFields, 'id'];
  const orderedQuery = orderFields
    .reduce((query, field) => query.orderBy(field, direction), baseQuery)
    .orderBy(FieldPath.documentId(), direction)
    .limit(pageSize + 1);
  const cursorValues = cursor && parseCursor(cursor, fields);
  const snapshots = await Promise.all(
    groupAudienceIds(await loadCallerAudienceIds(context, conversationId)).map((audienceIds) => {
      // The SDK rejects a filter after a cursor.
      const query = orderedQuery.where('audienceIds', 'array-contains-any', audienceIds);
      return (cursorValues ? query.startAfter(...cursorValues) : query).get();
    }),
  );
  const mergedRecords = orderBy(
    uniqBy(
      snapshots.flatMap(({ docs }) => docs),
      ({ id }) => id,
    ).map((snapshot) => snapshot.data()),
    fields,
    [direction],
  );
  const records = mergedRecords.slice(0, pageSize);
  const conversations = await loadDocumentsById(
    context.firestore,
    getConversationsPath(member.workspaceId),
    uniq(records.flatMap((record) => record.sourceConversationId ?? [])),
  );
  const lastRecord = mergedRecords.length > pageSize ? records.at(-1) : undefined;
  return {
    items: records.filter((record) => {
      const conversation = conversations.get(record.sourceConversationId ?? '');
      return conversation !== undefined && canReadConversation(member, conversation);
    }),
    nextCursor: lastRecord ? fields.map((field) => lastRecord[field]).join(CURSOR_SEPARATOR) : null,
  };
}
