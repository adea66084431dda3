import { useState, type ReactElement } from 'react';

import { MarkableMap, type MapPoint } from '@/components/bodyMap/MarkableMap';
import { PositionDialog } from '@/components/bodyMap/PositionDialog';
import { AppText } from '@/components/ui/AppText';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { remainingMarks, type Side } from '@/rules';
import { useDraftPart } from '@/store/draft';

import { CountQuestion } from './CountQuestion';
import { MarkCard } from './MarkCard';
import { addMark, moveMark, offerExtraMark } from './marking';
import { useEarlierMarks, useMarks, useSideState } from './sideMarks';

function instruction(marked: number, remaining: number, selectedNumber: number): string {
  if (selectedNumber > 0) return t('check.map.moving', { number: selectedNumber });
  if (remaining > 0) return t('check.map.place');
  return t(marked > 0 ? 'check.map.adjust' : 'check.map.nothing');
}

export function MapStep({ side }: { side: Side }): ReactElement {
  const marks = useMarks(side);
  const earlier = useEarlierMarks(side);
  const state = useSideState(side);
  const remaining = useDraftPart((draft) => remainingMarks(draft, side));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  /** The mark being positioned in words. One past the last is a new mark. */
  const [wordedIndex, setWordedIndex] = useState<number | null>(null);

  const selectedNumber = marks.findIndex(({ id }) => id === selectedId) + 1;

  function move(id: string, point: MapPoint): void {
    moveMark(id, point);
    setSelectedId(null);
  }

  function tap(point: MapPoint): void {
    if (selectedId && selectedNumber > 0) move(selectedId, point);
    else if (remaining > 0) addMark(side, point);
    else void offerExtraMark(side, point, marks);
  }

  function putInWords(index: number, point: MapPoint): void {
    const mark = marks[index];
    if (mark) move(mark.id, point);
    else addMark(side, point);
    setWordedIndex(null);
  }

  // The words go under the figure, so that it never shifts under her finger when they change.
  return (
    <>
      <Column>
        <MarkableMap
          side={side}
          state={state}
          marks={marks}
          earlierMarks={earlier}
          selectedId={selectedId}
          onTap={tap}
          onSelect={(id) => setSelectedId(id === selectedId ? null : id)}
          onMove={move}
        />
        <AppText bold>{instruction(marks.length, remaining, selectedNumber)}</AppText>
        <AppText variant="caption" color="muted">
          {t('check.map.facing')} {earlier.length > 0 && t('check.map.dashed')}
        </AppText>
      </Column>
      {remaining > 0 && (
        <Button
          variant="outlined"
          icon="list"
          label={t('check.map.placeInWords')}
          onPress={() => setWordedIndex(marks.length)}
        />
      )}
      {marks.map((mark, index) => (
        <MarkCard key={mark.id} mark={mark} number={index + 1} onMove={() => setWordedIndex(index)} />
      ))}
      <BelowTheFold>
        <CountQuestion side={side} />
      </BelowTheFold>
      {wordedIndex !== null && (
        <PositionDialog
          side={side}
          state={state}
          number={wordedIndex + 1}
          mark={marks[wordedIndex]}
          onChoose={(point) => putInWords(wordedIndex, point)}
          onDismiss={() => setWordedIndex(null)}
        />
      )}
    </>
  );
}
