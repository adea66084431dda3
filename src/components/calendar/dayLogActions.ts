import { confirmClosedFlags } from '@/components/findings/confirmClosedFlags';
import { ask } from '@/components/ui/ask';
import { t } from '@/i18n';
import { today } from '@/platform/stamps';
import {
  logAdvisories,
  mayBeAfterMenopause,
  menopauseBefore,
  wouldStartShortCycle,
  type Advisory,
  type CycleLog,
} from '@/rules';
import { useMember } from '@/store/member';
import { saveEdit } from '@/store/saving';
import { deleteDayLog, saveDayLog, type DayLogFields } from '@/sync/dayLogEdits';
import { editProfile } from '@/sync/edits';

const currentAdvisories = (): Advisory[] => logAdvisories(useMember.getState().history, today());

/** Null when she is asked and cancels. */
async function isSpotting({ date, flow, spotting }: DayLogFields): Promise<boolean | null> {
  const { profile, cycleLogs } = useMember.getState().history;
  if (flow === 'none') return false;
  if (spotting || !wouldStartShortCycle(date, profile, cycleLogs)) return Boolean(spotting);

  const answer = await ask({
    icon: 'water-outline',
    title: t('calendar.day.shortCycle.title'),
    message: t('calendar.day.shortCycle.message'),
    answers: [
      { value: 'period', label: t('calendar.day.shortCycle.period'), variant: 'outlined' },
      { value: 'spotting', label: t('calendar.day.shortCycle.spotting') },
    ],
  });
  return answer && answer === 'spotting';
}

/** False when she is asked and cancels. */
async function settlePeriodStatus({ date, flow }: DayLogFields): Promise<boolean> {
  if (flow === 'none' || !mayBeAfterMenopause(date, useMember.getState().history)) return true;
  const answer = await ask({
    icon: 'water-outline',
    title: t('calendar.day.stopped.title'),
    message: t('calendar.day.stopped.message'),
    answers: [
      { value: 'stopped', label: t('calendar.day.stopped.yes'), variant: 'outlined' },
      { value: 'periods', label: t('calendar.day.stopped.no') },
    ],
  });
  if (answer === 'stopped') await saveEdit(editProfile(menopauseBefore(date)));
  return answer !== null;
}

/** Resolves to the advisories that this log has raised, or to null when she cancels. */
export async function submitDayLog(fields: DayLogFields, shown: CycleLog | null): Promise<Advisory[] | null> {
  if (!(await settlePeriodStatus(fields))) return null;
  const spotting = await isSpotting(fields);
  if (spotting === null) return null;

  const edit = saveDayLog({ ...fields, note: fields.note.trim(), spotting }, shown);
  if (!(await confirmClosedFlags(edit))) return null;
  const before = currentAdvisories();
  await saveEdit(edit);
  return currentAdvisories().filter(
    ({ code, date }) => !before.some((held) => held.code === code && held.date === date),
  );
}

/** Resolves to whether it was deleted. */
export async function confirmDeletion(shown: CycleLog): Promise<boolean> {
  const confirmed = await ask({
    icon: 'trash-outline',
    tone: 'danger',
    title: t('calendar.day.deleteTitle'),
    message: t('calendar.day.deleteMessage'),
    answers: [{ value: 'delete', label: t('calendar.day.delete'), tone: 'danger' }],
  });
  const edit = deleteDayLog(shown);
  if (!confirmed || !(await confirmClosedFlags(edit))) return false;
  await saveEdit(edit);
  return true;
}
