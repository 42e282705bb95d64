import * as Haptics from 'expo-haptics';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

import type { Device } from '@/lib/services/device';

export const deviceAdapter: Device = {
  getLocale() {
    const [calendar] = getCalendars();
    return {
      languageCodes: getLocales().flatMap((locale) => locale.languageCode ?? []),
      uses24HourClock: calendar.uses24hourClock ?? false,
      weekStart: calendar.firstWeekday === Weekday.MONDAY ? 1 : 0,
    };
  },

  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },

  playHaptic(kind) {
    const feedback =
      kind === 'success'
        ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
        : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    // A device without a vibrator rejects, and the action still succeeded.
    feedback.catch(() => undefined);
  },

  openSettings: () => Linking.openSettings(),
};
