import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, space, useColors } from '@/theme';

import { QuestionHost } from './ask';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { OfflineBanner } from './OfflineBanner';
import { ScreenScroll } from './ScreenScroll';
import { ToastHost } from './toast';

interface ScreenProps {
  /** Tabs and sign-in have none, and start with a PageTitle. */
  header?: HeaderBarProps;
  /** Stays above the content, such as a progress bar. */
  top?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The child is a list that scrolls itself; give it `listPadding`. */
  list?: boolean;
  scrollRef?: Ref<ScrollView | null>;
  children: ReactNode;
}

export const listPadding = { padding: space.md, paddingBottom: space.xl } as const;

/** iOS shows a dialog only from the screen in front, so each screen hosts its own. */
function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() && children;
}

/** Android reports a closed keyboard as if it still covered the height of the status bar or more. */
function useKeyboardClosed(): boolean {
  const [closed, setClosed] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setClosed(false)),
      Keyboard.addListener('keyboardDidHide', () => setClosed(true)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return closed;
}

export function Screen({ header, top, footer, list, scrollRef, children }: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The tab bar already clears the home indicator.
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const keyboardClosed = useKeyboardClosed();

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingBottom: inTabs ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        enabled={!keyboardClosed}
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        {header && <HeaderBar {...header} />}
        <WhileFocused>
          <OfflineBanner />
        </WhileFocused>
        {top && <View style={[styles.column, styles.top]}>{top}</View>}
        <View style={[styles.fill, list && styles.column]}>
          {list ? (
            children
          ) : (
            <ScreenScroll ref={scrollRef} contentStyle={[styles.column, styles.content]}>
              {children}
            </ScreenScroll>
          )}
          <WhileFocused>
            <ToastHost />
            <QuestionHost />
          </WhileFocused>
        </View>
        {footer && (
          <View style={[styles.footer, { backgroundColor: colors.card, borderColor: colors.border }]}>
            <View style={[styles.column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  top: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  content: { ...listPadding, gap: space.md },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.md - space.xs },
});
