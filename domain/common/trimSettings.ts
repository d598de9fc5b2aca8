// ─── trimSettings ────────────────────────────────────────────────────────────
// Normalizes an operator's settings as they are typed into an environment file or a secret.

import { mapValues, omitBy } from 'es-toolkit';

/** Trims each string and omits the blank ones, so that `NAME=` means unset. */
export function trimSettings(settings: Record<string, unknown>): Record<string, unknown> {
  const trimmedSettings = mapValues(settings, (value) => (typeof value === 'string' ? value.trim() : value));
  return omitBy(trimmedSettings, (value) => value === '');
}
