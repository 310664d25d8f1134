import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import PeriodChip from '../../../components/PeriodChip';
import { useDialog } from '../../../context/DialogContext';
import { isCreditNote } from '../../../domain/invoices';
import { ALL_DATES } from '../../../domain/periods';
import { useOutlets } from '../../../hooks/owner/useOutlets';

const PRESETS = [ALL_DATES.preset, 'days30', 'months3', 'months12'];

/** `filters` is `{ type, outletId, period }`. `onChange` gets the new filters. */
const InvoiceFilters = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const outlets = useOutlets().data ?? [];
  const selectedOutlet = outlets.find((outlet) => outlet.id === filters.outletId);

  const handleChooseOutlet = async () => {
    const outletId = await dialog.choose({
      title: t('invoice.outlet'),
      options: [
        { value: null, label: t('invoices.allOutlets') },
        ...outlets.map((outlet) => ({ value: outlet.id, label: outlet.name })),
      ],
      selectedValue: filters.outletId,
    });
    if (outletId !== undefined) onChange({ ...filters, outletId });
  };

  return (
    <ChipRow>
      {outlets.length > 1 && (
        <Chip
          hasMenu
          label={selectedOutlet?.name ?? t('invoices.allOutlets')}
          isSelected={Boolean(selectedOutlet)}
          onPress={handleChooseOutlet}
        />
      )}
      <PeriodChip
        period={filters.period}
        presets={PRESETS}
        isSelected={filters.period.preset !== ALL_DATES.preset}
        onChange={(period) => onChange({ ...filters, period })}
      />
      <Chip
        label={t('invoices.creditNotes')}
        isSelected={isCreditNote(filters)}
        onPress={() => onChange({ ...filters, type: isCreditNote(filters) ? 'invoice' : 'credit_note' })}
      />
    </ChipRow>
  );
};

export default InvoiceFilters;
