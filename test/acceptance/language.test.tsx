import { screen } from 'expo-router/testing-library';

import { launchApp } from '@test/launch-app';

test('a fresh install follows the first supported device language', async () => {
  await launchApp({ locale: { languageCodes: ['de', 'ko', 'en'] } });

  expect(screen.getByLabelText('할 일')).toBeOnTheScreen();
});
