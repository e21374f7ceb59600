import tinycolor from 'tinycolor2';
import { LIGHT_PALETTE } from './palettes';

/** Each color has a contrast of at least 3:1 on the card color of both themes. */
export const DOG_COLORS = {
  red: '#E5484D',
  orange: '#E0660F',
  amber: '#B58200',
  olive: '#7D9413',
  green: '#2F9E55',
  teal: '#0D9B8A',
  sky: '#1593C9',
  blue: '#3E74F0',
  violet: '#8B62EE',
  magenta: '#C14FD0',
  pink: '#E0488F',
  brown: '#A5744F',
} as const;

export type DogColorName = keyof typeof DOG_COLORS;

const MIN_ICON_CONTRAST = 3;

/** Returns white where it has enough contrast on `dogColor`, and near-black otherwise. */
export function getIconColor(dogColor: string): string {
  const isWhiteReadable = tinycolor.readability(dogColor, 'white') >= MIN_ICON_CONTRAST;
  return isWhiteReadable ? 'white' : LIGHT_PALETTE.text;
}

function getHueDistance(first: string, second: string): number {
  const difference = Math.abs(tinycolor(first).toHsl().h - tinycolor(second).toHsl().h);
  return Math.min(difference, 360 - difference);
}

/** Returns the color whose hue is farthest from all of `usedColors`. */
export function pickDistinctColor(usedColors: string[]): string {
  function getDistanceToUsed(color: string): number {
    return Math.min(...usedColors.map((usedColor) => getHueDistance(color, usedColor)));
  }
  return Object.values(DOG_COLORS).reduce(
    (best, color) => (getDistanceToUsed(color) > getDistanceToUsed(best) ? color : best),
    DOG_COLORS.orange,
  );
}
