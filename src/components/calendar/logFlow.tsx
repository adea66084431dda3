/** The one way in which bleeding is logged, whichever screen she is on: its questions, the save, then any advice. */
import { AdvisoryList } from '@/components/findings/AdvisoryList';
import { confirmLostAdvice } from '@/components/concerns/confirmLostAdvice';
import { confirmWithUndo } from '@/components/cycle/confirmWithUndo';
import { ask } from '@/components/ui/ask';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { today } from '@/platform/stamps';
import { saveDayLog, type DayLogFields } from '@/replica/dayLogEdits';
import { changePeriod, restoreBleeding, together } from '@/replica/periodEdits';
import type { Edit } from '@/replica/replica';
import {
  addDaysTo,
  advisoriesRaised,
  datesFrom,
  flowQuestion,
  knownOn,
  mayBeAfterMenopause,
  menopauseBefore,
  type CycleLog,
  type Flow,
  type FlowQuestion,
  type LocalDate,
  type PeriodChange,
} from '@/rules';
import { useMember } from '@/store/member';
import { saveEdit } from '@/store/saving';

type Question = 'stopped' | FlowQuestion['about'];

/** Neither answer is put forward. Null when she cancels. */
async function askAboutBleeding(question: Question, date: LocalDate, start = date): Promise<boolean | null> {
  const dates = { date: formatDate(date, 'dayMonth'), start: formatDate(start, 'dayMonth') };
  const answer = await ask({
    icon: 'water-outline',
    title: t(`calendar.day.${question}.title`),
    message: t(`calendar.day.${question}.message`, dates),
    answers: (['yes', 'no'] as const).map((value) => ({
      value,
      label: t(`calendar.day.${question}.${value}`, dates),
      variant: 'outlined',
    })),
  });
  return answer && answer === 'yes';
}

/** What bleeding that begins on this date means, once she has answered for any doubt. Null when she cancels. */
async function understand(date: LocalDate, spotting = false): Promise<(PeriodChange & { spotting: boolean }) | null> {
  const history = knownOn(useMember.getState().history, today());
  if (mayBeAfterMenopause(date, history)) {
    const stopped = await askAboutBleeding('stopped', date);
    if (stopped !== false) return stopped && { spotting, patch: menopauseBefore(date) };
  }
  const question = spotting ? null : flowQuestion(date, history);
  if (!question) return { spotting };

  const yes = await askAboutBleeding(question.about, date, 'start' in question ? question.start : date);
  if (yes === null) return null;
  if (question.about === 'shortCycle') return { spotting: !yes };
  if (question.about === 'returned') {
    return {
      spotting,
      patch: yes ? { periodStatus: 'periods', pauseReason: null, periodStatusSince: date } : undefined,
    };
  }
  return { spotting, flowOn: yes ? datesFrom(question.unloggedFrom, addDaysTo(date, -1)) : [] };
}

/** Shows the advice that the edit raises or, when there is none, calls `confirm`. False when she cancels. */
async function saveAndAdvise(edit: Edit, confirm: () => void): Promise<boolean> {
  if (!(await confirmLostAdvice(edit))) return false;
  const before = useMember.getState().history;
  await saveEdit(edit);

  const raised = advisoriesRaised(before, useMember.getState().history, today());
  if (raised.length === 0) confirm();
  else {
    const children = <AdvisoryList advisories={raised} />;
    await ask({ title: t('calendar.day.saved'), children, answers: [], cancelLabel: t('common.done') });
  }
  return true;
}

/** `shown` is the log that she was looking at. False when she cancels. */
export async function logDay(fields: DayLogFields, shown: CycleLog | null): Promise<boolean> {
  const meaning = fields.flow === 'none' ? { spotting: false } : await understand(fields.date, fields.spotting);
  if (!meaning) return false;
  const day = saveDayLog({ ...fields, note: fields.note.trim(), spotting: meaning.spotting }, shown);
  return saveAndAdvise(together([changePeriod(meaning), day]), () => showToast(t('calendar.day.saved')));
}

/** Both ends count. False when she cancels. */
export async function logPeriod(first: LocalDate, last: LocalDate, flow?: Flow): Promise<boolean> {
  const meaning = await understand(first);
  if (!meaning) return false;
  const flowOn = [...(meaning.flowOn ?? []), ...datesFrom(first, last)];
  const restore = restoreBleeding(flowOn, useMember.getState().history.cycleLogs);
  const logged = t('cycle.period.logged', { date: formatDate(flowOn[0] ?? first, 'dayMonth') });
  return saveAndAdvise(changePeriod({ ...meaning, flowOn }, flow, meaning.spotting), () =>
    // Undo takes back flow, and not a change of status.
    meaning.patch ? showToast(logged) : confirmWithUndo(logged, restore),
  );
}
