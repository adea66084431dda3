import { create } from 'zustand';

import type { Documents } from '@/db/documents';
import { newId, now, today } from '@/platform/stamps';
import { finishCheck, recordSighting } from '@/replica/edits';
import type { Edit } from '@/replica/replica';
import { carryDraftTo, correctionOf, newDraft, type Draft, type SelfCheck, type SightingDraft } from '@/rules';

import { memberLink, useMember } from './member';
import { saveEdit } from './saving';

/** What she has begun and not finished: a check, and something that she noticed. */
export type Drafts = Pick<Documents, 'draft' | 'sightingDraft'>;

export const NO_DRAFTS: Drafts = { draft: null, sightingDraft: null };

/** Runs ahead of the disk, so that an answer shows at once and outlives a failed save. */
export const useDraft = create<Drafts & { saveFailed: boolean }>(() => ({ ...NO_DRAFTS, saveFailed: false }));

const BLANK = newDraft('', '', '');

/** A part of the draft, or of a blank one before she begins and after she ends. */
export const useDraftPart = <Part>(select: (draft: Draft) => Part): Part =>
  useDraft((state) => select(state.draft ?? BLANK));

/** While a draft is being finished or discarded, a late edit must not write it back. */
let closing = false;

export const loadDrafts = ({ draft, sightingDraft }: Drafts): void =>
  useDraft.setState({ draft, sightingDraft, saveFailed: false });

/** Writes the newest drafts, so answers that come faster than the disk share one write. */
export async function saveDraft(): Promise<void> {
  if (closing) return;
  try {
    await memberLink().replica.apply(({ documents }) => {
      const { draft, sightingDraft } = useDraft.getState();
      return {
        documents: {
          ...(draft !== documents.draft && { draft }),
          ...(sightingDraft !== documents.sightingDraft && { sightingDraft }),
        },
      };
    });
    useDraft.setState({ saveFailed: false });
  } catch {
    useDraft.setState({ saveFailed: true });
  }
}

function keep(drafts: Partial<Drafts>): void {
  if (closing) return;
  useDraft.setState(drafts);
  void saveDraft();
}

/** Does nothing when there already is a draft. A new one is saved with its first edit. */
export function startDraft(): void {
  if (!useDraft.getState().draft) useDraft.setState({ draft: newDraft(newId(), now(), today()) });
}

export function startCorrection(check: SelfCheck): void {
  const { checks } = useMember.getState().history;
  if (!useDraft.getState().draft) keep({ draft: correctionOf(check, checks, newId(), now()) });
}

export function editDraft(edit: (draft: Draft) => Draft): void {
  const { draft } = useDraft.getState();
  if (draft) keep({ draft: { ...edit(carryDraftTo(draft, today())), updatedAt: now() } });
}

export const keepSighting = (sightingDraft: SightingDraft): void => keep({ sightingDraft });

export function editSighting(edit: (draft: SightingDraft) => SightingDraft): void {
  const { sightingDraft } = useDraft.getState();
  if (sightingDraft) keepSighting(edit(sightingDraft));
}

/** Ends a draft by an edit that clears it on the disk. If this rejects, the draft is as it was. */
async function closeDraft(name: keyof Drafts, edit: Edit): Promise<void> {
  closing = true;
  try {
    await saveEdit(edit);
    useDraft.setState({ [name]: null });
  } finally {
    closing = false;
  }
  if (useDraft.getState().saveFailed) await saveDraft();
}

export const discardDraft = (name: keyof Drafts = 'draft'): Promise<void> =>
  closeDraft(name, () => ({ documents: { [name]: null } }));

/** The check takes the draft's id. */
export const finishDraft = (draft: Draft): Promise<void> =>
  closeDraft('draft', finishCheck(carryDraftTo(draft, today())));

export async function finishSighting(): Promise<void> {
  const { sightingDraft } = useDraft.getState();
  if (sightingDraft) await closeDraft('sightingDraft', recordSighting(sightingDraft));
}
