// ─── projectChecks ───────────────────────────────────────────────────────────
// Reads a Google Cloud project's secrets, IAM policies and indexes through its REST APIs.

import { readFileSync } from 'node:fs';
import { z } from 'zod';

const TOKEN_CREATOR_ROLE = 'roles/iam.serviceAccountTokenCreator';

/** `path` starts with the API version. Resolves to the JSON response. */
export type GoogleApiClient = (service: string, path: string, method?: 'POST') => Promise<unknown>;

const policySchema = z.object({
  bindings: z.array(z.object({ role: z.string(), members: z.array(z.string()) })).default([]),
});
const functionListSchema = z.object({
  functions: z.array(z.object({ serviceConfig: z.object({ serviceAccountEmail: z.string() }).optional() })).default([]),
});
const indexSchema = z.object({
  queryScope: z.string(),
  fields: z.array(
    z.object({ fieldPath: z.string(), order: z.string().optional(), arrayConfig: z.string().optional() }),
  ),
});
const declaredIndexesSchema = z.object({ indexes: z.array(indexSchema.extend({ collectionGroup: z.string() })) });
const deployedIndexesSchema = z.object({
  indexes: z.array(indexSchema.extend({ name: z.string(), state: z.string() })).default([]),
});

export async function loadSecret(requestApi: GoogleApiClient, projectId: string, name: string): Promise<string> {
  const response = await requestApi('secretmanager', `v1/projects/${projectId}/secrets/${name}/versions/latest:access`);
  return Buffer.from(
    z.object({ payload: z.object({ data: z.string() }) }).parse(response).payload.data,
    'base64',
  ).toString();
}

/** The operator's own credentials sign nothing, so this reads the permissions of the functions' service account. */
export async function checkTokenSigning(requestApi: GoogleApiClient, projectId: string): Promise<void> {
  const service = await requestApi('serviceusage', `v1/projects/${projectId}/services/iamcredentials.googleapis.com`);
  if (z.object({ state: z.string() }).parse(service).state !== 'ENABLED')
    throw new Error('The IAM Service Account Credentials API is disabled');
  const { functions } = functionListSchema.parse(
    await requestApi('cloudfunctions', `v2/projects/${projectId}/locations/-/functions`),
  );
  const emails = new Set(functions.flatMap(({ serviceConfig }) => serviceConfig?.serviceAccountEmail ?? []));
  if (emails.size === 0) throw new Error('No function is deployed');
  const projectPolicy = await requestApi('cloudresourcemanager', `v1/projects/${projectId}:getIamPolicy`, 'POST');
  for (const email of emails) {
    const hasRole = (policy: unknown): boolean =>
      policySchema
        .parse(policy)
        .bindings.some(
          ({ role, members }) => role === TOKEN_CREATOR_ROLE && members.includes(`serviceAccount:${email}`),
        );
    if (hasRole(projectPolicy)) continue;
    if (!hasRole(await requestApi('iam', `v1/projects/${projectId}/serviceAccounts/${email}:getIamPolicy`, 'POST')))
      throw new Error(`${email} lacks ${TOKEN_CREATOR_ROLE}`);
  }
}

/** Firestore appends `__name__` to an index that does not declare it. */
function formatIndex(
  collectionGroup: string | undefined,
  { queryScope, fields }: z.output<typeof indexSchema>,
): string {
  const fieldTexts = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} ${queryScope} (${fieldTexts.join(', ')})`;
}

export async function checkIndexes(requestApi: GoogleApiClient, projectId: string): Promise<void> {
  const response = await requestApi(
    'firestore',
    `v1/projects/${projectId}/databases/(default)/collectionGroups/-/indexes`,
  );
  const stateByIndex = new Map(
    deployedIndexesSchema
      .parse(response)
      .indexes.map((index) => [formatIndex(index.name.split('/').at(-3), index), index.state]),
  );
  const problems = declaredIndexesSchema
    .parse(JSON.parse(readFileSync('firestore.indexes.json', 'utf8')))
    .indexes.map((index) => formatIndex(index.collectionGroup, index))
    .filter((index) => stateByIndex.get(index) !== 'READY')
    .map((index) => `${index} is ${stateByIndex.get(index) ?? 'MISSING'}`);
  if (problems.length > 0) throw new Error(problems.join('; '));
}
