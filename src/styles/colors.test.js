import { createTheme, TONES } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['page', 'card', 'sheet', 'inset', 'accentTint'];
const TEXT_PAIRS = [
  ...['text', 'textMuted', 'accentText'].flatMap(color =>
    SURFACES.map(surface => [color, surface]),
  ),
  ...Object.values(TONES).map(tone => [tone.color, tone.background]),
  ['onAccent', 'accentFill'],
  ['onStatus', 'danger'],
  ['onHighlight', 'highlight'],
  ['accentOnInverse', 'inverseSurface'],
];

describe.each([
  ['light', 'medical'],
  ['light', 'operations'],
  ['dark', 'medical'],
  ['dark', 'operations'],
])('the %s %s theme', (scheme, mode) => {
  const { colors } = createTheme(scheme, mode);
  const findPairsBelow = (pairs, minimumRatio) =>
    pairs.filter(
      ([color, surface]) =>
        getContrastRatio(colors[color], colors[surface]) < minimumRatio,
    );

  test('gives text a contrast of 4.5:1', () => {
    expect(findPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('gives dose figures a contrast of 7:1', () => {
    const dosePairs = SURFACES.map(surface => ['doseText', surface]);

    expect(findPairsBelow(dosePairs, 7)).toEqual([]);
  });
});
