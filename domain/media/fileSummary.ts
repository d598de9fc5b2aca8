// ─── fileSummary ─────────────────────────────────────────────────────────────
// The file fields of a message's preview.

export const ATTACHMENT_KINDS = ['image', 'video', 'audio', 'voice', 'pdf', 'file'] as const;

export interface FileSummary {
  /** `file` for a mixture of kinds. */
  kind: (typeof ATTACHMENT_KINDS)[number];
  count: number;
  /** Of the first file. */
  name: string;
  /** Null for several files. */
  durationSec: number | null;
}

export function summarizeFiles(files: Omit<FileSummary, 'count'>[]): FileSummary | undefined {
  const [first] = files;
  return (
    first && {
      kind: files.every(({ kind }) => kind === first.kind) ? first.kind : 'file',
      count: files.length,
      name: first.name,
      durationSec: files.length === 1 ? first.durationSec : null,
    }
  );
}
