import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { memoizeByReference } from '@/lib/domain/memoize';
import type { Settings } from '@/lib/domain/settings-schema';

import { getGoalColors, type GoalColors } from './goal-colors';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export type { GoalColors } from './goal-colors';
export type { ColorName } from './palette';
export * from './tokens';

const LIGHT_THEME = { palette: LIGHT_PALETTE, isDark: false };
const DARK_THEME = { palette: DARK_PALETTE, isDark: true };

const ThemeContext = createContext(LIGHT_THEME);

type ThemeProviderProps = { appearance: Settings['appearance']; children: ReactNode };

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}

export function useGoalColors(hex: string): GoalColors {
  return getGoalColors(hex, useTheme().isDark);
}

/** Returns a hook that gives the StyleSheet for the current palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const getStyles = memoizeByReference((palette: Palette) =>
    StyleSheet.create(defineStyles(palette)),
  );
  return function useStyles() {
    return getStyles(useTheme().palette);
  };
}
