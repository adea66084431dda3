import { usePreventRemove } from '@react-navigation/native';
import { router, useNavigation } from 'expo-router';
import { useDeferredValue, useRef, useState } from 'react';

import { undoBrowserBack } from '@/platform/browserHistory';
import { discardDraft, finishDraft, saveDraft, useDraft } from '@/store/draft';

import { askAboutLeaving, askAboutRestarting } from './leaving';
import type { Failure } from './SaveFailure';

interface CheckEndings {
  /** The draft is being finished or discarded, and she will leave with it. */
  ending: boolean;
  failure: Failure | null;
  clearFailure: () => void;
  finish: () => void;
  restart: () => void;
}

/** The ways out of a check. Close, Android's back and the browser's back all meet the same question. */
export function useCheckEndings(): CheckEndings {
  const navigation = useNavigation();
  // Guarding redraws the whole stack, which can wait until the step is shown.
  const hasDraft = useDeferredValue(useDraft((state) => state.draft !== null));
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
    if (!useDraft.getState().draft) return leave();
    if (underWay.current) return;
    const choice = await askAboutLeaving();
    if (!choice) undoBrowserBack('/self-check');
    if (choice === 'keep') leave();
    if (choice === 'discard') end('discard', discardDraft, leave);
  });

  function finish(): void {
    const { draft } = useDraft.getState();
    if (!draft) return;
    const openReport = (): void => router.replace({ pathname: '/report/[id]', params: { id: draft.id, fresh: '1' } });
    end('finish', () => finishDraft(draft), openReport);
  }

  return {
    ending,
    failure: failure ?? (saveFailed ? { of: 'answer', retry: () => void saveDraft() } : null),
    clearFailure: () => setFailure(null),
    finish,
    restart: () => void askAboutRestarting().then((confirmed) => confirmed && end('discard', discardDraft)),
  };
}
