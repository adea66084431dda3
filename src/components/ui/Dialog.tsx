import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, radius, space, useColors, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

export interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Android's back button, or Escape. */
  onDismiss: () => void;
  /** Closes it, and is called once iOS has taken it off the screen. */
  closeThen?: () => void;
  children?: ReactNode;
}

/** Shown for as long as it is mounted. For a plain question, use `ask`. */
export function Dialog({
  title,
  message,
  icon,
  tone = 'primary',
  onDismiss,
  closeThen,
  children,
}: DialogProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={!closeThen}
      onDismiss={closeThen}
      onRequestClose={onDismiss}
    >
      <ScrollView
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={[
          styles.centre,
          { paddingTop: insets.top + space.md, paddingBottom: insets.bottom + space.md },
        ]}
      >
        <Card gap="md" style={styles.card}>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} size={48} color={tone} />
            </View>
          )}
          {/* It takes the first focus, so that a key struck twice gives no answer. */}
          <View tabIndex={-1} style={styles.title}>
            <AppText variant="heading" level={2} centered>
              {title}
            </AppText>
          </View>
          {message ? (
            <AppText color="muted" centered>
              {message}
            </AppText>
          ) : null}
          {children}
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.md },
  card: { width: '100%', maxWidth: CONTENT_WIDTH - 2 * space.xl, paddingVertical: space.lg, borderRadius: radius.lg },
  title: { outlineStyle: 'solid', outlineWidth: 0 },
  icon: { alignItems: 'center' },
});
