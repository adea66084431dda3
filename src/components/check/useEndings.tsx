import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ask } from '@/components/ui/ask';
import { t } from '@/i18n';
import { undoBrowserBack } from '@/platform/browserHistory';
import { discardDraft, saveDraft, useDraft, type Drafts } from '@/store/draft';

export interface Failure {
  of: 'answer' | 'finish' | 'discard';
  retry: () => void;
}

export interface LeavingWords {
  title: string;
  discard: string;
  /** What her answers so far call for. */
  advice: ReactNode;
}

interface Endings {
  /** The draft is being finished or discarded. */
  ending: boolean;
  failure: Failure | null;
  clearFailure: () => void;
  /** Closes the draft once, offers Retry if that fails, and otherwise leaves. */
  end: (of: Failure['of'], close: () => Promise<void>, leave?: () => void) => void;
}

const PATHS = { draft: '/self-check', sightingDraft: '/noticed' } as const;

export function standingAdvice(advice: ReactNode): ReactNode {
  return (
    advice && (
      <>
        {advice}
        <AppText variant="secondary" centered>
          {t('check.leave.adviceStands')}
        </AppText>
      </>
    )
  );
}

function askAboutLeaving({ title, discard, advice }: LeavingWords): Promise<'keep' | 'discard' | null> {
  return ask({
    title,
    message: t(useDraft.getState().saveFailed ? 'check.leave.unsaved' : 'check.leave.saved'),
    children: standingAdvice(advice),
    answers: [
      { value: 'keep', label: t('check.leave.keep') },
      { value: 'discard', label: discard, tone: 'danger' },
    ],
    cancelLabel: t('check.leave.stay'),
  });
}

/**
 * The ways out of a draft. Close, Android's back and the browser's back all meet the same question,
 * unless `leavingWords` gives none because there is nothing to lose.
 */
export function useEndings(name: keyof Drafts, leavingWords: () => LeavingWords | null): Endings {
  const navigation = useNavigation();
  // Guarding redraws the whole stack, which can wait until the step is shown.
  const hasDraft = useDeferredValue(useDraft((state) => state[name] !== null));
  const saveFailed = useDraft((state) => state.saveFailed);
  const [ending, setEnding] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  // State would come too late for the second half of a double tap.
  const underWay = useRef(false);

  function end(of: Failure['of'], close: () => Promise<void>, leave?: () => void): void {
    if (underWay.current) return;
    const mark = (active: boolean): void => {
      underWay.current = active;
      setEnding(active);
    };
    mark(true);
    setFailure(null);
    close().then(leave ?? (() => mark(false)), () => {
      mark(false);
      setFailure({ of, retry: () => end(of, close, leave) });
    });
  }

  usePreventRemove(hasDraft, async ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (!useDraft.getState()[name]) return leave();
    if (underWay.current) return;
    const words = leavingWords();
    const choice = words ? await askAboutLeaving(words) : 'discard';
    if (!choice) undoBrowserBack(PATHS[name]);
    if (choice === 'keep') leave();
    if (choice === 'discard') end('discard', () => discardDraft(name), leave);
  });

  return {
    ending,
    failure: failure ?? (saveFailed ? { of: 'answer', retry: () => void saveDraft() } : null),
    clearFailure: () => setFailure(null),
    end,
  };
}
