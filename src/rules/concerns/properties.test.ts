/** Random lives on two phones that sync now and then, each of whose clocks is sometimes a year out. */
import fc from 'fast-check';

import {
  addDaysTo,
  checkById,
  completeDraft,
  currentBaseline,
  HEALTH_KINDS,
  inForce,
  nextDueDate,
  readConcerns,
  SIDES,
  SIGNS,
  verdictOf,
} from '..';
import { aDraft, aHistory, logsFrom, noonOf, withCheck } from '../../../testing/builders';
import { withNoticed, withStep, withWithdrawn } from '../../../testing/care';

const START = '2027-01-05';
const SETTINGS = { seed: 20270106, numRuns: 100 };

const mostly = (usual, other) => fc.oneof({ arbitrary: fc.constant(usual), weight: 3 }, other);
const scale = mostly(0, fc.constantFrom(1, 2, 3));
const side = fc.record({
  signs: mostly([], fc.subarray([...SIGNS], { maxLength: 2 })),
  newLump: mostly(false, fc.constant(true)),
  pain: fc.constantFrom(0, 2),
  tenderness: scale,
  swelling: scale,
});
const checking = fc.record({
  kind: fc.constant('check'),
  answers: fc.record({
    right: side,
    left: mostly({}, side),
    earlier: mostly('same', fc.constantFrom('changed', 'smaller', 'gone')),
  }),
  sizeMm: fc.constantFrom(null, 10, 14, 15),
  skew: fc.constantFrom(0, 0, 0, 0, 0, 0, 365, -365),
});
const stepping = fc.record({
  kind: fc.constant('step'),
  stage: fc.constantFrom('contacted', 'nothing_needed', 'come_back', 'tests', 'treatment', 'declined'),
  daysAhead: fc.constantFrom(null, 10, 45),
});
const action = fc.oneof(
  { arbitrary: checking, weight: 5 },
  { arbitrary: stepping, weight: 3 },
  { arbitrary: fc.constant({ kind: 'sync' }), weight: 3 },
  fc.record({ kind: fc.constant('notice'), side: fc.constantFrom(...SIDES), sign: fc.constantFrom(...SIGNS) }),
  fc.record({ kind: fc.constant('withdraw'), nth: fc.nat(20) }),
  fc.constantFrom({ kind: 'logPain' }, { kind: 'reset' }),
);
const lives = fc.array(fc.record({ action, phone: fc.nat(1), days: fc.integer({ min: 1, max: 20 }) }), {
  minLength: 4,
  maxLength: 16,
  size: 'max',
});

function merged(a, b) {
  const union = (kind, key) => [...new Map([...a[kind], ...b[kind]].map((record) => [record[key], record])).values()];
  const cycleLogs = union('cycleLogs', 'date').sort((x, y) => x.date.localeCompare(y.date));
  return { ...a, ...Object.fromEntries(HEALTH_KINDS.map((kind) => [kind, union(kind, 'id')])), cycleLogs };
}

const ACTIONS = {
  check(history, today, { answers, sizeMm, skew }) {
    const date = addDaysTo(today, skew);
    const draft = aDraft(date, answers, history);
    const sized = { ...draft, lesions: draft.lesions.map((mark) => ({ ...mark, sizeMm })) };
    return { ...history, checks: [...history.checks, completeDraft(sized, history, noonOf(date), date)] };
  },
  step(history, today, { stage, daysAhead }) {
    const fields = stage === 'contacted' || stage === 'declined' ? { step: stage } : { step: 'seen', result: stage };
    return withStep(history, today, { ...fields, nextDate: daysAhead && addDaysTo(today, daysAhead) });
  },
  notice: (history, today, one) => withNoticed(history, today, one.side, [one.sign]),
  withdraw(history, today, { nth }) {
    const records = [...history.checks.slice(1), ...history.sightings, ...history.clinicianContacts];
    return records.length > 0 ? withWithdrawn(history, today, records[nth % records.length]) : history;
  },
  logPain: (history, today) =>
    merged(history, aHistory({ cycleLogs: logsFrom(addDaysTo(today, -30), 15, { symptoms: ['breast_pain'] }) })),
  reset: (history, today) => ({
    ...history,
    baselineResets: [
      ...history.baselineResets,
      { id: today, checkId: history.checks.at(-1).id, createdAt: noonOf(today) },
    ],
  }),
};

