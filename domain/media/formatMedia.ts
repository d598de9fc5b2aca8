// ─── formatMedia ─────────────────────────────────────────────────────────────
// Formats file durations and sizes for display.

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** "0:45" or "1:02:05", to the nearest second. */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const parts = [...(hours > 0 ? [hours] : []), Math.floor(totalSeconds / 60) % 60, totalSeconds % 60];
  return parts.map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0')).join(':');
}

/** In decimal units, as the quota is: "600 B" or "1.2 MB". */
export function formatFileSize(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  for (; value >= 999.5 && unitIndex < BYTE_UNITS.length - 1; unitIndex += 1) value /= 1000;
  return `${value.toLocaleString(undefined, { maximumFractionDigits: value < 100 ? 1 : 0 })} ${BYTE_UNITS[unitIndex]}`;
}
