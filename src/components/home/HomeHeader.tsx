import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/picture/Avatar';
import { Row } from '@/components/ui/Layout';
import { PageTitle } from '@/components/ui/PageTitle';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import { useMember } from '@/store/member';

export function HomeHeader(): ReactElement {
  const username = useMember((snapshot) => snapshot.documents.member?.username ?? '');
  return (
    <Row spread>
      <PageTitle title={t('home.title')} subtitle={username} />
      <Touchable
        label={t('home.openProfile', { username })}
        onPress={() => router.navigate('/profile')}
        style={styles.avatar}
      >
        <Avatar size={48} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({ avatar: { justifyContent: 'center' } });
