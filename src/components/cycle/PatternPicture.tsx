import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { Observation, ObservedCycle, PatternStory, PatternSymptom } from '@/rules';
import { radius, space, useColors } from '@/theme';

type Found = Observation['found'];
type Stretch = ObservedCycle['days'][number];

const MARK = 8;
const FOUND: Found[] = ['present', 'one_side', 'absent'];
const PAINTS = {
  period: ['menstrualTint', 'menstrual'],
  after: ['field', 'field'],
  neither: ['field', 'field'],
  before: ['lutealTint', 'luteal'],
} as const;

const foundInWords = (found: Found, symptom: PatternSymptom): string =>
  t(found === 'present' ? `cycle.picture.present.${symptom}` : `cycle.picture.${found}`);

function rowInWords({ start, observations }: ObservedCycle, symptom: PatternSymptom): string {
  const sentences = observations.map(({ found, timing }) => {
    const alike = observations.filter((other) => other.found === found && other.timing === timing);
    const dates = [...new Set(alike.map(({ date }) => formatDate(date, 'dayMonth')))].join(', ');
    return t('cycle.picture.seen', {
      found: foundInWords(found, symptom),
      timing: t(`cycle.picture.timings.${timing}`),
      dates,
    });
  });
  const days = [...new Set(sentences)].join(' ') || t('cycle.picture.nothing');
  return t('cycle.picture.row', { date: formatDate(start, 'dayMonth'), days });
}

function stretchesOf(days: Stretch[]): { stretch: Stretch; length: number }[] {
  const stretches: ReturnType<typeof stretchesOf> = [];
  for (const day of days) {
    const stretch = day === 'after' ? 'neither' : day;
    const last = stretches.at(-1);
    if (last?.stretch === stretch) last.length++;
    else stretches.push({ stretch, length: 1 });
  }
  return stretches;
}

function Mark({ found, style }: { found: Found; style?: ViewStyle }): ReactElement {
  const { text, card } = useColors();
  return (
    <View
      style={[
        styles.mark,
        styles[found],
        { borderColor: text, backgroundColor: found === 'absent' ? card : text },
        style,
      ]}
    />
  );
}

function Band({ stretch, style }: { stretch: Stretch; style: ViewStyle }): ReactElement {
  const colors = useColors();
  const [fill, edge] = PAINTS[stretch];
  return <View style={[styles.stretch, { backgroundColor: colors[fill], borderColor: colors[edge] }, style]} />;
}

function KeyEntry({ label, children }: { label: string; children: ReactElement }): ReactElement {
  return (
    <Row gap="xs">
      <View style={styles.sample}>{children}</View>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </Row>
  );
}

function CycleBar({ cycle: { days, observations }, longest }: { cycle: ObservedCycle; longest: number }): ReactElement {
  const share = (count: number) => `${(100 * count) / longest}%` as const;
  return (
    <>
      {stretchesOf(days).map(({ stretch, length }, index) => (
        <Band key={index} stretch={stretch} style={{ width: share(length) }} />
      ))}
      {observations.map(({ dayOfCycle, found }, index) => (
        <Mark
          key={index}
          found={found}
          style={{ position: 'absolute', marginLeft: -MARK / 2, left: share(Math.min(dayOfCycle, days.length) - 0.5) }}
        />
      ))}
    </>
  );
}

/** Her last cycles, one to a row, with a mark on each day that says something of the symptom. */
export function PatternPicture({ story: { symptom, cycles } }: { story: PatternStory }): ReactElement {
  const shown = cycles.slice(cycles.findIndex(({ observations }) => observations.length > 0));
  const longest = Math.max(...shown.map(({ days }) => days.length));
  const used = FOUND.filter((found) =>
    shown.some(({ observations }) => observations.some((seen) => seen.found === found)),
  );
  return (
    <Column testID={`pattern-picture-${symptom}`}>
      <View style={styles.table}>
        <Column aria-hidden>
          {shown.map(({ start }) => (
            <AppText key={start} variant="caption" color="muted">
              {formatDate(start, 'brief')}
            </AppText>
          ))}
        </Column>
        <Column style={styles.bars}>
          {shown.map((cycle) => (
            <View key={cycle.start} accessible role="img" aria-label={rowInWords(cycle, symptom)} style={styles.bar}>
              <CycleBar cycle={cycle} longest={longest} />
            </View>
          ))}
        </Column>
      </View>
      <View aria-hidden>
        <Row wrap style={styles.key}>
          {used.map((found) => (
            <KeyEntry key={found} label={foundInWords(found, symptom)}>
              <Mark found={found} />
            </KeyEntry>
          ))}
        </Row>
        <Row wrap style={styles.key}>
          {(['period', 'before'] as const).map((stretch) => (
            <KeyEntry key={stretch} label={t(`cycle.picture.${stretch}`)}>
              <Band stretch={stretch} style={styles.swatch} />
            </KeyEntry>
          ))}
        </Row>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: space.sm },
  bars: { flex: 1 },
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  stretch: { height: 18, borderWidth: 1, borderRadius: radius.sm },
  mark: { width: MARK, height: MARK, borderWidth: 1.5 },
  present: { borderRadius: MARK },
  absent: { borderRadius: MARK, transform: [{ scale: 1.2 }] },
  one_side: { transform: [{ rotate: '45deg' }] },
  key: { columnGap: space.md, rowGap: 0, marginTop: 2 },
  sample: { width: 16, alignItems: 'center' },
  swatch: { width: 14, height: 14 },
});
