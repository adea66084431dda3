import type { ReactElement } from 'react';

import { FlagAdvice } from '@/components/findings/FlagAdvice';
import { draftFlags, type RedFlag, type Side } from '@/rules';
import { useDraftPart } from '@/store/draft';
import { useHistory } from '@/store/member';

import type { Question } from './answerWords';

/** `scales` stands for what the three scales say together. */
type Place = Question | 'scales';

const PLACES: Partial<Record<RedFlag['finding']['code'], Place>> = {
  new_lump: 'newLump',
  discharge: 'discharge',
  skin_change: 'skinChange',
  hot_or_fever: 'hotOrFever',
  lesions: 'lesionsReported',
  repeated_pain: 'pain',
  one_sided_swelling: 'swelling',
  monitor_twice: 'scales',
};

interface Beside {
  side: Side;
  place: Place;
}

function belongsBeside({ code, symptom, side }: RedFlag['finding'], beside: Beside): boolean {
  // Swelling on the right turns out to be one-sided only when she answers for the left.
  const onSide = !side || side === beside.side || code === 'one_sided_swelling';
  return onSide && (PLACES[code] ?? symptom) === beside.place;
}

/** The advice for her answers so far: all of it, or what belongs beside one question. */
export function DraftAdvice({ beside }: { beside?: Beside }): ReactElement | null {
  const draft = useDraftPart((whole) => whole);
  const flags = draftFlags(draft, useHistory()).filter(({ finding }) => !beside || belongsBeside(finding, beside));
  return flags.length > 0 ? <FlagAdvice flags={flags} /> : null;
}
