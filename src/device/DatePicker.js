import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

// The native picker works in the phone's zone. Noon keeps the day clear of daylight-saving changes.
const toLocalNoon = (isoDate) => new Date(`${isoDate}T12:00:00`);

const toIsoDate = (date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

/** Mount it to pick a `YYYY-MM-DD` date. Android opens a dialog; iOS draws a calendar in place. */
const DatePicker = ({ value, minDate, maxDate, language, onPick, onDismiss }) => {
  // Android's dialog goes back to `value` whenever a handler's identity changes, so both are kept stable.
  const handlersRef = useRef(null);
  useEffect(() => {
    handlersRef.current = { onPick, onDismiss };
  });
  const handleValueChange = useCallback((_, date) => handlersRef.current.onPick(toIsoDate(date)), []);
  const handleDismiss = useCallback(() => handlersRef.current.onDismiss?.(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={language}
      value={toLocalNoon(value)}
      minimumDate={minDate ? toLocalNoon(minDate) : undefined}
      maximumDate={maxDate ? toLocalNoon(maxDate) : undefined}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
};

export default DatePicker;
