import { Pressable } from 'react-native';
import { pressedStyle } from '../styles/theme';

/** A Pressable that shows the press. */
const Touchable = ({ style, role = 'button', ...props }) => (
  <Pressable role={role} style={({ pressed }) => [style, pressed && pressedStyle]} {...props} />
);

export default Touchable;
