/** The advice that her answers call for while she is still giving them. */
import type { ReactElement, ReactNode } from 'react';

import { ConcernAdvice } from '@/components/concerns/ConcernAdvice';
import { ask } from '@/components/ui/ask';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import {
  adviceTakenBack,
  concernsOfDraft,
  concernsOfSighting,
  isLumpOrSign,
  type Concern,
  type Draft,
  type Side,
  type SightingDraft,
} from '@/rules';
import { editDraft, useDraft, useDraftPart } from '@/store/draft';
import { useHistory, useMember } from '@/store/member';

type DraftEdit = (draft: Draft) => Draft;

interface Beside {
  side: Side;
  question: 'signs' | 'scales';
}

function belongsBeside({ kind, side }: Concern, beside: Beside): boolean {
  // Swelling on the right turns out to be one-sided only when she answers for the left.
  return (side === beside.side || kind === 'swelling') && isLumpOrSign(kind) === (beside.question === 'signs');
}

/** All of it, or what belongs beside one question. */
export function DraftAdvice({ beside }: { beside?: Beside }): ReactElement | null {
  const draft = useDraftPart((whole) => whole);
  const concerns = concernsOfDraft(draft, useHistory()).filter((one) => !beside || belongsBeside(one, beside));
  return concerns.length > 0 ? <ConcernAdvice concerns={concerns} /> : null;
}

/** For a dialog. Null when her answers call for none. */
export function adviceSoFar(): ReactNode {
  const { draft } = useDraft.getState();
  const concerns = draft ? concernsOfDraft(draft, useMember.getState().history) : [];
  return concerns.length > 0 ? <ConcernAdvice concerns={concerns} /> : null;
}

/** Advice that has been repeated once, by draft, kind and side. */
const repeated = new Set<string>();

/** Saves an answer. One that takes advice back first repeats it: once, or each time that marks would go with it. */
export async function giveAnswer(edit: DraftEdit): Promise<void> {
  const { draft } = useDraft.getState();
  // A correction repeats the advice when she saves it.
  if (!draft || draft.corrects) return editDraft(edit);
  const { history } = useMember.getState();
  const nameOf = ({ kind, side }: Concern): string => `${draft.id} ${kind} ${side}`;
  const before = concernsOfDraft(draft, history);
  const after = before.length > 0 ? concernsOfDraft(edit(draft), history) : [];
  const ended = adviceTakenBack(before, after).filter((concern) => concern.mark || !repeated.has(nameOf(concern)));
  if (ended.length > 0) {
    const confirmed = await ask({
      title: t('check.correction.title'),
      message: t('check.correction.message'),
      children: <ConcernAdvice concerns={ended} />,
      answers: [{ value: 'change', label: t('check.correction.change') }],
      cancelLabel: t('check.correction.keep'),
    });
    if (!confirmed) return;
    for (const concern of ended) repeated.add(nameOf(concern));
  }
  editDraft(edit);
}

export function SightingAdvice({ draft }: { draft: SightingDraft }): ReactElement | null {
  const concerns = concernsOfSighting(draft, useHistory());
  if (concerns.length > 0) return <ConcernAdvice concerns={concerns} />;
  return draft.lesions.some((mark) => mark.outcome) ? <Notice alert text={t('check.noticed.known')} /> : null;
}
