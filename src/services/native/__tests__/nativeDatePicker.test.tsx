import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { nativeDatePicker } from '../nativeDatePicker';

declare function setTimeZone(timeZone: string): void;

function renderPicker(value: string) {
  const onChange = jest.fn();
  render(<nativeDatePicker.View value={value} onChange={onChange} onDismiss={jest.fn()} />);
  return { onChange, picker: screen.UNSAFE_getByType(DateTimePicker) };
}

describe.each([
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Auckland', '+13:00'],
])('in %s (UTC%s)', (timeZone, offset) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each(['00:00', '23:59'])('reports 2027-03-01 when it is picked at %s', (time) => {
    const { onChange, picker } = renderPicker('2027-01-10');

    fireEvent(picker, 'valueChange', {}, new Date(`2027-03-01T${time}${offset}`));

    expect(onChange).toHaveBeenCalledWith('2027-03-01');
  });

  it('opens on the stored day', () => {
    const { picker } = renderPicker('2027-03-01');

    expect(picker.props.value).toEqual(new Date(`2027-03-01T00:00${offset}`));
  });
});
