import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { renderPhoneApp } from '../../../../tests/support/phoneApp';

jest.useFakeTimers();

test('an invite is shared through the system', async () => {
  const shareContent = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const { session } = await renderPhoneApp('admin/invites');
  await screen.findByText('Try again');
  session.queryClient.setQueryData(['w1', 'invites'], [{ code: 'W2KKKRQ028', expiresAt: Date.now() + 1000 }]);
  fireEvent.press(await screen.findByText('Share link'));
  await waitFor(() =>
    expect(shareContent).toHaveBeenCalledWith({
      message: 'Join Northwind on Halyard: http://127.0.0.1:8200/join/W2KKK-RQ028',
    }),
  );
});

test.each([
  ['settings/profile', 'Ana Lee'],
  ['admin/name', 'Northwind'],
])('%s asks before it discards typed text', async (path, initialValue) => {
  await renderPhoneApp(path);
  fireEvent.changeText(await screen.findByDisplayValue(initialValue), 'Changed');
  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByText('Cancel'));
  expect(screen.getByDisplayValue('Changed')).toBeOnTheScreen();
});

test.each([
  ['settings/security/two-step/off', 'Two-step verification is off'],
  ['settings/security/recovery-codes', 'Two-step verification is off'],
  ['w/w1/people/u1/report', 'You can’t report yourself'],
])('%s explains why its form does not apply', async (path, expectedText) => {
  await renderPhoneApp(path);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['settings', true],
  ['', false],
])("the path '%s' opens the operator's privacy policy, terms and support", async (path, isSignedIn) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue();
  await renderPhoneApp(path, isSignedIn);
  for (const label of ['Privacy policy', 'Terms of service', 'Support'])
    fireEvent.press(await screen.findByText(label));
  expect(openUrl.mock.calls.flat()).toEqual([
    'https://example.com/privacy',
    'https://example.com/terms',
    'mailto:support@example.com',
  ]);
});

test("a channel's details show its form on request", async () => {
  await renderPhoneApp('w/w1/c/c1/details');
  const editRow = await screen.findByText('Edit name and topic');
  expect(screen.queryByDisplayValue('launch')).toBeNull();
  fireEvent.press(editRow);
  expect(screen.getByDisplayValue('launch')).toBeOnTheScreen();
});
