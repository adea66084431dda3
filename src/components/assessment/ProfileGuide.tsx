import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import type { AskedField } from '@/rules';

export function ProfileGuide({ missing }: { missing: AskedField[] }): ReactElement {
  return (
    <EmptyState icon="clipboard-outline" title={t('assessment.gate.title')} text={t('assessment.gate.text')}>
      <Card>
        <Column role="list">
          {missing.map((field) => (
            <Row key={field} role="listitem">
              <Icon name="ellipse-outline" size={18} color="muted" />
              <AppText bold>{t(`profile.fields.${field}`)}</AppText>
            </Row>
          ))}
        </Column>
      </Card>
      <Button
        icon="create-outline"
        label={t('assessment.gate.action')}
        onPress={() => router.push('/profile-setup?whole=1')}
      />
    </EmptyState>
  );
}
