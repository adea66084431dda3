import { useMemo, type ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import { standingOf, type SelfCheck, type Standing } from '@/rules';
import { useOpenFlags } from '@/store/flags';
import { useHistory } from '@/store/member';
import type { Tone } from '@/theme';

export const STANDING_LOOKS: Record<Standing, { tone?: Tone; icon: IconName }> = {
  urgent: { tone: 'danger', icon: 'warning' },
  see_clinician: { tone: 'danger', icon: 'warning' },
  book: { tone: 'danger', icon: 'warning' },
  monitor: { tone: 'warning', icon: 'eye' },
  still_open: { tone: 'danger', icon: 'flag' },
  following: { icon: 'pulse' },
  flag_open: { icon: 'flag' },
  calm: { tone: 'success', icon: 'calendar' },
};

/** The tag's words, for the label of a row that holds it, are `findings.standing.<standing>`. */
export function useStanding(check: SelfCheck): Standing {
  const history = useHistory();
  const flags = useOpenFlags();
  return useMemo(() => standingOf(check, history, flags), [check, history, flags]);
}

export function VerdictTag({ check }: { check: SelfCheck }): ReactElement {
  const standing = useStanding(check);
  return <Tag label={t(`findings.standing.${standing}`)} {...STANDING_LOOKS[standing]} />;
}
