// ─── inputAnchor ─────────────────────────────────────────────────────────────
// The anchor of a popover. A phone has only touch input, so it has no anchor.

/** A rectangle in window coordinates. A pointer position has no size. */
export interface InputAnchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns the function that stops the tracking. */
export function trackInputAnchor(): () => void {
  return () => undefined;
}

/** Null unless the latest input came from a mouse or a keyboard. */
export function getInputAnchor(): InputAnchor | null {
  return null;
}
