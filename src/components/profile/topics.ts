import type { IconName } from '@/components/ui/Icon';
import { PROFILE_SECTIONS, type AskedField, type CheckTiming, type PeriodStatus } from '@/rules';

/** Each has a card on Profile and a form. The profile's sections are also the steps of setup. */
export const TOPICS = [...PROFILE_SECTIONS, 'clinician', 'reminder'] as const;
export type Topic = (typeof TOPICS)[number];
/** A topic, or any other list of fields for her period status. */
export type Questions = Topic | ((periodStatus: PeriodStatus) => AskedField[]);

export const TOPIC_ICONS: Record<Topic, IconName> = {
  about: 'person-outline',
  cycle: 'sync-outline',
  history: 'medkit-outline',
  clinician: 'document-text-outline',
  reminder: 'alarm-outline',
};

export const OPTIONAL_FIELDS: AskedField[] = ['familyDetails', 'priorConditionDetails', 'hormones', 'lastMammogram'];

const CYCLE_FIELDS: Record<PeriodStatus, AskedField[]> = {
  periods: ['lastPeriodStart', 'cycleLength', 'periodLength'],
  paused: ['pauseReason', 'periodStatusSince'],
  menopause: ['periodStatusSince'],
};

/** What a topic asks of her, in order. */
export function fieldsOf(topic: Questions, periodStatus: PeriodStatus, timing?: CheckTiming): AskedField[] {
  if (typeof topic === 'function') return [...topic(periodStatus)];
  const day: AskedField[] = timing === 'cycle' ? ['checkTiming'] : ['checkTiming', 'reminderDay'];
  const fields: Record<Topic, AskedField[]> = {
    about: ['birthYear', 'rightSideState', 'leftSideState'],
    cycle: ['periodStatus', ...CYCLE_FIELDS[periodStatus]],
    history: ['familyHistory', 'priorBreastCondition'],
    clinician: [...OPTIONAL_FIELDS],
    reminder: periodStatus === 'periods' ? [...day, 'reminderTime'] : ['reminderDay', 'reminderTime'],
  };
  return fields[topic];
}
