// ─── databaseScan ────────────────────────────────────────────────────────────
// Reads every document of the Firestore emulator, without a list of collections that could become outdated.

import { DEMO_PROJECT_ID } from '@dev/stackAddresses';

export const getDocumentsRoot = (projectId: string) => `projects/${projectId}/databases/(default)/documents`;

export async function postToEmulator(url: string, body: object) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url} failed with status ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Returns the fields of each document by path, in the encoding of Firestore's REST API. */
export async function dumpDocuments(projectId = DEMO_PROJECT_ID): Promise<Record<string, object>> {
  const root = getDocumentsRoot(projectId);
  const results = await postToEmulator(`http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`, {
    structuredQuery: { from: [{ allDescendants: true }] },
  });
  return Object.fromEntries(
    results
      .flatMap(({ document }) => document ?? [])
      .map(({ name, fields = {} }) => [name.slice(root.length + 1), fields]),
  );
}

/** Returns the paths of the documents whose path or fields contain one of `terms`, in any letter case. */
export async function findDocumentPaths(...terms: string[]): Promise<string[]> {
  return Object.entries(await dumpDocuments())
    .filter((entry) => {
      const text = JSON.stringify(entry).toLowerCase();
      return terms.some((term) => text.includes(term.toLowerCase()));
    })
    .map(([path]) => path);
}
