// ─── addNameIndexes ──────────────────────────────────────────────────────────
// Makes the members and public channels of format 1 searchable by name.

import type { Conversation } from '@domain/conversations/conversation';
import { buildMemberNameIndex, buildNameKeys } from '@domain/search/nameIndex';
import type { Member } from '@domain/workspaces/workspace';
import { migrateDocuments, type Migration } from './migration';

export const NAME_INDEX_MIGRATIONS: Migration[] = [
  migrateDocuments<Member>('members', (member) => ({ ...buildMemberNameIndex(member) })),
  migrateDocuments<Conversation>('conversationSummaries', ({ isPublic, name }) =>
    isPublic && name !== null ? { nameKeys: buildNameKeys(name) } : null,
  ),
];
