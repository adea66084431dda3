import { useDeferredValue, useMemo } from 'react';

import { allConcerns, type Concern } from '@/rules';

import { useDraft } from './draft';
import { useHistory, useMember } from './member';
import { useToday } from './today';

/** All her concerns, closed ones and those of a check under way too, most pressing first. A preview has the open ones. */
export function useConcerns(): Concern[] {
  const history = useHistory();
  const digest = useMember((member) => member.digest);
  // The screens that show these lie behind the check while the draft changes, so its steps are drawn first.
  const draft = useDeferredValue(useDraft((state) => state.draft));
  const noticed = useDeferredValue(useDraft((state) => state.sightingDraft));
  const today = useToday();
  return useMemo(
    () => digest?.concerns ?? allConcerns(history, draft, noticed, today),
    [digest, history, noticed, draft, today],
  );
}
