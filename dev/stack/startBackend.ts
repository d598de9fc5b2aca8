// ─── startBackend ────────────────────────────────────────────────────────────
// Starts the servers that the app connects to: the emulators and the stand-in servers. Persisted data is migrated.

import { runMigrations } from '@functions/migrations/runMigrations';
import { handleLinkSiteRequest } from '../links/linkSite';
import { startMailInbox } from '../mail/mailInbox';
import { startObjectServer } from '../media/startObjectServer';
import { createFakeModelServer } from '../notes/fakeModelServer';
import { createFakePushGateway } from '../push/fakePushGateway';
import { LocalBackend } from '../seed/localBackend';
import { createIdentityProvider } from '../sso/identityProvider';
import { startEmulators, type EmulatorOptions } from './emulators';
import { startHttpServer } from './httpServers';
import type { ProcessSupervisor } from './processSupervisor';

export async function startBackend(supervisor: ProcessSupervisor, options: EmulatorOptions): Promise<void> {
  await startHttpServer(supervisor, 'linkSite', handleLinkSiteRequest);
  await startHttpServer(supervisor, 'modelServer', createFakeModelServer());
  await startMailInbox(supervisor);
  await startObjectServer(supervisor, options.dataDirectory);
  await startHttpServer(supervisor, 'pushGateway', createFakePushGateway());
  if (options.hasFunctions) await startHttpServer(supervisor, 'identityProvider', await createIdentityProvider());
  await startEmulators(supervisor, options);
  if (options.hasFunctions) await runMigrations(new LocalBackend().dependencies, console.log);
}
