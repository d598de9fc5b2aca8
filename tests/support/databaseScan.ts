// ─── databaseScan ────────────────────────────────────────────────────────────
// Searches every document of the Firestore emulator, without a list of collections that could become outdated.

import { DEMO_PROJECT_ID } from '@dev/stackAddresses';

const DOCUMENTS_ROOT = `projects/${DEMO_PROJECT_ID}/databases/(default)/documents`;

/** Returns the paths of the documents whose path or fields contain one of `terms`, in any letter case. */
export async function findDocumentPaths(...terms: string[]): Promise<string[]> {
  const response = await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${DOCUMENTS_ROOT}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  if (!response.ok) throw new Error(`runQuery failed with status ${response.status}: ${await response.text()}`);
  return (await response.json())
    .flatMap(({ document }) => document ?? [])
    .filter((document) => {
      const text = JSON.stringify(document).toLowerCase();
      return terms.some((term) => text.includes(term.toLowerCase()));
    })
    .map(({ name }) => name.slice(DOCUMENTS_ROOT.length + 1));
}
