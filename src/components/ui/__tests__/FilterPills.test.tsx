import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { FilterPills } from '../FilterPills';

const VALUES = [0, 1, 2, 3, 4];

test.each([
  ['visible', 1, []],
  ['beyond the edge', 4, [{ x: 232, animated: false }]],
])('scrolls only as far as a selected pill needs: %s', (_description, selectedValue, expectedScrolls) => {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  render(<FilterPills values={VALUES} selectedValue={selectedValue} getLabel={String} onSelect={jest.fn()} />);
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { x: 0, width: 300 } } });
  for (const [index, pill] of screen.getAllByRole('tab').entries())
    fireEvent(pill, 'layout', { nativeEvent: { layout: { x: index * 100, width: 100 } } });
  expect(scrollTo.mock.calls.flat()).toEqual(expectedScrolls);
});
