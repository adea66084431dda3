import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/picture/Avatar';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { PageTitle } from '@/components/ui/PageTitle';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import { isGeneratedUsername } from '@/rules/setup';
import { useUsername } from '@/store/identity';
import { space } from '@/theme';

/** Greets her by name and picture or, while she has only the server's name for her, asks for one. */
export function HomeHeader(): ReactElement {
  const username = useUsername();
  const isNamed = !isGeneratedUsername(username);
  return (
    <Row spread wrap={!isNamed}>
      <PageTitle title={t('home.title')} subtitle={isNamed ? t('profile.greeting', { username }) : undefined} />
      <Touchable
        label={isNamed ? t('home.openProfile', { username }) : t('profile.setup.chooseName')}
        onPress={() => (isNamed ? router.navigate('/profile') : router.push('/profile-setup'))}
        style={styles.identity}
      >
        {!isNamed && (
          <AppText variant="secondary" bold color="primary">
            {t('profile.setup.chooseName')}
          </AppText>
        )}
        <Avatar size={48} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
});
