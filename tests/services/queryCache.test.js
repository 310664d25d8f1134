import { createQueryCache } from '../../src/services/queryCache';
import { createStorage } from '../../src/services/storage';
import { createMemoryStorage } from '../support/fakeDevice';

const createCache = () => createQueryCache({ storage: createStorage(createMemoryStorage()) });

const getSearch = (cache, text) => cache.getQuery(['search', text], { isStored: false });

const runManySearches = (cache) =>
  Array.from({ length: 100 }, (_, index) => getSearch(cache, `text ${index}`));

test('an old search is dropped from memory', () => {
  const cache = createCache();
  const firstSearch = getSearch(cache, 'first');

  runManySearches(cache);

  expect(getSearch(cache, 'first')).not.toBe(firstSearch);
});

test('searches do not drop a stored query', () => {
  const cache = createCache();
  const storedQuery = cache.getQuery(['outlets']);

  runManySearches(cache);

  expect(cache.getQuery(['outlets'])).toBe(storedQuery);
});
