/** A session can end while she types. What she had entered waits in her database for her next sign-in. */
import type { InterruptedForm } from '@/db/documents';

import { currentLink, useMember } from './member';

/** The forms with unsaved changes, the topmost last. */
const openForms = new Set<InterruptedForm>();

/** Returns the way to let go of it. */
export function holdForm(form: InterruptedForm): () => void {
  openForms.add(form);
  return () => void openForms.delete(form);
}

function store(interruptedForm: InterruptedForm | null): void {
  currentLink()
    ?.replica.apply(() => ({ documents: { interruptedForm } }))
    .catch(() => undefined);
}

export function keepOpenForm(): void {
  const form = [...openForms].at(-1);
  if (form) store(form);
}

/** What she had entered on this screen, given out once. */
export function takeInterruptedForm({ screen, params }: Omit<InterruptedForm, 'changes'>): object | null {
  const kept = useMember.getState().documents.interruptedForm;
  if (kept?.screen !== screen || Object.entries(kept.params).some(([name, value]) => params[name] !== value))
    return null;
  store(null);
  return kept.changes;
}
