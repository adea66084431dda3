import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { concernName } from '@/components/concerns/concernName';
import { dayInWords } from '@/components/concerns/concernWords';
import { scaleInSentence } from '@/components/findings/findingWords';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useLargeText } from '@/components/ui/useLargeText';
import { t } from '@/i18n';
import { findingOf, SCALE_SYMPTOMS, SIDES, type Report, type ScaleSymptom, type Side } from '@/rules';
import { useProfile } from '@/store/member';

function Reading({ report, side, symptom }: { report: Report; side: Side; symptom: ScaleSymptom }): ReactElement {
  const value = findingOf(report.check, side)[symptom];
  const change = report.changes.find((one) => one.side === side && one.symptom === symptom);
  const stacked = useLargeText();
  const rose = change && change.to > change.from;
  const words = t(`common.scale.${value}`);
  const from = change && t(`report.answers.${rose ? 'up' : 'down'}`, { from: scaleInSentence(change.from) });
  const name = t(`findings.onSide.${side}`, { name: t(`common.symptoms.${symptom}`) });
  return (
    <View
      accessible
      role="group"
      aria-label={[`${name}: ${words}`, from].filter(Boolean).join(', ')}
      style={!stacked && styles.cell}
    >
      <Row wrap gap="xs">
        <AppText variant="secondary" bold={value > 0}>
          {stacked ? `${t(`common.sides.${side}`)}: ${words}` : words}
        </AppText>
        {change && <Icon name={rose ? 'arrow-up' : 'arrow-down'} size={14} color={rose ? 'warning' : 'muted'} />}
      </Row>
      {from ? (
        <AppText variant="caption" color="muted">
          {from}
        </AppText>
      ) : null}
    </View>
  );
}

function Note({ label, text }: { label: string; text: string }): ReactElement | null {
  if (!text.trim()) return null;
  return (
    <View accessible>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="secondary">{text.trim()}</AppText>
    </View>
  );
}

/** Her scales beside the baseline, what has gone, and her notes. At large text the table becomes a list. */
export function AnswersCard({ report }: { report: Report }): ReactElement {
  const profile = useProfile();
  const stacked = useLargeText();
  const Cells = stacked ? Column : Row;
  const { check, baseline, gone } = report;
  return (
    <Card testID="answers">
      <AppText bold level={2}>
        {baseline
          ? t('report.answers.title', { date: dayInWords(baseline.localDate, check.localDate) })
          : t('report.answers.firstTitle')}
      </AppText>
      {!baseline && (
        <AppText variant="secondary" color="muted">
          {t('report.answers.first')}
        </AppText>
      )}
      {!stacked && (
        <Row aria-hidden style={styles.cells}>
          {SIDES.map((side) => (
            <AppText key={side} variant="caption" color="muted" style={styles.cell}>
              {t(`common.sides.${side}`)}
            </AppText>
          ))}
        </Row>
      )}
      {SCALE_SYMPTOMS.map((symptom) => (
        <Row key={symptom} wrap gap="xs" style={styles.row}>
          <AppText variant="secondary" aria-hidden>
            {t(`common.symptoms.${symptom}`)}
          </AppText>
          <Cells style={stacked ? styles.list : styles.cells}>
            {SIDES.map((side) => (
              <Reading key={side} report={report} side={side} symptom={symptom} />
            ))}
          </Cells>
        </Row>
      ))}
      <Note label={t('report.answers.gone')} text={gone.map((concern) => concernName(concern, profile)).join('; ')} />
      {SIDES.map((side) => (
        <Note
          key={side}
          label={t(`findings.onSide.${side}`, { name: t('report.answers.note') })}
          text={findingOf(check, side).textureNote}
        />
      ))}
      {baseline?.findings.map(({ side, textureNote }) => (
        <Note
          key={side}
          label={t(`findings.onSide.${side}`, { name: t('report.answers.baselineNote') })}
          text={textureNote}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  cells: { width: '68%', marginStart: 'auto', alignItems: 'flex-start' },
  cell: { flex: 1 },
  list: { width: '94%', marginStart: 'auto' },
});
