import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import DatePicker from '../../src/device/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const getPickerProps = () => DateTimePicker.mock.lastCall[0];

test('the picker opens on the given day in the zone of the phone', () => {
  render(<DatePicker value="2026-03-31" minDate={null} maxDate="2026-04-02" />);

  expect(getPickerProps()).toMatchObject({
    value: new Date(2026, 2, 31, 12),
    minimumDate: undefined,
    maximumDate: new Date(2026, 3, 2, 12),
  });
});

test.each([0, 23])('a date picked at hour %d keeps its day', (hour) => {
  const handlePick = jest.fn();
  render(<DatePicker value="2026-03-01" onPick={handlePick} />);

  getPickerProps().onValueChange({}, new Date(2026, 2, 31, hour));

  expect(handlePick).toHaveBeenCalledWith('2026-03-31');
});

test('new handlers take effect without reopening the dialog', () => {
  const handleDismiss = jest.fn();
  render(<DatePicker value="2026-03-01" onPick={jest.fn()} onDismiss={jest.fn()} />);
  const { onValueChange, onDismiss } = getPickerProps();

  screen.rerender(<DatePicker value="2026-03-01" onPick={jest.fn()} onDismiss={handleDismiss} />);
  onDismiss();

  expect(getPickerProps()).toMatchObject({ onValueChange, onDismiss });
  expect(handleDismiss).toHaveBeenCalled();
});
