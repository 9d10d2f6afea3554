import { hex as getContrastRatio } from 'wcag-contrast';

import { darkColors, lightColors, tones } from './colors';

const surfaces = ['background', 'surface', 'surfaceMuted'];
const textPairs = [
  ...Object.values(tones).flatMap(({ text, soft }) => [
    ...[soft, ...surfaces].map((background) => [text, background]),
    ['text', soft],
    ['textMuted', soft],
  ]),
  ...surfaces.map((background) => ['text', background]),
  ['onAccent', 'accent'],
  ['surface', 'danger'],
  ['background', 'text'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  test.each(textPairs)('%s text on %s meets the WCAG AA ratio of 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['primary', 'info', 'warning', 'danger'])(
    '%s graphics on a card meet the WCAG ratio of 3',
    (tone) => {
      expect(getContrastRatio(colors[tones[tone].graphic], colors.surface)).toBeGreaterThan(3);
    },
  );
});
