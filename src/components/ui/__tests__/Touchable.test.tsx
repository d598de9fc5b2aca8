import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from '../Touchable';

let timestamp = 0;

test.each([
  ['another control at the same position', 'button', 'checkbox', 150, 5, 1],
  ['the same button', 'button', 'button', 150, 5, 1],
  ['the same toggle', 'checkbox', 'checkbox', 150, 5, 2],
  ['the adjacent control', 'button', 'checkbox', 150, 44, 2],
  ['the same position after the interval', 'button', 'button', 600, 0, 2],
])('a second tap on %s', (_description, firstRole, secondRole, delayMs, distance, expectedCount) => {
  const onPress = jest.fn();
  render(
    <>
      <Touchable onPress={onPress} />
      <Touchable role="checkbox" aria-checked onPress={onPress} />
    </>,
  );
  timestamp += 10_000;
  fireEvent.press(screen.getByRole(firstRole), { nativeEvent: { pageX: 0, pageY: 0, timestamp } });
  fireEvent.press(screen.getByRole(secondRole), {
    nativeEvent: { pageX: 0, pageY: distance, timestamp: timestamp + delayMs },
  });
  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
