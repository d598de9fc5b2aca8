// ─── rowNavigationProps ──────────────────────────────────────────────────────
// React Native reports no key events outside a text input.

/** For the view around the rows. */
export const rowNavigationProps: object = {};
export const navigableRowProps: object = {};
