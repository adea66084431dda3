import { given, labelled, type Summary, type SummarySection, type Table } from './content';

/** Each cell with its column's name, since columns survive neither pasting nor a narrow screen. */
function rowsInWords({ columns, rows }: Table): { text: string; details: string[] }[] {
  return rows.map(({ name, cells }) => ({
    text: name,
    details: given(cells.map(({ text }, index) => labelled(columns[index] ?? '', text))),
  }));
}

/** The sections that have something to say, with their tables as lines. */
export const sectionsInWords = ({ sections }: Summary): Required<Omit<SummarySection, 'table'>>[] =>
  Object.values(sections)
    .filter((section) => section !== null)
    .map(({ title, table, lines = [], caption = '' }) => ({
      title,
      caption,
      lines: table ? rowsInWords(table) : lines,
    }));

export function summaryText(summary: Summary): string {
  const sections = sectionsInWords(summary).map(({ title, lines, caption }) =>
    given([
      title.toUpperCase(),
      // Indented, a note's own lines cannot pass for the summary's.
      ...lines.map(({ text, details = [] }) => `- ${[text, ...details].join('\n').replaceAll('\n', '\n  ')}`),
      caption,
    ]),
  );
  return [[summary.heading, summary.dates], ...sections, [summary.disclaimer]]
    .map((block) => block.join('\n'))
    .join('\n\n');
}
