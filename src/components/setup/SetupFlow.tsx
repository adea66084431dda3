import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { useOnline } from '@/api/connection';
import type { FormValues } from '@/components/profile/formValues';
import { TopicForm } from '@/components/profile/TopicForm';
import { fieldsOf, TOPIC_ICONS, type Questions } from '@/components/profile/topics';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/navigation';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import { onBackButton } from '@/platform/backButton';
import type { ProfileSection } from '@/rules';
import { useAccount } from '@/store/account';

import { IdentityStep } from './IdentityStep';

interface SetupFlowProps {
  steps: readonly ('identity' | ProfileSection)[];
}

const cycleAndTiming: Questions = (status) => [
  ...fieldsOf('cycle', status),
  ...(status === 'periods' ? (['checkTiming'] as const) : []),
];

function endSetup(leave: () => void): void {
  useAccount.setState({ offerSetup: false });
  leave();
}

const finishLater = (): void => endSetup(goBack);

/** Each step is saved as she goes on, and what she has typed on a later one survives Back. */
export function SetupFlow({ steps }: SetupFlowProps): ReactElement {
  const online = useOnline();
  const [index, setIndex] = useState(0);
  const [unsaved] = useState(() => new Map<ProfileSection, Partial<FormValues>>());
  const step = steps[index] ?? 'about';
  const isLast = index === steps.length - 1;
  const progress = steps.length > 1 ? t('profile.setup.step', { step: index + 1, total: steps.length }) : null;
  useAnnouncement(progress);

  const stepBack = useCallback(() => (index > 0 ? setIndex(index - 1) : finishLater()), [index]);
  useFocusEffect(useCallback(() => onBackButton(stepBack), [stepBack]));

  const moveOn = (leave: () => void): void => (isLast ? endSetup(leave) : setIndex(index + 1));
  const frame = {
    header: { title: t('profile.setup.title'), modal: index === 0, onLeave: stepBack },
    top: progress && (
      <>
        <AppText variant="caption" color="muted">
          {progress}
        </AppText>
        <ProgressBar label={progress} value={index + 1} total={steps.length} />
      </>
    ),
    action: isLast
      ? ({ label: t('profile.setup.finish'), icon: 'checkmark' } as const)
      : ({ label: t('common.next'), icon: 'arrow-forward' } as const),
    onSaved: moveOn,
    aside: (
      <>
        {step === 'identity' && !online && !isLast && (
          <Button variant="outlined" label={t('profile.setup.skip')} onPress={() => moveOn(goBack)} />
        )}
        <Button variant="plain" label={t('profile.setup.later')} onPress={finishLater} />
      </>
    ),
  };

  if (step === 'identity') return <IdentityStep {...frame} />;
  return (
    <TopicForm
      key={step}
      {...frame}
      topic={step === 'cycle' ? cycleAndTiming : step}
      heading={<Section title={t(`profile.topics.${step}`)} icon={TOPIC_ICONS[step]} />}
      resume={unsaved.get(step)}
      onEdit={(values) => unsaved.set(step, values)}
    />
  );
}
