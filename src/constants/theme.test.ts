import { CATEGORY_COLORS, getColorVariables, THEME_COLORS } from './theme';

const AA_TEXT_CONTRAST = 4.5;
const TEXT_TOKENS = ['ink', 'body', 'muted', 'primary', 'warning', 'danger'];
const SURFACE_TOKENS = ['background', 'surface', 'fill', 'track', 'primaryWash'];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  const colors = THEME_COLORS[scheme];

  test.each([
    ...TEXT_TOKENS.flatMap((text) => SURFACE_TOKENS.map((surface) => [text, surface])),
    ['ink', 'raised'],
    ['onPrimary', 'primary'],
    ['primary', 'primaryTint'],
    ['onPrimaryTint', 'primaryTint'],
    ['onPrimaryTint', 'primaryWash'],
    ['warning', 'warningTint'],
    ['danger', 'dangerTint'],
  ])('%s text on %s meets WCAG AA', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(AA_TEXT_CONTRAST);
  });

  test.each(Object.entries(CATEGORY_COLORS[scheme]))(
    '%s text on its tint meets WCAG AA',
    (_, { color, tint }) => {
      expect(getContrast(color, tint)).toBeGreaterThanOrEqual(AA_TEXT_CONTRAST);
    },
  );
});

test('names CSS variables in kebab case', () => {
  expect(getColorVariables('dark')['--on-primary-tint']).toBe('#A7F3D0');
});
