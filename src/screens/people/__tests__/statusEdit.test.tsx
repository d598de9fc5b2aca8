import { fireEvent, screen } from '@testing-library/react-native';
import { renderPhoneApp } from '../../../../tests/support/phoneApp';

jest.useFakeTimers();

test('leaving with a typed status asks before it is discarded', async () => {
  await renderPhoneApp('settings/status');
  fireEvent.changeText(await screen.findByLabelText('What’s your status?'), 'At the dentist');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
