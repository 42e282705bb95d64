import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, MIN_TARGET_SIZE, TEXT_STYLES, useTheme } from '@/theme';

type TextFieldProps = Omit<TextInputProps, 'maxLength' | 'defaultValue'> & {
  label: string;
  /**
   * The current text. It is not written back while the user types, because that, like `maxLength`,
   * breaks Korean and Japanese composition on iOS. Only a numeric field uses `value` instead.
   */
  text?: string;
  variant?: 'body' | 'bodyStrong' | 'figure';
  /** Limits the text size of a single-line field whose placeholder would be cut off. */
  scale?: 'fixed';
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  text,
  variant = 'body',
  scale,
  style,
  ...rest
}: TextFieldProps) {
  const { palette } = useTheme();
  const { fontScale } = useWindowDimensions();
  // A line height moves the text of a single-line iOS field off centre.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];

  // The native field returns to `defaultValue` when its colour or size changes.
  const [applied, setApplied] = useState({ text, palette, fontScale });
  if (applied.palette !== palette || applied.fontScale !== fontScale) {
    setApplied({ text, palette, fontScale });
  }

  return (
    <TextInput
      {...rest}
      defaultValue={applied.text}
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
