import { fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderPhoneApp } from '../../../../tests/support/phoneApp';

jest.useFakeTimers();

test('the Search tab finds a cached message offline', async () => {
  AppState.currentState = 'active';
  const { crashReporter } = await renderPhoneApp('search');
  fireEvent.changeText(await screen.findByLabelText('Search messages and files'), 'M1');
  expect(await screen.findByText('Offline results')).toBeOnTheScreen();
  expect(await screen.findByTestId('search-match')).toHaveTextContent('m1');
  expect(crashReporter.reportError).not.toHaveBeenCalled();
});
