import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { nativeDatePicker } from '../nativeDatePicker';

declare function setTimeZone(timeZone: string): void;

function openPicker(value: string) {
  const onChange = jest.fn();
  if (nativeDatePicker.presentation === 'dialog') {
    nativeDatePicker.openDialog({ value, onChange });
    return { onChange, nativeProps: jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0] };
  }
  render(<nativeDatePicker.View value={value} onChange={onChange} />);
  return { onChange, nativeProps: screen.UNSAFE_getByType(DateTimePicker).props };
}

describe.each([
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Auckland', '+13:00'],
])('in %s (UTC%s)', (timeZone, offset) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each(['00:00', '23:59'])('reports 2027-03-01 when it is picked at %s', (time) => {
    const { onChange, nativeProps } = openPicker('2027-01-10');

    nativeProps?.onValueChange({}, new Date(`2027-03-01T${time}${offset}`));

    expect(onChange).toHaveBeenCalledWith('2027-03-01');
  });

  it('opens on the stored day', () => {
    const { nativeProps } = openPicker('2027-03-01');

    expect(nativeProps?.value).toEqual(new Date(`2027-03-01T00:00${offset}`));
  });
});
