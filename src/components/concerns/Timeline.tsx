import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fluidInWords } from '@/components/check/signWords';
import { openReport } from '@/components/shell/routes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import {
  needsAction,
  stageOf,
  timelineOf,
  type Change,
  type ClinicianContact,
  type Concern,
  type LocalDate,
  type TimelineEntry,
} from '@/rules';
import { useDraft } from '@/store/draft';
import { useToday } from '@/store/today';
import { space, type ColorName } from '@/theme';

import { changeInWords, dayInWords, sizeInSentence } from './concernWords';
import { askToWithdraw, type Withdrawing } from './withdrawing';

const PAGE = 12;

const CHANGE_ICONS: Record<Change, IconName> = {
  new: 'eye-outline',
  larger: 'trending-up',
  changed: 'swap-horizontal',
  again: 'repeat',
  same: 'remove',
  smaller: 'trending-down',
};

interface Line {
  icon: IconName;
  ink: ColorName;
  source?: string;
  what: string;
  note?: string;
  checkId?: string;
  withdrawing?: Withdrawing;
}

function stepLine(step: ClinicianContact, today: LocalDate): Omit<Line, 'ink'> {
  const stage = stageOf(step);
  const date = step.nextDate && dayInWords(step.nextDate, today);
  const note = step.note && t('concerns.timeline.note', { note: step.note });
  if (stage === 'declined') return { icon: 'close-circle-outline', what: t('concerns.timeline.declined'), note };
  if (stage === 'contacted') {
    return {
      icon: 'call-outline',
      what: date ? t('concerns.timeline.booked', { date }) : t('concerns.timeline.contacted'),
      note,
    };
  }
  const result = t(`concerns.results.${stage}`);
  const what = date ? t('concerns.timeline.nextDate', { result, date }) : result;
  return { icon: 'medkit-outline', source: t('concerns.timeline.seen'), what, note };
}

function lineOf(entry: TimelineEntry, concern: Concern, today: LocalDate): Line {
  if (entry.kind === 'gone') {
    const source = t('concerns.timeline.sources.check', { count: 1 });
    return { icon: 'ellipse-outline', ink: 'muted', source, what: t('concerns.timeline.gone'), checkId: entry.checkId };
  }
  if (entry.kind !== 'sighted') {
    const words =
      entry.kind === 'step'
        ? stepLine(entry.step, today)
        : ({ icon: 'checkmark', what: t('concerns.timeline.repeat') } as const);
    return { ...words, ink: 'primary', withdrawing: { what: 'step', ids: entry.ids } };
  }
  const { sighting, change, count } = entry;
  const { source, recordId, size, fluid, why } = sighting;
  const plain = source === 'log' ? 'logged' : change === 'new' && !why && 'first';
  const words = plain ? t(`concerns.timeline.${plain}`) : changeInWords(concern, change, sighting);
  return {
    icon: CHANGE_ICONS[change],
    ink: needsAction(sighting) ? 'danger' : 'muted',
    source: t(`concerns.timeline.sources.${source}`, { count }),
    what: [words, size && sizeInSentence(size), fluidInWords(fluid).toLowerCase()].filter(Boolean).join(', '),
    ...(source === 'check' && { checkId: recordId }),
    ...(recordId &&
      (source === 'noticed' || source === 'follow_up') && { withdrawing: { what: 'sighting', ids: [recordId] } }),
  };
}

interface EntryProps {
  when: string;
  line: Line;
  onWithdraw: (withdrawing: Withdrawing) => void;
}

function Entry({ when, line, onWithdraw }: EntryProps): ReactElement {
  const { icon, ink, source, what, note, checkId, withdrawing } = line;
  // What she has noticed but not yet saved is taken back where she entered it.
  const isUnsaved = useDraft(({ sightingDraft }) => sightingDraft?.id === withdrawing?.ids[0]);
  const caption = [when, source].filter(Boolean).join(' · ');
  const content = (
    <>
      <Icon name={icon} color={ink} />
      <View accessible={!checkId} style={styles.words}>
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
        <AppText variant="secondary" bold={ink === 'danger'}>
          {what}
        </AppText>
        {note ? <AppText variant="secondary">{note}</AppText> : null}
      </View>
    </>
  );
  if (checkId) {
    return (
      <Touchable label={`${caption}. ${what}`} onPress={() => openReport(checkId)} style={styles.entry}>
        {content}
        <Icon name="chevron-forward" size={20} color="muted" />
      </Touchable>
    );
  }
  return (
    <View style={styles.entry}>
      {content}
      {withdrawing && !isUnsaved && (
        <Touchable
          label={t('concerns.withdraw.action', { entry: `${what}, ${when}` })}
          onPress={() => onWithdraw(withdrawing)}
          style={styles.withdraw}
        >
          <Icon name="trash-outline" size={20} color="muted" />
        </Touchable>
      )}
    </View>
  );
}

export function Timeline({ concern }: { concern: Concern }): ReactElement {
  const today = useToday();
  const entries = useMemo(() => timelineOf(concern), [concern]);
  const [shown, setShown] = useState(PAGE);
  const withdrawal = useMutation({ mutationFn: askToWithdraw });

  const whenOf = (entry: TimelineEntry): string => {
    const to = dayInWords(entry.date, today);
    return entry.kind === 'sighted' && entry.since !== entry.date
      ? t('concerns.timeline.range', { from: dayInWords(entry.since, today), to })
      : to;
  };
  return (
    <Section title={t('concerns.timeline.title')} icon="time-outline">
      <ErrorNotice error={withdrawal.error} />
      <Card gap="md" testID="timeline">
        {entries.slice(0, shown).map((entry, index) => (
          <Entry
            key={entries.length - index}
            when={whenOf(entry)}
            line={lineOf(entry, concern, today)}
            onWithdraw={withdrawal.mutate}
          />
        ))}
        {entries.length > shown && (
          <Button variant="plain" label={t('concerns.timeline.earlier')} onPress={() => setShown(shown + PAGE)} />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.md - space.xs },
  words: { flex: 1 },
  withdraw: { alignItems: 'flex-end', justifyContent: 'center' },
});
