const STEP_MULTIPLIERS = [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Rounds a non-negative `value` up to an integer, or above 10 to a step multiplier times a power of ten. */
const roundUpToStep = (value) => {
  if (value <= 10) return Math.ceil(value);
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return STEP_MULTIPLIERS.map((multiplier) => Math.round(multiplier * magnitude)).find(
    (step) => step >= value,
  );
};

/** The extent of a scale that holds zero and every amount. Both figures are non-negative. */
export const getChartScale = (amounts) => ({
  positiveExtent: roundUpToStep(Math.max(0, ...amounts)),
  negativeExtent: roundUpToStep(Math.max(0, ...amounts.map((amount) => -amount))),
});
