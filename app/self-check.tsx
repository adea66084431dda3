import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { adviceSoFar } from '@/components/check/advice';
import { SaveFailure } from '@/components/check/FlowBar';
import { StaleDraft, useStaleSince } from '@/components/check/StaleDraft';
import { StepBar } from '@/components/check/StepBar';
import { StepContent } from '@/components/check/StepContent';
import { StepProgress } from '@/components/check/StepProgress';
import { useEndings, type LeavingWords } from '@/components/check/useEndings';
import { useTopOfEach } from '@/components/check/useTopOfEach';
import { confirmLostAdvice } from '@/components/concerns/confirmLostAdvice';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { finishCheck } from '@/replica/edits';
import { correctsNothing, type CheckStep, type Draft } from '@/rules';
import { discardDraft, editDraft, finishDraft, startDraft, useDraft } from '@/store/draft';
import { useMember } from '@/store/member';

function leavingWords(): LeavingWords | null {
  const { draft } = useDraft.getState();
  if (!draft || correctsNothing(draft, useMember.getState().history)) return null;
  const advice = adviceSoFar();
  return draft.corrects
    ? { title: t('check.correct.leave'), discard: t('check.correct.discard'), advice }
    : { title: t('check.leave.title'), discard: t('check.leave.discard'), advice };
}

function openReport({ id, corrects }: Draft): void {
  // The report that she came from gives way to the corrected one.
  if (corrects) router.dismissTo({ pathname: '/report/[id]', params: { id } });
  else router.replace({ pathname: '/report/[id]', params: { id, fresh: '1' } });
}

export default function SelfCheckScreen(): ReactElement {
  const draftStep = useDraft((state) => state.draft?.step);
  const correcting = useDraft((state) => Boolean(state.draft?.corrects));
  const staleSince = useStaleSince();
  const { ending, failure, clearFailure, end } = useEndings('draft', leavingWords);
  const [fromReview, setFromReview] = useState(false);
  const scroller = useTopOfEach(staleSince ?? draftStep);

  // A draft exists from Begin on, so a look at the introduction leaves nothing to resume.
  function goTo(next: CheckStep): void {
    clearFailure();
    startDraft();
    editDraft((draft) => ({ ...draft, step: next }));
    if (next === 'review') setFromReview(false);
  }

  function edit(next: CheckStep): void {
    setFromReview(true);
    goTo(next);
  }

  async function finish(): Promise<void> {
    const { draft } = useDraft.getState();
    if (!draft || (draft.corrects && !(await confirmLostAdvice(finishCheck(draft))))) return;
    end(
      'finish',
      () => finishDraft(draft),
      () => openReport(draft),
    );
  }

  if (ending && !draftStep) return <Screen>{null}</Screen>;

  const step = draftStep ?? 'intro';
  const footer = staleSince ? (
    failure && <SaveFailure {...failure} />
  ) : (
    <StepBar
      fromReview={fromReview || correcting}
      failure={failure}
      finishing={ending}
      onGo={goTo}
      onEdit={edit}
      onFinish={() => void finish()}
    />
  );
  const title = t(correcting && step === 'review' ? 'check.correct.title' : `check.steps.${step}`);
  return (
    <GestureHandlerRootView>
      <Screen header={{ title, modal: true }} top={<StepProgress step={step} />} footer={footer} scrollRef={scroller}>
        {staleSince ? (
          <StaleDraft since={staleSince} onRestart={() => end('discard', discardDraft)} />
        ) : (
          <StepContent key={step} step={step} onEdit={edit} />
        )}
      </Screen>
    </GestureHandlerRootView>
  );
}
