import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { findingOf, type Report, type Side } from '@/rules';

import { answerRows, type AnswerRow } from './answerRows';
import { SideMarks } from './SideMarks';

function comparison({ kind, usual, change }: AnswerRow): string | null {
  if (usual === undefined) return null;
  if (change === 0) return t('report.sides.same');
  const direction = change > 0 ? 'up' : 'down';
  return t(`report.sides.${kind === 'sign' ? 'was' : direction}`, { from: usual.toLowerCase() });
}

function AnswerLine({ row }: { row: AnswerRow }): ReactElement {
  const compared = comparison(row);
  const ink = row.change > 0 ? 'warning' : 'muted';
  return (
    <Row accessible wrap spread gap="xs">
      <AppText variant="secondary">{row.label}</AppText>
      <Row wrap gap="xs" style={styles.answer}>
        {row.change !== 0 && <Icon name={row.change > 0 ? 'arrow-up' : 'arrow-down'} size={16} color={ink} />}
        <AppText variant="secondary" bold>
          {row.value}
          {compared ? <AppText variant="secondary" color={ink}>{`, ${compared}`}</AppText> : null}
        </AppText>
      </Row>
    </Row>
  );
}

function Note({ label, text }: { label: string; text?: string }): ReactElement | null {
  if (!text?.trim()) return null;
  return (
    <View accessible>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="secondary">{text.trim()}</AppText>
    </View>
  );
}

export function SideCard({ report, side }: { report: Report; side: Side }): ReactElement {
  const rows = answerRows(report, side);
  const hasOwnLine = ({ kind, level, change }: AnswerRow): boolean =>
    kind === 'scale' || Boolean(level) || change !== 0;
  const absent = rows.filter((row) => row.kind === 'sign' && row.level === 0 && !hasOwnLine(row));
  return (
    <Card gap="md" testID={`side-${side}`}>
      <Column>
        <AppText bold level={3}>
          {t(`bodyMap.side.${side}`)}
        </AppText>
        {rows.filter(hasOwnLine).map((row) => (
          <AnswerLine key={row.label} row={row} />
        ))}
        {absent.length > 0 && (
          <AppText variant="secondary" color="muted">
            {t('report.sides.notReported', { signs: absent.map((row) => row.label.toLowerCase()).join(', ') })}
          </AppText>
        )}
      </Column>
      <Note label={t('report.sides.note')} text={findingOf(report.check, side).textureNote} />
      {report.baseline && (
        <Note label={t('report.sides.baselineNote')} text={findingOf(report.baseline, side).textureNote} />
      )}
      <SideMarks report={report} side={side} />
    </Card>
  );
}

const styles = StyleSheet.create({ answer: { flexShrink: 1 } });
