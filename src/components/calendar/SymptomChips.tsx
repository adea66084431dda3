import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { DAY_SYMPTOMS, type DaySymptom } from '@/rules';

interface SymptomChipsProps {
  chosen: DaySymptom[];
  onChange: (chosen: DaySymptom[]) => void;
}

export function SymptomChips({ chosen, onChange }: SymptomChipsProps): ReactElement {
  const label = t('calendar.day.symptoms');
  const toggle = (symptom: DaySymptom): void =>
    onChange(DAY_SYMPTOMS.filter((each) => chosen.includes(each) !== (each === symptom)));
  return (
    <FieldFrame label={label}>
      <Row wrap role="group" aria-label={label}>
        {DAY_SYMPTOMS.map((symptom) => (
          <Chip
            key={symptom}
            grow
            label={t(`calendar.symptoms.${symptom}`)}
            selected={chosen.includes(symptom)}
            onPress={() => toggle(symptom)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
