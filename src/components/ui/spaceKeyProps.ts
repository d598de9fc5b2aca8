// ─── spaceKeyProps ───────────────────────────────────────────────────────────
// A phone's system activates the focused control for a hardware keyboard.

export const spaceKeyProps: object = {};
