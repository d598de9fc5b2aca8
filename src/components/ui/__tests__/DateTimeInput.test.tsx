import '@/i18n';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from '../DateTimeInput';

jest.mock('../Icon', () => ({ Icon: () => null }));

const PICKED_DATE = new Date(2030, 4, 6, 9, 30, 45);

test.each([
  ['date', new Date(2030, 4, 6), ['date']],
  ['time', new Date(2030, 4, 6, 9, 30), ['time']],
  ['datetime', new Date(2030, 4, 6, 9, 30), ['date', 'time']],
])('the system picker sets a %s, and the button clears it', (mode, expectedDate, expectedDialogModes) => {
  const onChange = jest.fn();
  DateTimePickerAndroid.open.mockReset().mockImplementation(({ onValueChange }) => onValueChange({}, PICKED_DATE));
  render(<DateTimeInput isClearable label="Due" mode={mode} value={Date.now()} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Due' }));
  if (Platform.OS === 'ios') fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, PICKED_DATE);
  else expect(DateTimePickerAndroid.open.mock.calls.map(([options]) => options.mode)).toEqual(expectedDialogModes);
  fireEvent.press(screen.getByRole('button', { name: 'Clear Due' }));
  expect(onChange.mock.calls).toEqual([[expectedDate.getTime()], [null]]);
});
