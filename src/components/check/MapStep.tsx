import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import {
  countAnotherLump,
  countLumps,
  editMark,
  hasFurtherLump,
  LIMITS,
  marksOn,
  newMarksOn,
  placeMark,
  remainingMarks,
  removeMark,
  type Side,
} from '@/rules';
import { editDraft, useDraftPart } from '@/store/draft';

import { useAgenda } from './agenda';
import { MarkEditor } from './MarkEditor';

export function MapStep({ side }: { side: Side }): ReactElement {
  const shown = useDraftPart((draft) => draft);
  const agenda = useAgenda()[side];
  const awaitsMark = remainingMarks(shown, side) > 0;
  const placed = newMarksOn(shown, side).length;
  return (
    <>
      <MarkEditor
        side={side}
        day={shown.localDate}
        agenda={agenda}
        marks={marksOn(shown, side)}
        awaitsMark={awaitsMark}
        onPlace={(mark) => editDraft((draft) => placeMark(draft, mark))}
        onEdit={(id, patch) => editDraft((draft) => editMark(draft, id, patch))}
        onRemove={(id) => editDraft((draft) => removeMark(draft, id))}
        onFurther={() => editDraft((draft) => countAnotherLump(draft, side))}
      />
      {hasFurtherLump(shown, side) && (
        <Notice alert text={t('check.count.further', { count: LIMITS.lesionsPerSide })} />
      )}
      {awaitsMark && placed > 0 && (
        <Button
          variant="plain"
          label={t('check.map.noMore')}
          onPress={() => editDraft((draft) => countLumps(draft, side, placed))}
        />
      )}
    </>
  );
}
