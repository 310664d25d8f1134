import { ScrollView, StyleSheet } from 'react-native';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { readableColumn, spacing } from '../styles/theme';

/** A scrolling column of cards, for content of bounded length. */
const ScrollContent = ({ onRefresh, children }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    refreshControl={useRefreshControl(onRefresh)}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    ...readableColumn,
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.card,
  },
});

export default ScrollContent;
