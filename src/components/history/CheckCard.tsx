import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cycleInWords } from '@/components/cycle/cycleWords';
import { useStanding, VerdictTag } from '@/components/findings/VerdictTag';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { StatBlock } from '@/components/ui/StatBlock';
import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { currentBaseline, cycleOfCheck, findingOf, SCALE_SYMPTOMS, SIDES, type SelfCheck, type Side } from '@/rules';
import { useHistory, useMember } from '@/store/member';
import { pendingRowOf } from '@/replica/snapshot';

import { openReport } from './openReport';

/** A side in a word or two: its most pressing answer. */
function sideInBrief(check: SelfCheck, side: Side): string {
  const finding = findingOf(check, side);
  if (finding.hotOrFever) return t('history.brief.hotOrFever');
  if (finding.lesionsReported > 0 || finding.newLump)
    return t('history.brief.marks', { count: Math.max(finding.lesionsReported, 1) });
  if (finding.discharge) return t('history.brief.discharge');
  if (finding.skinChange) return t('history.brief.skinChange');
  const strongest = SCALE_SYMPTOMS.reduce((most, symptom) => (finding[symptom] >= finding[most] ? symptom : most));
  if (finding[strongest] === 0) return t(finding.textureNote ? 'history.brief.note' : 'history.brief.nothing');
  return t('history.brief.symptom', {
    scale: t(`common.scale.${finding[strongest]}`),
    symptom: t(`common.symptoms.${strongest}`).toLowerCase(),
  });
}

/** `summary` takes the place of the two sides. */
export function CheckCard({ check, summary }: { check: SelfCheck; summary?: string }): ReactElement {
  const history = useHistory();
  const standing = useStanding(check);
  const pending = useMember((snapshot) => pendingRowOf(snapshot, 'checks', check) !== undefined);

  const date = formatDate(check.localDate);
  const cycle = cycleOfCheck(check, history);
  const isBaseline = currentBaseline(history)?.id === check.id;
  const sides = SIDES.map((side) => ({ label: t(`common.sides.${side}`), value: sideInBrief(check, side) }));
  const spoken = [
    t('history.openReport', { date }),
    t(`findings.standing.${standing}`),
    isBaseline && t('history.baseline'),
    pending && t('common.pending'),
    cycle && cycleInWords(cycle),
    ...(summary ? [summary] : sides.map((side) => t('history.labelled', side))),
  ];

  return (
    <Card
      testID="check-card"
      action={{ label: spoken.filter(Boolean).join('. '), onPress: () => openReport(check.id) }}
    >
      <AppText variant="subheading">{date}</AppText>
      <Row wrap>
        <VerdictTag check={check} />
        {isBaseline && <Tag tone="primary" icon="bookmark" label={t('history.baseline')} />}
        {pending && <Tag icon="cloud-upload-outline" label={t('common.pending')} />}
      </Row>
      {cycle && (
        <AppText variant="secondary" color="muted">
          {cycleInWords(cycle)}
        </AppText>
      )}
      {summary ? (
        <AppText>{summary}</AppText>
      ) : (
        <Row wrap gap="md">
          {sides.map((side) => (
            <View key={side.label} style={styles.side}>
              <StatBlock {...side} />
            </View>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ side: { minWidth: '47%', maxWidth: '100%' } });
