import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useOnline } from '@/api/connection';
import { t } from '@/i18n';
import { useAccount } from '@/store/account';
import { space, useColors } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { useAnnouncement } from './useAnnouncement';

export function OfflineBanner(): ReactElement | null {
  const colors = useColors();
  const signedIn = useAccount((account) => account.stage === 'member');
  const online = useOnline();
  const text = t(signedIn ? 'shell.offline' : 'shell.offlineSignedOut');
  // Losing the connection is news, but each screen that she then opens is not.
  const [wasOnline] = useState(online);
  useAnnouncement(wasOnline && !online ? text : null);
  if (online) return null;
  return (
    <Row testID="offline-banner" aria-live="polite" style={[styles.banner, { backgroundColor: colors.warningTint }]}>
      <Icon name="cloud-offline" size={18} color="warning" />
      <AppText variant="caption">{text}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: space.md, paddingVertical: space.sm } });
