import { getChartScale } from '../../src/domain/chartScale';

test.each([
  [[0, 0], 0, 0],
  [[0.4], 1, 0],
  [[1000], 1000, 0],
  [[2140, -130], 2500, 150],
  [[9_999_999_999], 10_000_000_000, 0],
])('amounts %j fit a scale from %d above zero to %d below', (amounts, positiveExtent, negativeExtent) => {
  expect(getChartScale(amounts)).toEqual({ positiveExtent, negativeExtent });
});
