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
  const [firstFile] = files;
  return (
    firstFile && {
      kind: files.every(({ kind }) => kind === firstFile.kind) ? firstFile.kind : 'file',
      count: files.length,
      name: firstFile.name,
      durationSec: files.length === 1 ? firstFile.durationSec : null,
    }
  );
}
