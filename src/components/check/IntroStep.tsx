import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { useHistory } from '@/store/member';

import { useCycleToday } from './CycleToday';
import { PeriodQuestion } from './PeriodQuestion';

const POINTS = [
  { name: 'place', icon: 'lock-closed-outline' },
  { name: 'order', icon: 'hand-left-outline' },
  { name: 'saved', icon: 'pause-circle-outline' },
] as const;

export function IntroStep(): ReactElement {
  const cycle = useCycleToday();
  const isFirst = useHistory().checks.length === 0;
  return (
    <>
      {cycle && <PeriodQuestion cycle={cycle} />}
      <Column gap="xs">
        <AppText variant="heading">{t('check.intro.lead')}</AppText>
        {isFirst && <AppText color="muted">{t('check.intro.first')}</AppText>}
      </Column>
      <Card gap="md">
        {POINTS.map(({ name, icon }) => (
          <Row key={name} gap="md" style={styles.point}>
            <Icon name={icon} color="primary" />
            <View style={styles.words}>
              <AppText bold>{t(`check.intro.${name}.title`)}</AppText>
              <AppText variant="secondary" color="muted">
                {t(`check.intro.${name}.text`)}
              </AppText>
            </View>
          </Row>
        ))}
      </Card>
      <Notice text={t('common.notDiagnosis')} />
      <AppText variant="secondary" color="muted">
        {t('check.intro.emergency')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' }, words: { flex: 1 } });
