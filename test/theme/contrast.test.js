import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/tokens';

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const [darker, lighter] = hexColors
    .map(calculateLuminance)
    .sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_ON_BACKGROUND = [
  ...['text', 'secondaryText', 'accentText', 'redText', 'greenText'].flatMap(
    text => [
      [text, 'background'],
      [text, 'surface'],
    ],
  ),
  ...['accent', 'purple', 'blue', 'red', 'green', 'gray'].map(tone => [
    `${tone}Text`,
    `${tone}Tint`,
  ]),
  ...['onSummary', 'onSummarySecondary', 'action'].map(text => [
    text,
    'summary',
  ]),
  ['onAction', 'action'],
  ['secondaryText', 'accentTint'],
  ['secondaryText', 'divider'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_, colors) => {
  test.each(TEXT_ON_BACKGROUND)(
    '%s on %s has a contrast of at least 4.5',
    (text, background) => {
      expect(
        calculateContrast(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
