import type { ReactElement } from 'react';

import { wordingFor } from '@/components/bodyMap/markWords';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { t } from '@/i18n';
import { answerQuestion, currentBaseline, findingOf, type HealthHistory, type Side } from '@/rules';
import { useDraftPart } from '@/store/draft';
import { useHistory } from '@/store/member';

import { answerInWords, type Question } from './answerWords';
import { giveAnswer } from './corrections';
import { DraftAdvice } from './DraftAdvice';

interface QuestionCardProps<Answer> {
  side: Side;
  question: Question;
  options: readonly Answer[];
  error?: string;
  /** Takes the place of saving the answer as it is. */
  onAnswer?: (answer: Answer) => void;
}

function earlierAnswers(history: HealthHistory, side: Side, question: Question): string {
  const checks = { baseline: currentBaseline(history), previous: history.checks.at(-1) };
  return (['baseline', 'previous'] as const)
    .flatMap((which) => {
      const check = checks[which];
      const answer = check ? findingOf(check, side)[question] : undefined;
      if (answer === undefined) return [];
      return t(`check.earlierAnswers.${which}`, { answer: answerInWords(question, answer).toLowerCase() });
    })
    .join(' · ');
}

/** It follows its own answer alone, so that answering one question redraws no other. */
export function QuestionCard<Answer extends number | boolean>({
  side,
  question,
  options,
  error,
  onAnswer,
}: QuestionCardProps<Answer>): ReactElement {
  const history = useHistory();
  const answer = useDraftPart((draft) => draft.answers[side][question]);

  const save = (value: Answer): void => void giveAnswer((draft) => answerQuestion(draft, side, { [question]: value }));

  const state = history.profile[`${side}SideState`];
  const caption = earlierAnswers(history, side, question);
  return (
    <Card testID={`question-${question}`}>
      <ChoiceGroup
        label={wordingFor(state, `check.questions.${question}.label`)}
        hint={wordingFor(state, `check.questions.${question}.hint`)}
        error={error}
        choices={options.map((value) => ({ value, label: answerInWords(question, value) }))}
        value={options.find((option) => option === answer)}
        onChange={onAnswer ?? save}
      >
        {caption ? (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        ) : null}
      </ChoiceGroup>
      <DraftAdvice beside={{ side, place: question }} />
    </Card>
  );
}
