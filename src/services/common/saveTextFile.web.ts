// ─── saveTextFile.web ────────────────────────────────────────────────────────
// Passes a text file to the browser's download manager.

import { MINUTE_MS } from '@domain/common/durations';

export function saveTextFile(fileName: string, text: string, mime = 'text/plain'): Promise<boolean> {
  // A data URL would keep the text in the browser's download history.
  const url = URL.createObjectURL(new Blob([text], { type: mime }));
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(url), MINUTE_MS);
  return Promise.resolve(true);
}
