// ─── acceptEncryptionKeyCommand ──────────────────────────────────────────────
// `accept-encryption-key`: lets a deployment continue with a new ENCRYPTION_KEY after the previous one is lost.

import { z } from 'zod';
import { FINGERPRINT_LENGTH, storeKeyFingerprint } from '@functions/security/encryptionKeyCheck';
import { confirmChange, connectDeployment, createDeploymentCommand, type ConfirmationOptions } from './deployment';

const KEY_CHANGE_WARNING =
  'Authenticator apps and SSO connections that were set up under the previous key stop working.';

export const acceptEncryptionKeyCommand = createDeploymentCommand('accept-encryption-key')
  .summary('continue with a new ENCRYPTION_KEY after the previous one is lost')
  .description(`Makes the functions accept a new ENCRYPTION_KEY. ${KEY_CHANGE_WARNING}`)
  .argument('<fingerprint>', "the new key's fingerprint, from the error in the functions' log")
  .option('--yes', 'confirm that the previous key is lost')
  .action(async (input: string, options: ConfirmationOptions) => {
    const fingerprint = z.hex().length(FINGERPRINT_LENGTH).safeParse(input.trim().toLowerCase()).data;
    if (!fingerprint) throw new Error(`fingerprint must have ${FINGERPRINT_LENGTH} hexadecimal digits`);
    await confirmChange(KEY_CHANGE_WARNING, options);
    await storeKeyFingerprint(await connectDeployment(options), fingerprint);
    console.log(`The functions accept the key with fingerprint ${fingerprint}.`);
  });
