import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { CORNER, useTheme } from '@/theme';

const MODAL_ROUTES = ['goal-editor', 'routine-editor', 'todo-editor'];

export function RootStack() {
  const { palette, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    primary: palette.primary,
    background: palette.background,
    card: palette.surface,
    border: palette.outline,
  };

  // The root view shows behind screen transitions and the keyboard.
  useEffect(() => void setBackgroundColorAsync(palette.background), [palette]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {MODAL_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
        ))}
        <Stack.Screen
          name="occurrence"
          options={{
            presentation: 'formSheet',
            // With a second detent, Android keeps the bottom of the sheet and its toast off screen.
            sheetAllowedDetents: [0.85],
            sheetCornerRadius: CORNER.sheet,
            sheetGrabberVisible: true,
          }}
        />
      </Stack>
    </ThemeProvider>
  );
}
