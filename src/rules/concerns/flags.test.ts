import { answerQuestion, completeDraft, draftFlags, newDraft, openFlags } from '..';
import {
  aCheck,
  aCompletedCheck,
  aContact,
  aDraft,
  aHistory,
  aLog,
  aProfile,
  logsFrom,
  noonOf,
  withCheck,
  yearsOfHistory,
} from '../../../testing/builders';

const TODAY = '2027-06-20';
const discharge = { right: { discharge: true } };
const flags = (history, draft = null) => openFlags(history, draft, TODAY);
const codes = (history, draft) => flags(history, draft).map((flag) => flag.finding.code);
const contacted = (history, draft) => ({ ...history, clinicianContacts: [aContact(TODAY, flags(history, draft))] });

describe('a flag from a check', () => {
  const flagged = withCheck(aHistory(), '2027-03-08', discharge);

  test('outlasts a routine check, a baseline reset and the years', () => {
    const later = withCheck(flagged, '2027-04-08');
    const baselineResets = [{ id: 'r', checkId: later.checks[1].id, createdAt: noonOf('2027-04-09') }];
    expect(openFlags({ ...later, baselineResets }, null, '2037-01-01')).toEqual([
      {
        key: `${flagged.checks[0].id}:discharge:right`,
        level: 'book',
        date: '2027-03-08',
        finding: { code: 'discharge', side: 'right' },
        checkId: flagged.checks[0].id,
      },
    ]);
  });

  test('ends with a contact, and the same finding in a new check raises another', () => {
    expect(flags(contacted(flagged))).toEqual([]);
    expect(flags(withCheck(contacted(flagged), '2027-04-08', discharge))).toMatchObject([{ date: '2027-04-08' }]);
  });

  test('is not closed by a contact that never saw it', () => {
    expect(codes({ ...flagged, clinicianContacts: [aContact(TODAY, [])] })).toEqual(['discharge']);
  });

  test('is not raised by monitor or by information', () => {
    expect(flags(withCheck(withCheck(aHistory(), '2027-03-08'), '2027-04-08', { left: { pain: 2 } }))).toEqual([]);
  });

  test('comes urgent first, then newest', () => {
    const hot = withCheck(aHistory(), '2027-02-08', { left: { hotOrFever: true } });
    const history = withCheck(withCheck(hot, '2027-03-08', discharge), '2027-04-08', { left: { skinChange: true } });
    expect(codes(history)).toEqual(['hot_or_fever', 'skin_change', 'discharge']);
  });
});

describe('a flag from a draft', () => {
  const blank = newDraft('draft', noonOf(TODAY), TODAY);

  test('is raised by one answer, and ends when she corrects it', () => {
    const draft = answerQuestion(blank, 'right', { discharge: true });
    expect(flags(aHistory(), draft)).toMatchObject([{ inDraft: true, checkId: 'draft' }]);
    expect(flags(aHistory(), answerQuestion(draft, 'right', { discharge: false }))).toEqual([]);
  });

  test('calls swelling one-sided only once both sides are answered', () => {
    const draft = answerQuestion(blank, 'right', { swelling: 1 });
    expect(codes(aHistory(), draft)).toEqual([]);
    expect(codes(aHistory(), answerQuestion(draft, 'left', { swelling: 0 }))).toEqual(['one_sided_swelling']);
  });

  test('has the keys of the finished check, and is not doubled by it', () => {
    const past = withCheck(aHistory(), '2027-05-08', { left: { pain: 2 } });
    const draft = aDraft(TODAY, { right: { newLump: true, hotOrFever: true }, left: { pain: 3, swelling: 1 } }, past);
    const finished = { ...past, checks: [...past.checks, completeDraft(draft, past, noonOf(TODAY), TODAY)] };
    const keys = (list) => list.map((flag) => flag.key).sort();
    expect(keys(draftFlags(draft, past))).toHaveLength(6);
    expect(keys(flags(finished, draft))).toEqual(keys(draftFlags(draft, past)));
  });

  test('is raised again by a further lump after a contact', () => {
    const draft = answerQuestion(blank, 'right', { newLump: true });
    const history = contacted(aHistory(), draft);
    expect(codes(history, draft)).toEqual([]);
    expect(codes(history, answerQuestion(draft, 'right', { lesionsReported: 2 }))).toEqual(['lesions']);
  });
});

