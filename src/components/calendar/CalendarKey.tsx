import type { ReactElement } from 'react';

import { PhaseLegend } from '@/components/cycle/PhaseLegend';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { hasPeriods } from '@/rules';
import { useProfile } from '@/store/member';

export function CalendarKey(): ReactElement {
  const showsPhases = hasPeriods(useProfile());
  return (
    <Card gap="md">
      {showsPhases && <PhaseLegend />}
      <Row wrap gap="md">
        <Row gap="xs">
          <Icon name="water" size={14} />
          <AppText variant="secondary">{t('calendar.legend.flow')}</AppText>
        </Row>
        <Row gap="xs">
          <Icon name="ellipse" size={8} />
          <AppText variant="secondary">{t('calendar.legend.symptoms')}</AppText>
        </Row>
      </Row>
      {showsPhases && <AppText variant="secondary">{t('calendar.legend.estimated')}</AppText>}
      <AppText variant="secondary" color="muted">
        {t(showsPhases ? 'calendar.caption' : 'calendar.noPeriods')}
      </AppText>
    </Card>
  );
}
