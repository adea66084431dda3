import type { IconName } from '@/components/ui/Icon';
import type { Standing } from '@/rules';
import type { Tone } from '@/theme';

export const STANDING_LOOKS: Record<Standing, { tone?: Tone; icon: IconName }> = {
  urgent: { tone: 'danger', icon: 'warning' },
  see_clinician: { tone: 'danger', icon: 'warning' },
  book: { tone: 'danger', icon: 'warning' },
  still_open: { tone: 'danger', icon: 'warning' },
  monitor: { tone: 'warning', icon: 'eye' },
  following: { icon: 'pulse' },
  calm: { tone: 'success', icon: 'calendar' },
};
