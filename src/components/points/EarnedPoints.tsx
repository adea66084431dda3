import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import type { PointEntry, SelfCheck } from '@/rules';
import { useEntriesOfCheck, useEntryState } from '@/store/points';

import { AwardLine } from './AwardLine';
import { awardInWords } from './entryInWords';
import { stateInWords } from './EntryStateTag';

/** A report opened again later is not news. */
const JUST_EARNED_MS = 60_000;

function QuietAward({ entry }: { entry: PointEntry }): string {
  return t('points.quietAward', { award: awardInWords(entry), state: stateInWords(useEntryState(entry)) });
}

interface EarnedPointsProps {
  check: Pick<SelfCheck, 'id' | 'completedAt'>;
  /** For a report that advises a clinician. */
  quiet?: boolean;
}

export function EarnedPoints({ check, quiet }: EarnedPointsProps): ReactElement | null {
  const entries = useEntriesOfCheck(check.id);
  const [isNews] = useState(() => Date.now() - Date.parse(check.completedAt) < JUST_EARNED_MS);
  useAnnouncement(isNews ? entries.map(awardInWords).join('. ') : null);
  if (entries.length === 0) return null;

  return (
    <View testID="earned-points" aria-live={isNews ? 'polite' : undefined}>
      {quiet ? (
        <AppText variant="secondary" color="muted">
          {t('points.quietLead')}
          {entries.map((entry) => (
            <QuietAward key={entry.refId} entry={entry} />
          ))}
        </AppText>
      ) : (
        <Section title={t('points.earned')} icon="star">
          <Card>
            {entries.map((entry) => (
              <AwardLine key={entry.refId} entry={entry} />
            ))}
          </Card>
        </Section>
      )}
    </View>
  );
}
