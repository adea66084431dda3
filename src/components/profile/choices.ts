import { yesOrNo, type Choice } from '@/components/ui/ChoiceGroup';
import { t } from '@/i18n';
import { CHECK_TIMINGS, HORMONES, PAUSE_REASONS, PERIOD_STATUSES, SIDE_STATES, type AskedField } from '@/rules';

/** The answers to a field that she picks from a list, or null for one that she enters. */
export function choicesFor(field: AskedField): Choice<unknown>[] | null {
  switch (field) {
    case 'periodStatus':
      return PERIOD_STATUSES.map((value) => ({ value, label: t(`profile.statuses.${value}`) }));
    case 'pauseReason':
      return PAUSE_REASONS.map((value) => ({ value, label: t(`profile.pauseReasons.${value}`) }));
    case 'checkTiming':
      return CHECK_TIMINGS.map((value) => ({ value, label: t(`cycle.timing.${value}`) }));
    case 'hormones':
      return HORMONES.map((value) => ({ value, label: t(`profile.hormones.${value}`) }));
    case 'rightSideState':
    case 'leftSideState':
      return SIDE_STATES.map((value) => ({ value, label: t(`profile.sideStates.${value}`) }));
    case 'familyHistory':
    case 'priorBreastCondition':
      return yesOrNo();
    default:
      return null;
  }
}
