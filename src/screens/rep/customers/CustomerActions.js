import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import IconDisc from '../../../components/IconDisc';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { spacing } from '../../../styles/theme';

const CustomerActions = ({ customer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents } = useWorkspace();
  const isNarrow = useIsNarrow();
  const pairStyle = [styles.pair, isNarrow && styles.fullWidth];

  const openPicker = (type) =>
    navigation.navigate('ProductPicker', { documentId: documents.openDraft(type, customer) });
  const openScreen = (name) => navigation.navigate(name, { outletId: customer.id });

  const renderAction = ({ label, icon, tone, onPress, isDisabled = false }) => (
    <Card
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.action, isNarrow && styles.halfWidth, isDisabled && styles.disabled]}
    >
      <IconDisc name={icon} tone={isDisabled ? 'neutral' : tone} />
      <Text variant="captionStrong" isCentered style={styles.label}>
        {label}
      </Text>
    </Card>
  );

  return (
    <View style={styles.actions}>
      <View style={pairStyle}>
        {renderAction({
          label: t('document.type.order'),
          icon: 'cart-outline',
          tone: 'primary',
          isDisabled: !customer.active,
          onPress: () => openPicker('order'),
        })}
        {renderAction({
          label: t('customerCard.cash'),
          icon: 'cash-outline',
          tone: 'success',
          onPress: () => openScreen('Payment'),
        })}
      </View>
      <View style={pairStyle}>
        {renderAction({
          label: t('document.type.return'),
          icon: 'arrow-undo-outline',
          tone: 'warning',
          isDisabled: !customer.active,
          onPress: () => openPicker('return'),
        })}
        {renderAction({
          label: t('customerCard.equipment'),
          icon: 'camera-outline',
          tone: 'neutral',
          onPress: () => openScreen('Equipment'),
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Tiles wrap in pairs, so that none is left alone on a row.
  pair: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  fullWidth: { width: '100%' },
  // A tile widens for a long label, where equal widths would break the word.
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.gap,
  },
  label: { minWidth: 63 },
  halfWidth: { flexBasis: '40%' },
  disabled: { opacity: 0.5 },
});

export default CustomerActions;
