import palettes from '@mathani/config/palette';
import { createContext, use } from 'react';

export type ColorScheme = keyof typeof palettes;
export type Palette = (typeof palettes)[ColorScheme];
export type ColorRole = keyof Palette;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return palettes[use(ColorSchemeContext)];
}
