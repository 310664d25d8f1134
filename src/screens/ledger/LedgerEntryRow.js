import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getBalanceChange } from '../../domain/ledger';
import { describeBalance, describeEntry } from './describeLedger';

const ICONS_BY_TYPE = {
  purchase: { icon: 'cart-outline', iconTone: 'primary' },
  payment: { icon: 'arrow-down', iconTone: 'success' },
  return: { icon: 'arrow-undo-outline', iconTone: 'warning' },
  adjustment: { icon: 'swap-vertical', iconTone: 'neutral' },
};

const LedgerEntryRow = ({ entry, onPress }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const change = getBalanceChange(entry);

  return (
    <ListRow
      {...ICONS_BY_TYPE[entry.type]}
      title={t(`statement.type.${entry.type}`)}
      {...describeEntry(entry, { t, format })}
      value={format.signedAmount(change)}
      valueColor={change < 0 ? 'success' : 'text'}
      valueCaption={describeBalance(entry.runningBalance, { t, format })}
      onPress={onPress}
    />
  );
};

export default LedgerEntryRow;
