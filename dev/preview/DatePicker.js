const STYLE = {
  margin: '8px 20px',
  padding: 12,
  border: '1px solid #D1D5DB',
  borderRadius: 12,
  fontSize: 16,
};

const DatePicker = ({ value, minDate, maxDate, onPick }) => (
  <input
    type="date"
    aria-label="Date"
    style={STYLE}
    defaultValue={value}
    min={minDate}
    max={maxDate}
    onChange={({ target }) => target.value && target.validity.valid && onPick(target.value)}
  />
);

export default DatePicker;
