/** One side's answers beside the baseline's, for the report and the clinician's summary. */
import { t } from '@/i18n';
import { findingOf, SCALE_SYMPTOMS, type Report, type Side, type SideFinding } from '@/rules';

const SIGNS = ['newLump', 'discharge', 'skinChange', 'hotOrFever'] as const;

interface Answer {
  kind: 'scale' | 'sign' | 'count';
  label: string;
  value: string;
  /** Higher is more; null was not asked. */
  level: number | null;
}

export interface AnswerRow extends Answer {
  /** The baseline's value. */
  usual?: string;
  /** Steps above the baseline, or below it when negative. */
  change: number;
}

function signAnswer(finding: SideFinding, sign: (typeof SIGNS)[number]): Answer {
  const label = t(`report.sides.signs.${sign}`);
  const present = finding[sign];
  if (present === undefined) return { kind: 'sign', label, value: t('report.sides.notAsked'), level: null };
  return { kind: 'sign', label, value: t(present ? 'common.yes' : 'common.no'), level: Number(present) };
}

function answersOf(finding: SideFinding): Answer[] {
  return [
    ...SCALE_SYMPTOMS.map((symptom): Answer => ({
      kind: 'scale',
      label: t(`common.symptoms.${symptom}`),
      value: t(`common.scale.${finding[symptom]}`),
      level: finding[symptom],
    })),
    ...SIGNS.map((sign) => signAnswer(finding, sign)),
    {
      kind: 'count',
      label: t('report.sides.marks'),
      value: String(finding.lesionsReported),
      level: finding.lesionsReported,
    },
  ];
}

export function answerRows({ check, baseline }: Report, side: Side): AnswerRow[] {
  const usualAnswers = baseline ? answersOf(findingOf(baseline, side)) : [];
  return answersOf(findingOf(check, side)).map((answer, index) => {
    const usual = usualAnswers[index];
    const change = usual && answer.level !== null ? answer.level - (usual.level ?? 0) : 0;
    return { ...answer, usual: usual?.value, change };
  });
}
