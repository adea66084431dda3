import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapThumbnail } from '@/components/bodyMap/BodyMap';
import { placeInWords } from '@/components/bodyMap/markWords';
import { SignPicture } from '@/components/bodyMap/SignPicture';
import { AppText } from '@/components/ui/AppText';
import { ask } from '@/components/ui/ask';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { newId } from '@/platform/stamps';
import {
  isSign,
  MARK_OUTCOMES,
  mergeWithEarlierLump,
  nearestMark,
  newMarksOn,
  outcomeOfLump,
  outcomeOfSign,
  reviewEarlierLump,
  reviewEarlierSign,
  SIGN_OUTCOMES,
  type FollowedLump,
  type MarkOutcome,
  type ReportedSign,
  type Side,
} from '@/rules';
import { editDraft, useDraftPart } from '@/store/draft';

import { giveAnswer } from './advice';
import { useAgenda, useSideState } from './agenda';
import { lumpPast, signName } from './signWords';
import { TileChoice } from './Tile';

function Subject({ picture, name, lines = [] }: { picture: ReactNode; name: string; lines?: string[] }): ReactElement {
  return (
    <Row gap="md">
      {picture}
      <View style={styles.words}>
        <AppText bold>{name}</AppText>
        {lines.map((line) => (
          <AppText key={line} variant="caption" color="muted">
            {line}
          </AppText>
        ))}
      </View>
    </Row>
  );
}

function EarlierLump({ lump }: { lump: FollowedLump }): ReactElement {
  const { mark, number } = lump;
  const state = useSideState(mark.side);
  const outcome = useDraftPart((draft) => outcomeOfLump(draft, lump));
  // She marks only after answering here, so a lump still to be asked about then has arrived since.
  const twin = useDraftPart((draft) => (outcome ? undefined : nearestMark(newMarksOn(draft, mark.side), mark)));

  async function answer(given: MarkOutcome): Promise<void> {
    if (!twin || given === 'gone') return giveAnswer((draft) => reviewEarlierLump(draft, lump, given, newId()));
    const verdict = await ask({
      title: t('check.earlier.twice.title'),
      message: t('check.earlier.twice.message', { number, place: placeInWords(twin, state).toLowerCase() }),
      answers: (['same', 'different'] as const).map((value) => ({ value, label: t(`check.earlier.twice.${value}`) })),
    });
    if (verdict) editDraft((draft) => reviewEarlierLump(draft, lump, given, newId()));
    if (verdict === 'same') editDraft((draft) => mergeWithEarlierLump(draft, twin.id, lump));
  }

  const name = t('findings.lump', { number });
  return (
    <Card testID="earlier-lump">
      <Subject
        picture={<MapThumbnail side={mark.side} state={state} marks={[{ ...mark, number }]} size={72} />}
        name={name}
        lines={[placeInWords(mark, state), ...lumpPast(lump)]}
      />
      <TileChoice
        label={name}
        choices={MARK_OUTCOMES.map((value) => ({ value, label: t(`check.earlier.outcomes.${value}`) }))}
        value={outcome}
        onChange={(given) => void answer(given)}
      />
    </Card>
  );
}

function EarlierSign({ side, sign, seen }: { side: Side; sign: ReportedSign; seen?: string }): ReactElement {
  const state = useSideState(side);
  const outcome = useDraftPart((draft) => outcomeOfSign(draft.answers[side], sign, seen));
  const name = signName(sign, state);
  return (
    <Card testID={`earlier-sign-${sign}`}>
      <Subject picture={isSign(sign) && <SignPicture sign={sign} size={42} state={state} />} name={name} />
      <TileChoice
        label={name}
        choices={SIGN_OUTCOMES.map((value) => ({ value, label: t(`check.earlier.signOutcomes.${value}`) }))}
        value={outcome}
        onChange={(given) => void giveAnswer((draft) => reviewEarlierSign(draft, side, sign, given, seen))}
      />
    </Card>
  );
}

/** Asks about each lump and sign that was last seen present on this side. */
export function EarlierQuestions({ side }: { side: Side }): ReactElement | null {
  const { lumps, earlierSigns, lastSeen } = useAgenda()[side];
  if (lumps.length + earlierSigns.length === 0) return null;
  return (
    <Column testID="question-earlier">
      <AppText variant="subheading" level={2}>
        {t('check.earlier.title')}
      </AppText>
      {lumps.map((lump) => (
        <EarlierLump key={lump.mark.id} lump={lump} />
      ))}
      {earlierSigns.map((sign) => (
        <EarlierSign key={sign} side={side} sign={sign} seen={lastSeen[sign]} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
