import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../context/WorkspaceContext';
import Chip from './Chip';
import PeriodSheet from './PeriodSheet';

/** Opens a PeriodSheet. Without `presets` it offers custom dates only, beside the screen's own presets. */
const PeriodChip = ({ period, presets, isSelected, onChange }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);
  const presetLabel = presets ? t(`period.preset.${period.preset}`) : t('period.title');

  const handleClose = (newPeriod) => {
    setIsOpen(false);
    if (newPeriod) onChange(newPeriod);
  };

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={period.preset ? presetLabel : format.dateRange(period.from, period.to)}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PeriodSheet period={period} presets={presets} onClose={handleClose} />}
    </>
  );
};

export default PeriodChip;
