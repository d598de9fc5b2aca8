// ─── linkUrls ────────────────────────────────────────────────────────────────
// Which URLs a message may link to.

/** Equal to `scheme` in app.json. */
export const APP_URL_SCHEME = 'halyard';

const OPENABLE_URL_PATTERN = new RegExp(`^(?:(?:https?|${APP_URL_SCHEME})://|mailto:)\\S`, 'i');

export function isOpenableUrl(url: string): boolean {
  return OPENABLE_URL_PATTERN.test(url);
}
