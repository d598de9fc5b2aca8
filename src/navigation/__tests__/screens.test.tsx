import { fireEvent, screen } from '@testing-library/react-native';
import { isUnsentEntry } from '@/services/outbox/outboxEntry';
import { renderPhoneApp } from '../../../tests/support/phoneApp';
import { routeTable } from '../routeTable';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

const PATH_PARAMETERS = { workspaceId: 'w1', conversationId: 'c1' };

test.each(Object.entries(routeTable))('%s renders from its link', async (_name, { path, access }) => {
  const link = path.replace(/:(\w+)\??/g, (_match, name) => PATH_PARAMETERS[name] ?? 'm1');
  const { crashReporter } = await renderPhoneApp(link, access !== 'signedOut');
  const isRoot = ['', 'welcome'].includes(path);
  expect(
    await (isRoot ? screen.findAllByRole('heading') : screen.findAllByRole('button', { name: /^(Back|Close)$/ })),
  ).not.toHaveLength(0);
  expect(crashReporter.reportError).not.toHaveBeenCalled();
});

test('a message sent offline is queued and shown as pending', async () => {
  const { session } = await renderPhoneApp('w/w1/c/c1');
  await screen.findByText('m1');
  fireEvent.changeText(screen.getByLabelText('Message #launch'), 'On my way');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(session.outbox.store.getState().entries.filter(isUnsentEntry)).toMatchObject([
    { content: { text: 'On my way' } },
  ]);
});
