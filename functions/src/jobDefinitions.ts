// ─── jobDefinitions ──────────────────────────────────────────────────────────
// Every kind of job that the runner can execute.

import type { JobDefinition } from './jobs/jobStore';
import { migrationJob } from './migrations/migrationJob';
import { purgeJob } from './purge/purgeJob';
import { scheduledJob } from './scheduledHandlers';
import { mentionReindexJob } from './search/mentionReindexJob';

export const jobDefinitions: JobDefinition[] = [
  // A stored job names its kind, so a released kind keeps its name and its cursor.
  mentionReindexJob,
  migrationJob,
  purgeJob,
  scheduledJob,
];
