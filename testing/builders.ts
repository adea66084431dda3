/** Valid records for tests and benchmarks. The server accepts each of them as it is. */
import {
  addDaysTo,
  agendaFor,
  answerQuestion,
  completeDraft,
  countLumps,
  DEFAULT_PROFILE,
  denySigns,
  fieldOfSign,
  landmarkPoint,
  marksOn,
  newDraft,
  noRecords,
  pickSign,
  placeMark,
  readConcerns,
  recommend,
  remainingMarks,
  reportedSigns,
  reviewEarlierLump,
  reviewEarlierSign,
  SIDES,
  SIGNS,
  type CycleLog,
  type Draft,
  type HealthHistory,
  type Instant,
  type Lesion,
  type LocalDate,
  type MarkOutcome,
  type Profile,
  type SelfCheck,
  type Side,
  type SideFinding,
  type Sign,
} from '../src/rules';

let idsMade = 0;

/** A version 4 UUID, new on each call and the same on every run. */
export function nextId(): string {
  return `00000000-0000-4000-8000-${(++idsMade).toString(16).padStart(12, '0')}`;
}

export function noonOf(date: LocalDate): Instant {
  return `${date}T12:00:00.000Z`;
}

/** Complete, with a 28-day cycle that began on 1 March 2027. */
export function aProfile(fields: Partial<Profile> = {}): Profile {
  const answers = { birthYear: 1988, lastPeriodStart: '2027-03-01', familyHistory: false, priorBreastCondition: false };
  return { ...DEFAULT_PROFILE, ...answers, ...fields };
}

export function aHistory(fields: Partial<HealthHistory> = {}): HealthHistory {
  return { profile: aProfile(), ...noRecords(), ...fields };
}

export function aLog(date: LocalDate, fields: Partial<CycleLog> = {}): CycleLog {
  return { id: nextId(), date, flow: 'none', symptoms: [], note: '', ...fields };
}

/** One log a day, from `first` on. */
export function logsFrom(first: LocalDate, days: number, fields: Partial<CycleLog>): CycleLog[] {
  return Array.from({ length: days }, (_, index) => aLog(addDaysTo(first, index), fields));
}

export function aLesion(side: Side, fields: Partial<Lesion> = {}): Lesion {
  return { id: nextId(), side, ...landmarkPoint(side, 'nipple'), y: 0.48, sizeMm: null, ...fields };
}

const NOTHING_FOUND = {
  tenderness: 0,
  swelling: 0,
  pain: 0,
  textureNote: '',
  discharge: false,
  skinChange: false,
  newLump: false,
  lesionsReported: 0,
} as const;

function aFinding(side: Side, fields: Partial<SideFinding> = {}): SideFinding {
  return { side, ...NOTHING_FOUND, ...fields };
}

type BySide<Fields> = Partial<Record<Side | 'both', Partial<Fields>>>;

/** A check as the simplest client sends it, with no optional field, judged with nothing to compare. */
export function aCheck(
  localDate: LocalDate,
  { right, left, both, ...fields }: BySide<SideFinding> & Partial<SelfCheck> = {},
): SelfCheck {
  const findings = [aFinding('right', { ...both, ...right }), aFinding('left', { ...both, ...left })];
  return {
    id: nextId(),
    status: 'completed',
    startedAt: `${localDate}T11:54:00.000Z`,
    completedAt: noonOf(localDate),
    localDate,
    cycleDay: null,
    phase: null,
    isBaseline: false,
    recommendation: recommend({ findings }, null, null),
    findings,
    lesions: findings.flatMap(({ side, lesionsReported }) =>
      Array.from({ length: lesionsReported }, () => aLesion(side)),
    ),
    ...fields,
  };
}

/** What she says of one side. `lesionsReported` counts earlier lumps too. */
export type SideReport = Partial<Omit<SideFinding, 'side' | 'state' | 'furtherLump' | 'reportedAs'>>;

/** What she says in a check. Anything left out is "no": earlier lumps have not changed, and earlier signs have gone. */
export type CheckAnswers = BySide<SideReport> & { earlier?: MarkOutcome };

/** A yes to one of the stored fields stands for its first sign. */
export function signsMeantBy(report: SideReport): Sign[] {
  return reportedSigns(report).flatMap((yes) => SIGNS.find((sign) => sign === yes || fieldOfSign(sign) === yes) ?? []);
}

