import type { ReactElement } from 'react';

import { Explanations } from '@/components/assessment/Explanations';
import { ProfileGuide } from '@/components/assessment/ProfileGuide';
import { StandingAdvice } from '@/components/concerns/ConcernAdvice';
import { AppText } from '@/components/ui/AppText';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { isUnresolved, knownProfile, missingProfileFields } from '@/rules';
import { assess } from '@/rules/education/assessment';
import { useConcerns } from '@/store/concerns';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';

export default function AssessmentScreen(): ReactElement {
  const today = useToday();
  const profile = knownProfile(useHistory(), today);
  const hasConcern = useConcerns().some(({ state }) => isUnresolved(state));
  const assessment = assess(profile, today);

  return (
    <Screen>
      <PageTitle title={t('shell.tabs.assessment')} subtitle={t('assessment.subtitle')} />
      <StandingAdvice />
      {assessment ? (
        <Explanations assessment={assessment} hasConcern={hasConcern} />
      ) : (
        <ProfileGuide missing={missingProfileFields(profile)} />
      )}
      <AppText variant="caption" color="muted">
        {t('common.notDiagnosis')}
      </AppText>
    </Screen>
  );
}
