import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StatBlock } from '@/components/ui/StatBlock';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { nextDueDate, suggestedCheckDays, type HealthHistory, type LocalDate } from '@/rules';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';

function dueInWords(history: HealthHistory, today: LocalDate): string {
  if (history.checks.length === 0) return t('home.due.now');
  const due = nextDueDate(history, today);
  if (due === today) return t('home.due.today');
  return due < today ? t('home.due.since', { date: formatDate(due, 'dayMonth') }) : formatDate(due);
}

export function DueCard(): ReactElement {
  const history = useHistory();
  const today = useToday();
  const bestDays = suggestedCheckDays(history, today);
  return (
    <Card testID="due-card">
      <StatBlock label={t('home.due.label')} value={dueInWords(history, today)} />
      {bestDays && (
        <AppText variant="secondary" color="muted">
          {t('home.due.afterPeriod', {
            from: formatDate(bestDays.from, 'dayMonth'),
            to: formatDate(bestDays.to, 'dayMonth'),
          })}
        </AppText>
      )}
    </Card>
  );
}
