import type { ReactElement } from 'react';

import { openCareStep } from '@/components/shell/routes';
import { SummaryButton } from '@/components/summary/SummaryButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';
import { askedTogether } from '@/rules';
import { useConcerns } from '@/store/concerns';

import { BANNER_ROWS } from './ConcernBanner';
import { ConcernRow } from './ConcernRow';

/** Every open concern that the banner does not show, and the way to the summary, which needs none. */
export function Following(): ReactElement {
  const followed = useConcerns().filter(({ state }, index) =>
    state === 'act' ? index >= BANNER_ROWS : state !== 'closed',
  );
  if (followed.length === 0) return <SummaryButton variant="plain" />;

  const asked = askedTogether(followed);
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