/** What each action did to the phone that she held, ending with a last sync. */
function live(life) {
  const first = withCheck(aHistory(), START);
  const phones = [first, first];
  let today = START;
  return [...life, { action: { kind: 'sync' }, phone: 0, days: 0 }].map(({ action: one, phone, days }) => {
    today = addDaysTo(today, days);
    const before = phones[phone];
    if (one.kind === 'sync') phones.fill(merged(...phones));
    else phones[phone] = ACTIONS[one.kind](before, today, one);
    return { ...one, today, before, history: phones[phone] };
  });
}

// The seed gives every property the same lives, so each is lived once.
const lived = new Map();

function holds(property) {
  const ofLife = (life) => {
    const key = JSON.stringify(life);
    if (!lived.has(key)) lived.set(key, live(life));
    property(lived.get(key));
  };
  fc.assert(fc.property(lives, ofLife), SETTINGS);
}

/** The lumps and signs that must give the banner, worked out from the stored records alone. */
function loudSightings({ checks, sightings, clinicianContacts, withdrawals }) {
  const stands = ({ id }) => !withdrawals.some(({ recordId }) => recordId === id);
  const marks = [...checks, ...sightings].flatMap((record) => record.lesions.map((mark) => ({ ...mark, record })));
  const lumpOf = (mark) => (mark.continues ? lumpOf(marks.find(({ id }) => id === mark.continues)) : mark.id);
  const naming = (part) =>
    clinicianContacts.filter((step) => stands(step) && step.flagKeys.some((key) => key.includes(part)));

  const isLoud = (mark) => {
    if (naming(mark.id).length > 0) return false;
    const covered = marks.filter(
      (other) => stands(other.record) && lumpOf(other) === lumpOf(mark) && naming(other.id).length > 0,
    );
    const step = covered
      .flatMap(({ id }) => naming(id))
      .sort((a, b) => a.date.localeCompare(b.date))
      .at(-1);
    if (!step || step.step === 'declined' || !['same', 'smaller'].includes(mark.outcome)) return true;
    const sizes = covered.flatMap(({ sizeMm }) => sizeMm ?? []);
    if (sizes.length > 0 && mark.sizeMm >= Math.max(...sizes) + 5) return true;
    return (
      !['nothing_needed', 'treatment'].includes(step.result) &&
      mark.record.localDate > (step.nextDate ?? addDaysTo(step.date, 28))
    );
  };
  const signs = [...checks, ...sightings]
    .filter(stands)
    .flatMap((record) =>
      (record.findings ?? [record]).flatMap((answers) =>
        answers.signs.map((kind) => ({ kind, side: answers.side, id: record.id })),
      ),
    );
  return [
    ...marks.filter((mark) => stands(mark.record) && isLoud(mark)).map((mark) => ({ id: `lump-${lumpOf(mark)}` })),
    ...signs
      .filter((one) => one.kind !== 'lump' && naming(`${one.id}:${one.kind}:${one.side}`).length === 0)
      .map((one) => ({ kind: one.kind, side: one.side })),
  ];
}

