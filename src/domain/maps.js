// About 600 m, so that a single pin shows its streets.
const MIN_SPAN_DEGREES = 0.006;
// Leaves room for the pins at the edges.
const SPAN_MULTIPLIER = 1.5;

export const hasCoordinates = (outlet) => Number.isFinite(outlet?.lat) && Number.isFinite(outlet.lng);

const fitAxis = (values) => {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return [(min + max) / 2, Math.max((max - min) * SPAN_MULTIPLIER, MIN_SPAN_DEGREES)];
};

/** The map region that shows all `points` (`{ lat, lng }`, at least one). */
export const fitRegion = (points) => {
  const [latitude, latitudeDelta] = fitAxis(points.map((point) => point.lat));
  const [longitude, longitudeDelta] = fitAxis(points.map((point) => point.lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
};
