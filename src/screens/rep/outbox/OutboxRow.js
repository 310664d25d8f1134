import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import SyncStateBadge from '../../../components/SyncStateBadge';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { useSnapshot } from '../../../hooks/rep/useSnapshot';
import FailureDetails from './FailureDetails';

const ICONS = {
  payment: 'cash-outline',
  visit: 'location-outline',
  skip: 'play-skip-forward-outline',
  equipmentCheck: 'camera-outline',
};
const ICON_TONES = { pending: 'neutral', synced: 'success', failed: 'danger' };

const OutboxRow = ({ item }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { format } = useWorkspace();
  const { kind, body, syncState } = item;
  const equipment = useSnapshot((state) =>
    state.customersById.get(item.outletId)?.equipment.find(({ id }) => id === body.equipmentId),
  );

  const getTitle = () => {
    if (kind === 'payment') return t('outbox.item.payment', { amount: format.amount(body.amount) });
    if (kind === 'visit') return body.endedAt ? t('outbox.item.visitClosed') : t('outbox.item.visitStarted');
    return equipment?.name ?? t(`outbox.item.${kind}`);
  };

  const handleOpenReceipt = () => navigation.navigate('Receipt', { paymentId: body.id });

  return (
    <>
      <ListRow
        icon={ICONS[kind]}
        iconTone={ICON_TONES[syncState]}
        title={getTitle()}
        titleColor={syncState === 'failed' ? 'danger' : undefined}
        subtitle={format.join(item.outletName, format.timestamp(item.queuedAt))}
        subtitleColor={syncState === 'failed' ? 'onGrey' : undefined}
        trailing={<SyncStateBadge syncState={syncState} />}
        onPress={kind === 'payment' ? handleOpenReceipt : undefined}
      />
      {syncState === 'failed' && <FailureDetails item={item} />}
    </>
  );
};

export default OutboxRow;
