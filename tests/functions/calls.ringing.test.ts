import { getCallsPath } from '@domain/calls/call';
import { RING_TIMEOUT_MS } from '@domain/calls/callTiming';
import { getNotificationsPath } from '@domain/notifications/notification';
import { joinSimulatedParticipant } from '@dev/calls/simulatedParticipants';
import { createTeam } from '@dev/seed/team';
import { enforceCallTimeouts } from '@functions/calls/callTimeouts';
import { handleCallChange } from '@functions/calls/callTrigger';
import { insertBlock } from '../support/blocks';
import { advanceClock, backend, getOutcome, listDocuments, readDocument } from '../support/functions';
import { registerTestDevice } from '../support/push';

const readCall = (key) => readDocument(getCallsPath(key), key.callId);
const ringMember = (caller, key, { userId }) => backend.callFunction(caller, 'ringCallMember', { ...key, userId });

async function runWithTrigger(key, changeCall) {
  const before = await readCall(key);
  await changeCall();
  await handleCallChange(backend.dependencies, before, await readCall(key));
}

test('a member who is rung into a call has their own 30 seconds, and misses the person who rang', async () => {
  const { ana, bo, cy, general, workspaceId } = await createTeam(backend);
  const device = await registerTestDevice(backend, cy);
  const listNotifications = () => listDocuments(getNotificationsPath(workspaceId, cy.userId));
  const key = await joinSimulatedParticipant(backend, ana, general);
  const advanceCall = (durationMs) => {
    advanceClock(durationMs);
    return runWithTrigger(key, () => enforceCallTimeouts(backend.dependencies, key));
  };
  await joinSimulatedParticipant(backend, bo, general);
  await advanceCall(2 * RING_TIMEOUT_MS);
  await runWithTrigger(key, () => ringMember(bo, key, cy));
  await runWithTrigger(key, () => ringMember(ana, key, cy));
  await advanceCall(RING_TIMEOUT_MS / 10);
  expect(await device.drainBodies()).toEqual(['📞 Incoming voice call']);
  await advanceCall(RING_TIMEOUT_MS);
  expect(await device.drainBodies()).toEqual(['📞 Missed voice call']);
  expect(await listNotifications()).toMatchObject([{ type: 'missed_call', actorId: bo.userId }]);

  await runWithTrigger(key, () => ringMember(ana, key, cy));
  await runWithTrigger(key, () => backend.callFunction(cy, 'declineCall', key));
  expect(await device.drainBodies()).toEqual(['📞 Incoming voice call']);
  expect(await listNotifications()).toEqual([]);
  expect(await readCall(key)).toMatchObject({ status: 'active', ringingUserIds: [] });
});

test('only a participant rings, and only a member who could answer', async () => {
  const { ana, bo, cy, dee } = await createTeam(backend);
  const [eli, fay] = await Promise.all(['Eli', 'Fay'].map((name) => backend.createAccount(name)));
  const workspaceId = await backend.createWorkspace('Contoso', ana, [bo, cy, dee, eli, fay]);
  const channel = await backend.createChannel(workspaceId, 'design', ana, [bo, cy, dee, eli]);
  await insertBlock(backend, workspaceId, bo, ana);
  await insertBlock(backend, workspaceId, ana, cy);
  const key = await joinSimulatedParticipant(backend, ana, channel);
  expect(await getOutcome(ringMember(dee, key, eli))).toBe('call-participant-required');
  expect(await getOutcome(ringMember(ana, key, fay))).toBe('call-recipient-unavailable');
  expect(await getOutcome(ringMember(ana, key, bo))).toBe('recipient-blocked');
  expect(await getOutcome(ringMember(ana, key, cy))).toBe('call-recipient-blocked');
  for (const account of [bo, cy, dee]) await joinSimulatedParticipant(backend, account, key);
  expect(await getOutcome(ringMember(ana, key, eli))).toBe('call-upgrade-required');
  expect((await readCall(key)).ringingUserIds).toEqual([]);
});
