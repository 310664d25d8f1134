import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';
import { useDialog } from '../../../context/DialogContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { sumOverdueAmounts } from '../../../domain/dueItems';
import { useCustomer } from '../../../hooks/rep/useCustomers';
import { useVisitDuration } from '../../../hooks/rep/useVisitDuration';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { colors, radius, spacing, tones } from '../../../styles/theme';
import { describeVisit } from './describeVisit';
import SkipSheet from './SkipSheet';

const STATUS_TONES = { planned: 'neutral', in_visit: 'primary', done: 'success', skipped: 'warning' };
const CURRENT_DISC = { foreground: 'surface', background: 'primary' };

const StopDisc = ({ stop: { status, number } }) => {
  const { format } = useWorkspace();
  const { foreground, background } = status === 'in_visit' ? CURRENT_DISC : tones[STATUS_TONES[status]];

  return (
    <View style={[styles.disc, { backgroundColor: colors[background] }]}>
      {number && status !== 'done' ? (
        <Text variant="bodyStrong" color={foreground} maxFontSizeMultiplier={1.2}>
          {format.number(number)}
        </Text>
      ) : (
        <Icon name={status === 'done' ? 'checkmark' : 'storefront-outline'} color={foreground} />
      )}
    </View>
  );
};

/** A stop of the route, or an unplanned visit in the shape of one. See groupRoute. */
const StopRow = ({ stop, onOpen }) => {
  const { t } = useTranslation();
  const { format, today } = useWorkspace();
  const dialog = useDialog();
  const customer = useCustomer(stop.outletId);
  const isInVisit = stop.status === 'in_visit';
  const isPlanned = stop.status === 'planned';
  // A narrow row has no room for both a badge and the skip button.
  const hasBadge = !(useIsNarrow() && isPlanned);
  const duration = useVisitDuration(isInVisit ? stop.visit : null);
  const name = customer?.name ?? (stop.visit?.outletName || t('route.formerCustomer'));
  const overdueAmount = customer ? sumOverdueAmounts(customer.dueItems, today) : 0;
  const isOverdueVisible = overdueAmount > 0 && (isPlanned || isInVisit);
  const statusLabel = format.join(t(`route.status.${stop.status}`), duration);

  const describeStop = () => {
    if (stop.status === 'skipped') return stop.skipReason;
    if (isOverdueVisible) return t('common.amountOverdue', { amount: format.amount(overdueAmount) });
    return stop.visit ? describeVisit(stop.visit, { t, format }) : customer?.address;
  };

  return (
    <View style={[styles.row, isInVisit && styles.currentRow]}>
      <View style={[styles.details, isPlanned && styles.detailsBesideButton]}>
        <ListRow
          leading={<StopDisc stop={stop} />}
          title={name}
          subtitle={format.join(
            !hasBadge && statusLabel,
            isInVisit && !stop.number && t('route.unplanned'),
            describeStop(),
          )}
          subtitleColor={isOverdueVisible ? 'danger' : 'secondary'}
          trailing={hasBadge && <Badge tone={STATUS_TONES[stop.status]} label={statusLabel} />}
          onPress={() => onOpen(stop)}
        />
      </View>
      {isPlanned && (
        <IconButton
          icon="play-skip-forward-outline"
          size={18}
          color="secondary"
          label={t('skip.action', { name })}
          onPress={() => {
            dialog.open(SkipSheet, { title: t('skip.title', { name }), stop });
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // Covers the list's own border.
  currentRow: { margin: -1, borderWidth: 2, borderColor: colors.primary, borderRadius: radius.control },
  details: { flex: 1 },
  detailsBesideButton: { marginEnd: -spacing.card },
  disc: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

export default StopRow;
