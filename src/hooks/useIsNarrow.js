import { useWindowDimensions } from 'react-native';
import { sizes } from '../styles/theme';

/** True on a small phone, and on a regular one with large text. */
export const useIsNarrow = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.regularPhoneWidth;
};
