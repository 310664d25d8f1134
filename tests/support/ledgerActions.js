import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, press } from './app';

/** `fieldLabel` is `From` or `To`. */
export const pickDate = async (fieldLabel, date) => {
  await press(new RegExp(`^${fieldLabel}\\b`));
  act(() => screen.getByTestId('date-picker').props.onPick(date));
  await advanceTime();
};

/** Scrolls the list that holds the element with `text` to its end. */
export const scrollToEnd = async (text) => {
  fireEvent(screen.getAllByText(text)[0], 'endReached');
  await advanceTime();
};
