import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, tintOf, useColors, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'warning',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  /** Read out when it appears. */
  alert?: boolean;
  testID?: string;
  /** What she can do about it, as a button in the notice's tone. */
  action?: Omit<ButtonProps, 'variant' | 'tone'>;
  children?: ReactNode;
}

export function Notice({
  tone = 'primary',
  icon,
  title,
  text,
  alert,
  testID,
  action,
  children,
}: NoticeProps): ReactElement {
  const colors = useColors();
  useAnnouncement(alert ? [title, text].filter(Boolean).join('. ') : null);
  return (
    <View
      testID={testID}
      {...(alert && { role: 'alert', 'aria-live': 'assertive' })}
      style={[styles.notice, { backgroundColor: colors[tintOf(tone)], borderColor: colors[tone] }]}
    >
      <Row style={styles.head}>
        <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
        <AppText variant={title ? 'body' : 'secondary'} bold={Boolean(title)}>
          {title ?? text}
        </AppText>
      </Row>
      {title && text ? <AppText variant="secondary">{text}</AppText> : null}
      {children}
      {action && <Button variant="outlined" tone={tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.md, borderWidth: 1 },
  head: { alignItems: 'flex-start' },
});
