import {THEMES, type ColorName} from './themes';
import {TONE_COLORS} from './tones';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(...hexColors: [string, string]): number {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS: ColorName[] = ['foreground', 'muted', 'primary', 'danger', 'success', 'warning'];
const FILL_COLORS: ColorName[] = ['header', 'primary-fill', 'danger-fill', 'success-fill', 'toast'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(name => [
    [name, 'background'],
    [name, 'surface'],
    [name, 'surface-raised'],
  ]),
  ...FILL_COLORS.map(name => ['on-fill', name]),
  ...Object.values(TONE_COLORS).map(({content, tintClassName}) => [
    content,
    tintClassName.replace('bg-', ''),
  ]),
  ['on-fill-muted', 'header'],
  ['muted', 'primary-tint'],
] as [ColorName, ColorName][];

it.each(Object.values(THEMES))('gives text a contrast of 4.5 in the $colorScheme scheme', ({colors}) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
