// ─── qrDecoder ───────────────────────────────────────────────────────────────
// Phones decode QR codes in the native camera module, which needs no preparation.

export function prepareQrDecoder(): Promise<void> {
  return Promise.resolve();
}
