// ─── deployment ──────────────────────────────────────────────────────────────
// The options by which a command selects a deployment, the connection to it, and the confirmation of a change.

import { existsSync, readFileSync } from 'node:fs';
import { createInterface } from 'node:readline/promises';
import { parseEnv } from 'node:util';
import { Command, Option } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { idSchema } from '@domain/common/validation';
import { WORKSPACES_PATH, type Workspace } from '@domain/workspaces/workspace';
import { getCollection } from '@functions/common/collections';
import type { Dependencies } from '@functions/common/dependencies';
import { createProductionDependencies } from '@functions/productionDependencies';

export interface DeploymentOptions {
  project?: string;
  local?: boolean;
}

export function createDeploymentCommand(name: string): Command {
  return new Command(name)
    .addOption(
      new Option('--project <id>', 'the Firebase project, reached with Application Default Credentials').env(
        'GCLOUD_PROJECT',
      ),
    )
    .addOption(new Option('--local', 'the running stack of `npm run dev`').conflicts('project'));
}

export interface ConfirmationOptions extends DeploymentOptions {
  yes?: boolean;
}

/** As in a deployment, the project's own file overrides `.env`. A variable of this process overrides both. */
function loadFunctionSettings(projectId: string): void {
  for (const filePath of [`functions/.env.${projectId}`, 'functions/.env'].filter((file) => existsSync(file)))
    for (const [name, value] of Object.entries(parseEnv(readFileSync(filePath, 'utf8')) as Record<string, string>))
      process.env[name] ??= value;
}

export async function connectDeployment({ project, local }: DeploymentOptions): Promise<Dependencies> {
  if (local) {
    // Imported on demand, so that the commands work in a checkout without dev/.
    const projectId = await (await import('@dev/stack/stackEnvironment')).connectRunningStack();
    const { createDevelopmentDependencies } = await import('@dev/functions/developmentDependencies');
    return createDevelopmentDependencies(initializeApp({ projectId }));
  }
  const projectId = project?.trim();
  if (!projectId) throw new Error('Select a deployment with --project <id> or --local');
  loadFunctionSettings(projectId);
  // Authentication's API rejects user credentials without a quota project.
  process.env.GOOGLE_CLOUD_QUOTA_PROJECT ??= projectId;
  return createProductionDependencies(initializeApp({ projectId }));
}

export async function loadWorkspace({ firestore }: Dependencies, input: string): Promise<Workspace> {
  const workspaceId = idSchema.safeParse(input.trim()).data;
  const workspace = workspaceId && (await getCollection(firestore, WORKSPACES_PATH).doc(workspaceId).get()).data();
  if (!workspace) throw new Error(`No workspace has the id "${input}"`);
  return workspace;
}

/** Throws unless `--yes` is set or the operator confirms at a terminal. */
export async function confirmChange(description: string, { yes }: ConfirmationOptions): Promise<void> {
  if (yes) return console.log(description);
  if (!process.stdin.isTTY) throw new Error(`${description} Add --yes to continue.`);
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const inputText = await terminal.question(`${description} Continue? [y/N] `).finally(() => terminal.close());
  if (!/^y(es)?$/i.test(inputText.trim())) throw new Error('Cancelled. Nothing was changed.');
}
