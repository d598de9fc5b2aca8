// ─── runDevelopment ──────────────────────────────────────────────────────────
// `npm run dev [-- --host ADDRESS] [--reset]`: emulators, stand-ins, seed data and Expo.

import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { seedCompany } from '../seed/company/seedCompany';
import { seedGuest } from '../seed/company/seedGuest';
import { LocalBackend } from '../seed/localBackend';
import { seedDemoWorkspace } from '../seed/seedDemoWorkspace';
import { seedSsoWorkspace } from '../seed/seedSsoWorkspace';
import { createTeam } from '../seed/team';
import { getServiceUrl } from '../stackAddresses';
import { COMPANY_LOGINS, GUEST_LOGIN, SSO_TEST_LOGIN, TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { assertStackCanStart, runWithoutTriggers } from './emulators';
import { runLauncher, waitUntil } from './processSupervisor';
import { applyStackEnvironment, DEVELOPMENT_PORT_BASE, getStackAddress, getStackPath } from './stackEnvironment';
import { startBackend } from './startBackend';
import { startScheduler } from './startScheduler';

async function seedIfEmpty(backend: LocalBackend): Promise<void> {
  const { users } = await backend.dependencies.auth.listUsers(1);
  if (users.length > 0) return;
  const company = await runWithoutTriggers(() => seedCompany(backend, { hasTestLogins: true, hasHistory: true }));
  await seedGuest(backend, company);
  await seedDemoWorkspace(backend, await createTeam(backend, { hasTestLogins: true }));
  await seedSsoWorkspace(backend);
}

function formatLogins(logins: Record<string, { displayName: string; email: string }>): string {
  return Object.values(logins)
    .map(({ displayName, email }) => `  ${email.padEnd(24)}${displayName}`)
    .join('\n');
}

function printInstructions(webUrl: string): void {
  console.log(`
Halyard is running at ${webUrl}

Test logins (password: ${TEST_PASSWORD}). Ana is the admin. Use a private window for a second person.
${formatLogins(TEST_LOGINS)}

A company of 30, with months of messages. Maya is the admin, and Gus a guest.
${formatLogins({ ...COMPANY_LOGINS, guest: GUEST_LOGIN })}

Company SSO: enter ${SSO_TEST_LOGIN.domain}, then sign in as ${SSO_TEST_LOGIN.username}@${SSO_TEST_LOGIN.domain} with the same password.

Mail that Halyard sent: ${getServiceUrl(getStackAddress(), 'mailInbox')}
Function logs, and the links that verify an address or reset a password: ${getStackPath('emulators.log')}
Press Ctrl-C to stop. The data is kept for the next run.
`);
}

runLauncher(async (supervisor) => {
  const { host, reset } = parseArgs({ options: { host: { type: 'string' }, reset: { type: 'boolean' } } }).values;
  const address = applyStackEnvironment(DEVELOPMENT_PORT_BASE, host);
  const webUrl = getServiceUrl(address, 'web');
  await assertStackCanStart();
  const dataDirectory = getStackPath('data');
  if (reset) rmSync(dataDirectory, { recursive: true, force: true });

  console.log('Starting the emulators and Expo…');
  const expoExit = supervisor.startProcess(
    'expo',
    ['start', '--port', String(address.ports.web), '--dev-client', host ? '--lan' : '--localhost', 'dev'],
    {
      // `localhost` must resolve to the IPv4 address that the emulators listen on.
      env: {
        ...process.env,
        EXPO_NO_METRO_LAZY: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: address.host,
        NODE_OPTIONS: '--dns-result-order=ipv4first',
      },
    },
  );
  await startBackend(supervisor, { hasFunctions: true, dataDirectory });
  const backend = new LocalBackend();
  await seedIfEmpty(backend);
  startScheduler(supervisor, backend.dependencies);
  await waitUntil('Expo', () =>
    fetch(webUrl).then(
      ({ ok }) => ok,
      () => false,
    ),
  );
  printInstructions(webUrl);
  return expoExit;
});
