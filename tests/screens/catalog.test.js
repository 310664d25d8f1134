import { screen } from '@testing-library/react-native';
import { getButton, launchAs, press, pressTab, typeText } from '../support/app';
import { createFakeServer, Problem } from '../support/fakeServer';
import { buildProduct, buildPromotion, getDate, REP } from '../support/fixtures';

jest.useFakeTimers();

const catalog = [
  buildProduct({ id: '1', name: 'İÇİM SÜT', category: 'Dairy' }),
  buildProduct({ id: '2', name: 'Şəkər', category: 'Grocery' }),
  buildProduct({ id: '3', name: 'Discontinued', active: false }),
];

const getListedNames = () =>
  catalog.map((product) => product.name.default).filter((name) => screen.queryByText(name));

const openCatalog = async (syncData) => {
  await launchAs(REP, createFakeServer({ catalog, ...syncData }));
  await pressTab('Catalog');
};

test('the catalog lists only active products', async () => {
  await openCatalog();

  expect(getListedNames()).toEqual(['İÇİM SÜT', 'Şəkər']);
});

test('a search in plain letters finds a Turkish name', async () => {
  await openCatalog();

  await typeText('Name or SKU', 'icim');

  expect(getListedNames()).toEqual(['İÇİM SÜT']);
});

test('a category chip narrows the catalog', async () => {
  await openCatalog();

  await press('Grocery');

  expect(getListedNames()).toEqual(['Şəkər']);
});

test('only a promotion that includes today has a badge', async () => {
  const endedPromotion = buildPromotion({ id: '2', value: 20, endsAt: getDate(-1) });

  await openCatalog({ promotions: [buildPromotion({ value: 10 }), endedPromotion] });

  expect(screen.getAllByText(/%$/).map((badge) => badge.props.children)).toEqual(['−10%']);
});

test('a failed first sync is an error with a retry, not an empty catalog', async () => {
  const server = createFakeServer();
  server.on('GET /sync/manifest', () => Promise.reject(new Problem(500, 'internal_error')));

  await launchAs(REP, server);
  await pressTab('Catalog');

  expect(getButton('Try again')).toBeOnTheScreen();
});
