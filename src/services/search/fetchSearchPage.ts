// ─── fetchSearchPage ─────────────────────────────────────────────────────────
// Requests a page of results from the function, and falls back to the device's cache without a connection.

import { SECOND_MS } from '@domain/common/durations';
import type { SearchCriteria, SearchPage } from '@domain/search/searchCallables';
import type { FirebaseClient } from '@/config/firebaseClient';
import { isConnectionError } from '../common/normalizeError';
import { callFunction } from '../common/requests';
import type { OfflineSearch } from './offlineSearch';

/** Shorter than the default, since cached results are available after it. */
const SEARCH_TIMEOUT_MS = 10 * SECOND_MS;

/** Only the first page falls back: a later one fails, so that cached results never continue the server's. */
export async function fetchSearchPage(
  firebase: FirebaseClient,
  offlineSearch: OfflineSearch,
  criteria: SearchCriteria,
  cursor: string | null,
): Promise<SearchPage & { isOffline: boolean }> {
  try {
    const page = await callFunction(firebase, 'searchMessages', { ...criteria, cursor }, SEARCH_TIMEOUT_MS);
    return { ...page, isOffline: false };
  } catch (error) {
    if (cursor !== null || !isConnectionError(error)) throw error;
    return { results: await offlineSearch.findResults(criteria), nextCursor: null, isOffline: true };
  }
}
