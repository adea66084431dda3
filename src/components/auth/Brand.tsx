import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { radius, space, useColors } from '@/theme';

export function Brand({ withTagline }: { withTagline?: boolean }): ReactElement {
  const borderColor = useColors().border;
  return (
    <Column style={styles.block}>
      <Row gap="md">
        <Image
          source={require('../../../assets/images/icon.png')}
          alt=""
          aria-hidden
          style={[styles.mark, { borderColor }]}
        />
        <AppText variant="heading">{t('common.appName')}</AppText>
      </Row>
      {withTagline && (
        <AppText variant="secondary" color="muted">
          {t('auth.tagline')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { marginTop: space.lg },
  mark: { width: 48, height: 48, borderWidth: 1, borderRadius: radius.lg },
});
