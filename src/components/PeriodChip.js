import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../context/WorkspaceContext';
import Chip from './Chip';
import PeriodSheet from './PeriodSheet';

/** Opens a PeriodSheet. With `presets` it names the period; without, it offers custom dates only. */
const PeriodChip = ({ period, presets, isSelected, onChange }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);

  const describePeriod = () =>
    period.preset ? t(`period.preset.${period.preset}`) : format.dateRange(period.from, period.to);

  const handleClose = (newPeriod) => {
    setIsOpen(false);
    if (newPeriod) onChange(newPeriod);
  };

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={presets ? describePeriod() : t('period.title')}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PeriodSheet period={period} presets={presets} onClose={handleClose} />}
    </>
  );
};

export default PeriodChip;
