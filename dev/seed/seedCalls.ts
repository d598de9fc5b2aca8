// ─── seedCalls ───────────────────────────────────────────────────────────────
// A finished call and one in progress in #design, and a call from Dee that Ana missed.

import { MINUTE_MS } from '@domain/common/durations';
import { advanceCallTime, joinSimulatedParticipant, removeSimulatedParticipants } from '../calls/simulatedParticipants';
import type { LocalBackend } from './localBackend';
import type { DemoWorkspace } from './seedConversations';

export async function seedCalls(
  backend: LocalBackend,
  { ana, bo, cy, dee, design, anaAndDee }: DemoWorkspace,
): Promise<void> {
  await removeSimulatedParticipants(backend, await joinSimulatedParticipant(backend, dee, anaAndDee));

  for (const account of [bo, cy, dee]) await backend.callFunction(account, 'joinChannel', design);
  await joinSimulatedParticipant(backend, cy, design, 'video');
  const finishedKey = await joinSimulatedParticipant(backend, ana, design);
  await advanceCallTime(backend, finishedKey, 18.4 * MINUTE_MS);
  await removeSimulatedParticipants(backend, finishedKey);

  for (const account of [bo, cy, dee]) await joinSimulatedParticipant(backend, account, design);
}
