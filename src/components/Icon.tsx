import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const ICON_SIZES = { caption: 14, small: 18, medium: 20, large: 24, hero: 44 };

type IconProps = {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
  /** A goal's accent colour, which replaces `color`. */
  tint?: string;
};

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 'medium', color = 'onSurface', tint }: IconProps) {
  const { palette } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={ICON_SIZES[size]} color={tint ?? palette[color]} />
  );
}
