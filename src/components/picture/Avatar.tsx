import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { t } from '@/i18n';
import { usePicture, useUsername } from '@/store/identity';
import { useColors } from '@/theme';

import { initialsOf } from './initials';
import { PictureFill } from './PictureFill';

const INITIALS_SHARE = 0.38;

/** Her picture in a circle, or her initials when she has none. `name` is one that she has not saved yet. */
export function Avatar({ size, name }: { size: number; name?: string }): ReactElement {
  const colors = useColors();
  const picture = usePicture();
  const username = useUsername();
  const initials = initialsOf(name ?? username);
  return (
    <View
      accessible
      role="img"
      aria-label={picture || !initials ? t('profile.picture.yours') : t('profile.picture.initials', { initials })}
      testID="avatar"
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.primaryTint },
      ]}
    >
      {picture ? (
        <PictureFill picture={picture} />
      ) : !initials ? (
        <Icon name="person" size={size / 2} color="primary" />
      ) : (
        <AppText
          bold
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: size * INITIALS_SHARE, lineHeight: size / 2 }}
        >
          {initials}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
