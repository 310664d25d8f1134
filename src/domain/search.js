import { toLatinDigits } from '../utils/digits';

// Combining accents, Arabic vowel marks and the tatweel.
const MARKS = /[\u0300-\u036f\u0640\u064b-\u065f\u0670]/g;
const LETTER_VARIANTS = { ı: 'i', ə: 'e', ي: 'ی', ى: 'ی', ك: 'ک' };

/** Removes the differences that a search ignores. The server's counterpart is karvan/search.py. */
export const foldSearchText = (text) =>
  toLatinDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(MARKS, '')
    .replace(/[ıəيىك]/g, (letter) => LETTER_VARIANTS[letter]);

/** Keeps the entries whose folded `searchText` contains every word of `query`. */
export const filterByQuery = (entries, query) => {
  const terms = foldSearchText(query).split(/\s+/).filter(Boolean);
  return terms.reduce((matches, term) => matches.filter((entry) => entry.searchText.includes(term)), entries);
};
