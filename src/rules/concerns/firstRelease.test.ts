/** Records as the first release stored them: no named signs, sizes copied forward, and contacts that name its flags. */
import { concernsWithDraft, currentBaseline, needsAction, inForce, readConcerns, readReport, verdictOf } from '..';
import { aCheck, aHistory, aLesion, logsFrom, nextId, noonOf, withCheck } from '../../../testing/builders';
import { withStep } from '../../../testing/care';
import { RELEASED_READINGS, RELEASED_TODAY, releasedPhoneDatabase } from '../../../testing/released';
import { openReplica } from '../../replica/replica';

const states = (history) => readConcerns(history, '2027-08-01').map(({ kind, state }) => `${kind} ${state}`);
const contact = (date, flagKeys) => ({ id: nextId(), date, createdAt: noonOf(date), flagKeys });
const first = aCheck('2027-01-08', { isBaseline: true });

test.each([
  [{ discharge: true }, ['discharge:right'], 'fluid'],
  [{ skinChange: true }, ['skin_change:right'], 'skinChange'],
  [{ hotOrFever: true }, ['hot_or_fever:right'], 'hotOrFever'],
  [{ lesionsReported: 1 }, ['lesions:right:1'], 'lump'],
  [{ newLump: true, lesionsReported: 1 }, ['new_lump:right', 'lesions:right:1'], 'lump'],
  [{ tenderness: 3 }, ['severe_symptom:right:tenderness'], 'tenderness'],
  [{ swelling: 3 }, ['severe_symptom:right:swelling', 'one_sided_swelling:right'], 'swelling'],
])('%j waits once contacts have closed all of %j, and not before', (right, flags, kind) => {
  const check = aCheck('2027-02-08', { right });
  const closing = (names) =>
    aHistory({
      checks: [first, check],
      clinicianContacts: names.map((name) => contact('2027-02-09', [`${check.id}:${name}`])),
    });
  expect(states(closing(flags))).toEqual([`${kind} waiting`]);
  for (const open of flags) expect(states(closing(flags.filter((name) => name !== open)))).toEqual([`${kind} act`]);
});

test.each([
  ['pain', 'see_clinician', 'repeated_pain:left'],
  ['tenderness', 'monitor', 'monitor_twice'],
])('%s twice running keeps its flag and its contact', (symptom, recommendation, flag) => {
  const left = { [symptom]: 2 };
  const checks = [
    first,
    aCheck('2027-02-08', { left, recommendation: 'monitor' }),
    aCheck('2027-03-08', { left, recommendation }),
  ];
  const clinicianContacts = [contact('2027-03-09', [`${checks[2].id}:${flag}`])];
  expect(states(aHistory({ checks }))).toEqual([`${symptom} act`]);
  expect(states(aHistory({ checks, clinicianContacts }))).toEqual([`${symptom} waiting`]);
});

test('a record that says see_clinician for pain is a concern without the check before it', () => {
  expect(
    states(aHistory({ checks: [aCheck('2027-03-08', { left: { pain: 2 }, recommendation: 'see_clinician' })] })),
  ).toEqual(['pain act']);
});

test('a second lump, marked after a contact made during the check, is still open', () => {
  const check = aCheck('2027-02-08', { right: { newLump: true, lesionsReported: 2 } });
  const clinicianContacts = [contact('2027-02-08', [`${check.id}:new_lump:right`, `${check.id}:lesions:right:1`])];
  expect(states(aHistory({ checks: [check], clinicianContacts }))).toEqual(['lump act', 'lump waiting']);
});

test('a contact about a run of pain still covers all of that run', () => {
  const cycleLogs = logsFrom('2027-03-01', 30, { symptoms: ['breast_pain'] });
  const clinicianContacts = [contact('2027-03-18', ['log:lasting_pain:2027-03-18'])];
  expect(states(aHistory({ cycleLogs, clinicianContacts }))).toEqual(['lasting_pain waiting']);
});

test('pain logged late is named under "Since then", and leaves an old verdict as it was', () => {
  const history = aHistory({ checks: [first], cycleLogs: logsFrom('2026-12-20', 14, { symptoms: ['breast_pain'] }) });
  expect(readReport(first, history, readConcerns(history, '2027-08-01'))).toMatchObject({
    standing: 'calm',
    sinceThen: [{ kind: 'lasting_pain', state: 'act' }],
  });
});

describe('a carried mark', () => {
  const mark = aLesion('right', { sizeMm: 12 });
  const found = aHistory({
    checks: [aCheck('2027-02-08', { right: { newLump: true, lesionsReported: 1 }, lesions: [mark] })],
  });
  const carried = aCheck('2027-03-08', {
    right: { lesionsReported: 1 },
    lesions: [aLesion('right', { sizeMm: 12, continues: mark.id, outcome: 'same' })],
  });

  test('is the same lump, and its copied size is no new measurement', () => {
    const history = {
      ...withStep(found, '2027-02-10', { step: 'seen', result: 'nothing_needed' }),
      checks: [carried, ...found.checks],
    };
    expect(readConcerns(history, '2027-08-01')).toMatchObject([
      { state: 'examined', size: { mm: 12, date: '2027-02-08' } },
    ]);
    expect(history.checks.map((check) => verdictOf(check, history).standing)).toEqual(['following', 'see_clinician']);
  });

  test('that no contact named is open, unless it came within 28 days of one', () => {
    const flags = ['new_lump:right', 'lesions:right:1'].map((name) => `${found.checks[0].id}:${name}`);
    const on = (localDate) =>
      aHistory({
        checks: [...found.checks, { ...carried, localDate }],
        clinicianContacts: [contact('2027-02-08', flags)],
      });
    expect([...states(on('2027-03-08')), ...states(on('2027-03-09'))]).toEqual(['lump waiting', 'lump act']);
  });
});

test('a check dated a year behind is not the baseline, and one a year ahead does not hide the previous check', () => {
  const pain = { left: { pain: 2 } };
  const history = aHistory({ checks: [aCheck('2026-02-08'), first, aCheck('2027-03-08', pain), aCheck('2028-02-20')] });
  expect(currentBaseline(inForce(history))).toBe(first);
  expect(withCheck(history, '2027-04-08', pain).checks.at(-1).recommendation).toBe('see_clinician');
});

test('every flag that was open on the frozen phone is a sighting that calls for action, and no other is', async () => {
  const stamps = { newId: nextId, now: () => noonOf(RELEASED_TODAY), today: () => RELEASED_TODAY };
  const { history, documents } = (await openReplica(await releasedPhoneDatabase(), stamps)).snapshot();
  const concerns = concernsWithDraft(history, documents.draft, RELEASED_TODAY);
  const flagNames = { lump: 'lesions', fluid: 'discharge', skinChange: 'skin_change' };
  const open = concerns.flatMap(({ kind, side, sightings }) =>
    sightings.filter(needsAction).map(({ recordId }) => `${recordId}:${flagNames[kind]}:${side}`),
  );

  expect(new Set(open)).toEqual(new Set(RELEASED_READINGS.openFlags.map(({ key }) => key.replace(/:\d$/, ''))));
  expect(concerns.filter(({ kind }) => kind === 'lump')).toMatchObject(
    Array(4).fill({ firstNoticed: '2026-10-08', steps: [{ date: '2026-10-09' }] }),
  );
  expect(concerns.filter(({ state }) => state !== 'act')).toMatchObject([
    { state: 'waiting', side: 'left', gone: { date: '2026-11-08' } },
  ]);
});
