import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { wordingFor } from '@/components/bodyMap/markWords';
import { scaleInSentence } from '@/components/findings/findingWords';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import {
  answerQuestion,
  currentBaseline,
  findingOf,
  historyBefore,
  SCALE_SYMPTOMS,
  SCALES,
  type HealthHistory,
  type ScaleSymptom,
  type Side,
  type SideState,
} from '@/rules';
import { useDraftPart } from '@/store/draft';
import { useHistory } from '@/store/member';

import { giveAnswer } from './advice';
import { Explained } from './SignGrid';

const ALL_NONE = Object.fromEntries(SCALE_SYMPTOMS.map((symptom) => [symptom, 0]));

/** Empty while she has had none of it, which is most months. */
function earlierAnswers(history: HealthHistory, side: Side, symptom: ScaleSymptom): string {
  const checks = { baseline: currentBaseline(history), previous: history.checks.at(-1) };
  const given = (['baseline', 'previous'] as const).flatMap((which) => {
    const check = checks[which];
    return check ? { which, level: findingOf(check, side)[symptom] } : [];
  });
  if (given.every(({ level }) => level === 0)) return '';
  return given
    .map(({ which, level }) => t(`check.earlierAnswers.${which}`, { answer: scaleInSentence(level) }))
    .join(' · ');
}

function ScaleRow({ side, symptom }: { side: Side; symptom: ScaleSymptom }): ReactElement {
  const answer = useDraftPart((draft) => draft.answers[side][symptom]);
  const corrects = useDraftPart((draft) => draft.corrects);
  const caption = earlierAnswers(historyBefore({ corrects }, useHistory()), side, symptom);
  const name = t(`common.symptoms.${symptom}`);
  return (
    <View testID={`question-${symptom}`}>
      <Row wrap gap="xs">
        <AppText variant="secondary" bold style={styles.name}>
          {name}
        </AppText>
        <Row wrap gap="xs" role="radiogroup" aria-label={name} style={styles.levels}>
          {SCALES.map((level) => (
            <Chip
              key={level}
              role="radio"
              grow
              tight
              label={t(`common.scale.${level}`)}
              selected={level === answer}
              onPress={() => void giveAnswer((draft) => answerQuestion(draft, side, { [symptom]: level }))}
            />
          ))}
        </Row>
      </Row>
      {caption ? (
        <AppText variant="caption" color="muted" style={styles.caption}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

export function ScaleQuestions({ side }: { side: Side }): ReactElement {
  const none = useDraftPart((draft) => SCALE_SYMPTOMS.every((symptom) => draft.answers[side][symptom] === 0));
  const inPain = useDraftPart((draft) => Boolean(draft.answers[side].pain));
  return (
    <View style={styles.rows}>
      <Row wrap spread>
        <AppText variant="subheading" level={2}>
          {t('check.scales.title')}
        </AppText>
        <Chip
          label={t('check.scales.none')}
          selected={none}
          onPress={() => void giveAnswer((draft) => answerQuestion(draft, side, ALL_NONE))}
        />
      </Row>
      {SCALE_SYMPTOMS.map((symptom) => (
        <ScaleRow key={symptom} side={side} symptom={symptom} />
      ))}
      {inPain && (
        <AppText variant="caption" color="muted">
          {t('check.scales.emergency')}
        </AppText>
      )}
    </View>
  );
}

export function ScaleHelp({ state }: { state: SideState }): ReactElement {
  return (
    <>
      {SCALE_SYMPTOMS.map((symptom) => (
        <Explained
          key={symptom}
          name={t(`common.symptoms.${symptom}`)}
          text={wordingFor(state, `check.scales.counts.${symptom}`)}
        />
      ))}
      <AppText variant="secondary">{t('check.scales.key')}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  name: { minWidth: 82 },
  // With room for the tick, so that answering never makes the row wrap.
  levels: { flexGrow: 1, minWidth: 266 },
  caption: { textAlign: 'right' },
});
