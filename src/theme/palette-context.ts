import { createContext, use } from 'react';
import { LIGHT_PALETTE, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}
