import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SetupFlow } from '@/components/setup/SetupFlow';
import { completedSections, PROFILE_SECTIONS } from '@/rules';
import { SETUP_STEPS } from '@/rules/setup';
import { useSetupStepsLeft } from '@/store/identity';
import { useProfile } from '@/store/member';

/** Asks what her first check still needs or, with `?whole=1`, what her whole profile lacks. */
export default function ProfileSetupScreen(): ReactElement {
  const { whole } = useLocalSearchParams<{ whole?: string }>();
  const completed = completedSections(useProfile());
  const stepsLeft = useSetupStepsLeft();
  const [left] = useState(whole ? PROFILE_SECTIONS.filter((section) => !completed.includes(section)) : stepsLeft);

  return <SetupFlow steps={left.length > 0 ? left : SETUP_STEPS} />;
}
