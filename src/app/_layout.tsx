import { AppProviders } from '@/bootstrap/AppProviders';
import { RootStack } from '@/bootstrap/RootStack';
import { StartupGate } from '@/bootstrap/StartupGate';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';

export { CrashScreen as ErrorBoundary } from '@/screens/crash/CrashScreen';

// A link or a notification opens its page above the tabs.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  return (
    <AppProviders>
      <StartupGate recovery={<RecoveryScreen />}>
        <RootStack />
      </StartupGate>
    </AppProviders>
  );
}
