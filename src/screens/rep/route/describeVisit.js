/** "08:20 – 08:41", or the start alone while the visit is open, and its flag if it has no position. */
export const describeVisit = (visit, { t, format }) => {
  const startTime = format.timestamp(visit.startedAt);
  return format.join(
    visit.endedAt ? `${startTime} – ${format.time(visit.endedAt)}` : t('route.since', { time: startTime }),
    visit.startLat === null && t('route.noLocation'),
  );
};
