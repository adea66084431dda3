import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { t } from '@/i18n';
import { FLUID_COLOURS, type Fluid } from '@/rules';

export function FluidQuestions({ fluid, onChange }: { fluid?: Fluid; onChange: (fluid: Fluid) => void }): ReactElement {
  return (
    <Card gap="md" testID="question-fluid">
      <ChoiceGroup
        label={t('check.fluid.colour')}
        choices={FLUID_COLOURS.map((value) => ({ value, label: t(`check.fluid.colours.${value}`) }))}
        value={fluid?.colour}
        onChange={(colour) => onChange({ ...fluid, colour })}
      />
      <ChoiceGroup
        label={t('check.fluid.how')}
        choices={[true, false].map((value) => ({ value, label: t(`check.fluid.byItself.${value}`) }))}
        value={fluid?.byItself}
        onChange={(byItself) => onChange({ ...fluid, byItself })}
      />
    </Card>
  );
}
