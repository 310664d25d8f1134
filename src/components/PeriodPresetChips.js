import { useTranslation } from 'react-i18next';
import Chip from './Chip';

/** One chip for each of `presets`; see domain/periods.js. */
const PeriodPresetChips = ({ presets, period, onChange }) => {
  const { t } = useTranslation();

  return presets.map((preset) => (
    <Chip
      key={preset}
      label={t(`period.preset.${preset}`)}
      isSelected={preset === period.preset}
      onPress={() => onChange({ preset })}
    />
  ));
};

export default PeriodPresetChips;
