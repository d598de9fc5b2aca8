// ─── index ───────────────────────────────────────────────────────────────────
// `npm run operator -- COMMAND`: the commands with which an operator maintains a deployment.

import { Command } from 'commander';
import { acceptEncryptionKeyCommand } from './acceptEncryptionKeyCommand';
import { checkDeploymentCommand } from './checkDeploymentCommand';
import { grantPlanCommand } from './grantPlanCommand';
import { disableSsoCommand, resetTwoStepCommand } from './recoveryCommands';
import { runMigrationsCommand } from './runMigrationsCommand';
import { importSlackCommand, previewSlackImportCommand } from './slackImportCommands';

const program = new Command('operator').description(
  'Maintains a Halyard deployment. Run it as: npm run operator -- COMMAND',
);

program.addCommand(acceptEncryptionKeyCommand);
program.addCommand(checkDeploymentCommand);
program.addCommand(disableSsoCommand);
program.addCommand(grantPlanCommand);
program.addCommand(importSlackCommand);
program.addCommand(previewSlackImportCommand);
program.addCommand(resetTwoStepCommand);
program.addCommand(runMigrationsCommand);

program
  .parseAsync()
  .catch((error: unknown) => program.error(`error: ${error instanceof Error ? error.message : String(error)}`));