test('a sighting that is neither covered nor quiet always gives the banner', () => {
  const seen = new Set();
  holds((moments) => {
    for (const { history, today } of moments) {
      const concerns = readConcerns(history, today);
      const pressing = concerns.filter(({ state }) => state === 'act');
      const isShown = (loud) =>
        pressing.some((concern) => Object.keys(loud).every((field) => concern[field] === loud[field]));
      expect(loudSightings(history).filter((loud) => !isShown(loud))).toEqual([]);
      const listed = inForce(history).clinicianContacts.flatMap(({ flagKeys }) => flagKeys);
      const atRest = concerns.filter(({ kind, state }) => kind !== 'lump' && state !== 'act');
      expect(atRest.flatMap(({ keys }) => keys).filter((key) => !listed.includes(key))).toEqual([]);
      for (const { state, latest } of concerns) seen.add(latest.quiet ? 'quiet' : state);
    }
  });
  expect([...seen].sort()).toEqual(['act', 'closed', 'examined', 'quiet', 'waiting']);
});

test('time alone changes no state', () =>
  holds((moments) => {
    const { history, today } = moments.at(-1);
    const statesOn = (day) => readConcerns(history, day).map(({ id, state }) => [id, state]);
    for (const days of [-400, 1, 29, 400, 4000]) expect(statesOn(addDaysTo(today, days))).toEqual(statesOn(today));
  }));

test('the order in which records arrive changes nothing', () =>
  holds((moments) => {
    const { history, today } = moments.at(-1);
    const shuffle = (list) =>
      fc.sample(fc.shuffledSubarray(list, { minLength: list.length }), { seed: moments.length, numRuns: 1 })[0];
    const shuffled = HEALTH_KINDS.map((kind) => [kind, shuffle(history[kind])]);
    const reading = (one) => [
      readConcerns(one, today),
      nextDueDate(one, today),
      inForce(one).checks.map((check) => [check.id, verdictOf(check, one).standing]),
    ];
    expect(reading({ ...history, ...Object.fromEntries(shuffled) })).toEqual(reading(history));
  }));

test('a later record never changes an old report’s advice', () =>
  holds((moments) => {
    const end = moments.at(-1).history;
    for (const { history } of moments.filter(({ kind }) => kind === 'check')) {
      const check = history.checks.at(-1);
      if (checkById(inForce(end).checks, check.id)) expect(verdictOf(check, end)).toEqual(verdictOf(check, history));
    }
  }));

describe('a check made with the clock a year ahead or behind', () => {
  test('never becomes the baseline, and is read against the one that she chose', () =>
    holds((moments) => {
      for (const { kind, history, before } of moments) {
        if (history.baselineResets.length === 0) expect(currentBaseline(inForce(history)).localDate).toBe(START);
        if (kind === 'check') expect(history.checks.at(-1).baseline.id).toBe(currentBaseline(inForce(before)).id);
      }
    }));

  test('never hides the previous check', () =>
    holds((moments) => {
      const made = [];
      for (const { history, before } of moments.filter(({ kind }) => kind === 'check')) {
        const check = history.checks.at(-1);
        const previous = made.findLast((one) => inForce(before).checks.includes(one));
        const hurt = (one) => one?.findings[0].pain >= 2;
        if (hurt(check) && hurt(previous))
          expect(check.reasons).toContainEqual({ code: 'repeated_pain', side: 'right' });
        expect(inForce(history).checks.at(-1)).toBe(check);
        made.push(check);
      }
    }));

  test('never postpones the due date', () =>
    holds((moments) => {
      const trueDates = new Map();
      for (const { kind, history, today } of moments) {
        if (kind === 'check') trueDates.set(history.checks.at(-1), today);
        const latest = inForce(history)
          .checks.map((check) => trueDates.get(check) ?? START)
          .sort()
          .at(-1);
        expect(nextDueDate(history, today) <= nextDueDate(withCheck(aHistory(), latest), today)).toBe(true);
      }
    }));

  test('does not postpone it either when its date comes round', () => {
    const months = Array.from({ length: 11 }, (_, index) => addDaysTo('2027-03-15', index * 30));
    const history = [START, '2028-02-05', ...months].reduce((past, date) => withCheck(past, date), aHistory());
    expect(nextDueDate(history, '2028-02-20')).toMatch(/^2028-02/);
  });
});
