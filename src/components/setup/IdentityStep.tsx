import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/picture/Avatar';
import { UsernameForm } from '@/components/profile/UsernameForm';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import { usePicture } from '@/store/identity';
import { space } from '@/theme';

function Portrait({ name }: { name: string }): ReactElement {
  const label = t(usePicture() ? 'profile.picture.change' : 'profile.setup.addPicture');
  return (
    <>
      <Column gap="xs">
        <AppText variant="heading" level={2} centered>
          {t('profile.setup.welcome')}
        </AppText>
        <AppText variant="secondary" color="muted" centered>
          {t('profile.setup.whoSees')}
        </AppText>
      </Column>
      <Touchable label={label} onPress={() => router.push('/edit-picture')} style={styles.picture}>
        <Avatar size={96} name={name} />
        <AppText bold color="primary" centered>
          {label}
        </AppText>
      </Touchable>
    </>
  );
}

/** Her initials follow what she types. */
export function IdentityStep(props: ComponentProps<typeof UsernameForm>): ReactElement {
  return <UsernameForm {...props} heading={(name) => <Portrait name={name} />} />;
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
});
