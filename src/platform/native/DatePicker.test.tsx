import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import '../../i18n/i18n';
import {AndroidDatePicker, IosDatePicker} from './DatePicker';

const props = {
  value: '2026-03-01',
  maximumDate: '2026-03-10',
  isDark: false,
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};
const lateEvening = new Date(2026, 2, 5, 23, 30);

beforeEach(() => jest.clearAllMocks());

describe('AndroidDatePicker', () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const dismiss = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

  beforeEach(() => {
    render(<AndroidDatePicker {...props} />);
  });

  it('opens at the local date and allows all of the maximum date', () => {
    expect(open.mock.lastCall[0]).toMatchObject({
      value: new Date(2026, 2, 1),
      maximumDate: new Date(2026, 2, 10, 23, 59, 59, 999),
    });
  });

  it('selects the local date', () => {
    open.mock.lastCall[0].onValueChange({}, lateEvening);

    expect(props.onSelect).toHaveBeenCalledWith('2026-03-05');
  });

  it('reports a dismissal', () => {
    open.mock.lastCall[0].onDismiss();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('does not reopen when a callback changes', () => {
    screen.rerender(<AndroidDatePicker {...props} onSelect={jest.fn()} />);

    expect(open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    dismiss.mockClear();

    screen.unmount();

    expect(dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDatePicker', () => {
  beforeEach(() => {
    render(<IosDatePicker {...props} />);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, lateEvening);
  });

  it('selects the local date on Done', () => {
    fireEvent.press(screen.getByText('Done'));

    expect(props.onSelect.mock.calls).toEqual([['2026-03-05']]);
  });

  it('selects nothing on Cancel', () => {
    fireEvent.press(screen.getByText('Cancel'));

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onSelect).not.toHaveBeenCalled();
  });
});
