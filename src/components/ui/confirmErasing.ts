import { ask } from './ask';

interface Erasure {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  confirm: string;
  /** The label of the button that does not, in place of Cancel. */
  keep?: string;
}

/** Asks before something of hers is deleted for good. Resolves to whether she agreed. */
export async function confirmErasing({ title, message, confirm, keep }: Erasure): Promise<boolean> {
  const answer = await ask({
    icon: 'trash-outline',
    tone: 'danger',
    title,
    message,
    answers: [{ value: 'erase', label: confirm, tone: 'danger' }],
    cancelLabel: keep,
  });
  return answer !== null;
}
