import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';

export default function PrivacyScreen(): ReactElement {
  return (
    <Screen header={{ title: t('privacy.title') }}>
      <AppText bold>{t('privacy.summary')}</AppText>
      {t('privacy.sections', { returnObjects: true }).map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
