import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { radius, space } from '@/theme';

export function Brand(): ReactElement {
  return (
    <Column style={styles.block}>
      <Row gap="md">
        <Image source={require('../../../assets/images/icon.png')} alt="" aria-hidden style={styles.mark} />
        <AppText variant="heading">{t('common.appName')}</AppText>
      </Row>
      <AppText color="muted">{t('auth.tagline')}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { marginTop: space.xl },
  mark: { width: 48, height: 48, borderRadius: radius.lg },
});
