import { StyleSheet } from 'react-native';
import { useDevice } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { sizes, spacing } from '../../styles/theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** Adds a whole case to `qty`. Draws nothing for a product without cases, or when a case would pass `max`. */
const AddCaseButton = ({ name, unitsPerCase, qty, max, onChange }) => {
  const { t, format } = useWorkspace();
  const { haptics } = useDevice();

  if (unitsPerCase <= 1 || qty + unitsPerCase > max) return null;

  const handlePress = () => {
    haptics.playTap();
    onChange(qty + unitsPerCase);
  };

  return (
    <Touchable aria-label={t('catalog.addCase', { name })} onPress={handlePress} style={styles.button}>
      <Icon name="cube-outline" size={16} color="primaryDark" />
      <Text variant="captionStrong" color="primaryDark">
        {`+${format.number(unitsPerCase)}`}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});

export default AddCaseButton;
