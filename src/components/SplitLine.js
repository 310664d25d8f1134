import { PixelRatio, StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';

const MIN_START_WIDTH = 104;

/** `children` at the start and `end` opposite. `end` moves below when the two do not fit side by side. */
const SplitLine = ({ end, isTopAligned, children }) => (
  <View style={[styles.line, isTopAligned && styles.topAligned]}>
    <View style={[styles.start, { flexBasis: MIN_START_WIDTH * PixelRatio.getFontScale() }]}>{children}</View>
    {Boolean(end) && <View style={styles.end}>{end}</View>}
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  topAligned: { alignItems: 'flex-start' },
  start: { flexGrow: 1, flexShrink: 1 },
  end: { alignItems: 'flex-end', maxWidth: '100%', marginStart: 'auto' },
});

export default SplitLine;
