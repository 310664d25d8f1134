import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import { useCustomer } from '../../../hooks/rep/useCustomers';
import { useSnapshotQuery } from '../../../hooks/rep/useSnapshot';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import EquipmentCard from './EquipmentCard';
import { useEquipmentChecks } from './useEquipmentChecks';

const EquipmentScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const snapshotQuery = useSnapshotQuery();
  const customer = useCustomer(route.params.outletId);
  const { entries, takePhoto, chooseCondition } = useEquipmentChecks(customer);
  const unfinishedEntry = entries.find((entry) => entry.missingPart);
  const checkedCount = entries.filter((entry) => entry.todayCheck).length;

  useLeaveConfirmation(Boolean(unfinishedEntry), () => ({
    icon: 'camera-outline',
    tone: 'warning',
    title: t('equipment.unfinished'),
    message: t(`equipment.leaveWithout.${unfinishedEntry.missingPart}`, { name: unfinishedEntry.name }),
    confirmLabel: t('equipment.leave'),
  }));

  const renderEntry = (entry) => (
    <EquipmentCard
      key={entry.id}
      entry={entry}
      onTakePhoto={() => takePhoto(entry)}
      onChooseCondition={(condition) => chooseCondition(entry, condition)}
      onOpenOutbox={() => navigation.navigate('Outbox')}
    />
  );

  return (
    <Screen
      title={t('equipment.title')}
      subtitle={
        entries.length > 0
          ? t('equipment.progress', { checkedCount, totalCount: entries.length })
          : customer?.name
      }
    >
      <QueryView query={snapshotQuery}>
        {() => (
          <CardList
            isSeparated
            sections={[{ key: 'equipment', items: entries }]}
            renderItem={renderEntry}
            hasColumns
            onRefresh={snapshotQuery.reload}
            empty={
              <EmptyState
                icon="cube-outline"
                title={t('equipment.empty')}
                message={customer ? t('equipment.emptyHint') : t('errors.not_found')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default EquipmentScreen;
