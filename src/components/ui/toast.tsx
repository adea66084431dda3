import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { CONTENT_WIDTH, radius, space, useColors } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { useAnnouncement } from './useAnnouncement';

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 12_000;

interface Toast {
  text: string;
  icon: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

const useToast = create<Toast | null>(() => null);

/**
 * A brief confirmation that follows her to the next screen and is read out, with an action such as Undo.
 * Errors stay on screen, in an ErrorNotice.
 */
export function showToast(text: string, icon: IconName = 'checkmark-circle', action?: Toast['action']): void {
  const toast = { text, icon, action };
  useToast.setState(toast, true);
  setTimeout(() => useToast.getState() === toast && hideToast(), action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
}

export const hideToast = (): void => useToast.setState(null, true);

function ToastBar({ text, icon, action }: Toast): ReactElement {
  const colors = useColors();

  function act(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Row wrap spread style={[styles.bar, { backgroundColor: colors.successTint, borderColor: colors.success }]}>
      <Row style={styles.words}>
        <Icon name={icon} color="success" />
        <AppText variant="secondary">{text}</AppText>
      </Row>
      {action && <Button variant="plain" tone="success" label={action.label} onPress={act} />}
    </Row>
  );
}

/** Takes a row of its own under the screen's content, so that it covers nothing. */
export function ToastHost(): ReactElement {
  const toast = useToast();
  useAnnouncement(toast?.text);

  return (
    <View role="status" aria-live="polite" style={styles.host}>
      {toast && <ToastBar {...toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { alignSelf: 'center', width: '100%', maxWidth: CONTENT_WIDTH },
  bar: {
    marginHorizontal: space.md,
    marginVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  words: { flexShrink: 1, paddingVertical: space.sm },
});
