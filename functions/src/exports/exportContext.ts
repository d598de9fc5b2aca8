// ─── exportContext ───────────────────────────────────────────────────────────
// The context of an export file's writer, and helpers that read and format many records with bounded memory.

import type { DocumentData, Query } from 'firebase-admin/firestore';
import type { Conversation } from '@domain/conversations/conversation';
import type { Member } from '@domain/workspaces/workspace';
import type { Dependencies } from '../common/dependencies';

const PAGE_SIZE = 500;

export interface ExportedConversation extends Conversation {
  /** Unique in the export, and safe as a path segment. */
  directory: string;
}

export interface ExportContext extends Dependencies {
  workspaceId: string;
  requester: Member;
  /** Whether only the requester's own content is exported. */
  isPersonal: boolean;
  /** The conversations that the requester can read. */
  conversations: ExportedConversation[];
}

export type Records = AsyncIterable<object> | Iterable<object>;

export async function* iterateQuery<Model, StoredModel extends DocumentData>(
  query: Query<Model, StoredModel>,
): AsyncGenerator<Model, void> {
  for (let page = query.limit(PAGE_SIZE); ;) {
    const { docs } = await page.get();
    yield* docs.map((document) => document.data());
    const lastDocument = docs[PAGE_SIZE - 1];
    if (!lastDocument) return;
    page = query.startAfter(lastDocument).limit(PAGE_SIZE);
  }
}

/** A JSON array with one record on each line. */
export async function* formatJsonArray(records: Records): AsyncGenerator<Buffer> {
  let separator = '[\n';
  for await (const record of records) {
    yield Buffer.from(separator + JSON.stringify(record));
    separator = ',\n';
  }
  yield Buffer.from(separator === '[\n' ? '[]\n' : '\n]\n');
}

export function formatIsoTime(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}
