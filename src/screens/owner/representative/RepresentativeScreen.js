import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { listRepresentatives } from '../../../domain/outlets';
import { useOutlets } from '../../../hooks/owner/useOutlets';
import RepresentativeContact from './RepresentativeContact';

const CONTACT_ITEM = { id: 'contact' };

const buildSection = (representative) => ({
  key: representative.id,
  representative,
  items: [CONTACT_ITEM, ...representative.outlets],
});

const renderItem = (item, { representative }) =>
  item === CONTACT_ITEM ? (
    <RepresentativeContact representative={representative} />
  ) : (
    <ListRow icon="storefront-outline" iconTone="neutral" title={item.name} subtitle={item.address} />
  );

const RepresentativeScreen = () => {
  const { t } = useTranslation();
  const { company, refresh } = useWorkspace();
  const outletsQuery = useOutlets();

  return (
    <Screen isTab title={t('tabs.representative')} subtitle={company.name}>
      <QueryView query={{ ...outletsQuery, reload: refresh }}>
        {(outlets) => (
          <CardList
            sections={listRepresentatives(outlets).map(buildSection)}
            renderItem={renderItem}
            empty={
              <EmptyState
                icon="person-outline"
                title={t('representative.empty')}
                message={t('representative.emptyHint')}
              />
            }
            onRefresh={refresh}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default RepresentativeScreen;
