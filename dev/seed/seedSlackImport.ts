// ─── seedSlackImport ─────────────────────────────────────────────────────────
// An archived channel that was imported from Slack, with a placeholder, an app's message and the import's report.

import type { LocalBackend } from './localBackend';
import { createZip, importArchive } from './slackArchive';
import type { Team } from './team';

export async function seedSlackImport(backend: LocalBackend, { ana, workspaceId }: Team): Promise<void> {
  const threadTs = '1646128800.000100';
  const zip = await createZip({
    'users.json': [
      { id: 'U1', profile: { real_name: ana.displayName, email: ana.email } },
      { id: 'U2', profile: { real_name: 'Farah Haddad', email: 'farah@example.test' } },
    ],
    'channels.json': [{ id: 'C1', name: 'office-move', is_archived: true, topic: { value: 'Imported from Slack' } }],
    'office-move/2022-03-01.json': [
      {
        ts: threadTs,
        user: 'U2',
        text: 'We get the keys on *Friday* :tada:',
        files: [{ id: 'F1', name: 'Floor plan.pdf', mode: 'hidden_by_limit' }],
      },
      { ts: '1646128920.000200', thread_ts: threadTs, user: 'U1', text: 'Thanks <@U2>, I’ll book the van.' },
      {
        ts: '1646132400.000300',
        subtype: 'bot_message',
        username: 'Facilities',
        attachments: [{ color: 'good', title: 'Van booked', text: 'Friday, 08:00 to 12:00' }],
      },
    ],
  });
  await importArchive(backend, ana, workspaceId, zip);
}
