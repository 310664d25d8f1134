import { useTranslation } from 'react-i18next';
import { useDialog } from '../context/DialogContext';
import { useWorkspace } from '../context/WorkspaceContext';
import Chip from './Chip';
import PeriodSheet from './PeriodSheet';

/** Opens a PeriodSheet. With `presets` it names the period; without, it offers custom dates only. */
const PeriodChip = ({ period, presets, isSelected, onChange }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const dialog = useDialog();

  const describePeriod = () =>
    period.preset ? t(`period.preset.${period.preset}`) : format.dateRange(period.from, period.to);

  const handlePress = async () => {
    const newPeriod = await dialog.open(PeriodSheet, { title: t('period.title'), period, presets });
    if (newPeriod) onChange(newPeriod);
  };

  return (
    <Chip
      icon="calendar-outline"
      label={presets ? describePeriod() : t('period.title')}
      isSelected={isSelected}
      onPress={handlePress}
    />
  );
};

export default PeriodChip;
