/** What a clinician's summary says. The PDF, the copied text and the preview all draw on this. */
import type { Lesion, Side, SideState } from '@/rules';

export interface Cell {
  text: string;
  /** Said more quietly after the text. */
  aside?: string;
  /** Worth a clinician's first look. */
  strong?: boolean;
}

export interface Table {
  /** Over the cells, not the rows' names. */
  columns: string[];
  /** What the cells' asides are, where they have any. */
  asideName?: string;
  rows: { name: string; cells: Cell[] }[];
}

export interface SummarySection {
  title: string;
  table?: Table;
  lines?: Cell[];
  caption?: string;
}

export interface SummaryMap {
  side: Side;
  state: SideState;
  marks: Lesion[];
  gone: Lesion[];
}

type SectionName =
  'findings' | 'marks' | 'openFlags' | 'answers' | 'notes' | 'cycle' | 'history' | 'recent' | 'questions';

export interface Summary {
  heading: string;
  fileName: string;
  dates: string;
  /** In reading order. A section with nothing to say is null. */
  sections: Record<SectionName, SummarySection | null>;
  maps: SummaryMap[];
  disclaimer: string;
}
