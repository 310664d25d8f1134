import { buildSearchIndex, createSearch, filterByQuery, foldSearchText } from '../../src/domain/search';
import searchCases from '../../test-cases/search.json';

test.each(searchCases.folding)('$text folds to $expected', ({ text, expected }) => {
  expect(foldSearchText(text)).toBe(expected);
});

test.each(searchCases.matching)('$query matches $text: $expected', ({ query, text, expected }) => {
  expect(filterByQuery([{ searchText: foldSearchText(text) }], query)).toHaveLength(Number(expected));
});

test('an index folds each text as if it were alone', () => {
  const entries = buildSearchIndex(searchCases.folding, ({ text }) => text);

  expect(entries.map(({ searchText }) => searchText)).toEqual(entries.map(({ item }) => item.expected));
});

test('a search gives the same matches whatever was typed before', () => {
  const entries = buildSearchIndex(
    [{ name: 'Black tea' }, { name: 'Çay' }, { name: 'Team cap' }],
    ({ name }) => name,
  );
  const queries = ['t', 'tea', 'team', 'tea', 'tea ', 'tea b', 'Ç', 'ca', 'cap', ''];
  const search = createSearch(entries);

  expect(queries.map(search)).toEqual(queries.map((query) => filterByQuery(entries, query)));
});
