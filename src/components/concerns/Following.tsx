import type { ReactElement } from 'react';

import { openCareStep } from '@/components/shell/routes';
import { SummaryButton } from '@/components/summary/SummaryButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';
import { useConcerns } from '@/store/concerns';

import { BANNER_ROWS } from './ConcernBanner';
import { ConcernRow } from './ConcernRow';

/** Every open concern that the banner does not show, and the way to the summary, which needs none. */
export function Following(): ReactElement {
  const followed = useConcerns().filter(({ state }, index) =>
    state === 'act' ? index >= BANNER_ROWS : state !== 'closed',
  );
  if (followed.length === 0) return <SummaryButton variant="plain" />;

  // One answer is about one visit, so it takes only the concerns that share a step.
  const due = followed.filter(({ asking, state }) => asking && state === 'waiting');
  const asked = due.filter(({ steps }) => steps.at(-1)?.id === due[0]?.steps.at(-1)?.id);
  return (
    <Section title={t('concerns.following')} icon="pulse">
      <Card gap="md" testID="following">
        {asked.map((concern) => (
          <ConcernRow key={concern.id} concern={concern} />
        ))}
        {asked.length > 0 && (
          <Button
            variant="outlined"
            tone="warning"
            label={t('concerns.status.ask')}
            onPress={() => openCareStep(asked)}
          />
        )}
        {followed
          .filter((concern) => !asked.includes(concern))
          .map((concern) => (
            <ConcernRow key={concern.id} concern={concern} />
          ))}
      </Card>
      <SummaryButton variant="plain" />
    </Section>
  );
}
