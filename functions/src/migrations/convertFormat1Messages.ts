// ─── convertFormat1Messages ──────────────────────────────────────────────────
// The one scan in which every message is converted from format 1 to format 2.

import { addReplySummary } from './addReplySummary';
import { convertMessageMentions } from './convertMentions';
import { convertMessageKind } from './convertMessageKinds';
import { removePrivateTaskChips } from './keepTasksPrivate';
import { migrateFields } from './migration';

export const convertFormat1Messages = migrateFields('messages', [
  // Applied in this order.
  convertMessageMentions,
  convertMessageKind,
  addReplySummary,
  removePrivateTaskChips,
]);
