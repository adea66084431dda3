import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/i18n';
import { answerQuestion, findingOf, LIMITS, SCALE_SYMPTOMS, SCALES, type Side } from '@/rules';
import { editDraft, useDraftPart } from '@/store/draft';
import { useHistory } from '@/store/member';

import { SIGNS } from './answerWords';
import { CountQuestion } from './CountQuestion';
import { DraftAdvice } from './DraftAdvice';
import { EarlierMarks } from './EarlierMarks';
import { QuestionCard } from './QuestionCard';

const NO_OR_YES = [false, true];

function TextureNote({ side }: { side: Side }): ReactElement {
  const note = useDraftPart((draft) => draft.answers[side].textureNote);
  const previous = useHistory().checks.at(-1);
  const lastNote = previous && findingOf(previous, side).textureNote;
  return (
    <Card>
      <TextField
        label={t('check.note.label')}
        hint={t('check.note.hint')}
        placeholder={t('check.note.placeholder')}
        multiline
        maxLength={LIMITS.textureNote}
        value={note}
        onChangeText={(textureNote) => editDraft((draft) => answerQuestion(draft, side, { textureNote }))}
      >
        <AppText variant="caption" color="muted">
          {t('check.note.length', { length: note.length, limit: LIMITS.textureNote })}
        </AppText>
        {lastNote ? (
          <AppText variant="caption" color="muted">
            {t('check.earlierAnswers.previous', { answer: lastNote })}
          </AppText>
        ) : null}
      </TextField>
    </Card>
  );
}

export function QuestionsStep({ side }: { side: Side }): ReactElement {
  return (
    <>
      <AppText variant="secondary" color="muted">
        {t('check.scaleKey')}
      </AppText>
      {SCALE_SYMPTOMS.map((symptom) => (
        <QuestionCard key={symptom} side={side} question={symptom} options={SCALES} />
      ))}
      <BelowTheFold>
        <DraftAdvice beside={{ side, place: 'scales' }} />
        <TextureNote side={side} />
        {SIGNS.map((sign) => (
          <QuestionCard key={sign} side={side} question={sign} options={NO_OR_YES} />
        ))}
        <EarlierMarks side={side} />
        <CountQuestion side={side} />
      </BelowTheFold>
    </>
  );
}
