import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BodyMap } from '@/components/bodyMap/BodyMap';
import { markInWords } from '@/components/bodyMap/markWords';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Column } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { newId } from '@/platform/stamps';
import { MARK_OUTCOMES, reviewEarlierMark, unansweredQuestions, type Lesion, type Side } from '@/rules';
import { useDraftPart } from '@/store/draft';

import { giveAnswer } from './corrections';
import { MarkPast } from './MarkPast';
import { useEarlierMarks, useSideState } from './sideMarks';

function EarlierMark({ mark, number }: { mark: Lesion; number: number }): ReactElement {
  const state = useSideState(mark.side);
  const outcome = useDraftPart((draft) =>
    unansweredQuestions(draft, mark.side, [mark]).includes('earlierMarks') ? null : draft.markOutcomes[mark.id],
  );
  return (
    <ChoiceGroup
      label={t('check.earlier.mark', { number })}
      hint={markInWords(mark, state)}
      choices={MARK_OUTCOMES.map((value) => ({ value, label: t(`check.earlier.outcomes.${value}`) }))}
      value={outcome}
      onChange={(value) => void giveAnswer((draft) => reviewEarlierMark(draft, mark, value, newId()))}
    >
      <MarkPast mark={mark} />
    </ChoiceGroup>
  );
}

/** Asks about each lump that she has marked before and not yet called gone. */
export function EarlierMarks({ side }: { side: Side }): ReactElement | null {
  const marks = useEarlierMarks(side);
  const state = useSideState(side);
  if (marks.length === 0) return null;
  return (
    <Card gap="md" testID="question-earlierMarks">
      <Column gap="xs">
        <AppText bold level={2}>
          {t('check.earlier.title')}
        </AppText>
        <AppText variant="secondary" color="muted">
          {t('check.earlier.hint')}
        </AppText>
      </Column>
      <View style={styles.figure}>
        <BodyMap side={side} state={state} marks={marks} />
      </View>
      {marks.map((mark, index) => (
        <EarlierMark key={mark.id} mark={mark} number={index + 1} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { width: '100%', maxWidth: 260, alignSelf: 'center' } });