/** A draft with every question answered and every mark placed. */
export function aDraft(date: LocalDate, answers: CheckAnswers = {}, history = aHistory()): Draft {
  let draft = newDraft(nextId(), noonOf(date), date);
  const agenda = agendaFor(draft, history);
  for (const side of SIDES) {
    const report = { ...NOTHING_FOUND, ...answers.both, ...answers[side] };
    const { tenderness, swelling, pain, textureNote, fluid, signOutcomes } = report;
    const { lumps, earlierSigns, lastSeen } = agenda[side];
    const signs = signsMeantBy(report);
    draft = answerQuestion(denySigns(draft, side, []), side, {
      tenderness,
      swelling,
      pain,
      textureNote,
      ...(fluid && { fluid }),
    });
    for (const sign of signs) draft = pickSign(draft, side, sign, true);
    for (const sign of earlierSigns) {
      draft = reviewEarlierSign(
        draft,
        side,
        sign,
        signOutcomes?.[sign] ?? (draft.answers[side].signs[sign] ? 'same' : 'gone'),
        lastSeen[sign],
      );
    }
    for (const lump of lumps) draft = reviewEarlierLump(draft, lump, answers.earlier ?? 'same', nextId());
    draft = countLumps(
      draft,
      side,
      Math.max(report.lesionsReported - marksOn(draft, side).length, Number(signs.includes('lump'))),
    );
    while (remainingMarks(draft, side) > 0) draft = placeMark(draft, aLesion(side));
  }
  return { ...draft, step: 'review' };
}

/** A check as the app completes it after that history. */
export function aCompletedCheck(date: LocalDate, answers: CheckAnswers = {}, history = aHistory()): SelfCheck {
  return completeDraft(aDraft(date, answers, history), history, noonOf(date), date);
}

export function withCheck(history: HealthHistory, date: LocalDate, answers: CheckAnswers = {}): HealthHistory {
  return { ...history, checks: [...history.checks, aCompletedCheck(date, answers, history)] };
}

const CYCLE_LENGTHS = [28, 27, 30, 28, 26, 29, 31, 28];
const PERIOD_FLOWS = ['medium', 'heavy', 'medium', 'light', 'light'] as const;
const SORE_DAYS = 5;
const CHECKS_BETWEEN_LUMPS = 40;

function dailyLogs(first: LocalDate, days: number): CycleLog[] {
  const logs: CycleLog[] = [];
  for (let cycle = 0; logs.length < days; cycle++) {
    const length = CYCLE_LENGTHS[cycle % CYCLE_LENGTHS.length] ?? 28;
    for (let day = 0; day < length && logs.length < days; day++) {
      const symptoms: CycleLog['symptoms'] = day < 2 ? ['cramps'] : day >= length - SORE_DAYS ? ['breast_pain'] : [];
      const fields = { flow: PERIOD_FLOWS[day] ?? 'none', symptoms, revision: nextId() } as const;
      logs.push(aLog(addDaysTo(first, logs.length), fields));
    }
  }
  return logs;
}

/**
 * Years of use up to `today`: a log every day, cycles of 26 to 31 days, and evenly spaced checks (monthly unless
 * `checks` says how many) with tenderness before her period. Every 40th finds a lump that is gone by the next,
 * and a clinician has seen it.
 */
export function yearsOfHistory(years: number, today: LocalDate, checks = years * 12): HealthHistory {
  const days = Math.round(years * 365);
  const first = addDaysTo(today, 1 - days);
  const cycleLogs = dailyLogs(first, days);
  const history = aHistory({ profile: aProfile({ lastPeriodStart: first }), cycleLogs });

  for (let index = 0; index < checks; index++) {
    const day = Math.ceil(((index + 1) * days) / checks) - 1;
    const date = addDaysTo(first, day);
    const tenderness = cycleLogs[day]?.symptoms.includes('breast_pain') ? 1 : 0;
    const newLump = index % CHECKS_BETWEEN_LUMPS === CHECKS_BETWEEN_LUMPS / 2;
    // A check reads only the baseline and the one before it, which keeps this loop linear.
    const seen = {
      ...history,
      clinicianContacts: [...history.clinicianContacts],
      checks: [...history.checks.slice(0, 1), ...history.checks.slice(1).slice(-1)],
    };
    const check = aCompletedCheck(date, { both: { tenderness }, right: { newLump }, earlier: 'gone' }, seen);
    history.checks.push({ ...check, follows: history.checks.slice(-1).map(({ id }) => id) });
    if (!newLump) continue;
    const flagKeys = readConcerns(aHistory({ checks: [check] }), date).flatMap(({ keys }) => keys);
    history.clinicianContacts.push({
      id: nextId(),
      date,
      createdAt: noonOf(date),
      flagKeys,
      step: 'seen',
      result: 'nothing_needed',
    });
  }
  return history;
}
