/** What a clinician's summary says. The PDF, the copied text and the preview all draw on this. */
import type { MapContent } from '@/components/bodyMap/mapDrawing';
import { formatDate } from '@/i18n/dates';
import type { LocalDate } from '@/rules';

export interface Line {
  text: string;
  /** Each goes on a line of its own, under the text. */
  details?: string[];
  /** Worth a clinician's first look. */
  strong?: boolean;
}

export interface Table {
  /** Over the cells, not the rows' names. */
  columns: string[];
  rows: { name: string; cells: Line[] }[];
}

export interface SummarySection {
  title: string;
  table?: Table;
  lines?: Line[];
  caption?: string;
}

type SectionName = 'reasons' | 'earlier' | 'cycle' | 'logs' | 'checks' | 'notes' | 'history' | 'questions';

export interface Summary {
  heading: string;
  fileName: string;
  dates: string;
  /** In reading order. A section with nothing to say is null. */
  sections: Record<SectionName, SummarySection | null>;
  /** Only the sides that have a mark. */
  maps: MapContent[];
  disclaimer: string;
}

type Maybe = string | false | null | undefined;

export const given = (texts: Maybe[]): string[] => texts.flatMap((text) => text || []);

export const linesOf = (texts: Maybe[]): Line[] => given(texts).map((text) => ({ text }));

export const labelled = (label: string, value: Maybe): string => (value ? `${label}: ${value}` : '');

export const quoted = (words = ''): string => words.trim() && `“${words.trim()}”`;

export const dated = (date: LocalDate): string => formatDate(date, 'short');

export const sectionOf = (title: string, lines: Line[]): SummarySection | null =>
  lines.length > 0 ? { title, lines } : null;
