import { createContext, useContext } from 'react';
import { useTheme } from './useTheme';

/** The color token of the surface that a subtree is drawn on. */
export const SurfaceContext = createContext('card');

export function useSurfaceColor() {
  return useTheme().colors[useContext(SurfaceContext)];
}
