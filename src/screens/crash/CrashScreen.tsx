import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { createThemedStyles, ThemeProvider } from '@/theme';

/** Replaces the whole app after a render error, so it can rely on no provider and no store. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <ThemeProvider appearance="system">
      <CrashMessage onRetry={retry} />
    </ThemeProvider>
  );
}

function CrashMessage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState icon="leaf" title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { backgroundColor: palette.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
