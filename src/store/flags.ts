import { useDeferredValue, useMemo } from 'react';

import { openFlags, type RedFlag } from '@/rules';

import { useDraft } from './draft';
import { useHistory } from './member';
import { useToday } from './today';

export function useOpenFlags(): RedFlag[] {
  const history = useHistory();
  // The screens that show these lie behind the check while the draft changes, so its steps are drawn first.
  const draft = useDeferredValue(useDraft((state) => state.draft));
  const today = useToday();
  return useMemo(() => openFlags(history, draft, today), [history, draft, today]);
}
