import { useContext, useEffect, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_TEXT_SCALE, useColors } from '@/theme';

import { FieldFrame, type FieldWords } from './FieldFrame';
import { useFieldStyle } from './fieldStyle';
import { Row } from './Layout';
import { FieldInUseContext } from './ScreenScroll';

export interface TextFieldProps extends FieldWords, Omit<TextInputProps, 'children'> {
  ref?: Ref<TextInput>;
  /** A control beside the box. */
  accessory?: ReactNode;
  /** Goes under the box, such as a character count. */
  children?: ReactNode;
}

export function TextField({ label, hint, error, accessory, children, style, ...props }: TextFieldProps): ReactElement {
  const colors = useColors();
  const box = useFieldStyle(Boolean(error));
  const frame = useRef<View>(null);
  const setFieldInUse = useContext(FieldInUseContext);
  // Such a field can take the focus before its frame exists.
  useEffect(() => {
    if (props.autoFocus) setFieldInUse(frame.current);
  }, [props.autoFocus, setFieldInUse]);
  return (
    <View ref={frame} collapsable={false}>
      <FieldFrame label={label} hint={hint} error={error}>
        <Row gap="xs">
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={hint}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            placeholderTextColor={colors.muted}
            {...props}
            onFocus={(event) => {
              setFieldInUse(frame.current);
              props.onFocus?.(event);
            }}
            onBlur={(event) => {
              setFieldInUse(null);
              props.onBlur?.(event);
            }}
            style={[box, styles.input, props.multiline && styles.multiline, style]}
          />
          {accessory}
        </Row>
        {children}
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 }, multiline: { minHeight: 96, textAlignVertical: 'top' } });
