// ─── functions ───────────────────────────────────────────────────────────────
// A backend for the functions tests. Triggers do not fire automatically there: a test calls their handlers.

import type { CollectionPath, Identified } from '@domain/common/documents';
import { LocalBackend } from '@dev/seed/localBackend';
import { getCollection } from '@functions/common/collections';

let clockOffsetMs = 0;

export const clock = { getTime: () => Date.now() + clockOffsetMs };
export const backend = new LocalBackend({ clock });

beforeEach(() => {
  clockOffsetMs = 0;
});
afterAll(() => backend.dependencies.firestore.terminate());

export function advanceClock(durationMs: number) {
  clockOffsetMs += durationMs;
}

export async function readDocument<Model extends Identified>(path: CollectionPath<Model>, id: string) {
  return (await getCollection(backend.dependencies.firestore, path).doc(id).get()).data();
}

export async function listDocuments<Model extends Identified>(path: CollectionPath<Model>) {
  return (await getCollection(backend.dependencies.firestore, path).get()).docs.map((document) => document.data());
}

/** Resolves to the call's error code, or to `ok`. */
export function getOutcome(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    (error) => error.code ?? String(error),
  );
}

export { fetchPasswordToken } from './authEmulator';
