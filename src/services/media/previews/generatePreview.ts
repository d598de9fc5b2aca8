// ─── generatePreview ─────────────────────────────────────────────────────────
// Makes the thumbnail and display metadata of a file before it is sent.

import pTimeout from 'p-timeout';
import { SECOND_MS } from '@domain/common/durations';
import { mediaMetadataSchema } from '@domain/media/attachment';
import type { LocalFile } from '@/types/localFile';
import { registerPreload } from '@/utils/lazyComponents';
import { buildPreview, type FilePreview, type PreviewRenderers } from './filePreview';

const PREVIEW_TIMEOUT_MS = 20 * SECOND_MS;

const RENDERER_PATTERNS: [keyof PreviewRenderers, RegExp][] = [
  // SVG can carry scripts, so it is never rendered.
  ['image', /^image\/(?!svg)/i],
  ['video', /^video\//i],
  ['audio', /^audio\//i],
  ['pdf', /^application\/pdf$/i],
];

const loadRenderers = (): Promise<{ previewRenderers: PreviewRenderers }> => import('./previewRenderers');
registerPreload(loadRenderers);

/** Never rejects: a file that is unsupported, damaged or too slow to read is described as a plain file. */
export async function generatePreview(file: LocalFile): Promise<FilePreview> {
  const [rendererName] = RENDERER_PATTERNS.find(([, pattern]) => pattern.test(file.mime)) ?? [];
  if (rendererName === undefined || file.sizeBytes === 0) return buildPreview({});
  const abortController = new AbortController();
  try {
    const { metadata, thumbnail } = await pTimeout(
      loadRenderers().then(({ previewRenderers }) => previewRenderers[rendererName](file, abortController.signal)),
      { milliseconds: PREVIEW_TIMEOUT_MS },
    );
    return { metadata: mediaMetadataSchema.parse(metadata), thumbnail };
  } catch {
    return buildPreview({});
  } finally {
    abortController.abort();
  }
}
