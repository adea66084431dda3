import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { signName } from '@/components/check/signWords';
import { cycleInWords } from '@/components/cycle/cycleWords';
import { symptomInSentence } from '@/components/findings/findingWords';
import { STANDING_LOOKS } from '@/components/findings/standings';
import { openReport } from '@/components/shell/routes';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { StatBlock } from '@/components/ui/StatBlock';
import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { pendingRowOf } from '@/replica/snapshot';
import {
  currentBaseline,
  cycleOfCheck,
  findingOf,
  isUrgentSign,
  lumpCount,
  reportedSigns,
  SCALE_SYMPTOMS,
  SIDES,
  verdictOf,
  type SelfCheck,
  type Side,
} from '@/rules';
import { useHistory, useMember } from '@/store/member';
import { useToday } from '@/store/today';

/** A side in a few words: its most pressing answer, and how many other signs there were. */
function sideInBrief(check: SelfCheck, side: Side): string {
  const finding = findingOf(check, side);
  const lumps = lumpCount(check, side);
  const signs = reportedSigns(finding).filter((sign) => sign !== 'lump');
  const named = (urgent: boolean): string[] =>
    signs.filter((sign) => isUrgentSign(sign) === urgent).map((sign) => signName(sign, finding.state));
  const [first, ...others] = [
    ...named(true),
    ...(lumps ? [t('history.brief.lumps', { count: lumps })] : []),
    ...named(false),
  ];
  if (first) return others.length > 0 ? t('history.brief.more', { first, count: others.length }) : first;

  const strongest = SCALE_SYMPTOMS.reduce((most, symptom) => (finding[symptom] >= finding[most] ? symptom : most));
  if (finding[strongest] === 0) return t(finding.textureNote ? 'history.brief.note' : 'history.brief.nothing');
  return t('history.brief.symptom', {
    scale: t(`common.scale.${finding[strongest]}`),
    symptom: symptomInSentence(strongest),
  });
}

export function CheckTags({ check }: { check: SelfCheck }): ReactElement {
  const isBaseline = useMember(({ history }) => currentBaseline(history) === check);
  return (
    <>
      {isBaseline && <Tag tone="primary" icon="bookmark" label={t('history.baseline')} />}
      {check.corrects ? <Tag icon="pencil" label={t('history.corrected')} /> : null}
    </>
  );
}

/** `summary` takes the place of her cycle day and the two sides. */
export function CheckCard({ check, summary }: { check: SelfCheck; summary?: string }): ReactElement {
  const history = useHistory();
  const { standing } = useMemo(() => verdictOf(check, history), [check, history]);
  const pending = useMember((snapshot) => pendingRowOf(snapshot, 'checks', check) !== undefined);

  const date = formatDate(check.localDate);
  const cycle = cycleOfCheck(check, history, useToday());
  const sides = SIDES.map((side) => ({ label: t(`common.sides.${side}`), value: sideInBrief(check, side) }));
  const spoken = [
    t('history.openReport', { date }),
    t(`findings.standing.${standing}`),
    currentBaseline(history) === check && t('history.baseline'),
    check.corrects && t('history.corrected'),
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
        <Tag label={t(`findings.standing.${standing}`)} {...STANDING_LOOKS[standing]} />
        <CheckTags check={check} />
        {pending && <Tag icon="cloud-upload-outline" label={t('common.pending')} />}
      </Row>
      {cycle && !summary && (
        <AppText variant="secondary" color="muted">
          {cycleInWords(cycle)}
        </AppText>
      )}
      {summary ? (
        <AppText>{summary}</AppText>
      ) : (
        <Row wrap gap="md" style={styles.sides}>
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

const styles = StyleSheet.create({ sides: { alignItems: 'flex-start' }, side: { minWidth: '47%', maxWidth: '100%' } });
