import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { useServices } from '@/components/services-context';
import { i18n } from '@/i18n';
import { FormatterContext } from '@/i18n/use-formatter';
import { memoizeByReference } from '@/lib/domain/memoize';
import { createAppStore } from '@/store';
import { useAppSelector } from '@/store/hooks';
import { selectFormatter, selectSettings } from '@/store/selectors';
import { ThemeProvider, useTheme } from '@/theme';

// The root mounts again after a render error, and when Android recreates its activity. A second
// store would commit beside the first one's pending work, and remove keys that it still needs.
const getStore = memoizeByReference(createAppStore);

type ProviderProps = { children: ReactNode };

export function AppProviders({ children }: ProviderProps) {
  const store = getStore(useServices());

  return (
    <Provider store={store}>
      <GestureHandlerRootView style={styles.root}>
        <KeyboardProvider>
          <PreferencesProvider>{children}</PreferencesProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

/** Applies the Language and Appearance settings as soon as they change. */
function PreferencesProvider({ children }: ProviderProps) {
  const { device } = useServices();
  const { appearance } = useAppSelector(selectSettings);
  const formatter = useAppSelector(selectFormatter);

  useLayoutEffect(() => device.setAppearance(appearance), [device, appearance]);
  useLayoutEffect(() => void i18n.changeLanguage(formatter.language), [formatter.language]);

  return (
    <ThemeProvider appearance={appearance}>
      <ThemedStatusBar />
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </ThemeProvider>
  );
}

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
