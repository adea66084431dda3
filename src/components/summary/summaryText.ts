import type { Cell, Summary, SummarySection } from './content';

export const labelled = (label: string, value: string): string => `${label}: ${value}`;

function cellText({ text, aside }: Cell, asideName?: string): string {
  if (!aside) return text;
  return `${text} (${asideName ? `${asideName} ${aside}`.toLowerCase() : aside})`;
}

/** A table becomes a line for each row, since columns do not survive being pasted. */
export function sectionLines({ table, lines = [] }: SummarySection): Cell[] {
  const rows = table?.rows.map(({ name, cells }) => ({
    text: `${name} – ${cells.map((cell, index) => labelled(table.columns[index] ?? '', cellText(cell, table.asideName))).join('; ')}`,
  }));
  return [...(rows ?? []), ...lines];
}

export const filledSections = ({ sections }: Summary): SummarySection[] =>
  Object.values(sections).filter((section) => section !== null);

export function summaryText(summary: Summary): string {
  const sections = filledSections(summary).map((section) => [
    section.title.toUpperCase(),
    // Indented, a note's own lines cannot pass for the summary's.
    ...sectionLines(section).map((line) => `- ${cellText(line).replaceAll('\n', '\n  ')}`),
    ...(section.caption ? [section.caption] : []),
  ]);
  return [[summary.heading, summary.dates], ...sections, [summary.disclaimer]]
    .map((block) => block.join('\n'))
    .join('\n\n');
}
