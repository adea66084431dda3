import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CareStepForm } from '@/components/concerns/CareStepForm';
import { CARE_STEPS } from '@/rules';

export default function CareStepScreen(): ReactElement {
  const { about = '', step } = useLocalSearchParams<{ about?: string; step?: string }>();
  return <CareStepForm about={String(about).split(',')} step={CARE_STEPS.find((one) => one === step) ?? null} />;
}
