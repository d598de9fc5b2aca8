// ─── generatePreview ─────────────────────────────────────────────────────────
// Makes the thumbnail and display metadata of a file before it is sent.

import pTimeout from 'p-timeout';
import { SECOND_MS } from '@domain/common/durations';
import { mediaMetadataSchema } from '@domain/media/attachment';
import type { LocalFile } from '@/types/localFile';
import { isConnectionError } from '../../common/normalizeError';
import {
  buildPreview,
  type FilePreview,
  type PreviewRenderer,
  type RendererLoader,
  type RendererName,
} from './filePreview';

const DEFAULT_DOWNLOAD_TIMEOUT_MS = 5 * SECOND_MS;
const RENDER_TIMEOUT_MS = 20 * SECOND_MS;

const RENDERER_PATTERNS: [RendererName, RegExp][] = [
  // SVG can carry scripts, so it is never rendered.
  ['image', /^image\/(?!svg)/i],
  ['video', /^video\//i],
  ['audio', /^audio\//i],
  ['pdf', /^application\/pdf$/i],
];

const importRenderers = (): Promise<{ loadRenderer: RendererLoader }> => import('./previewRenderers');

/**
 * Never rejects: a file that is unsupported, damaged or too slow to read is described as a plain file. The preview is
 * incomplete if its renderer cannot be downloaded within `downloadTimeoutMs`.
 */
export async function generatePreview(
  file: LocalFile,
  downloadTimeoutMs: number = DEFAULT_DOWNLOAD_TIMEOUT_MS,
): Promise<FilePreview> {
  const [rendererName] = RENDERER_PATTERNS.find(([, pattern]) => pattern.test(file.mime)) ?? [];
  if (rendererName === undefined || file.sizeBytes === 0) return buildPreview({});
  const abortController = new AbortController();
  const { signal } = abortController;
  let renderPreview: PreviewRenderer | undefined;
  try {
    renderPreview = await pTimeout<PreviewRenderer>(
      importRenderers().then(({ loadRenderer }) => loadRenderer(rendererName, file, signal)),
      { milliseconds: downloadTimeoutMs },
    );
    const { metadata, thumbnail } = await pTimeout(renderPreview(file, signal), { milliseconds: RENDER_TIMEOUT_MS });
    return { metadata: mediaMetadataSchema.parse(metadata), thumbnail };
  } catch (error) {
    return { ...buildPreview({}), isIncomplete: !renderPreview && isConnectionError(error) };
  } finally {
    abortController.abort();
  }
}
