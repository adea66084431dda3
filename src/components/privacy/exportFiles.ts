/** The files of "Export my data". Fields and columns have the API's names. */
import type { Snapshot } from '@/replica/snapshot';
import { reportedSigns, SCALE_SYMPTOMS, SIGN_FIELDS, type Instant } from '@/rules';

type Cell = string | number | boolean | null | undefined;

/** A spreadsheet would run these as a formula, or turn them into a number or a date. */
const NOT_READ_AS_TEXT = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^[\d\s.,:/%eE+-]*\d[\s%]*$/;

const herText = (text: string): string => (NOT_READ_AS_TEXT.test(text) ? `'${text}` : text);

const written = (cell: Cell): string =>
  typeof cell === 'string' ? `"${cell.replace(/"/g, '""')}"` : String(cell ?? '');

/** Excel reads UTF-8 only after a byte order mark. */
function csv<Row>(rows: Row[], columns: Record<string, (row: Row) => Cell>): string {
  const lines = rows.map((row) => Object.values(columns).map((cell) => written(cell(row))));
  return `\ufeff${[Object.keys(columns), ...lines].map((cells) => `${cells.join()}\r\n`).join('')}`;
}

/** Also what she has withdrawn or corrected, and what is unfinished or unsent. */
function everything({ records, documents, history }: Snapshot, exportedAt: Instant): string {
  const { draft, sightingDraft, quizAnswers, redemptions, picture, pictureEdit } = documents;
  const whole = {
    exportedAt,
    profile: history.profile,
    ...records,
    cycleLogs: history.cycleLogs,
    redemptions,
    unfinished: { check: draft, sighting: sightingDraft, quizAnswers },
    pictureJpegBase64: (pictureEdit ?? picture)?.jpeg ?? null,
  };
  return JSON.stringify(whole, null, 2);
}

/** A row for each side of each check that stands. */
function checks({ history }: Snapshot): string {
  const rows = history.checks.flatMap((check) => check.findings.map((finding) => ({ check, finding })));
  const answers = [...SCALE_SYMPTOMS, ...SIGN_FIELDS].map(
    (field) => [field, ({ finding }: (typeof rows)[number]) => finding[field]] as const,
  );
  return csv(rows, {
    date: ({ check }) => check.localDate,
    side: ({ finding }) => finding.side,
    cycleDay: ({ check }) => check.cycleDay,
    phase: ({ check }) => check.phase,
    ...Object.fromEntries(answers),
    signs: ({ finding }) => reportedSigns(finding).join(' '),
    lesionsReported: ({ finding }) => finding.lesionsReported,
    lesionSizes: ({ check, finding }) =>
      check.lesions.flatMap(({ side, sizeMm }) => (side === finding.side && sizeMm ? `${sizeMm} mm` : [])).join(', '),
    textureNote: ({ finding }) => herText(finding.textureNote),
    checkId: ({ check }) => check.id,
  });
}

const dayLogs = ({ history }: Snapshot): string =>
  csv([...history.cycleLogs], {
    date: (log) => log.date,
    flow: (log) => log.flow,
    spotting: (log) => log.spotting ?? false,
    symptoms: (log) => log.symptoms.join(' '),
    note: (log) => herText(log.note),
  });

export const EXPORT_FILES = {
  everything: { name: 'my-data', type: 'json', text: everything },
  checks: { name: 'my-checks', type: 'csv', text: checks },
  dayLogs: { name: 'my-day-logs', type: 'csv', text: dayLogs },
} as const;
