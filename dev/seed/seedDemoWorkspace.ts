// ─── seedDemoWorkspace ───────────────────────────────────────────────────────
// Fills a team's workspace with realistic content of every kind.

import type { LocalBackend } from './localBackend';
import { seedApps } from './seedApps';
import { seedBilling } from './seedBilling';
import { seedCalls } from './seedCalls';
import { seedComposer } from './seedComposer';
import { seedConversations, type DemoWorkspace } from './seedConversations';
import { seedDecisions } from './seedDecisions';
import { seedDevices } from './seedDevices';
import { seedFormerMembers } from './seedFormerMembers';
import { seedMedia } from './seedMedia';
import { seedFormattedText } from './seedFormattedText';
import { seedMeetingNotes } from './seedMeetingNotes';
import { seedNotifications } from './seedNotifications';
import { seedProfilePhotos } from './seedProfilePhotos';
import { seedSearch } from './seedSearch';
import { seedSlackImport } from './seedSlackImport';
import { seedTasks } from './seedTasks';
import { seedThreads } from './seedThreads';
import { seedPeople } from './seedPeople';
import { seedReports } from './seedReports';
import { seedSavedMessages } from './seedSavedMessages';
import type { Team } from './team';

export async function seedDemoWorkspace(backend: LocalBackend, team: Team): Promise<DemoWorkspace> {
  const demo = await seedConversations(backend, team);
  await seedDevices(backend, team);
  await seedMedia(backend, demo);
  await seedBilling(backend, team);
  await seedFormattedText(backend, team);
  await seedNotifications(backend, demo);
  await seedSearch(backend, demo);
  await seedTasks(backend, demo);
  await seedDecisions(backend, demo);
  await seedThreads(backend, demo);
  await seedComposer(backend, demo);
  await seedSavedMessages(backend, demo);
  await seedMeetingNotes(backend, demo);
  await seedReports(backend, demo);
  await seedCalls(backend, demo);
  await seedPeople(backend, demo);
  await seedApps(backend, team);
  await seedFormerMembers(backend, team);
  await seedSlackImport(backend, team);
  await seedProfilePhotos(backend, team);
  return demo;
}
