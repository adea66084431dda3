import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { describeMark, landmarkPoint, pointAt, type Lesion, type Side, type SideState } from '@/rules';

import type { MapPoint } from './MarkableMap';
import { markInWords, wordingFor } from './markWords';

const AREAS = ['clock', 'nipple', 'armpit', 'collarbone'] as const;
const DISTANCES = ['near_nipple', 'midway', 'near_edge'] as const;
const HOURS = [12, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];

interface PositionDialogProps {
  side: Side;
  state: SideState;
  number: number;
  /** The mark to move; absent for a new one. */
  mark?: Lesion;
  onChoose: (point: MapPoint) => void;
  onDismiss: () => void;
}

/** Places a mark by the words that a clinician uses, for anyone who cannot tap the figure. */
export function PositionDialog({ side, state, number, mark, onChoose, onDismiss }: PositionDialogProps): ReactElement {
  const current = mark && describeMark(mark);
  const [area, setArea] = useState<(typeof AREAS)[number]>(current?.landmark ?? 'clock');
  const [hour, setHour] = useState(current?.hour);
  const [distance, setDistance] = useState(current?.distance);

  const onClock = hour && distance ? pointAt(side, hour, distance) : null;
  const point = area === 'clock' ? onClock : landmarkPoint(side, area);
  return (
    <Dialog title={t(mark ? 'bodyMap.picker.move' : 'bodyMap.picker.place', { number })} onDismiss={onDismiss}>
      <ChoiceGroup
        label={t('bodyMap.picker.area')}
        choices={AREAS.map((value) => ({ value, label: wordingFor(state, `bodyMap.picker.areas.${value}`) }))}
        value={area}
        onChange={setArea}
      />
      {area === 'clock' && (
        <>
          <ChoiceGroup
            label={t('bodyMap.picker.hour')}
            hint={t('bodyMap.picker.hourHint')}
            choices={HOURS.map((value) => ({ value, label: String(value) }))}
            value={hour}
            onChange={setHour}
          />
          <ChoiceGroup
            label={t('bodyMap.picker.distance')}
            choices={DISTANCES.map((value) => ({
              value,
              label: wordingFor(state, `bodyMap.picker.distances.${value}`),
            }))}
            value={distance}
            onChange={setDistance}
          />
        </>
      )}
      <AppText variant="secondary" color="muted" centered aria-live="polite">
        {point ? markInWords({ side, ...point }, state) : t('bodyMap.picker.incomplete')}
      </AppText>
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
