import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useIsRtl } from '../context/DirectionContext';
import { colors } from '../styles/theme';

const DIRECTIONAL_NAME = /back|forward|undo|send|log-out|trending/;

/** Decorative: the control around it carries the label. */
const Icon = ({ name, size = 20, color = 'secondary' }) => {
  const isMirrored = useIsRtl() && DIRECTIONAL_NAME.test(name);
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
      aria-hidden
    />
  );
};

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

export default memo(Icon);
