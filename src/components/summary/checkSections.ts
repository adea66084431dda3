/** Her recent checks, and the notes that she wrote. */
import { signName } from '@/components/check/signWords';
import { cycleInWords } from '@/components/cycle/cycleWords';
import { t } from '@/i18n';
import {
  compareText,
  cycleOfCheck,
  findingOf,
  lumpCount,
  reportedSigns,
  SCALE_SYMPTOMS,
  SIDES,
  type CycleLog,
  type HealthHistory,
  type LocalDate,
  type SelfCheck,
  type Side,
} from '@/rules';
import type { Handover } from '@/rules/concerns/handover';

import { dated, given, labelled, linesOf, quoted, sectionOf, type Line, type SummarySection } from './content';

function sideCell(check: SelfCheck, side: Side): Line {
  const finding = findingOf(check, side);
  const count = lumpCount(check, side);
  const signs = given([
    count > 0 && t('summary.checks.lumps', { count }),
    // A new lump is among those counted, and naming both would read as two.
    ...reportedSigns(finding).map((sign) => sign !== 'lump' && signName(sign, finding.state)),
  ]);
  const scales = SCALE_SYMPTOMS.filter((symptom) => finding[symptom] > 0).map((symptom) =>
    t('summary.checks.scale', {
      step: t(`common.scale.${finding[symptom]}`),
      symptom: t(`common.symptoms.${symptom}`),
    }),
  );
  return {
    text: [...signs, ...scales].join('; ').toLowerCase() || t('summary.checks.nothing'),
    strong: signs.length > 0,
  };
}

export function checksSection(
  { checks, baselineId }: Handover,
  history: HealthHistory,
  today: LocalDate,
): SummarySection {
  const title = t('summary.checks.title');
  if (checks.length === 0) return { title, lines: [{ text: t('summary.checks.none') }] };
  const rows = checks.map((check) => {
    const cycle = cycleOfCheck(check, history, today);
    const tags = given([
      check.id === baselineId && t('summary.checks.baseline'),
      check.corrects && t('summary.checks.corrected'),
    ]);
    return {
      name: [dated(check.localDate), ...tags].join(', '),
      cells: [...SIDES.map((side) => sideCell(check, side)), { text: cycle ? cycleInWords(cycle) : '' }],
    };
  });
  const hasCycle = rows.some(({ cells }) => cells.at(-1)?.text);
  const columns = [...SIDES.map((side) => t(`common.sides.${side}`)), hasCycle ? t('summary.cycle.title') : ''];
  return { title, table: { columns, rows } };
}

export function notesSection(checks: SelfCheck[], logs: CycleLog[]): SummarySection | null {
  const notes = [
    ...logs.map(({ date, note }) => ({ date, note, source: 'dayLog' as const })),
    ...SIDES.flatMap((side) => {
      const written = checks
        .map((check) => ({ date: check.localDate, note: findingOf(check, side).textureNote, source: side }))
        .filter(({ note }) => note.trim());
      // The newest and the oldest show how it has changed.
      return written.filter((_, index) => index === 0 || index === written.length - 1);
    }),
  ].sort((a, b) => compareText(b.date, a.date));
  return sectionOf(
    t('summary.notes.title'),
    linesOf(
      notes.map(({ date, note, source }) =>
        labelled(t(`summary.notes.${source}`, { date: dated(date) }), quoted(note)),
      ),
    ),
  );
}
