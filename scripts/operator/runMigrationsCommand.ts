// ─── runMigrationsCommand ────────────────────────────────────────────────────
// `run-migrations`: migrates a deployment's data to the format of this release.

import { FORMAT_VERSION } from '@domain/common/serverStatus';
import { runMigrations } from '@functions/migrations/runMigrations';
import { connectDeployment, createDeploymentCommand, type DeploymentOptions } from './deployment';

export const runMigrationsCommand = createDeploymentCommand('run-migrations')
  .summary('migrate the stored data to the format of this release')
  .description(
    'Migrates the stored data to the format of this release. Back up Firestore and deploy first. ' +
      'The deployed functions do the work, so it continues if this command is interrupted. Running it again is safe.',
  )
  .action(async (options: DeploymentOptions) => {
    await runMigrations(await connectDeployment(options), console.log);
    console.log(`The data has format ${FORMAT_VERSION}. No migration is pending.`);
  });
