import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useGuardedAction } from '../../../hooks/useGuardedAction';
import { colors, radius, shadows, spacing } from '../../../styles/theme';

/** The photo of the equipment called `name`, or the frame for one. A press opens the camera. */
const PhotoField = ({ name, source, onPress }) => {
  const { t } = useTranslation();
  const [handlePress, isBusy] = useGuardedAction(onPress);

  return (
    <Touchable
      aria-label={source ? t('equipment.retakePhotoOf', { name }) : t('equipment.takePhotoOf', { name })}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[styles.frame, source ? styles.filledFrame : styles.emptyFrame]}
    >
      {source && (
        <Image testID="equipment-photo" source={source} aria-hidden style={StyleSheet.absoluteFill} />
      )}
      <View style={source ? styles.retakeLabel : styles.takeLabel}>
        {isBusy ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name="camera-outline" size={source ? 18 : 28} color="primary" />
        )}
        <Text variant="bodyStrong" color="primary" isCentered style={styles.label}>
          {source ? t('equipment.retake') : t('equipment.takePhoto')}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  frame: { minHeight: 136, padding: spacing.sm, borderRadius: radius.control, overflow: 'hidden' },
  emptyFrame: {
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primarySoft,
    backgroundColor: colors.primaryTint,
  },
  filledFrame: { alignItems: 'flex-end', justifyContent: 'flex-end', backgroundColor: colors.grey },
  takeLabel: { alignItems: 'center', gap: spacing.xs },
  retakeLabel: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  label: { flexShrink: 1 },
});

export default PhotoField;
