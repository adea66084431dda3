import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/picture/Avatar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { usePicture, useUsername } from '@/store/identity';
import { useMember } from '@/store/member';

export function IdentityCard(): ReactElement {
  const username = useUsername();
  const hasPicture = usePicture() !== null;
  const email = useMember(({ documents }) => documents.member?.email);
  return (
    <Card>
      <View style={styles.centred}>
        <Avatar size={96} />
      </View>
      <Column gap="xs">
        <AppText variant="heading" centered testID="username">
          {username}
        </AppText>
        <AppText variant="secondary" color="muted" centered>
          {email}
        </AppText>
      </Column>
      <Row wrap gap="xs" style={styles.actions}>
        <Button
          variant="plain"
          icon="image-outline"
          label={t(hasPicture ? 'profile.picture.change' : 'profile.picture.add')}
          onPress={() => router.push('/edit-picture')}
        />
        <Button
          variant="plain"
          icon="create-outline"
          label={t('profile.username.edit')}
          onPress={() => router.push('/edit-username')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' }, actions: { justifyContent: 'space-evenly' } });
