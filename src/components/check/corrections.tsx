import { FlagAdvice } from '@/components/findings/FlagAdvice';
import { ask } from '@/components/ui/ask';
import { t } from '@/i18n';
import { draftFlags, findingKey, type Draft, type RedFlag } from '@/rules';
import { editDraft, useDraft } from '@/store/draft';
import { useMember } from '@/store/member';

type DraftEdit = (draft: Draft) => Draft;

/** Flags whose advice has been repeated once. Their keys hold the draft's id, so a new check starts afresh. */
const repeated = new Set<string>();

/** The flags that her answers raise now, or would after an edit. */
export function currentFlags(edit: DraftEdit = (draft) => draft): RedFlag[] {
  const { draft } = useDraft.getState();
  return draft ? draftFlags(edit(draft), useMember.getState().history) : [];
}

export function flagsEndedBy(edit: DraftEdit): RedFlag[] {
  const left = currentFlags(edit).map(({ finding }) => findingKey(finding));
  return currentFlags().filter(({ finding }) => !left.includes(findingKey(finding)));
}

/** Saves an answer. One that takes back a red flag first repeats its advice, once for each flag. */
export async function giveAnswer(edit: DraftEdit): Promise<void> {
  const ended = flagsEndedBy(edit).filter(({ key }) => !repeated.has(key));
  if (ended.length > 0) {
    const confirmed = await ask({
      title: t('check.correction.title'),
      message: t('check.correction.message'),
      children: <FlagAdvice flags={ended} />,
      answers: [{ value: 'change', label: t('check.correction.change') }],
      cancelLabel: t('check.correction.keep'),
    });
    if (!confirmed) return;
    for (const { key } of ended) repeated.add(key);
  }
  editDraft(edit);
}
