import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, MIN_TARGET_SIZE, TEXT_STYLES, useTheme } from '@/theme';

// `maxLength` and a rewritten `value` break Korean and Japanese composition on iOS. Give text
// fields a `defaultValue`, and validate on save.
type TextFieldProps = Omit<TextInputProps, 'maxLength'> & {
  label: string;
  variant?: 'body' | 'bodyStrong' | 'figure';
  /** Limits the text size of a single-line field whose placeholder would be cut off. */
  scale?: 'fixed';
  ref?: Ref<TextInput>;
};

export function TextField({ label, variant = 'body', scale, style, ...rest }: TextFieldProps) {
  const { palette } = useTheme();
  // A line height moves the text of a single-line iOS field off centre.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];

  return (
    <TextInput
      {...rest}
      aria-label={label}
      placeholderTextColor={palette.onSurfaceVariant}
      cursorColor={palette.primary}
      maxFontSizeMultiplier={
        MAX_FONT_SCALE[scale ?? (variant === 'figure' ? 'heading' : 'flowing')]
      }
      style={[styles.input, { fontFamily, fontSize, color: palette.onSurface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
