import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/i18n';
import {
  answerQuestion,
  countCharacters,
  denyOtherSigns,
  denySigns,
  findingOf,
  firstCharacters,
  historyBefore,
  LIMITS,
  pickSign,
  SIGNS,
  unnamedSigns,
  type Side,
} from '@/rules';
import { editDraft, useDraftPart } from '@/store/draft';
import { useHistory } from '@/store/member';
import { space } from '@/theme';

import { DraftAdvice, giveAnswer } from './advice';
import { useAgenda, useSideState } from './agenda';
import { CountQuestion } from './CountQuestion';
import { EarlierQuestions } from './EarlierQuestions';
import { FluidQuestions } from './FluidQuestions';
import { ScaleHelp, ScaleQuestions } from './ScaleQuestions';
import { SignGrid } from './SignGrid';
import { signName } from './signWords';
import { Tile } from './Tile';

function SignQuestions({ side }: { side: Side }): ReactElement {
  const state = useSideState(side);
  const answers = useDraftPart((draft) => draft.answers[side]);
  const { lumps, unmarkedLump, earlierSigns, otherSigns } = useAgenda()[side];

  const picked = SIGNS.filter(
    (sign) => !earlierSigns.includes(sign) && (answers.signs[sign] || (sign === 'lump' && answers.newLumps > 0)),
  );
  const unnamed = unnamedSigns(answers);
  const open = otherSigns.some((sign) => answers.signs[sign] === undefined);
  const partly = open && picked.length > 0;
  return (
    <>
      {unnamed.map((yes) => (
        <Notice key={yes} text={t('check.signs.which', { name: signName(yes, state) })} />
      ))}
      {unmarkedLump && <Notice text={t('check.signs.unmarked', { number: unmarkedLump.number })} />}
      <SignGrid
        title={t(lumps.length + earlierSigns.length > 0 ? 'check.signs.titleBesides' : 'check.signs.title')}
        state={state}
        signs={SIGNS.filter((sign) => otherSigns.includes(sign) || picked.includes(sign))}
        picked={picked}
        besidesLumps={lumps.length > 0}
        onPick={(sign, present) => void giveAnswer((draft) => pickSign(draft, side, sign, present))}
        moreHelp={<ScaleHelp state={state} />}
      >
        <Tile
          whole
          label={t(partly ? 'check.signs.noOthers' : 'check.signs.none')}
          selected={!open && picked.length + unnamed.length === 0}
          onPress={() =>
            void giveAnswer((draft) => (partly ? denyOtherSigns(draft, side) : denySigns(draft, side, earlierSigns)))
          }
        />
      </SignGrid>
      {picked.includes('lump') && <CountQuestion side={side} />}
      <DraftAdvice beside={{ side, question: 'signs' }} />
      {answers.signs.fluid && (
        <FluidQuestions
          fluid={answers.fluid}
          onChange={(fluid) => editDraft((draft) => answerQuestion(draft, side, { fluid }))}
        />
      )}
    </>
  );
}

function TextureNote({ side }: { side: Side }): ReactElement {
  const note = useDraftPart((draft) => draft.answers[side].textureNote);
  const corrects = useDraftPart((draft) => draft.corrects);
  const previous = historyBefore({ corrects }, useHistory()).checks.at(-1);
  const lastNote = previous && findingOf(previous, side).textureNote;
  const [shown, setShown] = useState<'no' | 'kept' | 'asked'>(note ? 'kept' : 'no');

  const write = (text: string): void =>
    editDraft((draft) => answerQuestion(draft, side, { textureNote: firstCharacters(text, LIMITS.textureNote) }));

  if (shown === 'no') {
    return (
      <Row>
        <Button variant="plain" icon="add" label={t('check.note.open')} onPress={() => setShown('asked')} />
      </Row>
    );
  }
  return (
    <TextField
      label={t('check.note.label')}
      hint={t('check.note.hint')}
      placeholder={t('check.note.placeholder')}
      multiline
      autoFocus={shown === 'asked'}
      value={note}
      onChangeText={write}
    >
      <AppText variant="caption" color="muted">
        {t('common.characters', { length: countCharacters(note), limit: LIMITS.textureNote })}
      </AppText>
      {lastNote ? (
        <AppText variant="caption" color="muted">
          {t('check.earlierAnswers.previous', { answer: lastNote })}
        </AppText>
      ) : null}
    </TextField>
  );
}

export function QuestionsStep({ side }: { side: Side }): ReactElement {
  return (
    <Column gap="md" style={styles.page}>
      <EarlierQuestions side={side} />
      <SignQuestions side={side} />
      <Column>
        <ScaleQuestions side={side} />
        <DraftAdvice beside={{ side, question: 'scales' }} />
        <TextureNote side={side} />
      </Column>
    </Column>
  );
}

// Its first and last rows are plain buttons with room of their own, and it has to fit one screen.
const styles = StyleSheet.create({ page: { marginTop: -space.sm, marginBottom: -space.lg } });
