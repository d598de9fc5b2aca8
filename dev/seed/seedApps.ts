// ─── seedApps ────────────────────────────────────────────────────────────────
// Apps with their secrets, and the demo workspace's alerts.

import type { AppKey } from '@domain/apps/app';
import type { ConversationKey } from '@domain/conversations/conversation';
import { routeAppRequest } from '@functions/apps/serveAppRequest';
import type { TokenClaims } from '@functions/common/callable';
import type { LocalBackend } from './localBackend';
import type { Team } from './team';

interface SeededApp {
  key: AppKey;
  token: string;
  signingSecret: string;
  webhookUrl: string;
}

/** Creates an app with a token, and with a webhook in `channel`. */
export async function installApp(
  backend: LocalBackend,
  admin: TokenClaims,
  name: string,
  channel: ConversationKey,
): Promise<SeededApp> {
  const { workspaceId } = channel;
  const key = { workspaceId, ...(await backend.callFunction(admin, 'createApp', { workspaceId, name })) };
  await backend.callFunction(admin, 'addAppToChannel', { ...key, ...channel });
  const { secret: webhookUrl } = await backend.callFunction(admin, 'rotateWebhookUrl', { ...key, ...channel });
  return { key, webhookUrl, ...(await backend.callFunction(admin, 'rotateAppCredentials', key)) };
}

export async function seedApps(backend: LocalBackend, { ana, cy, workspaceId }: Team): Promise<void> {
  const alerts = await backend.createChannel(workspaceId, 'alerts', ana, [cy], { topic: 'Production monitoring' });
  const { webhookUrl } = await installApp(backend, ana, 'Alertmanager', alerts);
  const fields = [
    { title: 'Severity', value: 'critical', short: true },
    { title: 'Service', value: 'checkout', short: true },
  ];
  for (const attachment of [
    { color: 'danger', title: 'Checkout errors above 5%', fields },
    { color: 'good', title: 'Resolved: Checkout errors above 5%', text: 'Errors are at 0.1% again.' },
  ]) {
    const body = Buffer.from(JSON.stringify({ attachments: [attachment] }));
    await routeAppRequest(backend.dependencies, { method: 'POST', url: webhookUrl, headers: {}, body });
  }
}
