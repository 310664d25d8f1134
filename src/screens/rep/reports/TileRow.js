import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/theme';

const TileRow = ({ children }) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
});

export default TileRow;
