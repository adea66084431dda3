import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { StatBlock } from '@/components/ui/StatBlock';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
  cycleOfCheck,
  cyclicalHints,
  hadPeriodsOn,
  patternSymptomOf,
  reportedPatterns,
  type CyclicalHint,
  type LocalDate,
  type ReportedPattern,
  type SelfCheck,
} from '@/rules';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';
import { space } from '@/theme';

import { CycleStrip } from './CycleStrip';
import { cycleInWords, patternTitle } from './cycleWords';
import { PatternPicture } from './PatternPicture';

const DATES_NAMED = 5;

function datesInWords(dates: LocalDate[]): string {
  const named = dates.slice(-DATES_NAMED).map((date) => formatDate(date, 'dayMonth'));
  if (dates.length > DATES_NAMED) return t('cycle.patterns.andEarlier', { dates: named.join(', ') });
  const last = named.pop() ?? '';
  return named.length > 0 ? t('cycle.patterns.and', { most: named.join(', '), last }) : last;
}

function storyInWords({ pattern, dates, tells }: ReportedPattern): string {
  const words = { dates: datesInWords(dates) };
  const sentences: string[] = [t(`cycle.patterns.${pattern}.text`, words)];
  if (pattern === 'too_early' && dates.length > 0) sentences.push(t('cycle.patterns.once', words));
  if (tells) {
    const date = formatDate(tells.date, 'dayMonth');
    sentences.push(t(tells.ifItReturns ? 'cycle.patterns.ifItReturns' : 'cycle.patterns.tellingDay', { date }));
  }
  return sentences.join(' ');
}

/** One that is no news is a line, which opens. */
function Pattern({ story, above }: { story: ReportedPattern; above?: ReportedPattern }): ReactElement {
  const [opened, setOpened] = useState(false);
  const title = story.isNews
    ? patternTitle(story)
    : t(`cycle.patterns.${story.pattern}.brief`, { symptom: t(`cycle.patterns.names.${story.symptom}`) });
  const text = storyInWords(story);
  return (
    <Column testID={`cycle-pattern-${story.symptom}`}>
      {story.isNews ? (
        <AppText bold level={2}>
          {title}
        </AppText>
      ) : (
        <Touchable label={title} aria-expanded={opened} onPress={() => setOpened(!opened)} style={styles.fold}>
          <AppText bold style={styles.title}>
            {title}
          </AppText>
          <Icon name={opened ? 'chevron-up' : 'chevron-down'} size={20} color="muted" />
        </Touchable>
      )}
      {(story.isNews || opened) && (
        <>
          {!(above?.isNews && storyInWords(above) === text) && (
            <AppText variant="secondary" color="muted">
              {text}
            </AppText>
          )}
          <PatternPicture story={story} />
        </>
      )}
    </Column>
  );
}

const isLabelled = ({ kind }: CyclicalHint): boolean => kind === 'likely' || kind === 'unconfirmed';

/** Each label, then each reason once. */
function Hints({ hints, stories }: { hints: CyclicalHint[]; stories: ReportedPattern[] }): ReactElement {
  const sentences = hints.map((hint) => {
    // A pattern that has followed her cycle needs no further check to confirm the label.
    const story = stories.find(({ symptom }) => symptom === patternSymptomOf(hint.symptom));
    const kind = isLabelled(hint) && story?.pattern === 'follows_cycle' ? 'likely' : hint.kind;
    const isShared = hints.some((other) => other !== hint && other.kind === hint.kind && other.date === hint.date);
    const symptom = t(isShared ? 'cycle.hints.both' : `common.symptoms.${hint.symptom}`);
    return t(`cycle.hints.${kind}`, { symptom, date: hint.date ? formatDate(hint.date) : '' });
  });
  return (
    <Column gap="xs" testID="cyclical-hints">
      {hints.filter(isLabelled).map(({ symptom }) => (
        <Tag
          key={symptom}
          tone="luteal"
          icon="sync"
          label={t('cycle.hints.label', { symptom: t(`common.symptoms.${symptom}`) })}
        />
      ))}
      <AppText variant="secondary">{[...new Set(sentences)].join(' ')}</AppText>
    </Column>
  );
}

/** Where a check fell in her cycle, and whether her soreness and swelling had followed it up to that day. */
export function CycleCard({ check }: { check: SelfCheck }): ReactElement {
  const history = useHistory();
  const today = useToday();
  const cycle = cycleOfCheck(check, history, today);
  if (!cycle) {
    return (
      <AppText variant="secondary" color="muted" testID="cycle">
        {t(hadPeriodsOn(check.localDate, history.profile, check.cycleProfile) ? 'cycle.unknown' : 'cycle.noPeriods')}
      </AppText>
    );
  }

  const stories = reportedPatterns(check, history, today);
  const news = stories.filter(({ isNews }) => isNews);
  const hints = cyclicalHints(check, history, today);
  return (
    <Card gap="md" testID="cycle">
      <Column gap="xs">
        <StatBlock label={t('cycle.title')} value={cycleInWords(cycle)} />
        {news.length === 0 && <CycleStrip cycle={cycle} />}
      </Column>
      {stories.map((story, index) => (
        <Pattern key={story.symptom} story={story} above={stories[index - 1]} />
      ))}
      {hints.length > 0 && <Hints hints={hints} stories={stories} />}
      {(hints.some(isLabelled) || news.some(({ pattern }) => pattern === 'follows_cycle')) && (
        <AppText variant="caption" color="muted">
          {t('cycle.hints.limit')}
        </AppText>
      )}
      {history.profile.hormones === 'combined_pill' && (
        <AppText variant="caption" color="muted">
          {t('cycle.onPill')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fold: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