describe('once two phones have synced', () => {
  const shared = withCheck(aHistory(), '2027-03-08');
  const apart = (answers, past = shared) =>
    ['2027-04-08', '2027-05-08'].map((date) => aCompletedCheck(date, answers, past));
  const together = (checks) => aHistory({ checks: [...shared.checks, ...checks] });

  test('pain in consecutive checks is flagged', () => {
    const checks = apart({ left: { pain: 2 } });
    expect(checks.map((check) => check.recommendation)).toEqual(['monitor', 'monitor']);
    expect(flags(together(checks))).toMatchObject([{ finding: { code: 'repeated_pain' }, checkId: checks[1].id }]);
  });

  test('monitor twice is flagged, even where neither phone had the baseline', () => {
    expect(codes(together(apart({ left: { tenderness: 2 } })))).toEqual(['monitor_twice']);
    expect(codes(together(apart({ left: { tenderness: 2 } }, aHistory())))).toEqual(['monitor_twice']);
  });

  test('a check that lands in between closes nothing that she was told', () => {
    const pain = { left: { pain: 2 } };
    const [, first, second] = withCheck(withCheck(shared, '2027-04-08', pain), '2027-05-08', pain).checks;
    expect(codes(together([first, aCompletedCheck('2027-04-20', {}, shared), second]))).toEqual(['repeated_pain']);
  });
});

test('a bare record that says see_clinician for pain is flagged without the check before it', () => {
  const checks = [aCheck('2027-03-08', { left: { pain: 2 }, recommendation: 'see_clinician' })];
  expect(codes(aHistory({ checks }))).toEqual(['repeated_pain']);
});

describe('a flag from day logs', () => {
  const pain = (first, days) => logsFrom(first, days, { symptoms: ['breast_pain'] });
  const run = aHistory({ cycleLogs: pain('2027-03-05', 14) });

  test('keeps its key as the run grows, and stays open when it ends', () => {
    expect(flags(run)).toMatchObject([{ level: 'book', date: '2027-03-18', finding: { code: 'lasting_pain' } }]);
    expect(flags({ ...run, cycleLogs: pain('2027-03-05', 30) })).toEqual(flags(run));
  });

  test('stays closed as the run grows at either end, while a new run raises another', () => {
    const cycleLogs = [...pain('2027-03-01', 30), ...pain('2027-05-01', 14)];
    expect(flags({ ...contacted(run), cycleLogs })).toMatchObject([{ date: '2027-05-14' }]);
  });

  test('is raised by each new bleed after menopause', () => {
    const profile = aProfile({ periodStatus: 'menopause', periodStatusSince: '2026-01-01' });
    const bled = (...dates) => dates.map((date) => aLog(date, { flow: 'light', spotting: true }));
    const history = contacted(aHistory({ profile, cycleLogs: bled('2027-04-01') }));
    expect(flags({ ...history, cycleLogs: bled('2027-04-01', '2027-04-02', '2027-05-01') })).toMatchObject([
      { date: '2027-05-01', finding: { code: 'bleeding_after_menopause' } },
    ]);
  });
});

test('ten years of checks leave open exactly what no contact closed', () => {
  const history = yearsOfHistory(10, TODAY, 1200);
  expect([history.checks.length, history.cycleLogs.length, flags(history)]).toEqual([1200, 3650, []]);
  expect(codes({ ...history, clinicianContacts: history.clinicianContacts.slice(1) })).toEqual(['new_lump', 'lesions']);
});
