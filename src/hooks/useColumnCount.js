import { useWindowDimensions } from 'react-native';
import { spacing } from '../styles/theme';

/** How many cards of `minColumnWidth` fit across the screen. Larger text takes wider cards. */
export const useColumnCount = (minColumnWidth) => {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - 2 * spacing.gutter + spacing.gap;
  return Math.max(1, Math.floor(availableWidth / (minColumnWidth * Math.max(fontScale, 1) + spacing.gap)));
};
