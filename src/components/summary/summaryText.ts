import type { Cell, Summary, SummarySection, Table } from './content';

export const labelled = (label: string, value: string): string => `${label}: ${value}`;

function cellText({ text, aside }: Cell, asideName?: string): string {
  if (!aside) return text;
  return `${text} (${asideName ? `${asideName} ${aside}`.toLowerCase() : aside})`;
}

/** Each cell with its column's name, since columns survive neither pasting nor a narrow screen. */
export function rowsInWords({ columns, asideName, rows }: Table): { name: string; cells: string[] }[] {
  return rows.map(({ name, cells }) => ({
    name,
    cells: cells.flatMap((cell, index) =>
      cell.text ? [labelled(columns[index] ?? '', cellText(cell, asideName))] : [],
    ),
  }));
}

function sectionLines({ table, lines = [] }: SummarySection): string[] {
  const rows = table ? rowsInWords(table).map(({ name, cells }) => `${name} – ${cells.join('; ')}`) : [];
  return [...rows, ...lines.map((line) => cellText(line))];
}

export const filledSections = ({ sections }: Summary): SummarySection[] =>
  Object.values(sections).filter((section) => section !== null);

export function summaryText(summary: Summary): string {
  const sections = filledSections(summary).map((section) => [
    section.title.toUpperCase(),
    // Indented, a note's own lines cannot pass for the summary's.
    ...sectionLines(section).map((line) => `- ${line.replaceAll('\n', '\n  ')}`),
    ...(section.caption ? [section.caption] : []),
  ]);
  return [[summary.heading, summary.dates], ...sections, [summary.disclaimer]]
    .map((block) => block.join('\n'))
    .join('\n\n');
}
