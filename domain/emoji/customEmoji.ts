// ─── customEmoji ─────────────────────────────────────────────────────────────
// A workspace's own emoji. Text and reactions store one as `:name:`, which shows as text while the name has no image.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import type { CollectionPath } from '../common/documents';
import { WORKSPACES_PATH } from '../workspaces/workspace';
import { workspaceKeySchema } from '../workspaces/workspaceCallables';

export const MAX_CUSTOM_EMOJI_COUNT = 2000;
export const MAX_EMOJI_NAME_LENGTH = 100;
export const MAX_EMOJI_SOURCE_BYTES = 2e6;
export const EMOJI_INDEX_ID = 'current';

export interface CustomEmoji {
  name: string;
  /** Changes with the image, so a device can cache by it. */
  imageId: string;
}

/** One document, so that a device loads every name with one read. */
export interface EmojiIndex {
  id: string;
  emojis: CustomEmoji[];
}

export function getEmojiIndexPath(workspaceId: string): CollectionPath<EmojiIndex> {
  return `${WORKSPACES_PATH}/${workspaceId}/emojiIndex`;
}

export function getEmojiImagesPath(workspaceId: string): CollectionPath<{ id: string; dataUrl: string }> {
  return `${WORKSPACES_PATH}/${workspaceId}/emojiImages`;
}

/** Null for a Unicode emoji. */
export function getCustomEmojiName(emoji: string): string | null {
  return /^:(.+):$/.exec(emoji)?.[1] ?? null;
}

/** ":Ship It:" and "ship_it" are the same name. */
export const emojiNameSchema = z
  .string()
  .overwrite((name) => name.trim().replace(/^:|:$/g, '').toLowerCase().replace(/\s+/g, '_'))
  .max(MAX_EMOJI_NAME_LENGTH, { error: 'emoji-name-invalid', abort: true })
  .regex(/^[\w+-]+$/, 'emoji-name-invalid');

const emojiKeySchema = workspaceKeySchema.extend({ name: emojiNameSchema });

export const emojiCallables = {
  addCustomEmoji: {
    access: 'manageEmoji',
    request: emojiKeySchema.extend({
      imageBase64: z
        .string()
        .min(1, 'emoji-image-invalid')
        .max(Math.ceil(MAX_EMOJI_SOURCE_BYTES / 3) * 4, 'emoji-image-invalid'),
    }),
    response: z.void(),
  },
  removeCustomEmoji: { access: 'manageEmoji', request: emojiKeySchema, response: z.void() },
} as const satisfies CallableContracts;
