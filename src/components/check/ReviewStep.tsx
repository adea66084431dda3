import type { ReactElement } from 'react';

import { markInWords } from '@/components/bodyMap/markWords';
import { AppText } from '@/components/ui/AppText';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { StatBlock } from '@/components/ui/StatBlock';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { SCALE_SYMPTOMS, type CheckStep, type Lesion, type Side, type SideState } from '@/rules';
import { useDraftPart } from '@/store/draft';

import { answerInWords, SIGNS } from './answerWords';
import { CycleToday, useCycleToday } from './CycleToday';
import { DraftAdvice } from './DraftAdvice';
import { useEarlierMarks, useMarks, useSideState } from './sideMarks';

interface Editable {
  onEdit: (step: CheckStep) => void;
}

function Heading({
  title,
  spokenEdit,
  onEdit,
}: {
  title: string;
  spokenEdit: string;
  onEdit: () => void;
}): ReactElement {
  return (
    <Row wrap spread>
      <AppText variant="subheading" level={2}>
        {title}
      </AppText>
      <Button variant="plain" label={t('check.review.edit')} spokenLabel={spokenEdit} onPress={onEdit} />
    </Row>
  );
}

function markLine(mark: Lesion, number: number, state: SideState): string {
  return [
    t('bodyMap.markAt', { number, position: markInWords(mark, state) }),
    mark.outcome && t(`check.earlier.outcomes.${mark.outcome}`),
    mark.sizeMm && t('bodyMap.millimetres', { size: mark.sizeMm }),
    mark.firstNoticed && t('bodyMap.firstNoticed', { date: formatDate(mark.firstNoticed) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

function SideReview({ side, onEdit }: Editable & { side: Side }): ReactElement {
  const answers = useDraftPart((draft) => draft.answers[side]);
  const outcomes = useDraftPart((draft) => draft.markOutcomes);
  const state = useSideState(side);
  const marks = useMarks(side);
  const gone = useEarlierMarks(side).filter(({ id }) => outcomes[id] === 'gone');

  const markLines = [
    ...marks.map((mark, index) => markLine(mark, index + 1, state)),
    ...gone.map((mark) => t('check.review.gone', { position: markInWords(mark, state) })),
  ];
  const heading = (title: string, step: CheckStep): ReactElement => (
    <Heading
      title={title}
      spokenEdit={t('check.review.editStep', { step: t(`check.steps.${step}`) })}
      onEdit={() => onEdit(step)}
    />
  );

  return (
    <Card testID={`review-${side}`}>
      {heading(t(`bodyMap.side.${side}`), `${side}-questions`)}
      {[...SCALE_SYMPTOMS, ...SIGNS, 'lesionsReported' as const].map((question) => {
        const answer = answers[question];
        return (
          <Row key={question} accessible wrap spread>
            <AppText color="muted">{t(`check.questions.${question}.name`)}</AppText>
            <AppText bold={answer !== 0 && answer !== false}>
              {answer === null ? t('check.review.unanswered') : answerInWords(question, answer)}
            </AppText>
          </Row>
        );
      })}
      {answers.textureNote.trim() ? (
        <StatBlock label={t('check.note.name')} value={answers.textureNote.trim()} />
      ) : null}
      {(markLines.length > 0 || Boolean(answers.lesionsReported)) && heading(t('check.review.map'), `${side}-map`)}
      {markLines.map((line, index) => (
        <AppText key={index} variant="secondary">
          {line}
        </AppText>
      ))}
    </Card>
  );
}

export function ReviewStep({ onEdit }: Editable): ReactElement {
  const cycle = useCycleToday();
  return (
    <>
      <DraftAdvice />
      <AppText color="muted">{t('check.review.lead')}</AppText>
      <SideReview side="right" onEdit={onEdit} />
      <BelowTheFold>
        <SideReview side="left" onEdit={onEdit} />
      </BelowTheFold>
      {cycle?.estimated && (
        <Card>
          <Heading
            title={t('check.cycle.title')}
            spokenEdit={t('check.review.editCycle')}
            onEdit={() => onEdit('intro')}
          />
          <CycleToday cycle={cycle} />
        </Card>
      )}
    </>
  );
}
