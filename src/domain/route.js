const toUnlistedStop = (visit) => ({
  id: visit.id,
  outletId: visit.outletId,
  status: visit.endedAt ? 'done' : 'in_visit',
  visit,
});

/**
 * Splits the day into the groups of the route list. Stops get a `number`, and visits that belong to no
 * stop of today take the shape of a stop without one. `current` holds the open visit, planned or not.
 */
export const groupRoute = ({ stops, todayVisits, openVisit }) => {
  const numberedStops = stops.map((stop, index) => ({ ...stop, number: index + 1 }));
  const isUnplanned = (visit) => !stops.some((stop) => stop.id === visit.stopId);
  const unplanned = todayVisits.filter((visit) => visit.endedAt && isUnplanned(visit)).map(toUnlistedStop);
  const currentIndex = stops.findIndex((stop) => stop.id === openVisit?.stopId);

  if (currentIndex < 0) {
    return {
      before: [],
      current: openVisit ? [toUnlistedStop(openVisit)] : [],
      after: numberedStops,
      unplanned,
    };
  }
  return {
    before: numberedStops.slice(0, currentIndex),
    current: [numberedStops[currentIndex]],
    after: numberedStops.slice(currentIndex + 1),
    unplanned,
  };
};
