import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapThumbnail } from '@/components/bodyMap/BodyMap';
import { placeInWords } from '@/components/bodyMap/markWords';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
  hasFurtherLump,
  marksOn,
  outcomeOfLump,
  outcomeOfSign,
  REPORTED_SIGNS,
  SCALE_SYMPTOMS,
  SIDES,
  type CheckStep,
  type Draft,
  type Lesion,
  type Side,
  type SideAgenda,
  type SideState,
} from '@/rules';
import { useDraftPart } from '@/store/draft';

import { DraftAdvice } from './advice';
import { useAgenda, useSideState } from './agenda';
import { feelInWords, fluidInWords, signName, sizeInWords } from './signWords';
import { missingInWords } from './StepBar';

interface Editable {
  onEdit: (step: CheckStep) => void;
}

/** What she reported, then its details. */
type Line = [name: string, ...details: (string | false | undefined)[]];

function answerLines(draft: Draft, side: Side, state: SideState, { lumps, lastSeen }: SideAgenda): Line[] {
  const answers = draft.answers[side];
  const lines: Line[] = [];
  for (const sign of REPORTED_SIGNS) {
    const outcome = outcomeOfSign(answers, sign, lastSeen[sign]);
    if (!answers.signs[sign] && !outcome) continue;
    const fluid = sign === 'fluid' && outcome !== 'gone' && fluidInWords(answers.fluid);
    lines.push([signName(sign, state), outcome && t(`check.earlier.signOutcomes.${outcome}`), fluid]);
  }
  if (hasFurtherLump(draft, side)) lines.push([t('check.review.further')]);
  for (const { number } of lumps.filter((lump) => outcomeOfLump(draft, lump) === 'gone')) {
    lines.push([t('findings.lump', { number }), t('check.earlier.outcomes.gone')]);
  }
  for (const symptom of SCALE_SYMPTOMS) {
    const level = answers[symptom];
    if (level) lines.push([t(`common.symptoms.${symptom}`), t(`common.scale.${level}`)]);
  }
  if (answers.textureNote.trim()) lines.push([t('check.note.open'), answers.textureNote.trim()]);
  return lines;
}

function markLine(mark: Lesion & { number: number }, state: SideState): Line {
  return [
    t('findings.lump', { number: mark.number }),
    placeInWords(mark, state),
    mark.outcome && t(`check.earlier.outcomes.${mark.outcome}`),
    sizeInWords(mark),
    feelInWords(mark.feel),
    mark.firstNoticed && t('check.map.noticed.on', { date: formatDate(mark.firstNoticed, 'short') }),
  ];
}

function Lines({ lines }: { lines: Line[] }): ReactElement {
  return (
    <Column style={styles.lines}>
      {lines.map(([name, ...details]) => (
        <View key={name} accessible>
          <AppText bold>{name}</AppText>
          {details.some(Boolean) && (
            <AppText variant="secondary" color="muted">
              {details.filter(Boolean).join(' · ')}
            </AppText>
          )}
        </View>
      ))}
    </Column>
  );
}

function Heading({ title, step, onEdit }: Editable & { title: string; step: CheckStep }): ReactElement {
  const spokenLabel = t('check.review.editStep', { step: t(`check.steps.${step}`) });
  return (
    <Row wrap spread>
      <AppText variant="subheading" level={2}>
        {title}
      </AppText>
      <Button variant="plain" label={t('check.review.edit')} spokenLabel={spokenLabel} onPress={() => onEdit(step)} />
    </Row>
  );
}

function SideReview({ side, onEdit }: Editable & { side: Side }): ReactElement {
  const draft = useDraftPart((whole) => whole);
  const agenda = useAgenda();
  const state = useSideState(side);
  const lines = answerLines(draft, side, state, agenda[side]);
  const missing = missingInWords(draft, side, agenda);
  const marks = marksOn(draft, side)
    .map((mark) => ({ ...mark, number: agenda[side].numberOf(mark) }))
    .sort((a, b) => a.number - b.number);

  return (
    <Card testID={`review-${side}`}>
      <Heading title={t(`bodyMap.side.${side}`)} step={`${side}-questions`} onEdit={onEdit} />
      {missing ? <AppText color="warning">{missing}</AppText> : null}
      {lines.length > 0 && <Lines lines={lines} />}
      {!missing && lines.length === 0 && (
        <AppText color="muted">{t(marks.length > 0 ? 'check.review.nothingElse' : 'check.review.nothing')}</AppText>
      )}
      {marks.length > 0 && (
        <>
          <Heading title={t('check.review.map')} step={`${side}-map`} onEdit={onEdit} />
          <Row gap="md" style={styles.marks}>
            <MapThumbnail side={side} state={state} marks={marks} size={80} />
            <Lines lines={marks.map((mark) => markLine(mark, state))} />
          </Row>
        </>
      )}
    </Card>
  );
}

export function ReviewStep({ onEdit }: Editable): ReactElement {
  const corrected = useDraftPart((draft) => draft.corrects && draft.localDate);
  return (
    <>
      {corrected ? <Notice text={t('check.correct.lead', { date: formatDate(corrected, 'dayMonth') })} /> : null}
      <DraftAdvice />
      {SIDES.map((side) => (
        <SideReview key={side} side={side} onEdit={onEdit} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ lines: { flexShrink: 1 }, marks: { alignItems: 'flex-start' } });
