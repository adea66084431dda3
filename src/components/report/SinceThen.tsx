import type { ReactElement } from 'react';

import { concernName } from '@/components/concerns/concernName';
import { ConcernRow, NamedRow } from '@/components/concerns/ConcernRow';
import { callToAct, statusOf } from '@/components/concerns/concernWords';
import { cycleSinceThen } from '@/components/cycle/cycleWords';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { t } from '@/i18n';
import type { Report } from '@/rules';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';

/** What came after the check. It stands apart from the verdict, which it never changes. */
export function SinceThen({ report }: { report: Report }): ReactElement | null {
  const history = useHistory();
  const today = useToday();
  const lines = [
    ...report.concerns
      .filter(({ now }) => !now)
      .map((cause) => t('report.since.takenBack', { name: concernName(cause, history.profile) })),
    ...cycleSinceThen(report.check, history, today),
  ];
  if (lines.length + report.sinceThen.length === 0) return null;

  return (
    <Card testID="since-then">
      <AppText bold level={2}>
        {t('report.since.title')}
      </AppText>
      {report.sinceThen.map((concern) =>
        concern.state === 'act' ? (
          <NamedRow
            key={concern.id}
            concern={concern}
            line={callToAct([concern]).title}
            detail={statusOf(concern, today)}
            ink="danger"
            icon="warning"
          />
        ) : (
          <ConcernRow key={concern.id} concern={concern} />
        ),
      )}
      {lines.map((line) => (
        <AppText key={line} variant="secondary">
          {line}
        </AppText>
      ))}
    </Card>
  );
}
