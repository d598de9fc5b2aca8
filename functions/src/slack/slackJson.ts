// ─── slackJson ───────────────────────────────────────────────────────────────
// Accessors for Slack's JSON, in which any field can be absent, null or of another type.

import { isPlainObject } from 'es-toolkit';

export type JsonObject = Record<string, unknown>;

/** An unpaired surrogate cannot be stored as UTF-8. */
export function getText(value: unknown): string {
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' ? value.replace(/\p{Surrogate}/gu, '\ufffd') : '';
}

export function getObject(value: unknown): JsonObject {
  return isPlainObject(value) ? value : {};
}

export function listObjects(value: unknown): JsonObject[] {
  return Array.isArray(value) ? value.filter(isPlainObject) : [];
}

export function listTexts(value: unknown): string[] {
  return Array.isArray(value) ? value.map(getText).filter(Boolean) : [];
}

/** Returns the first of `values` that is a non-blank text, or ''. */
export function findText(...values: unknown[]): string {
  return values.map(getText).find((text) => text.trim() !== '') ?? '';
}
