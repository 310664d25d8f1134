import { isRtlLanguage } from '../../config/languages';
import { fontAssets, getFontFamily } from '../../styles/typography';
import { buildStylesheet } from './stylesheet';
import { escapeHtml, renderBody } from './template';

// At up to 4 bytes a character, this stays within the file system's limit of 255 bytes.
const MAX_FILE_NAME_LENGTH = 60;

/** Keeps letters and digits only, since an invoice number can hold `/`, `..` or `%`. */
const buildBaseName = (fileName) => {
  const words = fileName.replace(/\.pdf$/, '').match(/[\p{L}\p{N}]+/gu) ?? ['document'];
  return [...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('');
};

/** Inter comes first, since `html` starts with markup. Another script adds its font as a fallback. */
const listFontFamilies = (html, weight) => [
  ...new Set([...new Set(html)].map((character) => getFontFamily(character, weight))),
];

const buildFontFace = async (pdf, family) => {
  const base64 = await pdf.readFontBase64(fontAssets[family]);
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }`;
};

/** Prints `content` on the one template and opens the share sheet. `pdf` is `device.pdf`. */
export const sharePdf = async (pdf, { supplier, content, language }) => {
  const baseName = buildBaseName(content.fileName);
  const body = renderBody(supplier, content);
  const regularFonts = listFontFamilies(body, 400);
  const boldFonts = listFontFamilies(body, 700);
  const fontFaces = await Promise.all(
    [...regularFonts, ...boldFonts].map((family) => buildFontFace(pdf, family)),
  );
  const html = `<!DOCTYPE html>
    <html lang="${language}" dir="${isRtlLanguage(language) ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${escapeHtml(baseName)}</title>
        <style>${fontFaces.join('\n')}${buildStylesheet({ regularFonts, boldFonts })}</style>
      </head>
      <body>${body}</body>
    </html>`;
  await pdf.share({ html, fileName: `${baseName}.pdf` });
};
