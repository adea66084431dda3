import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { space } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function ExternalLink({ title, url }: { title: string; url: string }): ReactElement {
  // In a browser this is a real link to a new tab, which leaves the app open.
  const inBrowser = Platform.OS === 'web';
  return (
    <Touchable
      role="link"
      label={t('common.opensBrowser', { title })}
      {...(inBrowser && { href: url, hrefAttrs: { target: '_blank', rel: 'noreferrer' } })}
      onPress={() => void (inBrowser || openURL(url))}
      style={styles.link}
    >
      <Icon name="open-outline" size={18} color="primary" />
      <AppText variant="secondary" color="primary" style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { textDecorationLine: 'underline' },
});
