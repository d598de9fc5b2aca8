// ─── previewCache ────────────────────────────────────────────────────────────
// Fetches a page once per workspace and day, also when several messages link to it at the same moment.

import { delay } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { CollectionPath } from '@domain/common/documents';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { fetchPageMetadata, type PageMetadata } from './fetchPageMetadata';

const PREVIEW_LIFETIME_MS = DAY_MS;
const FAILURE_LIFETIME_MS = 10 * MINUTE_MS;
/** Longer than the timeouts of the page, its parsing and its image together. */
const LEASE_DURATION_MS = 20 * SECOND_MS;
const POLL_INTERVAL_MS = 250;
/** The entry changed after it was read. */
const CONFLICT_CODES: unknown[] = [GrpcStatus.NOT_FOUND, GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

export interface FetchedPage extends PageMetadata {
  /** As it was passed to `loadPage`. */
  url: string;
  fetchedAt: number;
}

interface CacheEntry {
  /** The SHA-256 of the page's URL. */
  id: string;
  /** Null after a failure. */
  metadata: PageMetadata | null;
  /** Null while a function holds the lease to fetch the page. */
  fetchedAt: number | null;
  expiresAt: number;
}

/** A cache shared between workspaces would reveal, through `fetchedAt`, what another workspace has linked to. */
function getCachePath(workspaceId: string): CollectionPath<CacheEntry> {
  return `${WORKSPACES_PATH}/${workspaceId}/linkPreviews`;
}

/** Resolves to null when the page has no preview or cannot be fetched. `url` must be a valid web URL. */
export async function loadPage(
  dependencies: Dependencies,
  workspaceId: string,
  url: string,
): Promise<FetchedPage | null> {
  const { firestore, clock, fetchOutbound } = dependencies;
  const pageUrl = new URL(url).href.replace(/#.*/, '');
  const reference = getCollection(firestore, getCachePath(workspaceId)).doc(hashText(pageUrl));
  const retryLoad = (): Promise<FetchedPage | null> =>
    delay(POLL_INTERVAL_MS).then(() => loadPage(dependencies, workspaceId, url));

  const snapshot = await reference.get();
  const entry = snapshot.data();
  if (entry && entry.expiresAt > clock.getTime()) {
    if (entry.fetchedAt === null) return retryLoad();
    return entry.metadata && { ...entry.metadata, url, fetchedAt: entry.fetchedAt };
  }

  const lease = { metadata: null, fetchedAt: null, expiresAt: clock.getTime() + LEASE_DURATION_MS };
  try {
    await (entry
      ? reference.update({ ...lease, expiresAt: new Date(lease.expiresAt) }, { lastUpdateTime: snapshot.updateTime })
      : reference.create({ ...lease, id: reference.id }));
  } catch (error) {
    if (CONFLICT_CODES.includes((error as { code?: unknown }).code)) return retryLoad();
    throw error;
  }

  const metadata = await fetchPageMetadata(fetchOutbound, pageUrl).catch(() => null);
  const fetchedAt = clock.getTime();
  const expiresAt = fetchedAt + (metadata ? PREVIEW_LIFETIME_MS : FAILURE_LIFETIME_MS);
  await reference.set({ id: reference.id, metadata, fetchedAt, expiresAt });
  return metadata && { ...metadata, url, fetchedAt };
}
