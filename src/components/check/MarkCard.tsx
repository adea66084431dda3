import type { ReactElement } from 'react';

import { markInWords } from '@/components/bodyMap/markWords';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import { removeMark, reviewEarlierMark } from '@/rules';

import { giveAnswer } from './corrections';
import { FirstNoticedField, SizeField, type MarkProps } from './MarkFields';
import { MarkPast } from './MarkPast';
import { useEarlierMarks, useSideState } from './sideMarks';

export function MarkCard({ mark, number, onMove }: MarkProps & { onMove: () => void }): ReactElement {
  const position = markInWords(mark, useSideState(mark.side));
  const earlier = useEarlierMarks(mark.side).find(({ id }) => id === mark.continues);
  useAnnouncement(t('bodyMap.markAt', { number, position }));

  // A known lump leaves the map only when she says that it is gone.
  const remove = (): void =>
    void giveAnswer((draft) =>
      earlier ? reviewEarlierMark(draft, earlier, 'gone', mark.id) : removeMark(draft, mark.id),
    );

  return (
    <Card gap="md" testID={`mark-card-${number}`}>
      <Column gap="xs">
        <Row wrap spread>
          <AppText variant="subheading" level={2}>
            {t('bodyMap.mark', { number })}
          </AppText>
          {mark.outcome && <Tag label={t(`check.earlier.outcomes.${mark.outcome}`)} />}
        </Row>
        <AppText variant="secondary" aria-live="polite">
          {position}
        </AppText>
        {mark.continues ? <MarkPast mark={mark} /> : null}
      </Column>
      <SizeField mark={mark} number={number} />
      {!mark.continues && <FirstNoticedField mark={mark} number={number} />}
      <Row wrap spread>
        <Button
          variant="plain"
          icon="move"
          label={t('check.map.move')}
          spokenLabel={t('bodyMap.picker.move', { number })}
          onPress={onMove}
        />
        <Button
          variant="plain"
          tone="danger"
          icon="trash-outline"
          label={t(earlier ? 'check.earlier.outcomes.gone' : 'check.map.remove')}
          spokenLabel={t(earlier ? 'check.map.markGone' : 'check.map.removeMark', { number })}
          onPress={remove}
        />
      </Row>
    </Card>
  );
}
