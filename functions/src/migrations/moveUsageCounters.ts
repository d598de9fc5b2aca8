// ─── moveUsageCounters ───────────────────────────────────────────────────────
// Moves the storage figure and the balances of format 1 from the workspace's document to its usage document.

import { mapValues, pick } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { getUsageReference } from '../common/usage';
import { migrateDocuments } from './migration';

export const moveUsageCounters = migrateDocuments('workspaces', (workspace, { dependencies, reference }) => {
  if (!('storageUsedBytes' in workspace)) return null;
  const counters = pick(workspace, ['storageUsedBytes', 'aiCredits', 'transcriptionSeconds']);
  return (transaction) => {
    transaction.set(getUsageReference(dependencies.firestore, reference.id), counters, { merge: true });
    transaction.update(
      reference,
      mapValues(counters, () => FieldValue.delete()),
    );
  };
});
