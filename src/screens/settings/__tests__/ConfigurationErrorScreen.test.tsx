import { render, screen } from '@testing-library/react-native';
import { ConfigurationErrorScreen } from '../ConfigurationErrorScreen';

test('it names the variables although App has not been loaded', async () => {
  render(<ConfigurationErrorScreen invalidNames={['EXPO_PUBLIC_WEB_URL']} />);
  expect(await screen.findByText(/missing or invalid:\sEXPO_PUBLIC_WEB_URL/)).toBeOnTheScreen();
});
