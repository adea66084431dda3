import type { ReactElement } from 'react';

import { MapThumbnail } from '@/components/bodyMap/BodyMap';
import { placeInWords } from '@/components/bodyMap/markWords';
import { AppText } from '@/components/ui/AppText';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Column } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { newId, now, today } from '@/platform/stamps';
import {
  carriedMark,
  editMark,
  identifyLump,
  isUrgentSign,
  MARK_OUTCOMES,
  moveSighting,
  newSighting,
  noticeSign,
  signsAskedOn,
  type FollowedLump,
  type Side,
  type SightingDraft,
} from '@/rules';
import { editSighting, keepSighting } from '@/store/draft';
import { useProfile } from '@/store/member';

import { SightingAdvice } from './advice';
import { useSideState } from './agenda';
import { FluidQuestions } from './FluidQuestions';
import { SignGrid } from './SignGrid';
import { Tile, TileChoice, TileGrid } from './Tile';

const AS_IN_A_MIRROR = ['left', 'right'] as const;
const OUTCOMES = MARK_OUTCOMES.filter((outcome) => outcome !== 'gone');

export function SideQuestion({ draft }: { draft: SightingDraft | null }): ReactElement {
  const profile = useProfile();
  const choose = (side: Side): void =>
    keepSighting(
      draft ? moveSighting(draft, side, profile[`${side}SideState`]) : newSighting(newId(), side, now(), today()),
    );
  return (
    <Column>
      <AppText variant="subheading" level={2}>
        {t('check.noticed.side')}
      </AppText>
      <TileGrid role="radiogroup" label={t('check.noticed.side')}>
        {AS_IN_A_MIRROR.map((side) => (
          <Tile
            key={side}
            role="radio"
            label={t(`common.yourSide.${side}`)}
            picture={<MapThumbnail side={side} state={profile[`${side}SideState`]} marks={[]} size={56} />}
            selected={draft?.side === side}
            onPress={() => choose(side)}
          />
        ))}
      </TileGrid>
    </Column>
  );
}

interface QuestionProps {
  draft: SightingDraft;
  lumps: FollowedLump[];
}

function WhichLump({ draft, lumps }: QuestionProps): ReactElement {
  const state = useSideState(draft.side);
  const carried = draft.lesions.find((mark) => mark.continues);
  const identify = (lump: FollowedLump | null): void =>
    editSighting((current) => identifyLump({ ...current, step: 'signs' }, lump, newId()));
  return (
    <Column>
      <AppText variant="subheading" level={2}>
        {t('check.noticed.which')}
      </AppText>
      <TileGrid role="radiogroup" label={t('check.noticed.which')}>
        {lumps.map((lump) => {
          const { mark, number } = lump;
          return (
            <Tile
              key={mark.id}
              role="radio"
              label={t('check.lumpAt', { number, place: placeInWords(mark, state).toLowerCase() })}
              picture={<MapThumbnail side={mark.side} state={state} marks={[{ ...mark, number }]} size={56} />}
              selected={Boolean(carriedMark(draft, lump))}
              onPress={() => identify(lump)}
            />
          );
        })}
        <Tile
          role="radio"
          whole
          label={t('check.noticed.aNewOne')}
          selected={Boolean(draft.lumpIsNew)}
          onPress={() => identify(null)}
        />
      </TileGrid>
      {carried && (
        <FieldFrame label={t('check.noticed.since')}>
          <TileChoice
            label={t('check.noticed.since')}
            choices={OUTCOMES.map((value) => ({ value, label: t(`check.earlier.outcomes.${value}`) }))}
            value={carried.outcome}
            onChange={(outcome) => editSighting((current) => editMark(current, carried.id, { outcome }))}
          />
        </FieldFrame>
      )}
    </Column>
  );
}

export function NoticedSigns({ draft, lumps }: QuestionProps): ReactElement {
  const state = useSideState(draft.side);
  const urgent = draft.signs.some(isUrgentSign);
  // It dates from her first sign, not from a side that she chose on another day.
  const dated = (current: SightingDraft): SightingDraft =>
    current.signs.length > 0 ? current : newSighting(current.id, current.side, now(), today());
  return (
    <>
      <SignGrid
        title={t('check.noticed.signs')}
        state={state}
        signs={signsAskedOn(state)}
        picked={draft.signs}
        onPick={(sign, present) => editSighting((current) => noticeSign(dated(current), sign, present))}
      />
      {draft.signs.length === 0 && (
        <AppText variant="secondary" color="muted">
          {t('check.noticed.notListed')}
        </AppText>
      )}
      {urgent && <SightingAdvice draft={draft} />}
      {draft.signs.includes('lump') && lumps.length > 0 && <WhichLump draft={draft} lumps={lumps} />}
      {!urgent && <SightingAdvice draft={draft} />}
      {draft.signs.includes('fluid') && (
        <FluidQuestions fluid={draft.fluid} onChange={(fluid) => editSighting((current) => ({ ...current, fluid }))} />
      )}
    </>
  );
}
