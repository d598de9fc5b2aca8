// ─── InputBox ────────────────────────────────────────────────────────────────
// A text input in a glass box, with optional controls at either end.

import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { spacing } from '@/theme/tokens';
import { growingInputProps } from './growingInputProps';
import { InputSurface } from './InputSurface';

export interface InputBoxProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function InputBox({
  label,
  leading,
  trailing,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const growthProps = props.multiline ? growingInputProps : {};
  return (
    <InputSurface isFocused={isFocused} style={boxStyle}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.secondaryText}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        {...growthProps}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, growthProps.style, { color: palette.text }, style]}
      />
      {trailing}
    </InputSurface>
  );
}

const styles = StyleSheet.create({
  // Below 16 px, Safari on iOS zooms the page when an input gains focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 42,
    paddingHorizontal: spacing.screenEdge,
    paddingVertical: 11,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
