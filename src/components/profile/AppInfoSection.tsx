import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatBlock } from '@/components/ui/StatBlock';
import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import { appVersion } from '@/platform/appVersion';

export function AppInfoSection(): ReactElement {
  return (
    <Section title={t('profile.app.title')} icon="information-circle-outline">
      <Card>
        <Row wrap spread>
          <StatBlock label={t('common.appName')} value={t('profile.app.version', { version: appVersion() })} />
          <Tag tone="primary" icon="flask-outline" label={t('profile.app.beta')} />
        </Row>
        <AppText variant="secondary" color="muted">
          {t('common.notDiagnosis')}
        </AppText>
        <ListRow icon="lock-closed-outline" title={t('profile.app.privacy')} onPress={() => router.push('/privacy')} />
      </Card>
    </Section>
  );
}
