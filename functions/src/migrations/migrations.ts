// ─── migrations ──────────────────────────────────────────────────────────────
// Every migration, in the order in which they run. A migration's number is its index plus 1, so only append.
// Each is idempotent, notifies nobody, and leaves `updatedAt` and `editedAt` as they are.

import { NAME_INDEX_MIGRATIONS } from './addNameIndexes';
import { convertFormat1Messages } from './convertFormat1Messages';
import { TEXT_COPY_MIGRATIONS } from './convertMentions';
import { PREVIEW_KIND_MIGRATIONS } from './convertMessageKinds';
import { convertPurgeJobs } from './convertPurgeJobs';
import { moveUsageCounters } from './moveUsageCounters';
import { expireDeliveries } from './expireDeliveries';
import { keepTasksPrivate } from './keepTasksPrivate';
import { signInMigrations } from './signInMigrations';
import { SEARCH_INDEX_MIGRATIONS } from './rebuildSearchIndex';
import type { Migration } from './migration';
import { addNoteLineIds, splitNotesCards } from './notesMigrations';

export const MIGRATIONS: Migration[] = [
  // Format 2
  convertPurgeJobs,
  convertFormat1Messages,
  ...signInMigrations,
  ...TEXT_COPY_MIGRATIONS,
  ...PREVIEW_KIND_MIGRATIONS,
  addNoteLineIds,
  splitNotesCards,
  ...NAME_INDEX_MIGRATIONS,
  moveUsageCounters,
  expireDeliveries,
  keepTasksPrivate,
  ...SEARCH_INDEX_MIGRATIONS,
];

export const LAST_MIGRATION_NUMBER = MIGRATIONS.length;
