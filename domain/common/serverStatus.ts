// ─── serverStatus ────────────────────────────────────────────────────────────
// The versions by which an app and a deployment decide whether they can work together.

/** Sent with every callable request. Increment it in a release that changes what the app reads, writes or calls. */
export const CLIENT_VERSION = 2;
/** The oldest CLIENT_VERSION that this release's functions, rules and stored format serve. */
export const MINIMUM_CLIENT_VERSION = 2;
