import { agendaFor, type Agenda, type Side, type SideState } from '@/rules';
import { useDraftPart } from '@/store/draft';
import { useHistory, useProfile } from '@/store/member';

/** What the check under way has to ask about. */
export function useAgenda(): Agenda {
  const corrects = useDraftPart((draft) => draft.corrects);
  const lesions = useDraftPart((draft) => draft.lesions);
  return agendaFor({ corrects, lesions }, useHistory());
}

export function useSideState(side: Side): SideState {
  return useProfile()[`${side}SideState`];
}
