import { colors } from '../../styles/theme';

/** `regularFonts` and `boldFonts` are lists of font family names. Each weight is a family of its own. */
export const buildStylesheet = ({ regularFonts, boldFonts }) => `
  @page {
    size: A4;
    margin: 12mm 12mm 16mm;
    @bottom-center {
      content: counter(page) ' / ' counter(pages);
      direction: ltr;
      font: 8pt ${regularFonts};
      color: ${colors.secondary};
    }
  }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 9pt/1.5 ${regularFonts}; color: ${colors.text}; overflow-wrap: anywhere; }
  h1, h2, th, dd { font-family: ${boldFonts}; font-weight: normal; }

  header {
    display: flex;
    justify-content: space-between;
    align-items: center;
    gap: 24pt;
    padding: 16pt 18pt;
    border-radius: 8pt;
    color: ${colors.surface};
    background: ${colors.primary};
  }
  h1 { flex-shrink: 0; max-width: 50%; font-size: 17pt; line-height: 1.3; text-align: end; }
  h2 { font-size: 13pt; }

  dt { color: ${colors.secondary}; }
  .details { display: grid; grid-template-columns: repeat(3, 1fr); gap: 10pt 18pt; padding: 16pt 6pt; }
  .details dd { font-size: 10pt; }

  table { width: 100%; border-collapse: collapse; }
  thead { display: table-header-group; }
  tr { break-inside: avoid; }
  th, td { padding: 3.5pt 6pt; text-align: start; vertical-align: top; }
  th { font-size: 8pt; color: ${colors.primaryDark}; background: ${colors.primaryTint}; }
  td { border-bottom: 0.5pt solid ${colors.border}; }
  .numeric { text-align: end; font-variant-numeric: tabular-nums; }
  .numeric, .compact { white-space: nowrap; }

  footer { padding-top: 12pt; break-inside: avoid; }
  .totals { width: 55%; margin-inline-start: auto; }
  .totals div { display: flex; justify-content: space-between; align-items: center; gap: 12pt; padding: 3pt 6pt; }
  .totals dd { flex-shrink: 0; max-width: 70%; }
  .totals .main { margin: 4pt 0; padding: 7pt 6pt; border-radius: 6pt; background: ${colors.primaryTint}; }
  .main dt, .main dd { font: 12pt/1.5 ${boldFonts}; color: ${colors.primaryDark}; }
  .note { padding: 18pt 6pt 0; color: ${colors.secondary}; }
`;
