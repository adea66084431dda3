import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MapThumbnail } from '@/components/bodyMap/BodyMap';
import { FollowUpQuestion } from '@/components/cycle/FollowUpQuestion';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { cycleToday, PAID_CHECKS_A_MONTH, SIDES } from '@/rules';
import { useHistory } from '@/store/member';
import { useWhyNextCheckIsUnpaid } from '@/store/points';
import { useToday } from '@/store/today';

import { PeriodQuestion } from './PeriodQuestion';

/** Tells her before she starts that this check will earn nothing. */
function UnpaidCheckNote(): ReactElement | null {
  const reason = useWhyNextCheckIsUnpaid();
  if (!reason) return null;
  const cause = reason === 'check_limit' ? 'limit' : 'clock';
  return <Notice icon="star-outline" text={t(`points.unpaidCheck.${cause}`, { limit: PAID_CHECKS_A_MONTH })} />;
}

export function IntroStep(): ReactElement {
  const history = useHistory();
  const cycle = cycleToday(history, useToday());
  const { checks, profile } = history;
  return (
    <>
      {cycle && <PeriodQuestion cycle={cycle} />}
      <FollowUpQuestion inCheck />
      <Card gap="md">
        <AppText variant="heading" centered>
          {t('check.intro.lead')}
        </AppText>
        <Row style={styles.sides}>
          {SIDES.map((side) => (
            <Column key={side} style={styles.side}>
              <MapThumbnail side={side} state={profile[`${side}SideState`]} marks={[]} size={120} />
              <AppText variant="secondary" bold centered>
                {t(`check.intro.order.${side}`)}
              </AppText>
            </Column>
          ))}
        </Row>
        {checks.length === 0 && <AppText color="muted">{t('check.intro.first')}</AppText>}
      </Card>
      <Notice text={t('check.intro.disclaimer')} />
      <UnpaidCheckNote />
    </>
  );
}

const styles = StyleSheet.create({ sides: { alignItems: 'flex-start' }, side: { flex: 1, alignItems: 'center' } });
