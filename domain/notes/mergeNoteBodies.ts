// ─── mergeNoteBodies ─────────────────────────────────────────────────────────
// Merges, line by line, the edits that one author made to a note on two devices.

import { diff3Merge } from 'node-diff3';

/** A conflict keeps the lines of both sides, except a line that the other side only appends to. */
export function mergeNoteBodies(baseBody: string, localBody: string, remoteBody: string): string {
  if (remoteBody === baseBody) return localBody;
  return diff3Merge(localBody.split('\n'), baseBody.split('\n'), remoteBody.split('\n'))
    .flatMap(({ ok, conflict }) => {
      if (!conflict) return ok ?? [];
      const remoteLines = conflict.b.filter((line) => !conflict.a.some((other) => other.startsWith(line)));
      const localLines = conflict.a.filter(
        (line) => line === '' || !remoteLines.some((other) => other.startsWith(line)),
      );
      return [...remoteLines, ...localLines];
    })
    .join('\n');
}
