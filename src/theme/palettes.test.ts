import tinycolor from 'tinycolor2';
import { DOG_COLORS } from './dog-colors';
import { DARK_PALETTE, LIGHT_PALETTE, type ColorName } from './palettes';

const TEXT_PAIRS: [text: ColorName, background: ColorName][] = [
  ['text', 'selectedControl'],
  ['secondaryText', 'background'],
  ['secondaryText', 'card'],
  ['secondaryText', 'control'],
  ['accent', 'accentTint'],
  ['accent', 'background'],
  ['textOnAccent', 'accent'],
  ['pending', 'pendingTint'],
  ['destructive', 'destructiveTint'],
  ['destructive', 'sheet'],
  ['summarySecondaryText', 'summary'],
  ['summaryConfirmed', 'toast'],
];

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_, palette) => {
  test.each(TEXT_PAIRS)('has a contrast of 4.5 for %s on %s', (text, background) => {
    expect(tinycolor.readability(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(DOG_COLORS))(
    'has a contrast of 3 for the dog color %s on a card',
    (_name, color) => {
      expect(tinycolor.readability(color, palette.card)).toBeGreaterThanOrEqual(3);
    },
  );
});
