import { NO_DOCUMENTS } from '@/db/documents';
import { useMember } from '@/store/member';
import { deleteDayLog, saveDayLog } from '@/replica/dayLogEdits';
import { makeSnapshot } from '@/replica/snapshot';

import { logsFrom } from '../../../testing/builders';
import { ask } from '../ui/ask';
import { confirmClosedFlags } from './confirmClosedFlags';

jest.mock('../ui/ask', () => ({ ask: jest.fn(async () => null) }));

const PAIN = { flow: 'none', symptoms: ['breast_pain'], note: '', revision: 'r1' };
const [march, may] = [logsFrom('2026-03-01', 14, PAIN), logsFrom('2026-05-01', 14, PAIN)];

beforeEach(() => useMember.setState(makeSnapshot({ cycleLogs: [...march, ...may] }, [], NO_DOCUMENTS)));

test('an edit that closes one of two like flags repeats the advice, and needs her yes', async () => {
  expect(await confirmClosedFlags(deleteDayLog(march[6]))).toBe(false);
  expect(ask.mock.lastCall[0].children.props.flags).toContainEqual(
    expect.objectContaining({ finding: { code: 'lasting_pain', date: '2026-03-14' } }),
  );

  ask.mockResolvedValueOnce('correct');
  expect(await confirmClosedFlags(deleteDayLog(march[6]))).toBe(true);
});

test('filling in an earlier day moves a flag, and asks nothing', async () => {
  expect(await confirmClosedFlags(saveDayLog({ ...PAIN, date: '2026-02-28' }, null))).toBe(true);
  expect(ask).not.toHaveBeenCalled();
});
