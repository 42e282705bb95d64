import { colord } from 'colord';
import fc from 'fast-check';

import { getGoalColors, GOAL_COLORS, suggestGoalColor } from './goal-colors';
import { DARK_PALETTE, LIGHT_PALETTE, type ColorName } from './palette';

const MIN_CONTRAST = 4.5;

const TEXT_GROUNDS: [ColorName, ColorName[]][] = [
  [
    'onSurface',
    [
      'background',
      'surface',
      'surfaceRaised',
      'primaryContainer',
      'warningContainer',
      'errorContainer',
    ],
  ],
  ['onSurfaceVariant', ['background', 'surface', 'surfaceVariant', 'primaryContainer']],
  ['primary', ['background', 'surface', 'primaryContainer']],
  ['onPrimary', ['primary']],
  ['error', ['background', 'surface', 'errorContainer']],
  ['warning', ['background', 'surface', 'warningContainer']],
  ['onInverseSurface', ['inverseSurface']],
  ['inversePrimary', ['inverseSurface']],
];

describe.each([
  ['light', LIGHT_PALETTE, false],
  ['dark', DARK_PALETTE, true],
] as const)('in the %s theme', (_name, palette, isDark) => {
  test.each(TEXT_GROUNDS)('%s is legible on %j', (text, grounds) => {
    const contrasts = grounds.map((ground) => colord(palette[text]).contrast(palette[ground]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('any goal colour is legible on every ground that it is drawn on', () => {
    const hexArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
    const property = fc.property(hexArbitrary, (hex) => {
      const { accent, container, onAccent } = getGoalColors(hex, isDark);
      const contrasts = [container, onAccent, palette.surface, palette.background].map((ground) =>
        colord(accent).contrast(ground),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
    const examples = [...GOAL_COLORS.map(({ light }) => light), '#FFFFFF', '#000000', '#FFFF00'];
    fc.assert(property, { seed: 1, examples: examples.map((hex): [string] => [hex]) });
  });
});

test('a new goal gets a colour that no other goal has', () => {
  const [first, second, third] = GOAL_COLORS;

  expect(suggestGoalColor([first.light, third.light])).toBe(second.light);
});
