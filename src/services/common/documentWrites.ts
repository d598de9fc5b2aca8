// ─── documentWrites ──────────────────────────────────────────────────────────
// A write to one of the user's own documents as JSON, which the outbox can store, and its effect on local data.

import { cloneDeepWith, isPlainObject } from 'es-toolkit';
import * as z from '@domain/common/zod';
import type { CollectionPath, Identified } from '@domain/common/documents';

export const documentWriteSchema = z.object({
  /** `merge` merges maps by key, so that changes from two devices both survive. `update` needs the document. */
  type: z.enum(['set', 'merge', 'update', 'delete']),
  path: z.string(),
  id: z.string(),
  /** As in the domain object. A value at any depth can be a FieldTransform. */
  fields: z.record(z.string(), z.unknown()),
  /** The outcome of a rejected write if the document does not exist: success, or this error code. */
  onMissing: z.enum(['ignore', 'schedule-settled']).optional(),
});

export type DocumentWrite = z.output<typeof documentWriteSchema>;

/** The `value` of `serverTime` is the local estimate until the server has responded. */
export type FieldTransform = { $transform: 'delete' } | { $transform: 'maximum' | 'serverTime'; value: number };

/** Shows the queued writes to the collection at `path` in a live source's data. */
export interface WriteOverlay<Data> {
  path: string;
  applyWrites: (data: Data, writes: DocumentWrite[]) => Data;
}

type Fields = DocumentWrite['fields'];

export const DELETE_TRANSFORM: FieldTransform = { $transform: 'delete' };

export function buildMaximumTransform(value: number): FieldTransform {
  return { $transform: 'maximum', value };
}

export function buildServerTimeTransform(): FieldTransform {
  return { $transform: 'serverTime', value: Date.now() };
}

function isFieldTransform(value: unknown): value is FieldTransform {
  return isPlainObject(value) && '$transform' in value;
}

export function replaceTransforms(fields: Fields, getReplacement: (transform: FieldTransform) => unknown): Fields {
  return cloneDeepWith(fields, (value: unknown) => (isFieldTransform(value) ? getReplacement(value) : undefined));
}

function applyFields(previous: unknown, fields: Fields, shouldMergeMaps: boolean): Fields {
  const result: Fields = isPlainObject(previous) ? { ...previous } : {};
  for (const [name, value] of Object.entries(fields)) {
    if (!isFieldTransform(value))
      result[name] = shouldMergeMaps && isPlainObject(value) ? applyFields(result[name], value, true) : value;
    else if (value.$transform === 'delete') delete result[name];
    else if (value.$transform === 'maximum') result[name] = Math.max(value.value, Number(result[name] ?? -Infinity));
    else result[name] = value.value;
  }
  return result;
}

function applyWrite<Model extends Identified>(
  document: Model | null,
  { type, id, fields }: DocumentWrite,
): Model | null {
  if (type === 'delete' || (type === 'update' && document === null)) return null;
  return { ...applyFields(type === 'set' ? null : document, fields, type === 'merge'), id } as Model;
}

export function createDocumentOverlay<Model extends Identified>(
  path: CollectionPath<Model>,
  documentId: string,
): WriteOverlay<Model | null> {
  return {
    path,
    applyWrites: (document, writes) => writes.filter(({ id }) => id === documentId).reduce(applyWrite, document),
  };
}

/** `isMatch` restates the query's filters on the fields that a write can change. A new document comes last. */
export function createQueryOverlay<Model extends Identified>(
  path: CollectionPath<Model>,
  isMatch: (document: Model) => boolean = () => true,
): WriteOverlay<Model[]> {
  return {
    path,
    applyWrites: (documents, writes) => {
      const documentsById = new Map<string, Model | null>(documents.map((document) => [document.id, document]));
      for (const write of writes) documentsById.set(write.id, applyWrite(documentsById.get(write.id) ?? null, write));
      return [...documentsById.values()].filter((document) => document !== null).filter(isMatch);
    },
  };
}
