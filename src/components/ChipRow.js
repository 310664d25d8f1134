import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../styles/theme';

/** Chips that scroll sideways, out to the edges of the screen. */
const ChipRow = ({ children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});

export default ChipRow;
