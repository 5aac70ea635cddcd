import { theme } from '../theme';

// The formulas and thresholds are those of WCAG 2.2, level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function getLuminance(hexColor: string): number {
  const getChannel = (index: number) => {
    const value = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(0) + 0.7152 * getChannel(1) + 0.0722 * getChannel(2);
}

function getContrastRatio(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds: string[], backgrounds: string[]): [string, string][] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): [string, string] => [foreground, background]),
  );
}

const { color } = theme;
const tones = Object.values(theme.tone);
const surfaces = [color.background, color.card];

const TEXT_PAIRS = [
  ...listPairs(
    [color.text, color.textSecondary],
    [...surfaces, ...tones.map((tone) => tone.background)],
  ),
  ...listPairs([color.placeholder], [color.card]),
  ...listPairs([color.accentDark], [theme.tone.success.background]),
  ...listPairs([color.onAccent], [color.accent, color.danger, color.text]),
  ...listPairs([color.onAccentSecondary], [color.accent]),
  ...tones.flatMap((tone) => listPairs([tone.foreground], [tone.background, ...surfaces])),
];

const CONTROL_PAIRS = [
  ...listPairs([color.inputBorder], surfaces),
  ...listPairs(
    tones.map((tone) => tone.foreground),
    [color.track],
  ),
];

it('computes the known ratio of black on white', () => {
  expect(getContrastRatio('#000000', '#ffffff')).toBeCloseTo(21);
});

it.each(TEXT_PAIRS)('text in %s on %s is readable', (foreground, background) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each(CONTROL_PAIRS)('an outline or bar in %s on %s is visible', (foreground, background) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
});
