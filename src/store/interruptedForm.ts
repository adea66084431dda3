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

let reopening: InterruptedForm | null = null;

/** Has `open` go to the screen of the form that was kept, if one was. Returns the way to call it off. */
export function reopenForm(open: (form: InterruptedForm) => void): () => void {
  reopening = useMember.getState().documents.interruptedForm;
  if (reopening) {
    store(null);
    open(reopening);
  }
  return () => void (reopening = null);
}

/** What she had entered on this screen, given out once: of a screen's steps, to the first with those fields. */
export function takeInterruptedForm(screen: string, values: object): object | null {
  if (reopening?.screen !== screen) return null;
  const { changes } = reopening;
  if (!Object.keys(changes).some((field) => field in values)) return null;
  reopening = null;
  return changes;
}
