// ─── jobDefinitions ──────────────────────────────────────────────────────────
// Every kind of job that the runner can execute.

import { appEventJob } from './apps/appEvents';
import { exportJob } from './exports/exportJob';
import { claimJob } from './imports/claimJob';
import { importJob } from './imports/importJob';
import type { JobDefinition } from './jobs/jobStore';
import { migrationJob } from './migrations/migrationJob';
import { purgeJob } from './purge/purgeJob';
import { retentionJob } from './retention/retentionJob';
import { scheduledJob } from './scheduledHandlers';
import { mentionReindexJob } from './search/mentionReindexJob';
import { channelPrivacyJob } from './workspaces/channelPrivacy';
import { invitationMailJob } from './workspaces/invitationMailJob';
import { grantRebuildJob } from './security/memberSecurity';

export const jobDefinitions: JobDefinition[] = [
  // A stored job names its kind, so a released kind keeps its name and its cursor.
  appEventJob,
  channelPrivacyJob,
  claimJob,
  exportJob,
  grantRebuildJob,
  importJob,
  invitationMailJob,
  mentionReindexJob,
  migrationJob,
  purgeJob,
  retentionJob,
  scheduledJob,
];
