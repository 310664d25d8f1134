import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../styles/theme';

const ProgressBar = ({ label, fraction, color = 'primary' }) => {
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radius.pill },
});

export default ProgressBar;
