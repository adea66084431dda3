import { useMemo } from 'react';

import { openFlags, type RedFlag } from '@/rules';

import { useDraft } from './draft';
import { useHistory } from './member';
import { useToday } from './today';

export function useOpenFlags(): RedFlag[] {
  const history = useHistory();
  const draft = useDraft((state) => state.draft);
  const today = useToday();
  return useMemo(() => openFlags(history, draft, today), [history, draft, today]);
}
