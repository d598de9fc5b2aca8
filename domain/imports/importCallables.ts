// ─── importCallables ─────────────────────────────────────────────────────────
// Contracts for uploading, previewing, starting and cancelling an import.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { MINUTE_MS } from '../common/durations';
import { idSchema } from '../common/validation';
import { MAX_FILE_NAME_LENGTH } from '../media/attachment';
import { signedPartSchema } from '../media/mediaCallables';
import { workspaceKeySchema } from '../workspaces/workspaceCallables';
import { MAX_ARCHIVE_SIZE_GB, SKIP_REASONS } from './slackImport';

const MAX_SELECTION_LENGTH = 10_000;

const importKeySchema = workspaceKeySchema.extend({ importId: idSchema });

const previewChannelSchema = z.object({
  id: z.string(),
  name: z.string(),
  isPublic: z.boolean(),
  isArchived: z.boolean(),
  messageCount: z.int(),
});

const previewPersonSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  /** The member whom a verified email or an earlier import has made the author. */
  userId: z.string().nullable(),
});

const importPreviewSchema = z.object({
  channels: z.array(previewChannelSchema),
  people: z.array(previewPersonSchema),
  directConversationCount: z.int(),
  messageCount: z.int(),
  firstMessageAt: z.number().nullable(),
  lastMessageAt: z.number().nullable(),
  fileCount: z.int(),
  fileSizeBytes: z.number(),
  skipCounts: z.partialRecord(z.enum(SKIP_REASONS), z.int()),
});

const importSelectionSchema = z.object({
  excludedChannelIds: z.array(idSchema).max(MAX_SELECTION_LENGTH),
  includesDirectMessages: z.boolean(),
  /** The member who becomes the author of a Slack user's messages. A match gives no access. */
  matches: z.array(z.object({ personId: idSchema, userId: idSchema })).max(MAX_SELECTION_LENGTH),
});

export type ImportPreview = z.output<typeof importPreviewSchema>;
export type PreviewPerson = z.output<typeof previewPersonSchema>;
export type ImportSelection = z.output<typeof importSelectionSchema>;

export const importCallables = {
  /** The client chooses `importId`. A repeated call returns only the parts that the store does not have. */
  startImportUpload: {
    access: 'importHistory',
    request: importKeySchema.extend({
      fileName: z.string().max(MAX_FILE_NAME_LENGTH),
      sizeBytes: z
        .int()
        .positive('import-not-zip')
        .max(MAX_ARCHIVE_SIZE_GB * 1e9, 'import-too-large'),
    }),
    response: z.object({ missingParts: z.array(signedPartSchema) }),
  },
  completeImportUpload: { access: 'importHistory', request: importKeySchema, response: z.void() },
  getImportPreview: {
    access: 'importHistory',
    timeoutMs: 2 * MINUTE_MS,
    request: importKeySchema,
    response: importPreviewSchema,
  },
  startImport: {
    access: 'importHistory',
    request: importKeySchema.extend({ selection: importSelectionSchema }),
    response: z.void(),
  },
  /** Stops a running import, and discards one that has not started. */
  cancelImport: { access: 'importHistory', request: importKeySchema, response: z.void() },
  retryImportFiles: { access: 'importHistory', request: importKeySchema, response: z.void() },
} as const satisfies CallableContracts;
