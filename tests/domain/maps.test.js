import { buildMapUrl, fitRegion, hasCoordinates } from '../../src/domain/maps';

const OUTLET = { name: 'A&B (east)', address: 'Nizami 1', lat: 40.4, lng: 49.85 };

test('the region is centered on its points and wider than they are', () => {
  const points = [
    { lat: 40, lng: 49 },
    { lat: 42, lng: 50 },
  ];

  expect(fitRegion(points)).toEqual({ latitude: 41, longitude: 49.5, latitudeDelta: 3, longitudeDelta: 1.5 });
});

test('the region of one point is not empty', () => {
  expect(fitRegion([OUTLET]).latitudeDelta).toBeGreaterThan(0);
});

test('a coordinate of zero is a coordinate', () => {
  expect(hasCoordinates({ lat: 0, lng: 0 })).toBe(true);
});

test.each([
  ['android', OUTLET, 'geo:40.4,49.85?q=40.4,49.85(A%26B%20east)'],
  ['ios', OUTLET, 'https://maps.apple.com/?ll=40.4,49.85&q=A%26B%20(east)'],
  ['android', { ...OUTLET, lat: null }, 'geo:0,0?q=Nizami%201'],
  ['ios', { ...OUTLET, lat: null }, 'https://maps.apple.com/?q=Nizami%201'],
])('the map link on %s for %j is %s', (platform, outlet, expectedUrl) => {
  expect(buildMapUrl(outlet, platform)).toBe(expectedUrl);
});
