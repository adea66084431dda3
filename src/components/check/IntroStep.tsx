import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MapThumbnail } from '@/components/bodyMap/BodyMap';
import { FollowUpQuestion } from '@/components/cycle/FollowUpQuestion';
import { UnpaidCheckNote } from '@/components/points/UnpaidCheckNote';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { cycleToday, SIDES } from '@/rules';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';

import { PeriodQuestion } from './PeriodQuestion';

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
