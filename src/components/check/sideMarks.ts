import { useShallow } from 'zustand/react/shallow';

import { earlierMarks, marksOn, type Lesion, type Side, type SideState } from '@/rules';
import { useDraftPart } from '@/store/draft';
import { useHistory, useProfile } from '@/store/member';

export function useMarks(side: Side): Lesion[] {
  return useDraftPart(useShallow((draft) => marksOn(draft, side)));
}

export function useEarlierMarks(side: Side): Lesion[] {
  return earlierMarks(useHistory()).filter((mark) => mark.side === side);
}

export function useSideState(side: Side): SideState {
  return useProfile()[`${side}SideState`];
}
