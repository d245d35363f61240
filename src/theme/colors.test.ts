import { darkColors, lightColors } from './colors';

const TONES = ['primary', 'success', 'warning', 'error', 'info', 'neutral'];

const TEXT_PAIRS = [
  ['text', 'background'],
  ['secondaryText', 'background'],
  ['secondaryText', 'surface'],
  ['secondaryText', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['onHeader', 'header'],
  ['onHeader', 'headerTile'],
  ['onHeaderButton', 'headerButton'],
  ...TONES.map((tone) => [tone, `${tone}Container`]),
  ...TONES.map((tone) => [tone, 'background']),
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = Number.parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast ratio of at least 4.5', (text, background) => {
    expect(calculateContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
