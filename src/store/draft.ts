import { create } from 'zustand';

import { newId, now, today } from '@/platform/stamps';
import { carryDraftTo, newDraft, type Draft } from '@/rules';
import { finishCheck } from '@/replica/edits';

import { memberLink } from './member';
import { saveEdit } from './saving';

interface DraftState {
  /** Runs ahead of the disk, so that an answer shows at once and outlives a failed save. */
  draft: Draft | null;
  saveFailed: boolean;
}

export const useDraft = create<DraftState>(() => ({ draft: null, saveFailed: false }));

const BLANK = newDraft('', '', '');

/** A part of the draft, or of a blank one before she begins and after she ends. */
export const useDraftPart = <Part>(select: (draft: Draft) => Part): Part =>
  useDraft((state) => select(state.draft ?? BLANK));

/** While a draft is being finished or discarded, a late edit must not write it back. */
let closing = false;

export const loadDraft = (draft: Draft | null): void => useDraft.setState({ draft, saveFailed: false });

/** Writes the newest draft, so answers that come faster than the disk share one write. */
export async function saveDraft(): Promise<void> {
  if (closing) return;
  try {
    await memberLink().replica.apply(({ documents }) => {
      const { draft } = useDraft.getState();
      return draft === documents.draft ? {} : { documents: { draft } };
    });
    useDraft.setState({ saveFailed: false });
  } catch {
    useDraft.setState({ saveFailed: true });
  }
}

/** Does nothing when there already is a draft. A new one is saved with its first edit. */
export function startDraft(): void {
  if (!useDraft.getState().draft) loadDraft(newDraft(newId(), now(), today()));
}

export function editDraft(edit: (draft: Draft) => Draft): void {
  const { draft } = useDraft.getState();
  if (!draft || closing) return;
  useDraft.setState({ draft: { ...edit(carryDraftTo(draft, today())), updatedAt: now() } });
  void saveDraft();
}

async function closeDraft(close: () => Promise<unknown>): Promise<void> {
  closing = true;
  try {
    await close();
    loadDraft(null);
  } finally {
    closing = false;
  }
}

/** The check takes the draft's id. If this rejects, the draft is as it was. */
export const finishDraft = (draft: Draft): Promise<void> =>
  closeDraft(() => saveEdit(finishCheck(carryDraftTo(draft, today()))));

export const discardDraft = (): Promise<void> =>
  closeDraft(() => memberLink().replica.apply(() => ({ documents: { draft: null } })));
