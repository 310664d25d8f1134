// Average advances of the bundled bold fonts. The first pattern that matches a character applies.
const WIDTHS_EM = [
  [/[\u200f\u2066-\u2069]/, 0],
  [/[\s.,:\u066b\u066c]/, 0.28],
  [/[\u0600-\u06ff]/, 0.52],
  [/[\u0400-\u04ff]/, 0.72],
  [/[\u10a0-\u10ff]/, 0.75],
  [/[₼₺₾]/, 0.9],
  [/./u, 0.67],
];

/** The approximate width of one line of `text`, for choosing a layout before anything is measured. */
export const estimateTextWidth = (text, fontSize) =>
  [...text].reduce(
    (total, character) => total + WIDTHS_EM.find(([pattern]) => pattern.test(character))[1],
    0,
  ) * fontSize;
