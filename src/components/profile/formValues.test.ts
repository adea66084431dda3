import { aProfile } from '../../../testing/builders';
import { changesOf, errorsOf, valuesOf, withReason, withStatus } from './formValues';

const TODAY = '2027-03-08';
const opened = valuesOf(aProfile({ lastPeriodStart: '2027-03-01' }));

test.each(['30', ' 30 ', '30 days', '30d', '30 Days.', '030', '３０', '30\u00a0days'])(
  '%j is a cycle of 30 days',
  (cycleLength) => {
    expect(errorsOf('cycle', { ...opened, cycleLength }, TODAY)).toEqual({});
    expect(changesOf('cycle', { ...opened, cycleLength }, opened)).toEqual({ cycleLength: 30 });
  },
);

test.each(['', '20', '46', '28-30', '28.5', '28,5', '30 weeks', '-30', '0x1e', '3e1', 'thirty'])(
  '%j is refused',
  (cycleLength) => {
    expect(Object.keys(errorsOf('cycle', { ...opened, cycleLength }, TODAY))).toEqual(['cycleLength']);
  },
);

test('a field that her status hides is neither checked nor saved', () => {
  const values = {
    ...withStatus({ ...opened, cycleLength: 'x' }, 'paused', opened, TODAY),
    pauseReason: 'other' as const,
  };
  expect(errorsOf('cycle', values, TODAY)).toEqual({});
  expect(changesOf('cycle', values, opened)).toEqual({
    periodStatus: 'paused',
    pauseReason: 'other',
    periodStatusSince: TODAY,
  });
});

test('trying another status and going back keeps the date that hers began', () => {
  const settled = { ...opened, periodStatus: 'menopause' as const, periodStatusSince: '2020-01-01' };
  const tried = withStatus(settled, 'paused', settled, TODAY);
  expect(withStatus(tried, 'menopause', settled, TODAY)).toEqual(settled);
});

test('periods that come back are dated today, so the pause does not count as missed periods', () => {
  const paused = {
    ...opened,
    periodStatus: 'paused' as const,
    pauseReason: 'pregnancy' as const,
    periodStatusSince: '2026-01-01',
  };
  const changes = changesOf('cycle', withStatus(paused, 'periods', paused, TODAY), paused);
  expect(changes).toEqual({ periodStatus: 'periods', pauseReason: null, periodStatusSince: TODAY });
});

test('what she adds for her clinician is optional, and bounded', () => {
  expect(errorsOf('clinician', opened, TODAY)).toEqual({});
  const values = { ...opened, familyDetails: 'x'.repeat(201), lastMammogram: '2027-03-09' };
  expect(errorsOf('clinician', values, TODAY)).toEqual({ familyDetails: 'too_long', lastMammogram: 'future_date' });
});

test('breastfeeding that follows a pregnancy begins today, so the pregnancy keeps its months', () => {
  const pregnant = valuesOf(
    aProfile({ periodStatus: 'paused', pauseReason: 'pregnancy', periodStatusSince: '2026-06-01' }),
  );
  const changes = changesOf('cycle', withReason(pregnant, 'breastfeeding', pregnant, TODAY), pregnant);
  expect(changes).toEqual({ periodStatus: 'paused', pauseReason: 'breastfeeding', periodStatusSince: TODAY });
});

test('a date before her birth is refused on whichever of the two the screen asks for', () => {
  const values = { ...opened, lastPeriodStart: '1987-12-31' };
  expect(errorsOf('cycle', values, TODAY)).toEqual({ lastPeriodStart: 'before_birth' });
  expect(errorsOf('about', values, TODAY)).toEqual({ birthYear: 'before_birth' });
});
