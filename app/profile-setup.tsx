import { useState, type ReactElement } from 'react';

import { TopicForm } from '@/components/profile/TopicForm';
import { TOPIC_ICONS } from '@/components/profile/topics';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/navigation';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';
import { completedSections, PROFILE_SECTIONS, type Profile, type ProfileSection } from '@/rules';
import { useAccount } from '@/store/account';
import { useProfile } from '@/store/member';

/** The incomplete sections or, when there is none, all of them to look over. */
function sectionsToAsk(profile: Profile): readonly ProfileSection[] {
  const completed = completedSections(profile);
  const incomplete = PROFILE_SECTIONS.filter((section) => !completed.includes(section));
  return incomplete.length > 0 ? incomplete : PROFILE_SECTIONS;
}

function endSetup(leave: () => void): void {
  useAccount.setState({ offerSetup: false });
  leave();
}

const finishLater = (): void => endSetup(goBack);

export default function ProfileSetupScreen(): ReactElement {
  const profile = useProfile();
  const [sections] = useState(() => sectionsToAsk(profile));
  const [step, setStep] = useState(1);
  const section = sections[step - 1] ?? 'about';
  const isLast = step === sections.length;
  const progress = t('profile.setup.step', { step, total: sections.length });

  return (
    <TopicForm
      key={section}
      topic={section}
      header={{ title: t('profile.setup.title'), modal: true, onLeave: finishLater }}
      top={
        sections.length > 1 && (
          <>
            <AppText variant="caption" color="muted">
              {progress}
            </AppText>
            <ProgressBar label={progress} value={step} total={sections.length} />
          </>
        )
      }
      heading={<Section title={t(`profile.topics.${section}`)} icon={TOPIC_ICONS[section]} />}
      action={
        isLast
          ? { label: t('profile.setup.finish'), icon: 'checkmark' }
          : { label: t('common.next'), icon: 'arrow-forward' }
      }
      onSaved={(leave) => (isLast ? endSetup(leave) : setStep(step + 1))}
      aside={<Button variant="plain" label={t('profile.setup.later')} onPress={finishLater} />}
    />
  );
}
