import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useOnline } from '@/api/connection';
import { t } from '@/i18n';
import { useAccount } from '@/store/account';
import { space, useColors } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function OfflineBanner(): ReactElement | null {
  const colors = useColors();
  const signedIn = useAccount((account) => account.stage === 'member');
  if (useOnline()) return null;
  return (
    <Row testID="offline-banner" aria-live="polite" style={[styles.banner, { backgroundColor: colors.warningTint }]}>
      <Icon name="cloud-offline" size={18} color="warning" />
      <AppText variant="caption">{t(signedIn ? 'shell.offline' : 'shell.offlineSignedOut')}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: space.md, paddingVertical: space.sm } });
