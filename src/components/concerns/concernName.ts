import { signName } from '@/components/check/signWords';
import { t } from '@/i18n';
import { EPISODE_KINDS, isLumpOrSign, SCALE_SYMPTOMS, type ConcernName, type Profile, type SideState } from '@/rules';

export const stateOfSide = ({ side }: Pick<ConcernName, 'side'>, profile: Profile): SideState =>
  side ? profile[`${side}SideState`] : 'natural';

/** "Lump 1" or "Fluid from the nipple". */
export function kindInWords(concern: ConcernName, profile: Profile): string {
  const { kind, number } = concern;
  if (kind === 'lump' && number) return t('findings.lump', { number });
  if (isLumpOrSign(kind)) return signName(kind, stateOfSide(concern, profile));
  const symptom = SCALE_SYMPTOMS.find((one) => one === kind);
  const episode = EPISODE_KINDS.find((one) => one === kind);
  return symptom ? t(`common.symptoms.${symptom}`) : episode ? t(`findings.names.${episode}`) : '';
}

/** "Lump 1, right side". */
export function concernName(concern: ConcernName, profile: Profile): string {
  const name = kindInWords(concern, profile);
  return concern.side ? t(`findings.onSide.${concern.side}`, { name }) : name;
}
