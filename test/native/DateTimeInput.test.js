import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DateTimeInput} from '../../src/native/DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));

const start = new Date(2027, 9, 22, 19, 30);
const nextDay = new Date(2027, 9, 23, 19, 30);
const nextNoon = new Date(2027, 9, 23, 12, 0);
const onChange = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  render(<DateTimeInput label="Starts" value={start} onChange={onChange} />);
});

if (Platform.OS === 'ios') {
  it('picks the date and the time in one control', () => {
    const picker = screen.getByLabelText('Starts');
    expect(picker.props).toMatchObject({mode: 'datetime', value: start});
    fireEvent(picker, 'valueChange', {}, nextNoon);
    expect(onChange.mock.calls).toEqual([[nextNoon]]);
  });
} else {
  it('asks for the date, then the time, and changes only after both', () => {
    const openDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
    fireEvent.press(
      screen.getByRole('button', {name: 'Starts, Fri, Oct 22 at 7:30 PM'}),
    );
    expect(openDialog()).toMatchObject({mode: 'date', value: start});

    openDialog().onValueChange({}, nextDay);
    expect(openDialog()).toMatchObject({mode: 'time', value: nextDay});
    expect(onChange).not.toHaveBeenCalled();

    openDialog().onValueChange({}, nextNoon);
    expect(onChange.mock.calls).toEqual([[nextNoon]]);
  });
}
