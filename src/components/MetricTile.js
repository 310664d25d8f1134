import { StyleSheet } from 'react-native';
import { spacing } from '../styles/theme';
import Card from './Card';
import FittedText from './FittedText';
import Text from './Text';

/** One figure. Tiles share the width of their row. */
const MetricTile = ({ label, value, valueColor, children }) => (
  <Card accessible style={styles.tile}>
    <Text color="secondary" style={styles.label}>
      {label}
    </Text>
    <FittedText variant="metric" color={valueColor}>
      {value}
    </FittedText>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'flex-start', gap: spacing.xs, padding: 14 },
  label: { flexGrow: 1, maxWidth: '100%' },
});

export default MetricTile;
