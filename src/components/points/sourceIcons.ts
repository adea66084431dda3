import type { IconName } from '@/components/ui/Icon';
import type { PointSource } from '@/rules';

export const SOURCE_ICONS: Record<PointSource, IconName> = {
  exam: 'hand-left-outline',
  questionnaire: 'person-outline',
  quiz: 'school-outline',
  streak: 'flame-outline',
  redemption: 'gift-outline',
};
