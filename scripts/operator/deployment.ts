// ─── deployment ──────────────────────────────────────────────────────────────
// The options by which a command selects a deployment, and the connection to it.

import { Command, Option } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { Dependencies } from '@functions/common/dependencies';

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

export async function connectDeployment({
  project,
  local,
}: DeploymentOptions): Promise<Pick<Dependencies, 'clock' | 'firestore'>> {
  // Imported on demand, so that the commands work in a checkout without dev/.
  const projectId = local ? await (await import('@dev/stack/stackEnvironment')).connectRunningStack() : project?.trim();
  if (!projectId) throw new Error('Select a deployment with --project <id> or --local');
  return { clock: { getTime: Date.now }, firestore: getFirestore(initializeApp({ projectId })) };
}
