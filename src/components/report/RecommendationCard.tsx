import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FindingList } from '@/components/findings/FindingList';
import { findingLines } from '@/components/findings/findingWords';
import { STANDING_LOOKS } from '@/components/findings/VerdictTag';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import type { Report } from '@/rules';
import { useProfile } from '@/store/member';
import { useColors } from '@/theme';

import { recommendationWords } from './recommendationWords';

export function RecommendationCard({ report }: { report: Report }): ReactElement {
  const colors = useColors();
  const { recommendation, reasons, calm } = report;
  const { title, explanation, nextStep } = recommendationWords(report, useProfile());
  const routineLook = calm ? 'calm' : 'flag_open';
  const { tone, icon } = STANDING_LOOKS[recommendation === 'routine' ? routineLook : recommendation];

  return (
    <Card gap="md" testID={`recommendation-${recommendation}`} style={tone && { borderColor: colors[tone] }}>
      <Column gap="xs">
        <AppText variant="caption" color="muted">
          {t('report.recommendation.label')}
        </AppText>
        <Row style={styles.title}>
          <Icon name={icon} size={26} color={tone ?? 'muted'} />
          <AppText variant="heading" level={2} color={tone}>
            {title}
          </AppText>
        </Row>
      </Column>
      {reasons.length > 0 && <FindingList lines={findingLines(reasons)} />}
      {explanation ? <AppText variant="secondary">{explanation}</AppText> : null}
      <Column gap="xs">
        <AppText variant="caption" color="muted">
          {t('report.recommendation.nextStep')}
        </AppText>
        <AppText>{nextStep}</AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ title: { alignItems: 'flex-start' } });
