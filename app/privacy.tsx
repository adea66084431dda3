import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';

export default function PrivacyScreen(): ReactElement {
  return (
    <Screen header={{ title: t('privacy.title') }}>
      <Notice icon="lock-closed" text={t('privacy.summary')} />
      {t('privacy.sections', { returnObjects: true }).map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          <Card gap="md">
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} variant="secondary">
                {paragraph}
              </AppText>
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
