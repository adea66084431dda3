import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';
import { POINTS, PROFILE_SECTIONS, STREAK_BONUS_MONTHS } from '@/rules';
import { useEntries, useMonthsToBonus, useWhyNextCheckIsUnpaid } from '@/store/points';
import { space } from '@/theme';

import { Goal } from './Goal';
import { SOURCE_ICONS } from './sourceIcons';

export function EarnMore(): ReactElement {
  const isAtLimit = useWhyNextCheckIsUnpaid() === 'check_limit';
  const monthsLeft = useMonthsToBonus();
  const sectionsLeft = PROFILE_SECTIONS.length - useEntries().filter(({ source }) => source === 'questionnaire').length;

  return (
    <Section title={t('points.earn.title')}>
      <Card gap="md">
        <ListRow
          icon={SOURCE_ICONS.exam}
          title={t('points.earn.exam')}
          detail={t(isAtLimit ? 'points.earn.examAtLimit' : 'points.earn.examDetail', { points: POINTS.exam })}
          onPress={() => router.push('/self-check')}
        />
        {sectionsLeft > 0 && (
          <ListRow
            icon={SOURCE_ICONS.questionnaire}
            title={t('points.earn.questionnaire')}
            detail={t('points.earn.questionnaireDetail', { count: sectionsLeft, points: POINTS.questionnaire })}
            onPress={() => router.push('/profile-setup?whole=1')}
          />
        )}
        <ListRow
          icon={SOURCE_ICONS.quiz}
          title={t('points.earn.quiz')}
          detail={t('points.earn.quizDetail', { points: POINTS.quiz })}
          onPress={() => router.push('/quizzes')}
        />
        <Row>
          <Icon name={SOURCE_ICONS.streak} color="primary" />
          <View style={styles.goal}>
            <Goal
              label={t('points.earn.streak', { count: monthsLeft, points: POINTS.streak })}
              value={STREAK_BONUS_MONTHS - monthsLeft}
              total={STREAK_BONUS_MONTHS}
            />
          </View>
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ goal: { flex: 1, marginLeft: space.xs } });
