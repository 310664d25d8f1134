import { filterByQuery, foldSearchText } from '../../src/domain/search';
import searchCases from '../../test-cases/search.json';

test.each(searchCases.folding)('$text folds to $expected', ({ text, expected }) => {
  expect(foldSearchText(text)).toBe(expected);
});

test.each(searchCases.matching)('$query matches $text: $expected', ({ query, text, expected }) => {
  expect(filterByQuery([{ searchText: foldSearchText(text) }], query)).toHaveLength(Number(expected));
});
