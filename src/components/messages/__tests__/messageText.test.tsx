import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { isUnsentEntry } from '@/services/outbox/outboxEntry';
import { renderPhoneApp } from '../../../../tests/support/phoneApp';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: () => 'm2' }));

test('offline, a picked mention, formatting and a meeting card work in a pending message', async () => {
  const { session } = await renderPhoneApp('w/w1/c/c1');
  const input = await screen.findByLabelText('Message #launch');
  fireEvent.changeText(input, '@an');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 3, end: 3 } } });
  fireEvent.press(screen.getByRole('menuitem', { name: /Ana Lee/ }));
  expect(input.props).toMatchObject({ value: '@Ana Lee ', selection: { start: 9, end: 9 } });

  fireEvent.changeText(input, '@Ana Lee **now** meet.jit.si/standup');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(await screen.findByText('now')).toHaveStyle({ fontWeight: '700' });
  expect(screen.getByRole('link', { name: '@Ana Lee' })).toBeOnTheScreen();
  expect(session.outbox.store.getState().entries.filter(isUnsentEntry)).toMatchObject([
    { content: { mentions: ['u1'] } },
  ]);

  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  fireEvent.press(await screen.findByRole('button', { name: 'Join the Jitsi meeting' }));
  expect(openUrl).toHaveBeenCalledWith('https://meet.jit.si/standup');
});

test('Return breaks the line, also while no on-screen keyboard is open', async () => {
  await renderPhoneApp('w/w1/c/c1');
  const input = await screen.findByLabelText('Message #launch');
  expect(input.props).toMatchObject({ multiline: true, submitBehavior: 'newline' });
  expect(input.props.onSubmitEditing).toBeUndefined();
});
