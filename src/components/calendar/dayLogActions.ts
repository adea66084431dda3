import { confirmClosedFlags } from '@/components/findings/confirmClosedFlags';
import { ask } from '@/components/ui/ask';
import { confirmErasing } from '@/components/ui/confirmErasing';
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
import { deleteDayLog, saveDayLog, type DayLogFields } from '@/replica/dayLogEdits';
import { editProfile } from '@/replica/edits';

const currentAdvisories = (): Advisory[] => logAdvisories(useMember.getState().history, today());

/** Neither answer is put forward. Null when she cancels. */
async function askAboutBleeding(question: 'shortCycle' | 'stopped'): Promise<boolean | null> {
  const { yes, no, ...words } = t(`calendar.day.${question}`, { returnObjects: true });
  const answer = await ask({
    ...words,
    icon: 'water-outline',
    answers: [
      { value: 'yes', label: yes, variant: 'outlined' },
      { value: 'no', label: no },
    ],
  });
  return answer && answer === 'yes';
}

/** Null when she is asked and cancels. */
async function isSpotting({ date, flow, spotting }: DayLogFields): Promise<boolean | null> {
  const { profile, cycleLogs } = useMember.getState().history;
  if (flow === 'none') return false;
  if (spotting || !wouldStartShortCycle(date, profile, cycleLogs)) return Boolean(spotting);
  const isPeriod = await askAboutBleeding('shortCycle');
  return isPeriod === null ? null : !isPeriod;
}

/** False when she is asked and cancels. */
async function settlePeriodStatus({ date, flow }: DayLogFields): Promise<boolean> {
  if (flow === 'none' || !mayBeAfterMenopause(date, useMember.getState().history)) return true;
  const stopped = await askAboutBleeding('stopped');
  if (stopped) await saveEdit(editProfile(menopauseBefore(date)));
  return stopped !== null;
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
  const confirmed = await confirmErasing(t('calendar.day.deletion', { returnObjects: true }));
  const edit = deleteDayLog(shown);
  if (!confirmed || !(await confirmClosedFlags(edit))) return false;
  await saveEdit(edit);
  return true;
}
