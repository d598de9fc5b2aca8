import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { readingOrderProps } from '../readingOrderProps.web';

jest.useFakeTimers();
globalThis.HTMLElement = class {};

const createList = (data) => (
  <FlashList {...readingOrderProps} data={data} keyExtractor={String} renderItem={({ item }) => <Text>{item}</Text>} />
);

test('a layout event that arrives after the data has shrunk is checked against the current index of its row', () => {
  render(createList(['first', 'second', 'last']));
  const cells = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.style?.[1]?.readingOrder === '2',
  );
  expect(cells).toHaveLength(1);
  const { onLayout } = cells[0].props;

  screen.rerender(createList(['last']));
  expect(() => act(() => onLayout({ nativeEvent: { layout: { width: 390, height: 40 } } }))).not.toThrow();
  expect(screen.getByText('last')).toBeOnTheScreen();
});
