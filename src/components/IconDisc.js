import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../styles/theme';
import Icon from './Icon';

const IconDisc = ({ name, tone = 'primary', size = 40 }) => (
  <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[tones[tone].background] }]}>
    <Icon name={name} size={size / 2} color={tones[tone].foreground} />
  </View>
);

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

export default IconDisc;
