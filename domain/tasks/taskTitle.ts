// ─── taskTitle ───────────────────────────────────────────────────────────────
// A task's title, whose length counts grapheme clusters (user-perceived characters).

import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_TASK_TITLE_LENGTH } from './task';
import { taskFieldsSchema } from './taskCallables';

export const taskTitleSchema = taskFieldsSchema.shape.title
  .regex(/[^\s\p{Cf}]/u, 'task-title-length')
  .refine((title) => countGraphemes(title) <= MAX_TASK_TITLE_LENGTH, 'task-title-length');

/** Keeps the first MAX_TASK_TITLE_LENGTH grapheme clusters of `text`, on one line. */
export function buildTaskTitle(text: string): string {
  const graphemes = Array.from(splitGraphemes(text.replace(/\s+/g, ' ').trim()));
  return graphemes.slice(0, MAX_TASK_TITLE_LENGTH).join('');
}
