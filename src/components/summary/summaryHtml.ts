import { mapMarkup } from '@/components/bodyMap/mapMarkup';
import { t } from '@/i18n';
import { PAGE_MARGIN } from '@/platform/page';
import { palettes } from '@/theme';

import type { Line, Summary, SummarySection, Table } from './content';
import { markup, type Markup } from './markup';

const { text, muted, outline, border } = palettes.light;

// Ink only, so that a monochrome printer or a fax loses nothing.
const STYLE = markup`
  @page { margin: ${PAGE_MARGIN}pt; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body { color: ${text}; font: 9.5pt/1.25 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; align-items: flex-end; gap: 16pt; }
  header div { flex: 1; }
  h1 { font-size: 16pt; }
  .name { width: 34%; border-bottom: 0.5pt solid ${text}; color: ${muted}; }
  h2 { margin: 8pt 0 3pt; padding-bottom: 1pt; border-bottom: 0.75pt solid ${text}; font-size: 10pt; break-after: avoid; }
  .lead { display: flex; gap: 10pt; margin-top: 8pt; padding: 0 9pt 6pt; border: 1.5pt solid ${text}; border-radius: 3pt; }
  .lead h2 { margin: 6pt 0 1pt; border: 0; color: ${muted}; font-size: 8pt; letter-spacing: 0.5pt; text-transform: uppercase; }
  .lead section { flex: 1; min-width: 0; }
  .lead li { margin-top: 5pt; }
  .pair { display: flex; gap: 14pt; break-inside: avoid; }
  .pair > * { flex: 1; min-width: 0; }
  ul { padding-left: 11pt; }
  li { white-space: pre-line; }
  li, tr { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 1pt 8pt 1pt 0; border-bottom: 0.5pt solid ${border}; text-align: left; vertical-align: top; overflow-wrap: normal; }
  th { white-space: nowrap; }
  td:last-child:not(:empty) { min-width: 92pt; }
  tbody th { font-weight: normal; }
  .caption, footer { color: ${muted}; font-size: 8pt; }
  .caption { margin-top: 2pt; }
  footer { margin-top: 8pt; padding-top: 3pt; border-top: 0.5pt solid ${outline}; }
  .maps { flex: 0 0 25%; }
  figure { margin-top: 8pt; font-size: 8pt; break-inside: avoid; text-align: center; font-weight: bold; }
`;

const weighted = ({ text: words, strong }: Line): Markup => (strong ? markup`<b>${words}</b>` : markup`${words}`);

const lineMarkup = (line: Line): Markup =>
  markup`<li>${weighted(line)}${line.details?.map((detail) => markup`<p>${detail}</p>`)}</li>`;

function tableMarkup({ columns, rows }: Table): Markup {
  const head = columns.map((column) => markup`<th>${column}</th>`);
  const body = rows.map(
    ({ name, cells }) => markup`<tr><th>${name}</th>${cells.map((cell) => markup`<td>${weighted(cell)}</td>`)}</tr>`,
  );
  return markup`<table><thead><tr><td></td>${head}</tr></thead><tbody>${body}</tbody></table>`;
}

function sectionMarkup(section: SummarySection | null): Markup | null {
  if (!section) return null;
  const { title, table, lines, caption } = section;
  return markup`<section>
    <h2>${title}</h2>
    ${table && tableMarkup(table)}
    ${lines && markup`<ul>${lines.map(lineMarkup)}</ul>`}
    ${caption && markup`<p class="caption">${caption}</p>`}
  </section>`;
}

/** A page that runs no script and fetches nothing. A usual summary fills one sheet of A4 or Letter. */
export function summaryHtml({ heading, fileName, dates, sections, maps, disclaimer }: Summary): string {
  const { reasons, earlier, cycle, logs, checks, notes, history, questions } = sections;
  return markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${fileName}</title>
  <style>${STYLE}</style>
</head>
<body>
  <header><div><h1>${heading}</h1><p>${dates}</p></div><p class="name">${t('summary.name')}</p></header>
  <div class="lead">${sectionMarkup(reasons)}${maps.length > 0 && markup`<div class="maps">${maps.map(mapMarkup)}</div>`}</div>
  ${sectionMarkup(earlier)}
  <div class="pair">${[cycle, logs].map(sectionMarkup)}</div>
  ${[checks, notes].map(sectionMarkup)}
  <div class="pair">${[history, questions].map(sectionMarkup)}</div>
  <footer>${disclaimer}</footer>
</body>
</html>`.source;
}
