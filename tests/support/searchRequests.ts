// ─── searchRequests ──────────────────────────────────────────────────────────
// Calls the search function in the functions tests.

import { backend } from './functions';

/** Follows the cursor to the last page. */
export async function listSearchPages(caller, criteria) {
  const pages = [];
  let cursor = null;
  do {
    const page = await backend.callFunction(caller, 'searchMessages', { ...criteria, cursor });
    pages.push(page.results);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages;
}
