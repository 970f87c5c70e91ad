import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { RuntimeContext } from '../../hooks/use-runtime';
import { DateTimeInput } from './date-time-input';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  DateTimePickerAndroid: { open: jest.fn() },
  default: require('react-native').View,
}));

const VALUE = new Date('2027-03-10T08:05:00Z');
const CHOSEN_DATE = new Date('2027-03-09T19:40:00Z');

async function renderInput(platform, props) {
  const onChange = jest.fn();

  jest.replaceProperty(Platform, 'OS', platform);
  await render(
    <RuntimeContext value={{ services: {} }}>
      <DateTimeInput label="When" mode="datetime" value={VALUE} onChange={onChange} {...props} />
    </RuntimeContext>,
  );
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['date', 'When, 10 Mar 2027'],
  ['time', 'When, 8:05am'],
])('Android opens its %s dialog at the current value', async (mode, name) => {
  await renderInput('android');

  await fireEvent.press(screen.getByRole('button', { name }));

  expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({ mode, value: VALUE });
});

test("Android reports the dialog's date", async () => {
  const onChange = await renderInput('android');
  await fireEvent.press(screen.getByRole('button', { name: 'When, 8:05am' }));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, CHOSEN_DATE);

  expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
});

test("iOS reports the picker's date", async () => {
  const onChange = await renderInput('ios');

  await fireEvent(screen.getByLabelText('When'), 'valueChange', {}, CHOSEN_DATE);

  expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
});

test('iOS starts an empty value at minimumDate', async () => {
  const onChange = await renderInput('ios', { minimumDate: VALUE, value: null });

  await fireEvent.press(screen.getByRole('button', { name: 'Date' }));

  expect(onChange).toHaveBeenCalledWith(VALUE);
});
