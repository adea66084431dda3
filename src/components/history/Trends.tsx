import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceGroup';
import { Pager } from '@/components/ui/Pager';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { knownOn, SCALE_SYMPTOMS, type ScaleSymptom } from '@/rules';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';

import { TrendChart } from './TrendChart';
import { TrendKey } from './TrendKey';
import { trendOf } from './trendPoints';
import { TrendTable } from './TrendTable';

/** A year of monthly checks; more would not be legible on a phone. */
const CHECKS_PER_PAGE = 12;

export function Trends(): ReactElement | null {
  const history = useHistory();
  const today = useToday();
  const [symptom, setSymptom] = useState<ScaleSymptom>('tenderness');
  const [asTable, setAsTable] = useState(false);
  const [pagesBack, setPagesBack] = useState(0);

  const end = history.checks.length - pagesBack * CHECKS_PER_PAGE;
  const checks = history.checks.slice(Math.max(0, end - CHECKS_PER_PAGE), end);
  const [first, last] = [checks[0], checks.at(-1)];
  if (!first || !last) return null;

  const trend = trendOf(checks, knownOn(history, today));
  return (
    <Section title={t('history.trends.title')} icon="analytics-outline">
      <Card gap="md">
        <ChoiceChips
          label={t('history.trends.symptom')}
          choices={SCALE_SYMPTOMS.map((value) => ({ value, label: t(`common.symptoms.${value}`) }))}
          value={symptom}
          onChange={setSymptom}
        />
        {history.checks.length > CHECKS_PER_PAGE && (
          <Pager
            back={{
              label: t('history.trends.earlier'),
              onPress: () => setPagesBack(pagesBack + 1),
              disabled: end <= CHECKS_PER_PAGE,
            }}
            forward={{
              label: t('history.trends.later'),
              onPress: () => setPagesBack(pagesBack - 1),
              disabled: pagesBack === 0,
            }}
            variant="secondary"
            caption={t('history.trends.range', {
              from: formatDate(first.localDate, 'short'),
              to: formatDate(last.localDate, 'short'),
            })}
          />
        )}
        {asTable ? (
          <TrendTable trend={trend} symptom={symptom} />
        ) : (
          <>
            <TrendChart trend={trend} symptom={symptom} />
            <TrendKey trend={trend} />
          </>
        )}
        <Button
          variant="plain"
          icon={asTable ? 'analytics-outline' : 'list-outline'}
          label={t(asTable ? 'history.trends.showChart' : 'history.trends.showTable')}
          onPress={() => setAsTable(!asTable)}
        />
      </Card>
    </Section>
  );
}
