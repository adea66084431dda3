import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatBlock } from '@/components/ui/StatBlock';
import { t } from '@/i18n';
import { POINT_SOURCES } from '@/rules';
import { usePointBalance } from '@/store/points';

import { signedAmount } from './entryInWords';

export function SourceTotals(): ReactElement {
  const { bySource } = usePointBalance();
  return (
    <Card gap="md" style={styles.blocks}>
      {POINT_SOURCES.map((source) => (
        <View key={source} style={styles.cell}>
          <StatBlock
            testID={`total-${source}`}
            label={t(`points.sources.${source}`)}
            value={signedAmount(bySource[source])}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  blocks: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { minWidth: '28%', maxWidth: '100%' },
});
