// ─── documents ───────────────────────────────────────────────────────────────
// Typed Firestore paths, and the conversion between stored documents and domain objects.
// A top-level field whose name ends in `At` is a Timestamp in Firestore and epoch milliseconds in code.

export interface Identified {
  id: string;
}

/** A collection path that carries the type of its documents. */
export type CollectionPath<Model extends Identified> = string & { readonly model?: Model };

type StoredTime<Value> = Value extends number ? Date : Value;

/** The field types that `update()` and query constraints take. */
export type Stored<Model> = {
  [Key in Exclude<keyof Model, 'id'>]: Key extends `${string}At` ? StoredTime<Model[Key]> : Model[Key];
};

interface DocumentConverter<Model> {
  toFirestore: (model: unknown) => Stored<Model>;
  fromFirestore: (snapshot: { id: string; data: () => object }) => Model;
}

function isTimestamp(value: unknown): value is { toMillis: () => number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value && typeof value.toMillis === 'function';
}

const documentConverter: DocumentConverter<object> = {
  toFirestore: (model) =>
    Object.fromEntries(
      Object.entries(model as object)
        .filter(([key]) => key !== 'id')
        .map(([key, value]) => [key, key.endsWith('At') && typeof value === 'number' ? new Date(value) : value]),
    ),
  fromFirestore: (snapshot) => ({
    ...Object.fromEntries(
      Object.entries(snapshot.data()).map(([key, value]) => [key, isTimestamp(value) ? value.toMillis() : value]),
    ),
    id: snapshot.id,
  }),
};

/** The converter for both the client SDK and the Admin SDK. */
export function getDocumentConverter<Model extends Identified>(): DocumentConverter<Model> {
  return documentConverter as DocumentConverter<Model>;
}
