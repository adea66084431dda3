import { t } from '@/i18n';
import { SIDES, type HealthHistory, type LocalDate, type Profile } from '@/rules';
import type { Handover } from '@/rules/concerns/handover';
import { ageReachedIn } from '@/rules/profile';

import { checksSection, notesSection } from './checkSections';
import { earlierSection, mapsOf, reasonsSection } from './concernSections';
import { dated, given, labelled, linesOf, quoted, type Line, type Summary, type SummarySection } from './content';
import { cycleSection, logsSection } from './cycleSections';

function historySection(profile: Profile): SummarySection {
  const { birthYear, hormones, lastMammogram } = profile;
  const fact = (label: string, value: string | null | undefined): string =>
    labelled(label, value || t('summary.history.notGiven'));
  const answer = (field: 'familyHistory' | 'priorBreastCondition', details?: string): Line => ({
    text: fact(
      t(`summary.history.${field}`),
      given([profile[field] !== null && t(profile[field] ? 'common.yes' : 'common.no'), quoted(details)]).join(', '),
    ),
    strong: profile[field] === true,
  });
  return {
    title: t('summary.history.title'),
    lines: [
      { text: fact(t('profile.fields.birthYear'), birthYear?.toString()) },
      answer('familyHistory', profile.familyDetails),
      answer('priorBreastCondition', profile.priorConditionDetails),
      ...linesOf([
        ...SIDES.map((side) => {
          const state = profile[`${side}SideState`];
          return state !== 'natural' && labelled(t(`bodyMap.side.${side}`), t(`summary.history.states.${state}`));
        }),
        fact(t('profile.fields.hormones'), hormones && t(`profile.hormones.${hormones}`)),
        fact(t('profile.fields.lastMammogram'), lastMammogram && dated(lastMammogram)),
      ]),
    ],
    caption: t('summary.history.notRecorded'),
  };
}

/** In order of importance. */
function questionsSection({ reasons, bleeding }: Handover, profile: Profile): SummarySection {
  return {
    title: t('summary.questions.title'),
    lines: linesOf([
      reasons.length > 0 && t('summary.questions.cause'),
      bleeding.length > 0 && t('summary.questions.bleeding'),
      t('summary.questions.sooner'),
      t(profile.familyHistory ? 'summary.questions.family' : 'summary.questions.screening'),
    ]),
  };
}

/** Holds no points, username or e-mail address, and none of the app's advice. */
export function buildSummary(handover: Handover, history: HealthHistory, today: LocalDate): Summary {
  const { profile } = history;
  return {
    heading: t('summary.heading'),
    fileName: t('summary.fileName', { date: today }),
    dates: given([
      profile.birthYear !== null && t('summary.age', { age: ageReachedIn(today, profile.birthYear) }),
      t('summary.dates', { date: dated(today) }),
    ]).join(' '),
    sections: {
      reasons: reasonsSection(handover.reasons, profile),
      earlier: earlierSection(handover.earlier, profile),
      cycle: cycleSection(history, today),
      logs: logsSection(handover),
      checks: checksSection(handover, history, today),
      notes: notesSection(handover.checks, handover.notes),
      history: historySection(profile),
      questions: questionsSection(handover, profile),
    },
    maps: mapsOf(handover.reasons, profile),
    disclaimer: t('summary.disclaimer'),
  };
}
