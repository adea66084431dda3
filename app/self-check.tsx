import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SaveFailure } from '@/components/check/SaveFailure';
import { StaleDraft, useStaleSince } from '@/components/check/StaleDraft';
import { StepBar } from '@/components/check/StepBar';
import { StepContent } from '@/components/check/StepContent';
import { StepProgress } from '@/components/check/StepProgress';
import { useCheckEndings } from '@/components/check/useCheckEndings';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import type { CheckStep } from '@/rules';
import { editDraft, startDraft, useDraft } from '@/store/draft';

export default function SelfCheckScreen(): ReactElement {
  const draftStep = useDraft((state) => state.draft?.step);
  const staleSince = useStaleSince();
  const { ending, failure, clearFailure, finish, restart } = useCheckEndings();
  const [fromReview, setFromReview] = useState(false);
  const scroller = useRef<ScrollView>(null);

  useLayoutEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [draftStep, staleSince]);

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

  if (ending && !draftStep) return <Screen>{null}</Screen>;

  const step = draftStep ?? 'intro';
  const footer = (failure || !staleSince) && (
    <>
      {failure && <SaveFailure {...failure} />}
      {!staleSince && (
        <StepBar fromReview={fromReview} showsStatus={!failure} finishing={ending} onGo={goTo} onFinish={finish} />
      )}
    </>
  );
  return (
    <GestureHandlerRootView>
      <Screen
        header={{ title: t(`check.steps.${step}`), modal: true }}
        top={<StepProgress step={step} />}
        footer={footer}
        scrollRef={scroller}
      >
        {staleSince ? (
          <StaleDraft since={staleSince} onRestart={restart} />
        ) : (
          <StepContent key={step} step={step} onEdit={edit} />
        )}
      </Screen>
    </GestureHandlerRootView>
  );
}
