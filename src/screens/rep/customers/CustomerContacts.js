import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import ListRow from '../../../components/ListRow';
import PinMap from '../../../components/PinMap';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { buildCallUrl, buildMapUrl } from '../../../domain/links';
import { hasCoordinates } from '../../../domain/maps';
import { useLinkOpener } from '../../../hooks/useLinkOpener';

const CustomerContacts = ({ customer }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const openLink = useLinkOpener();
  const { id, name, code, ownerName, ownerTaxId, phone, address, lat, lng } = customer;

  return (
    <>
      <SectionHeader title={t('customerCard.contacts')} />
      <RowGroup>
        <ListRow
          icon="person-outline"
          iconTone="neutral"
          title={ownerName ?? name}
          subtitle={format.join(
            t('customerCard.taxId', { taxId: format.code(ownerTaxId) }),
            format.code(code),
          )}
        />
        {Boolean(phone) && (
          <ListRow
            icon="call-outline"
            title={format.code(phone)}
            subtitle={t('customerCard.call')}
            hasChevron
            onPress={() => openLink(buildCallUrl(phone))}
          />
        )}
        {(Boolean(address) || hasCoordinates(customer)) && (
          <ListRow
            icon="location-outline"
            title={address ?? name}
            subtitle={t('customerCard.openInMaps')}
            hasChevron
            onPress={() => openLink(buildMapUrl(customer, Platform.OS))}
          />
        )}
      </RowGroup>
      {hasCoordinates(customer) && <PinMap pins={[{ id, lat, lng, color: 'primary' }]} />}
    </>
  );
};

export default CustomerContacts;
