import { useDeferredValue, useMemo } from 'react';

import { concernsWithDraft, withSighting, type Concern } from '@/rules';

import { useDraft } from './draft';
import { useHistory } from './member';
import { useToday } from './today';

/** All her concerns, closed ones and those of a check under way too, most pressing first. */
export function useConcerns(): Concern[] {
  const history = useHistory();
  // The screens that show these lie behind the check while the draft changes, so its steps are drawn first.
  const draft = useDeferredValue(useDraft((state) => state.draft));
  const noticed = useDeferredValue(useDraft((state) => state.sightingDraft));
  const today = useToday();
  return useMemo(
    () => concernsWithDraft(withSighting(history, noticed), draft, today),
    [history, noticed, draft, today],
  );
}
