import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { groupRoute } from '../../../domain/route';
import { useOpenVisit, useTodayStops, useTodayVisits } from '../../../hooks/rep/useFieldWork';
import { useSnapshotQuery } from '../../../hooks/rep/useSnapshot';
import RouteMap from './RouteMap';
import RouteProgress from './RouteProgress';
import StopRow from './StopRow';
import SyncBadge from './SyncBadge';
import UnfinishedDocuments from './UnfinishedDocuments';

const RouteScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { format, today } = useWorkspace();
  const snapshotQuery = useSnapshotQuery();
  const stops = useTodayStops();
  const groups = groupRoute({ stops, todayVisits: useTodayVisits(), openVisit: useOpenVisit() });

  const handleOpen = (stop) => navigation.navigate('Customer', { outletId: stop.outletId });

  const renderList = () => (
    <CardList
      header={
        <>
          {stops.length > 0 && <RouteProgress stops={stops} />}
          <UnfinishedDocuments />
          <RouteMap stops={stops} onOpen={handleOpen} />
        </>
      }
      sections={[
        { key: 'before', items: groups.before },
        { key: 'current', items: groups.current },
        { key: 'after', items: groups.after },
        { key: 'unplanned', items: groups.unplanned, title: t('route.unplannedVisits') },
      ]}
      renderItem={(stop) => <StopRow stop={stop} onOpen={handleOpen} />}
      onRefresh={snapshotQuery.reload}
      empty={
        <EmptyState
          icon="map-outline"
          title={t('route.empty')}
          message={t('route.emptyHint')}
          actionLabel={t('route.showCustomers')}
          onAction={() => navigation.navigate('Customers')}
        />
      }
    />
  );

  return (
    <Screen isTab title={t('tabs.route')} subtitle={format.longDate(today)} action={<SyncBadge />}>
      <QueryView query={snapshotQuery}>{renderList}</QueryView>
    </Screen>
  );
};

export default RouteScreen;
