import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { SIDES } from '@/rules';

import { SideSeries } from './SideSeries';
import type { Trend } from './trendPoints';

const SAMPLE = { points: [{ x: 18, y: 6 }], line: [0, 36].map((x) => ({ x, y: 6 })) };

export function TrendKey({ trend: { entries, points, bands } }: { trend: Trend }): ReactElement {
  const unplotted = entries.length - points.length;
  const notes = [
    t('history.trends.tapPoint'),
    bands && t('history.trends.bands'),
    bands && points.some(({ cycle }) => cycle?.estimated) && t('history.trends.hollow'),
    unplotted > 0 && t('history.trends.unplotted', { count: unplotted }),
  ];
  return (
    <Column>
      <Row wrap gap="md">
        {SIDES.map((side) => (
          <Row key={side}>
            <Svg width={36} height={12} aria-hidden>
              <SideSeries side={side} {...SAMPLE} />
            </Svg>
            <AppText variant="secondary">{t(`common.sides.${side}`)}</AppText>
          </Row>
        ))}
      </Row>
      <AppText variant="caption" color="muted">
        {notes.filter(Boolean).join(' ')}
      </AppText>
    </Column>
  );
}
