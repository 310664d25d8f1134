import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../domain/calendar';
import { useClock } from '../useClock';

/** How long `visit` has been open, as text that follows the clock. Null without a visit. */
export const useVisitDuration = (visit) => {
  const { t } = useTranslation();
  const minuteCount = useClock((now) =>
    visit ? Math.max(Math.floor((now - Date.parse(visit.startedAt)) / MINUTE_MS), 0) : null,
  );

  if (minuteCount === null) return null;
  if (minuteCount < 60) return t('visit.minutes', { minuteCount });
  return t('visit.hoursAndMinutes', {
    hourCount: Math.floor(minuteCount / 60),
    minuteCount: minuteCount % 60,
  });
};
