import type { ReactElement } from 'react';

import { Explanations } from '@/components/assessment/Explanations';
import { ProfileGuide } from '@/components/assessment/ProfileGuide';
import { FlagAdvice } from '@/components/findings/FlagAdvice';
import { AppText } from '@/components/ui/AppText';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { knownProfile, missingProfileFields } from '@/rules';
import { assess } from '@/rules/education/assessment';
import { useOpenFlags } from '@/store/flags';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';

export default function AssessmentScreen(): ReactElement {
  const today = useToday();
  const profile = knownProfile(useHistory(), today);
  const flags = useOpenFlags();
  const assessment = assess(profile, today);

  return (
    <Screen>
      <PageTitle title={t('shell.tabs.assessment')} subtitle={t('assessment.subtitle')} />
      <FlagAdvice flags={flags} silent />
      {assessment ? (
        <Explanations assessment={assessment} flagged={flags.length > 0} />
      ) : (
        <ProfileGuide missing={missingProfileFields(profile)} />
      )}
      <AppText variant="caption" color="muted">
        {t('common.notDiagnosis')}
      </AppText>
    </Screen>
  );
}
