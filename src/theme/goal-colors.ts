import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

extend([a11yPlugin, mixPlugin]);

/** A goal stores the `light` value. */
export const GOAL_COLORS = [
  { name: 'green', light: '#2B7551', dark: '#72C79B' },
  { name: 'blue', light: '#2F66A8', dark: '#86B4EE' },
  { name: 'amber', light: '#9A5B0B', dark: '#E8B163' },
  { name: 'plum', light: '#7E4A9E', dark: '#C7A0E2' },
  { name: 'teal', light: '#14707A', dark: '#63C6CF' },
  { name: 'rose', light: '#AD3A68', dark: '#F09BBD' },
  { name: 'coral', light: '#B0452A', dark: '#F5A088' },
  { name: 'indigo', light: '#5055B5', dark: '#A9ADF5' },
  { name: 'olive', light: '#626C18', dark: '#BCC76A' },
  { name: 'slate', light: '#526272', dark: '#A7B6C6' },
] as const;

export type GoalColors = {
  /** For text and marks on `container`, `surface` and `background`. */
  accent: string;
  container: string;
  /** The unfilled part of a ring or a bar. */
  track: string;
  onAccent: string;
};

const MIN_CONTRAST = 4.5;
const LIGHTNESS_STEP = 0.02;

// Every row of a goal needs the same colours, and the contrast search converts colour spaces.
const colorsByKey = new Map<string, GoalColors>();

/** Any `hex` is accepted; it is lightened or darkened until it is legible in the theme. */
export function getGoalColors(hex: string, isDark: boolean): GoalColors {
  const key = `${hex}:${isDark}`;
  const goalColors = colorsByKey.get(key) ?? computeGoalColors(hex, isDark);
  colorsByKey.set(key, goalColors);
  return goalColors;
}

function computeGoalColors(hex: string, isDark: boolean): GoalColors {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const preset = GOAL_COLORS.find(({ light }) => light === hex.toUpperCase());
  const baseColor = colord(preset && isDark ? preset.dark : hex).alpha(1);
  const container = colord(palette.surface).mix(baseColor, 0.13).toHex();
  const isLegible = (color: string) =>
    [container, palette.background, palette.surface, palette.onPrimary].every(
      (ground) => colord(color).contrast(ground) >= MIN_CONTRAST,
    );

  let accent = baseColor;
  while (!isLegible(accent.toHex())) {
    accent = isDark ? accent.lighten(LIGHTNESS_STEP) : accent.darken(LIGHTNESS_STEP);
  }
  const track = colord(palette.surface).mix(accent, 0.22).toHex();
  return { accent: accent.toHex(), container, track, onAccent: palette.onPrimary };
}

/** Returns the first preset that the fewest of `usedColors` have. */
export function suggestGoalColor(usedColors: string[]): string {
  const countUses = (hex: string) => usedColors.filter((color) => color === hex).length;
  return GOAL_COLORS.map(({ light }): string => light).reduce((best, hex) =>
    countUses(hex) < countUses(best) ? hex : best,
  );
}
