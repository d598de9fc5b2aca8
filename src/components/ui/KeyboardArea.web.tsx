// ─── KeyboardArea.web ────────────────────────────────────────────────────────
// A browser keeps the focused input above its on-screen keyboard automatically.

export { Fragment as KeyboardArea, Fragment as KeyboardRoot } from 'react';
