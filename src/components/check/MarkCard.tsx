import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { placeInWords } from '@/components/bodyMap/markWords';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import type { FollowedLump, LocalDate } from '@/rules';

import { useSideState } from './agenda';
import { FeelField, FirstNoticedField, SizeField, type MarkProps } from './MarkFields';
import { lumpPast } from './signWords';

interface MarkCardProps extends MarkProps {
  /** The lump that the mark continues. Such a mark goes only when she says that the lump has. */
  lump?: FollowedLump;
  day: LocalDate;
  onMove: () => void;
  onRemove: () => void;
}

export function MarkCard({ lump, day, onMove, onRemove, ...field }: MarkCardProps): ReactElement {
  const { number, feel, firstNoticed = day, outcome, side } = field.mark;
  const place = placeInWords(field.mark, useSideState(side));
  const [asksFeel, setAsksFeel] = useState(Boolean(feel));
  const [asksDate, setAsksDate] = useState(firstNoticed !== day);
  useAnnouncement(t('check.lumpAt', { number, place }));

  const offersDate = !lump && !asksDate;
  return (
    <Card testID={`mark-card-${number}`}>
      <Row gap="xs">
        <View style={styles.words}>
          <AppText variant="subheading" level={2}>
            {t('findings.lump', { number })}
          </AppText>
          <AppText variant="secondary" aria-live="polite">
            {place}
          </AppText>
        </View>
        <IconButton icon="move" label={t('check.map.move', { number })} onPress={onMove} />
        {!lump && (
          <IconButton icon="trash-outline" color="muted" label={t('check.map.remove', { number })} onPress={onRemove} />
        )}
      </Row>
      {lump && outcome && (
        <AppText variant="caption" color="muted">
          {[
            ...lumpPast(lump),
            t('check.earlier.now', { outcome: t(`check.earlier.outcomes.${outcome}`).toLowerCase() }),
          ].join('\n')}
        </AppText>
      )}
      <SizeField {...field} />
      {asksFeel && <FeelField {...field} />}
      {!lump && asksDate && <FirstNoticedField {...field} day={day} />}
      {(!asksFeel || offersDate) && (
        <Row wrap spread gap="xs">
          {!asksFeel && <Button variant="plain" label={t('check.feel.open')} onPress={() => setAsksFeel(true)} />}
          {offersDate && (
            <Button variant="plain" label={t('check.map.noticed.open')} onPress={() => setAsksDate(true)} />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
