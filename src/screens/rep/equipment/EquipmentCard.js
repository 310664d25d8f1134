import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import Banner from '../../../components/Banner';
import ListRow from '../../../components/ListRow';
import SegmentedControl from '../../../components/SegmentedControl';
import SyncStateBadge from '../../../components/SyncStateBadge';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { getCompanyDate } from '../../../domain/calendar';
import { CONDITIONS, isPhotoRequired } from '../../../domain/equipment';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { describeError } from '../../../i18n/describeError';
import { spacing } from '../../../styles/theme';
import PhotoField from './PhotoField';

/** `entry` comes from useEquipmentChecks. */
const EquipmentCard = ({ entry, onTakePhoto, onChooseCondition, onOpenOutbox }) => {
  const { t } = useTranslation();
  const { company, format } = useWorkspace();
  const { name, serialNumber, lastCheck, todayCheck, condition, photoSource, missingPart } = entry;
  const isNarrow = useIsNarrow();
  const savingConditionRef = useRef(null);

  // A double tap queues one check, while a quick correction to another condition still counts.
  const handleConditionChange = async (newCondition) => {
    if (savingConditionRef.current === newCondition) return;
    savingConditionRef.current = newCondition;
    await onChooseCondition(newCondition);
    savingConditionRef.current = null;
  };

  const renderBadge = () => {
    if (missingPart) return <Badge label={t('equipment.inProgress')} tone="primary" />;
    const isShown = todayCheck || (lastCheck && lastCheck.syncState !== 'synced');
    return isShown && <SyncStateBadge syncState={lastCheck.syncState} />;
  };

  const describeLastCheck = () => {
    if (!lastCheck) return t('equipment.neverChecked');
    const summary = todayCheck
      ? t('equipment.checkedToday', { time: format.time(lastCheck.takenAt) })
      : t('equipment.lastCheck', { date: format.date(getCompanyDate(lastCheck.takenAt, company)) });
    return format.join(summary, t(`equipment.condition.${lastCheck.condition}`));
  };

  return (
    <View role="group" aria-label={name} style={styles.card}>
      <ListRow
        icon={isNarrow ? undefined : 'cube-outline'}
        title={name}
        subtitle={serialNumber && t('equipment.serial', { serialNumber: format.code(serialNumber) })}
        trailing={renderBadge()}
      />
      <View style={styles.body}>
        {photoSource || isPhotoRequired(condition) ? (
          <PhotoField name={name} source={photoSource} onPress={onTakePhoto} />
        ) : (
          <Banner message={t('equipment.noPhotoNeeded')} />
        )}
        <SegmentedControl
          label={t('equipment.conditionOf', { name })}
          options={CONDITIONS.map((value) => ({ value, label: t(`equipment.condition.${value}`) }))}
          value={condition}
          onChange={handleConditionChange}
        />
        {lastCheck?.syncState === 'failed' && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            message={describeError(lastCheck.error, t)}
            onPress={onOpenOutbox}
          />
        )}
        <Text
          variant={missingPart ? 'captionStrong' : 'caption'}
          color={missingPart ? 'primaryDark' : 'secondary'}
          aria-live="polite"
        >
          {missingPart ? t(`equipment.needs.${missingPart}`) : describeLastCheck()}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingTop: spacing.xs },
  body: { gap: spacing.gap, paddingHorizontal: spacing.card, paddingBottom: 14 },
});

export default EquipmentCard;
