import {
  logOn,
  openFollowUp,
  type CycleLog,
  type Flow,
  type FollowUpAnswer,
  type LocalDate,
  type PeriodChange,
} from '@/rules';

import { saveDayLog, type DayLogFields } from './dayLogEdits';
import { editProfile } from './edits';
import { rowOf } from './recordKinds';
import type { Edit } from './replica';

/** Edits that touch different things, saved whole or not at all. */
export const together =
  (edits: Edit[]): Edit =>
  (snapshot, stamps) => {
    const changes = edits.map((edit) => edit(snapshot, stamps));
    return {
      write: changes.flatMap(({ write = [] }) => write),
      documents: Object.assign({}, ...changes.map(({ documents }) => documents)),
    };
  };

/** Sets a day's bleeding from the log that it has, and keeps its symptoms and note. */
const editBleeding =
  (date: LocalDate, bleeding: (log: CycleLog | null) => Pick<DayLogFields, 'flow' | 'spotting'>): Edit =>
  (snapshot, stamps) => {
    const log = logOn(snapshot.history.cycleLogs, date);
    return saveDayLog({ date, symptoms: log?.symptoms ?? [], note: log?.note ?? '', ...bleeding(log) }, log)(
      snapshot,
      stamps,
    );
  };

/** A day that has a flow already keeps it. */
export function changePeriod(
  { patch, flowOn = [], flowOff = [] }: PeriodChange,
  flow: Flow = 'medium',
  spotting = false,
): Edit {
  return together([
    ...(patch ? [editProfile(patch)] : []),
    ...flowOn.map((date) =>
      editBleeding(date, (log) => ({ flow: log && log.flow !== 'none' ? log.flow : flow, spotting })),
    ),
    ...flowOff.map((date) => editBleeding(date, () => ({ flow: 'none' }))),
  ]);
}

/** Gives those days the bleeding that they had in `logs`. */
export function restoreBleeding(dates: LocalDate[], logs: CycleLog[]): Edit {
  return together(
    dates.map((date) => {
      const { flow = 'none', spotting } = logOn(logs, date) ?? {};
      return editBleeding(date, () => ({ flow, spotting }));
    }),
  );
}

/** Answers the open "Has it settled?". Once that is answered, a second answer changes nothing. */
export const answerFollowUp =
  (id: string, answer: FollowUpAnswer): Edit =>
  ({ history }, stamps) => {
    const open = openFollowUp(history, stamps.today());
    if (!open) return {};
    const { checkId, symptoms } = open;
    const date = open.stage === 'missed' ? open.askOn : stamps.today();
    return { write: [rowOf('followUps', { id, date, createdAt: stamps.now(), checkId, symptoms, answer }, 'pending')] };
  };
