import { fitRegion, hasCoordinates } from '../../src/domain/maps';

test('the region is centered on its points and wider than they are', () => {
  const points = [
    { lat: 40, lng: 49 },
    { lat: 42, lng: 50 },
  ];

  expect(fitRegion(points)).toEqual({ latitude: 41, longitude: 49.5, latitudeDelta: 3, longitudeDelta: 1.5 });
});

test('the region of one point is not empty', () => {
  expect(fitRegion([{ lat: 40.4, lng: 49.85 }]).latitudeDelta).toBeGreaterThan(0);
});

test('a coordinate of zero is a coordinate', () => {
  expect(hasCoordinates({ lat: 0, lng: 0 })).toBe(true);
});
