import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Badge from '../../../components/Badge';
import { SYNC_STATE_STYLES } from '../../../components/SyncStateBadge';
import Touchable from '../../../components/Touchable';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { isUnsent } from '../../../domain/outboxItems';
import { useOutboxItems } from '../../../hooks/rep/useFieldWork';
import { useSnapshot } from '../../../hooks/rep/useSnapshot';
import { estimateTextWidth } from '../../../styles/textWidth';
import { sizes } from '../../../styles/theme';
import { textVariants } from '../../../styles/typography';

// The rest of the header is for its title and Settings.
const MAX_WIDTH_FRACTION = 0.42;
const ICON_AND_PADDING_WIDTH = 32;

/** The last sync time and the count of unsent items. It opens the outbox. */
const SyncBadge = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { format } = useWorkspace();
  const { width, fontScale } = useWindowDimensions();
  const syncedAt = useSnapshot((state) => state.syncedAt);
  const unsentItems = useOutboxItems().filter(isUnsent);

  const count = unsentItems.length;
  const hasFailed = unsentItems.some((item) => item.syncState === 'failed');
  const syncState = hasFailed ? 'failed' : count > 0 || !syncedAt ? 'pending' : 'synced';
  const time = syncedAt && format.timestamp(syncedAt);
  const countLabel = hasFailed ? t('syncBadge.notSent', { count }) : t('syncBadge.waiting', { count });
  const timeLabel = time ? t('syncBadge.syncedAt', { time }) : t('outbox.neverSynced');
  const label = count > 0 ? format.join(time, countLabel) : timeLabel;
  const maxWidth = width * MAX_WIDTH_FRACTION;
  const labelWidth = estimateTextWidth(label, textVariants.captionStrong.fontSize * fontScale);
  // Where the words do not fit on one line, only the icon and the numbers are shown.
  const shortLabel = time ? format.join(time, count > 0 && format.number(count)) : t('syncState.pending');

  return (
    <Touchable
      aria-label={t('syncBadge.label', { status: label })}
      onPress={() => navigation.navigate('Outbox')}
      style={[styles.target, { maxWidth }]}
    >
      <Badge
        label={labelWidth + ICON_AND_PADDING_WIDTH > maxWidth ? shortLabel : label}
        numberOfLines={2}
        {...SYNC_STATE_STYLES[syncState]}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
});

export default SyncBadge;
