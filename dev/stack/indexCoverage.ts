// ─── indexCoverage ───────────────────────────────────────────────────────────
// Compares the queries that the emulator ran with firestore.indexes.json. The emulator itself enforces no index.

import { z } from 'zod';
import indexConfiguration from '../../firestore.indexes.json';
import { DEMO_PROJECT_ID, getServiceUrl } from '../stackAddresses';
import { getStackAddress } from './stackEnvironment';

/**
 * By collection, the fields that queries only compare for equality. The emulator lists a query on such
 * fields alone like any other, but Firestore serves it by merging single-field indexes.
 */
const EQUALITY_FIELD_PATTERNS: Record<string, RegExp> = {
  conversations: /^(memberIds|isPublic)$/,
  invites: /^(workspaceId|recipient\.email)$/,
  members: /^(email|status)$/,
  threads: /^(conversationId|followerIds)$/,
  decisions: /^source\w+Id$/,
  tasks: /^(source\w+Id|nextTaskId|isPrivate|readerIds|creatorId|ownerId)$/,
  identities: /^(userId|provider)$/,
  searchEntries: /^(authorId|hasFile|hasLink|`?audience:.+|terms\..+)$/,
  recordSearchEntries:
    /^(authorId|hasFile|hasLink|resultType|conversationId|messageId|sourceType|`?audience:.+|terms\..+)$/,
};

const indexSchema = z.object({
  queryScope: z.string(),
  fields: z.array(
    z.object({ fieldPath: z.string(), order: z.string().optional(), arrayConfig: z.string().optional() }),
  ),
});
const usageSchema = z.object({
  reports: z.array(z.object({ index: indexSchema.extend({ name: z.string() }) })).default([]),
});

type Index = z.output<typeof indexSchema> & { collectionGroup: string };

function formatIndex({ collectionGroup, queryScope, fields }: Index): string {
  return JSON.stringify({ collectionGroup, ...indexSchema.parse({ queryScope, fields }) });
}

export async function assertIndexCoverage(): Promise<void> {
  const usageUrl = `${getServiceUrl(getStackAddress(), 'firestore')}/emulator/v1/projects/${DEMO_PROJECT_ID}:indexUsage?database=projects/${DEMO_PROJECT_ID}/databases/(default)`;
  const { reports } = usageSchema.parse(await (await fetch(usageUrl)).json());
  const declaredIndexes = new Set(indexConfiguration.indexes.map(formatIndex));
  const missingIndexes = reports
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: name.split('/').at(-3) ?? '',
      queryScope,
      fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter(
      ({ collectionGroup, fields }) =>
        fields.length > 1 &&
        !fields.every(({ fieldPath }) => EQUALITY_FIELD_PATTERNS[collectionGroup]?.test(fieldPath)),
    )
    .map(formatIndex)
    .filter((index) => !declaredIndexes.has(index));
  if (missingIndexes.length > 0)
    throw new Error(`firestore.indexes.json lacks indexes that executed queries need:\n${missingIndexes.join(',\n')}`);
}
