import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceGroup, type Choice } from '@/components/ui/ChoiceGroup';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { t } from '@/i18n';
import {
  describeMark,
  DISTANCES,
  isQuadrant,
  LANDMARKS,
  pointIn,
  QUADRANTS,
  type MapPoint,
  type Region,
  type Side,
  type SideState,
} from '@/rules';

import { wordingFor } from './markWords';

const ON_BREAST: Region[] = [...QUADRANTS, 'nipple'];
const AROUND = LANDMARKS.filter((landmark) => !ON_BREAST.includes(landmark));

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

  const choicesOf = (regions: Region[]): Choice<Region>[] =>
    regions.map((value) => ({ value, label: wordingFor(state, `bodyMap.places.${value}`) }));
  const choose = (chosen: Region): void => setPoint(pointIn(side, chosen, distance));

  return (
    <Dialog title={t(mark ? 'bodyMap.picker.move' : 'bodyMap.picker.place', { number })} onDismiss={onDismiss}>
      <ChoiceGroup
        label={wordingFor(state, 'bodyMap.picker.onBreast')}
        choices={choicesOf(ON_BREAST)}
        value={region}
        onChange={choose}
      />
      <ChoiceGroup label={t('bodyMap.picker.around')} choices={choicesOf(AROUND)} value={region} onChange={choose} />
      {region && isQuadrant(region) && (
        <ChoiceGroup
          label={t('bodyMap.picker.distance')}
          choices={DISTANCES.map((value) => ({ value, label: wordingFor(state, `bodyMap.picker.distances.${value}`) }))}
          value={distance}
          onChange={(chosen) => setPoint(pointIn(side, region, chosen))}
        />
      )}
      <Column>
        <Button
          icon="location"
          label={t('bodyMap.picker.confirm')}
          disabled={!point}
          onPress={() => point && onChoose(point)}
        />
        <Button variant="plain" label={t('common.cancel')} onPress={onDismiss} />
      </Column>
    </Dialog>
  );
}
