import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { t } from '@/i18n';
import { countLumps, hasFurtherLump, LIMITS, newMarksOn, roomForNewLumps, type Side } from '@/rules';
import { editDraft, useDraftPart } from '@/store/draft';

export function CountQuestion({ side }: { side: Side }): ReactElement {
  const counted = useDraftPart((draft) => draft.answers[side].newLumps);
  const marked = useDraftPart((draft) => newMarksOn(draft, side).length);
  const room = useDraftPart((draft) => roomForNewLumps(draft, side));
  const further = useDraftPart((draft) => hasFurtherLump(draft, side));
  const [tooFew, setTooFew] = useState(false);

  function answer(count: number): void {
    setTooFew(count < marked);
    if (count >= marked) editDraft((draft) => countLumps(draft, side, count));
  }

  const choices = Array.from({ length: room + 1 }, (_, index) => ({
    value: index + 1,
    label: index < room ? String(index + 1) : t('check.count.more'),
  }));
  return (
    <Card testID="question-newLumps">
      {room > 0 && (
        <ChoiceGroup
          label={t(room < LIMITS.lesionsPerSide ? 'check.count.labelBesides' : 'check.count.label')}
          error={tooFew ? t('check.count.marked', { count: marked }) : undefined}
          choices={choices}
          value={Math.min(counted, room + 1)}
          onChange={answer}
        />
      )}
      {further && <AppText variant="secondary">{t('check.count.further', { count: LIMITS.lesionsPerSide })}</AppText>}
    </Card>
  );
}
