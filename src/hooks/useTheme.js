import { createContext, useContext } from 'react';
import { createTheme } from '../styles';

export const ThemeContext = createContext(createTheme('light', 'medical'));

/** Returns `{colors, isDark}` for the current appearance and mode. */
export function useTheme() {
  return useContext(ThemeContext);
}
