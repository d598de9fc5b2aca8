// ─── deployment ──────────────────────────────────────────────────────────────
// The options by which a command selects a deployment, and the connection to it.

import { Command, Option } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { Dependencies } from '@functions/common/dependencies';
import { createS3ObjectStore } from '@functions/media/s3ObjectStore';
import { readSettings, type Settings } from '@functions/settings';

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
}: DeploymentOptions): Promise<Pick<Dependencies, 'clock' | 'firestore' | 'objectStore'>> {
  // Imported on demand, so that the commands work in a checkout without dev/.
  const projectId = local ? await (await import('@dev/stack/stackEnvironment')).connectRunningStack() : project?.trim();
  if (!projectId) throw new Error('Select a deployment with --project <id> or --local');
  const getStoreSettings = local
    ? (await import('@dev/media/objectStoreSettings')).getObjectStoreSettings
    : (): Settings<'objectStore'> => readSettings('objectStore');
  return {
    clock: { getTime: Date.now },
    firestore: getFirestore(initializeApp({ projectId })),
    objectStore: createS3ObjectStore(getStoreSettings),
  };
}
