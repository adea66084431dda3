import { mapMarkup } from '@/components/bodyMap/mapMarkup';
import { t } from '@/i18n';
import { PAGE_MARGIN } from '@/platform/page';
import { palettes } from '@/theme';

import type { Cell, Summary, SummarySection, Table } from './content';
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
  .lead { margin-top: 8pt; padding: 0 9pt 6pt; border: 1.5pt solid ${text}; border-radius: 3pt; }
  .lead h2 { margin: 6pt 0 1pt; border: 0; color: ${muted}; font-size: 8pt; letter-spacing: 0.5pt; text-transform: uppercase; }
  .lead li { font-size: 10pt; }
  .pair { display: flex; gap: 14pt; break-inside: avoid; }
  .pair > * { flex: 1; min-width: 0; }
  ul { padding-left: 11pt; }
  li { white-space: pre-line; }
  li, tr { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 1pt 8pt 1pt 0; border-bottom: 0.5pt solid ${border}; text-align: left; vertical-align: top; white-space: nowrap; }
  td:last-child { padding-right: 0; white-space: normal; }
  tbody th { font-weight: normal; }
  .aside, .caption, footer { color: ${muted}; font-size: 8pt; }
  td.aside { vertical-align: middle; white-space: nowrap; }
  small { display: inline-block; font-size: 9.5pt; }
  li b { margin-right: 4pt; }
  .questions ul { display: grid; grid-template-columns: auto auto; column-gap: 24pt; }
  .caption { margin-top: 2pt; }
  footer { margin-top: 8pt; padding-top: 3pt; border-top: 0.5pt solid ${outline}; }
  .maps { display: flex; flex: 0 0 45%; align-items: center; gap: 4pt; padding-top: 8pt; }
  figure { flex: 1; text-align: center; font-weight: bold; }
`;

const weighted = ({ text: words, strong }: Cell): Markup => (strong ? markup`<b>${words}</b>` : markup`${words}`);

const lineMarkup = (line: Cell): Markup =>
  markup`<li>${weighted(line)}${line.aside && markup` <small>${line.aside}</small>`}</li>`;

function tableMarkup({ columns, asideName, rows }: Table): Markup {
  const beside = (aside?: string): Markup | null => (asideName ? markup`<td class="aside">${aside}</td>` : null);
  const head = columns.map((column) => [markup`<th>${column}</th>`, beside(asideName)]);
  const body = rows.map(({ name, cells }) => {
    const values = cells.map((cell) => [markup`<td>${weighted(cell)}</td>`, beside(cell.aside)]);
    return markup`<tr><th>${name}</th>${values}</tr>`;
  });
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

/** A page that runs no script and fetches nothing. A usual check fills one sheet of A4 or Letter. */
export function summaryHtml({ heading, fileName, dates, sections, maps, disclaimer }: Summary): string {
  const { findings, openFlags, answers, marks, notes, cycle, history, recent, questions } = sections;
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
  <div class="lead">${[findings, marks, openFlags].map(sectionMarkup)}</div>
  <div class="pair">${sectionMarkup(answers)}<div class="maps">${maps.map(mapMarkup)}</div></div>
  ${sectionMarkup(notes)}
  <div class="pair">${[cycle, history].map(sectionMarkup)}</div>
  ${sectionMarkup(recent)}
  <div class="questions">${sectionMarkup(questions)}</div>
  <footer>${disclaimer}</footer>
</body>
</html>`.source;
}
