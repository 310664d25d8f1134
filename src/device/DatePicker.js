import DateTimePicker from '@react-native-community/datetimepicker';

// The native picker works in the phone's zone. Noon keeps the day clear of daylight-saving changes.
const toLocalNoon = (isoDate) => new Date(`${isoDate}T12:00:00`);

const toIsoDate = (date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

/** Mount it to pick a `YYYY-MM-DD` date. Android opens a dialog; iOS draws a calendar in place. */
const DatePicker = ({ value, minDate, maxDate, language, onPick, onDismiss }) => (
  <DateTimePicker
    mode="date"
    display={process.env.EXPO_OS === 'ios' ? 'inline' : 'default'}
    locale={language}
    value={toLocalNoon(value)}
    minimumDate={minDate && toLocalNoon(minDate)}
    maximumDate={maxDate && toLocalNoon(maxDate)}
    onValueChange={(_, date) => onPick(toIsoDate(date))}
    onDismiss={onDismiss}
  />
);

export default DatePicker;
