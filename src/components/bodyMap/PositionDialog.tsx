import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceChips, ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { t } from '@/i18n';
import {
  describeMark,
  DISTANCES,
  isQuadrant,
  LANDMARKS,
  pointIn,
  type MapPoint,
  type Region,
  type Side,
  type SideState,
} from '@/rules';

import { placeInWords, wordingFor } from './markWords';

const HEIGHTS = ['upper', 'level', 'lower'] as const;
const ACROSS = ['inner', 'middle', 'outer'] as const;
/** By height, then across. */
const BREAST_PARTS: Region[][] = [
  ['upper_inner', 'upper', 'upper_outer'],
  ['inner', 'nipple', 'outer'],
  ['lower_inner', 'lower', 'lower_outer'],
];
const AROUND = LANDMARKS.filter((landmark) => landmark !== 'nipple');

interface PositionDialogProps {
  side: Side;
  state: SideState;
  number: number;
  /** The mark to move; absent for a new one. */
  mark?: MapPoint;
  onChoose: (point: MapPoint) => void;
  onDismiss: () => void;
}

/** Places a mark by the name of its place, for anyone who cannot tap the figure. */
export function PositionDialog({ side, state, number, mark, onChoose, onDismiss }: PositionDialogProps): ReactElement {
  const [point, setPoint] = useState(mark && { x: mark.x, y: mark.y });
  const position = point && describeMark({ side, ...point });
  const region = position?.landmark ?? position?.quadrant;
  const distance = position && !position.landmark ? position.distance : 'midway';

  const row = BREAST_PARTS.findIndex((parts) => parts.some((part) => part === region));
  const column = BREAST_PARTS[row]?.findIndex((part) => part === region);

  const choose = (chosen?: Region): void => chosen && setPoint(pointIn(side, chosen, distance));

  return (
    <Dialog title={t(mark ? 'bodyMap.picker.move' : 'bodyMap.picker.place', { number })} onDismiss={onDismiss}>
      <ChoiceGroup
        label={wordingFor(state, 'bodyMap.picker.onBreast')}
        choices={HEIGHTS.map((name, value) => ({ value, label: t(`bodyMap.picker.parts.${name}`) }))}
        value={row}
        onChange={(chosen) => choose(BREAST_PARTS[chosen]?.[column ?? 1])}
      >
        <ChoiceChips
          label={t('bodyMap.picker.across')}
          choices={ACROSS.map((name, value) => ({ value, label: t(`bodyMap.picker.parts.${name}`) }))}
          value={column}
          onChange={(chosen) => choose((BREAST_PARTS[row] ?? BREAST_PARTS[1])?.[chosen])}
        />
      </ChoiceGroup>
      {region && isQuadrant(region) && (
        <ChoiceGroup
          label={t('bodyMap.picker.distance')}
          choices={DISTANCES.map((value) => ({ value, label: wordingFor(state, `bodyMap.picker.distances.${value}`) }))}
          value={distance}
          onChange={(chosen) => setPoint(pointIn(side, region, chosen))}
        />
      )}
      <ChoiceGroup<Region>
        label={t('bodyMap.picker.around')}
        choices={AROUND.map((value) => ({ value, label: wordingFor(state, `bodyMap.places.${value}`) }))}
        value={region}
        onChange={choose}
      />
      <Column>
        <Button
          icon="location"
          label={t('bodyMap.picker.confirm')}
          detail={point && placeInWords({ side, ...point }, state)}
          spokenLabel={t('bodyMap.picker.confirm')}
          disabled={!point}
          onPress={() => point && onChoose(point)}
        />
        <Button variant="plain" label={t('common.cancel')} onPress={onDismiss} />
      </Column>
    </Dialog>
  );
}
