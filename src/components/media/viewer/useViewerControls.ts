// ─── useViewerControls ───────────────────────────────────────────────────────
// Nothing on a phone, where the modal itself closes on Android's Back.

export function useViewerControls(_onClose: () => void, _onStep: (offset: number) => void): void {}
