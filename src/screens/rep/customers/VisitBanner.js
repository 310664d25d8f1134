import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { useOpenVisit, useTodayStops, useTodayVisits } from '../../../hooks/rep/useFieldWork';
import { describeVisit } from '../route/describeVisit';

/** What has happened at the outlet today: a flagged open visit, a finished visit or a skip. */
const VisitBanner = ({ outletId }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const isAtOutlet = (record) => record?.outletId === outletId;
  const openVisit = useOpenVisit();
  const lastVisit = useTodayVisits().filter(isAtOutlet).at(-1);
  const stop = useTodayStops().find(isAtOutlet);

  if (isAtOutlet(openVisit)) {
    return (
      openVisit.startLat === null && (
        <Banner
          tone="warning"
          icon="flag-outline"
          title={t('visit.flagged')}
          message={t('visit.flaggedHint')}
        />
      )
    );
  }
  if (lastVisit) {
    const message = format.join(t('visit.visitedToday'), describeVisit(lastVisit, { t, format }));
    return <Banner tone="success" icon="checkmark-circle-outline" message={message} />;
  }
  return (
    stop?.status === 'skipped' && (
      <Banner icon="play-skip-forward-outline" title={t('visit.skippedToday')} message={stop.skipReason} />
    )
  );
};

export default VisitBanner;
