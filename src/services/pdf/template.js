/**
 * @typedef {object} PdfContent All text is plain; the template escapes it.
 * @property {string} fileName Made safe, and given its extension.
 * @property {string} title
 * @property {{ label: string, value?: string }[]} details One without a value is left out.
 * @property {{ columns: PdfColumn[], rows: string[][] }} [table]
 * @property {{ label: string, value: string, isMain?: boolean }[]} totals
 * @property {string} [note]
 *
 * @typedef {{ label: string, isNumeric?: boolean, isCompact?: boolean }} PdfColumn Either flag stops wrapping.
 */

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

export const escapeHtml = (text) => String(text).replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);

/** Every value passes through here: it stays text, and keeps its own direction. */
const renderText = (text) => `<bdi>${escapeHtml(text ?? '')}</bdi>`;

const renderEach = (items, renderItem) => items.map(renderItem).join('');

const renderPairs = (className, pairs) =>
  `<dl class="${className}">${renderEach(
    pairs.filter(({ value }) => value),
    ({ label, value, isMain }) =>
      `<div${isMain ? ' class="main"' : ''}><dt>${renderText(label)}</dt><dd>${renderText(value)}</dd></div>`,
  )}</dl>`;

const renderTable = ({ columns, rows }) => {
  const classNames = columns.map(({ isNumeric, isCompact }) => {
    if (isNumeric) return 'numeric';
    return isCompact ? 'compact' : 'text';
  });
  const renderRow = (tag, cells) =>
    `<tr>${renderEach(cells, (cell, index) => `<${tag} class="${classNames[index]}">${renderText(cell)}</${tag}>`)}</tr>`;
  const labels = columns.map(({ label }) => label);

  return `<table>
    <thead>${renderRow('th', labels)}</thead>
    <tbody>${renderEach(rows, (cells) => renderRow('td', cells))}</tbody>
  </table>`;
};

/** Returns the HTML inside `<body>`. `supplier` is `{ name, details }`; the rest is a PdfContent. */
export const renderBody = (supplier, { title, details, table, totals, note }) => `
  <header>
    <div>
      <h2>${renderText(supplier.name)}</h2>
      ${renderEach(supplier.details.filter(Boolean), (detail) => `<p>${renderText(detail)}</p>`)}
    </div>
    <h1>${renderText(title)}</h1>
  </header>
  ${renderPairs('details', details)}
  ${table ? renderTable(table) : ''}
  <footer>
    ${renderPairs('totals', totals)}
    ${note ? `<p class="note">${renderText(note)}</p>` : ''}
  </footer>`;
