import { HOUR_MS } from '@domain/common/durations';
import { resolvePreferences, WEEKDAYS } from '@domain/notifications/preferences';
import { LocalBackend } from '@dev/seed/localBackend';
import { createTeam } from '@dev/seed/team';
import { createGorushSender } from '@functions/notifications/gorushSender';
import { PUSH_TOKENS_PATH } from '@functions/notifications/pushTokens';
import { readSettings } from '@functions/settings';
import { advanceClock, backend, clock, readDocument } from '../support/functions';
import { listNotifications, postMessage, setPreferences } from '../support/notifications';
import { registerTestDevice } from '../support/push';
import { addSsoToSession, createCompany, setUpSso, signInWithSso } from '../support/sso';

jest.mock('firebase-functions/logger');

test('a type or a mute suppresses everything, and a pause or quiet hours only the push', async () => {
  const { ana, bo, general } = await createTeam(backend);
  const device = await registerTestDevice(backend, bo);
  const preferencesByName = {
    disabled: { enabledTypes: { mention: false } },
    muted: { conversationLevels: { general: 'muted' } },
    quiet: { quietHours: { ...resolvePreferences().quietHours, isEnabled: true, allDayWeekdays: WEEKDAYS } },
    paused: { pausedUntil: clock.getTime() + HOUR_MS },
  };
  for (const [name, preferences] of Object.entries(preferencesByName)) {
    await setPreferences(general, bo, preferences);
    await postMessage(general, ana, `@Bo Kim ${name}`, { mentions: [bo.userId] });
  }
  advanceClock(HOUR_MS);
  await postMessage(general, ana, '@Bo Kim resumed', { mentions: [bo.userId] });
  expect(await listNotifications(general, bo)).toEqual(
    ['paused', 'quiet', 'resumed'].map((name) => `mention: @Bo Kim ${name}`),
  );
  expect(await device.drainBodies()).toEqual(['@Bo Kim resumed']);
});

test('a token receives pushes only while its session opens the workspace', async () => {
  const { ana, bo, cy, general } = await createTeam(backend);
  const company = await setUpSso(await createCompany());
  const assertion = { email: `kim@${company.domain}` };
  await addSsoToSession(bo, company, assertion);
  const sessions = {
    active: bo,
    otherWorkspace: await signInWithSso(company, assertion),
    revoked: await backend.createSession(bo.userId),
    reassigned: await backend.createSession(bo.userId),
  };
  const devices = await Promise.all(Object.values(sessions).map((session) => registerTestDevice(backend, session)));
  const uninstalledSession = await backend.createSession(bo.userId);
  await registerTestDevice(backend, uninstalledSession, { token: 'unregistered-1' });
  await backend.callFunction(bo, 'revokeAccountSessions', { sessionIds: [sessions.revoked.sessionId] });
  await registerTestDevice(backend, cy, { token: devices[3].token });

  await postMessage(general, ana, '@Bo Kim hello', { mentions: [bo.userId] });
  expect(await Promise.all(devices.map((device) => device.drainBodies()))).toEqual([['@Bo Kim hello'], [], [], []]);
  for (const { sessionId } of [sessions.revoked, sessions.reassigned, uninstalledSession])
    expect(await readDocument(PUSH_TOKENS_PATH, sessionId)).toBeUndefined();
});

test('registration reports a missing gateway', async () => {
  const pushSender = createGorushSender(() => readSettings('pushGateway', {}));
  const account = await backend.createAccount('Ana Lee');
  expect(
    await new LocalBackend({ pushSender }).callFunction(account, 'registerPushToken', { platform: 'ios', token: 'a1' }),
  ).toEqual({ isGatewayConfigured: false });
});
