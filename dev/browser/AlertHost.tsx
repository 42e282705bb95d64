import { useSyncExternalStore } from 'react';
import { Modal, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { CORNER, createThemedStyles, SPACE, ThemeProvider } from '@/theme';
import type { FakeAlerts } from '@dev/fakes/alerts';
import type { FakeDevice } from '@dev/fakes/device';

type AlertHostProps = { alerts: FakeAlerts; device: FakeDevice };

/** Draws the native alerts in the browser preview. */
export function AlertHost({ alerts, device }: AlertHostProps) {
  const appearance = useSyncExternalStore(device.appearance.subscribe, device.appearance.get);
  return (
    <ThemeProvider appearance={appearance}>
      <AlertDialog alerts={alerts} />
    </ThemeProvider>
  );
}

function AlertDialog({ alerts: { openAlert } }: Pick<AlertHostProps, 'alerts'>) {
  const alert = useSyncExternalStore(openAlert.subscribe, openAlert.get);
  const styles = useStyles();
  if (!alert) return null;
  const cancel = () => alert.respond(undefined);

  return (
    <Modal transparent onRequestClose={cancel}>
      <View style={styles.scrim}>
        <View role="alertdialog" aria-label={alert.title} style={styles.dialog}>
          <Text variant="headline">{alert.title}</Text>
          <Text variant="subtitle" color="onSurfaceVariant" style={styles.message}>
            {alert.message}
          </Text>
          {alert.actions.map(({ id, label, isDestructive }) => (
            <Button
              key={id}
              label={label}
              variant={isDestructive ? 'destructive' : 'tonal'}
              onPress={() => alert.respond(id)}
            />
          ))}
          <Button label={alert.cancelLabel} variant="text" onPress={cancel} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xl,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: SPACE.sm,
    padding: SPACE.xl,
    paddingBottom: SPACE.md,
    borderRadius: CORNER.sheet,
    backgroundColor: palette.surface,
  },
  message: { marginBottom: SPACE.sm },
}));
