// ─── mailpit ────────────────────────────────────────────────────────────────
// Starts Mailpit, the SMTP server that the production mail sender is tested against.

import { getServiceUrl } from '../stackAddresses';
import { assertCommandsExist, waitUntil, type ProcessSupervisor } from './processSupervisor';
import { getStackAddress } from './stackEnvironment';

export async function startMailpit(supervisor: ProcessSupervisor): Promise<void> {
  assertCommandsExist({ mailpit: 'Mailpit' });
  const address = getStackAddress();
  const { host, ports } = address;
  const exit = supervisor.startProcess('mailpit', [
    `--smtp=${host}:${ports.mailpitSmtp}`,
    `--listen=${host}:${ports.mailpitApi}`,
    '--disable-version-check',
    '--smtp-disable-rdns',
    '--quiet',
  ]);
  const isReady = (): Promise<boolean> =>
    fetch(`${getServiceUrl(address, 'mailpitApi')}/readyz`).then(
      ({ ok }) => ok,
      () => false,
    );
  const exitCode = await Promise.race([exit, waitUntil('Mailpit', isReady)]);
  if (typeof exitCode === 'number') throw new Error(`Mailpit ended with exit code ${exitCode}`);
}
