import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { t } from '@/i18n';
import type { TenYearChance } from '@/rules/assessment';

export function AgeFigures({ chances }: { chances: TenYearChance[] }): ReactElement {
  return (
    <>
      <AppText>{t('assessment.chances.lifetime')}</AppText>
      {chances.length > 0 && <AppText>{t('assessment.chances.intro')}</AppText>}
      {chances.map((chance) => (
        <AppText key={chance.age} bold>
          {t('assessment.chances.row', { ...chance })}
        </AppText>
      ))}
    </>
  );
}
