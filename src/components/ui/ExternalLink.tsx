import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { space } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useLargeText } from './useLargeText';

interface ExternalLinkProps {
  title: string;
  /** A smaller second line. */
  detail?: string;
  url: string;
}

export function ExternalLink({ title, detail, url }: ExternalLinkProps): ReactElement {
  // In a browser this is a real link to a new tab, which leaves the app open.
  const inBrowser = Platform.OS === 'web';
  const largeText = useLargeText();
  return (
    <Touchable
      role="link"
      label={t('common.opensBrowser', { title: detail ? `${title}: ${detail}` : title })}
      {...(inBrowser && { href: url, hrefAttrs: { target: '_blank', rel: 'noreferrer' } })}
      onPress={() => void (inBrowser || openURL(url))}
      style={!largeText && styles.link}
    >
      <Icon name="open-outline" color="primary" />
      <View style={styles.words}>
        <AppText variant="secondary" color="primary" bold>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1, paddingVertical: 2 },
});
