import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatBlock } from '@/components/ui/StatBlock';
import { t } from '@/i18n';
import { POINT_SOURCES } from '@/rules';
import { usePointBalance } from '@/store/points';
import { space } from '@/theme';

import { signedAmount } from './entryInWords';

export function SourceTotals(): ReactElement {
  const { bySource } = usePointBalance();
  return (
    <Card style={styles.blocks}>
      {POINT_SOURCES.map((source) => (
        <StatBlock
          key={source}
          testID={`total-${source}`}
          label={t(`points.sources.${source}`)}
          value={signedAmount(bySource[source])}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ blocks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg } });
