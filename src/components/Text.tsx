import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, useTheme, type ColorName, type TextVariant } from '@/theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** A goal's accent colour, which replaces `color`. */
  tint?: string;
  align?: 'center' | 'right';
  scale?: keyof typeof MAX_FONT_SCALE;
  /** Gives every digit the same width, for a figure that changes. */
  isTabular?: boolean;
};

const HEADING_FONT_SIZE = 20;

export function Text(props: TextProps) {
  const {
    variant = 'body',
    color = 'onSurface',
    tint,
    align,
    scale,
    isTabular,
    style,
    ...rest
  } = props;
  const { palette } = useTheme();
  const defaultScale = TEXT_STYLES[variant].fontSize >= HEADING_FONT_SIZE ? 'heading' : 'flowing';

  return (
    <NativeText
      {...rest}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE[scale ?? defaultScale]}
      style={[
        styles[variant],
        { color: tint ?? palette[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, tabular: { fontVariant: ['tabular-nums'] } });
