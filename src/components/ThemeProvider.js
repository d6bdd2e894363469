import { useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { ThemeContext } from '../hooks/useTheme';
import { selectAppearance, selectMode } from '../redux/slices/preferencesSlice';
import { createTheme } from '../styles';

/** Provides the theme of the chosen appearance, or the system's, with the mode's accent. */
export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useSelector(selectAppearance);
  const mode = useSelector(selectMode);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => createTheme(scheme, mode), [scheme, mode]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
