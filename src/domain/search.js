import { sortBy } from '../utils/collections';
import { toLatinDigits } from '../utils/digits';

// Combining accents, Arabic vowel marks and the tatweel.
const MARKS = /[\u0300-\u036f\u0640\u064b-\u065f\u0670]/g;
const LETTER_VARIANTS = { ı: 'i', ə: 'e', ي: 'ی', ى: 'ی', ك: 'ک' };
// PostgreSQL cannot store NUL, so no text from the server has one.
const TEXT_SEPARATOR = '\0';

/** Removes the differences that a search ignores. The server's counterpart is karvan/search.py. */
export const foldSearchText = (text) =>
  toLatinDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(MARKS, '')
    .replace(/[ıəيىك]/g, (letter) => LETTER_VARIANTS[letter]);

/**
 * Returns the items as `{ id, item, searchText }`, in the order of that text.
 *
 * All texts are folded in one call: on Android, each `toLowerCase` and `normalize` crosses into Java.
 */
export const buildSearchIndex = (items, getText) => {
  const searchTexts = foldSearchText(items.map(getText).join(TEXT_SEPARATOR)).split(TEXT_SEPARATOR);
  const entries = items.map((item, index) => ({ id: item.id, item, searchText: searchTexts[index] }));
  return sortBy(entries, (entry) => entry.searchText);
};

/** Keeps the entries whose folded `searchText` contains every word of `query`. */
export const filterByQuery = (entries, query) => {
  const terms = foldSearchText(query).split(/\s+/).filter(Boolean);
  return terms.reduce((matches, term) => matches.filter((entry) => entry.searchText.includes(term)), entries);
};

/** Returns `filterByQuery` for `entries`. A query that extends the last one searches only its matches. */
export const createSearch = (entries) => {
  let last = { query: '', matches: entries };
  return (query) => {
    const foldedQuery = foldSearchText(query);
    const candidates = foldedQuery.startsWith(last.query) ? last.matches : entries;
    last = { query: foldedQuery, matches: filterByQuery(candidates, query) };
    return last.matches;
  };
};
