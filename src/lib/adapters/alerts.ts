import { Alert, type AlertButton } from 'react-native';

import type { Alerts } from '@/lib/services/alerts';

export const deviceAlerts: Alerts = {
  showAlert({ title, message, cancelLabel, actions }) {
    return new Promise((resolve) => {
      const cancel = () => resolve(undefined);
      const buttons: AlertButton[] = [
        { text: cancelLabel, style: 'cancel', onPress: cancel },
        ...actions.map(({ id, label, isDestructive }): AlertButton => ({
          text: label,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(id),
        })),
      ];
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: cancel });
    });
  },
};
