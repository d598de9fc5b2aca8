// ─── pushStorageKeys ─────────────────────────────────────────────────────────
// The device storage keys of the fake push service. Browser tests set them too.

export const PUSH_STORAGE_KEYS = {
  /** Exists once the user has turned notifications on. */
  token: 'halyard-dev:pushToken',
  /** A PushMessage in JSON, which the next start treats as the tap that launched the app. */
  launchMessage: 'halyard-dev:launchPush',
  /** If `true`, a browser uses the production adapter and the service worker instead of the fake. */
  useBrowserAdapter: 'halyard-dev:useBrowserPush',
};
