import { useTranslation } from 'react-i18next';
import Badge from './Badge';

export const SYNC_STATE_STYLES = {
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  synced: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

const SyncStateBadge = ({ syncState }) => {
  const { t } = useTranslation();
  return <Badge label={t(`syncState.${syncState}`)} {...SYNC_STATE_STYLES[syncState]} />;
};

export default SyncStateBadge;
