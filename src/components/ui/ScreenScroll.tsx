import { createContext, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/theme';

/** A field gives its view here when it takes the focus, and null when it loses it. */
export const FieldInUseContext = createContext<(field: View | null) => void>(() => undefined);

interface ScreenScrollProps {
  ref?: Ref<ScrollView | null>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Brings the field in use back into view when the keyboard shortens the screen. */
export function ScreenScroll({ ref, contentStyle, children }: ScreenScrollProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const field = useRef<View>(null);
  const scrolled = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current, []);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!content.current) return;
    field.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = top + height + space.md - layout.height;
      if (y > scrolled.current) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      onLayout={revealField}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <FieldInUseContext value={(view) => (field.current = view)}>{children}</FieldInUseContext>
      </View>
    </ScrollView>
  );
}
