// ─── recoveryCommands ────────────────────────────────────────────────────────
// `reset-two-step` and `disable-sso`: restore sign-in for people who are locked out.

import { USERS_PATH, type User } from '@domain/auth/user';
import { idSchema } from '@domain/common/validation';
import { rebuildSessionGrants } from '@functions/auth/sessions';
import { getCollection } from '@functions/common/collections';
import type { Dependencies } from '@functions/common/dependencies';
import { deleteTwoStepSecrets } from '@functions/security/twoStepSettings';
import { deactivateSso } from '@functions/sso/ssoSetup';
import {
  confirmChange,
  connectDeployment,
  createDeploymentCommand,
  loadWorkspace,
  type ConfirmationOptions,
} from './deployment';

async function findTwoStepUser({ firestore }: Dependencies, account: string): Promise<User> {
  const users = getCollection(firestore, USERS_PATH);
  const snapshots = idSchema.safeParse(account).success
    ? [await users.doc(account).get()]
    : (await users.where('email', '==', account.toLowerCase()).get()).docs;
  const matches = snapshots.flatMap((snapshot) => snapshot.data() ?? []).filter(({ totpEnabled }) => totpEnabled);
  const [user] = matches;
  if (!user) throw new Error(`No account with two-step verification has the email or id "${account}"`);
  if (matches.length > 1)
    throw new Error(`Several accounts have that email. Pass one id: ${matches.map(({ id }) => id).join(', ')}`);
  return user;
}

export const resetTwoStepCommand = createDeploymentCommand('reset-two-step')
  .summary("turn off an account's two-step verification")
  .description(
    'Turns off two-step verification for someone who lost their authenticator and recovery codes, and signs out their devices. Confirm their identity first.',
  )
  .argument('<account>', "the account's email or id")
  .option('--yes', 'do not ask for confirmation')
  .action(async (account: string, options: ConfirmationOptions) => {
    const dependencies = await connectDeployment(options);
    const { id, email } = await findTwoStepUser(dependencies, account.trim());
    await confirmChange(
      `This turns off two-step verification for ${email} (${id}) and signs out all of their devices.`,
      options,
    );
    // Sessions end first, so that a repeat after an interruption still finds the account.
    await rebuildSessionGrants(dependencies, id, () => ({}));
    await deleteTwoStepSecrets(dependencies, id);
    console.log(`${email} can sign in without a code.`);
  });

export const disableSsoCommand = createDeploymentCommand('disable-sso')
  .summary("turn off a workspace's company SSO")
  .description(
    'Turns off company SSO for a workspace whose provider lets no admin in. The connection stays as a draft.',
  )
  .requiredOption('--workspace <id>', "the workspace's id")
  .option('--yes', 'do not ask for confirmation')
  .action(async (options: ConfirmationOptions & { workspace: string }) => {
    const dependencies = await connectDeployment(options);
    const { id, name, ssoConfig } = await loadWorkspace(dependencies, options.workspace);
    if (!ssoConfig) return console.log(`SSO is already off in "${name}".`);
    await confirmChange(
      `This lets the members of "${name}" sign in with a password, without ${ssoConfig.domain}'s provider.`,
      options,
    );
    console.log("Updating the members' sessions…");
    await deactivateSso(dependencies, id, null);
    console.log('SSO is off. A member without a password sets one through the password reset on the sign-in screen.');
  });
